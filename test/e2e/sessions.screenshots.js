import { openApp, pressButton } from './support/app';
import { defineScreenshots, scrollContent } from './support/screenshots';
import { getSessionRows, swipeRowLeft } from './support/sessions';

const STATES = [
  { scenario: 'empty', name: 'empty', text: 'Waiting for watch data' },
  { scenario: 'notPaired', name: 'not-paired', text: 'Watch not paired' },
  { scenario: 'appNotInstalled', name: 'app-not-installed', text: 'Watch app not installed' },
  { scenario: 'importFailure', name: 'import-failure', text: 'A session could not be imported' },
  { scenario: 'writeFailure', name: 'save-failure', text: 'A new session could not be saved' },
  { scenario: 'unreadableSessions', name: 'unreadable', text: 'could not be read' },
  { scenario: 'storageFailure', name: 'load-failure', text: 'Your sessions could not be loaded' },
  { scenario: 'edgeCases', name: 'longest-values', text: '12,345' },
  { scenario: 'inactive', name: 'inactive', text: 'This week' },
];

defineScreenshots('the sessions list: loading', async ({ page, captureScreen }) => {
  await openApp(page, 'loading');
  await page.getByLabel('Loading sessions').waitFor();
  await captureScreen('sessions-loading');
});

defineScreenshots('the sessions list', async ({ page, captureScreen }) => {
  await openApp(page);
  await page.getByText('Today', { exact: true }).waitFor();
  await captureScreen('sessions');

  await swipeRowLeft(getSessionRows(page).first());
  await captureScreen('sessions-swiped');

  await pressButton(page, 'Delete session');
  await captureScreen('sessions-delete-confirmation');

  await pressButton(page, 'Cancel');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await scrollContent(page, 700);
  await captureScreen('sessions-earlier-months');
});

for (const { scenario, name, text } of STATES) {
  defineScreenshots(`the sessions list: ${name}`, async ({ page, captureScreen }) => {
    await openApp(page, scenario);
    await page.getByText(text).first().waitFor();
    await captureScreen(`sessions-${name}`);
  });
}
