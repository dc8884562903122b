import { openApp, openSession, pressButton } from './support/app';
import { defineScreenshots, scrollContent } from './support/screenshots';
import { getHeartRateChart, getPronationChart, scrollToCard } from './support/sessions';

/** In the order of the edgeCases scenario. `cards` are scrolled to after the top is captured. */
const EDGE_CASES = [
  { name: 'longest-values', cards: ['Pronation', 'Heart rate', 'Note'] },
  { name: 'no-swings', cards: ['Forehand and backhand'] },
  { name: 'no-heart-rate', cards: ['Heart rate'] },
  { name: 'required-fields-only', cards: ['Pronation'] },
  { name: 'pauses-and-gaps', cards: ['Pronation', 'Heart rate'] },
  { name: 'unreadable-detail', cards: [] },
  { name: 'three-swings', cards: ['Pronation', 'Heart rate'] },
];

const convertToFileName = (title) => title.toLowerCase().replaceAll(' ', '-');

defineScreenshots('the report', async ({ page, captureScreen }) => {
  await openApp(page);
  await page.getByText('Today', { exact: true }).waitFor();
  await openSession(page);
  await getPronationChart(page).waitFor();
  await captureScreen('report');

  await scrollToCard(page, 'Pronation');
  await getPronationChart(page).click({ position: { x: 160, y: 50 } });
  await captureScreen('report-pronation');

  await pressButton(page, 'About pronation');
  await captureScreen('report-pronation-help');
  await pressButton(page, 'Got it');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await scrollToCard(page, 'Heart rate');
  await getHeartRateChart(page).click();
  await captureScreen('report-heart-rate');

  await scrollContent(page, 2000);
  await captureScreen('report-actions');
});

defineScreenshots('the report of each edge case', async ({ page, captureScreen }) => {
  await openApp(page, 'edgeCases');
  for (const [index, { name, cards }] of EDGE_CASES.entries()) {
    await openSession(page, index);
    await page.getByRole('heading', { name: 'Heart rate' }).waitFor();
    await captureScreen(`report-${name}`);
    for (const title of cards) {
      await scrollToCard(page, title);
      await captureScreen(`report-${name}-${convertToFileName(title)}`);
    }
    await pressButton(page, 'Back');
  }
});

defineScreenshots('the note editor', async ({ page, captureScreen }) => {
  await openApp(page, 'writeFailure');
  await openSession(page);
  await page.getByRole('button', { name: /^(Add a|Edit) note/ }).click();
  const input = page.getByRole('textbox', { name: 'Note' });
  await input.fill('');
  await captureScreen('note-empty');

  await input.fill('Clears with a looser grip. Much easier length 🏸 '.repeat(5));
  await captureScreen('note-too-long');

  await input.fill('Clears with a looser grip. Much easier length.');
  await pressButton(page, 'Save');
  await captureScreen('note-save-failure');

  await pressButton(page, 'Back');
  await captureScreen('note-discard-confirmation');
});

defineScreenshots('the report of a deleted session', async ({ page, captureScreen }) => {
  await openApp(page, 'edgeCases');
  await openSession(page);
  // The list stays mounted under the report, so its action can delete the open session.
  await page.getByLabel('Delete session').first().dispatchEvent('click');
  await pressButton(page, 'Delete');
  await page.getByText('This session is no longer here').waitFor();
  await page.getByText('Session deleted').waitFor({ state: 'hidden' });
  await captureScreen('report-deleted');
});
