import { test } from '@playwright/test';
import { openApp, pressButton } from './support/app';
import { defineScreenshots } from './support/screenshots';
import { downloadCard, LAYOUT_NAMES, openShareCard, selectLayout } from './support/shareCard';

const SESSIONS_BY_STATE = {
  typical: { scenario: 'history', sessionIndex: 0 },
  'longest-values': { scenario: 'edgeCases', sessionIndex: 0 },
  'no-swings': { scenario: 'edgeCases', sessionIndex: 1 },
  'no-heart-rate': { scenario: 'edgeCases', sessionIndex: 2 },
  'unreadable-detail': { scenario: 'edgeCases', sessionIndex: 5 },
};

for (const [state, { scenario, sessionIndex }] of Object.entries(SESSIONS_BY_STATE)) {
  defineScreenshots(`share cards: ${state}`, async ({ page, captureScreen }) => {
    await openApp(page, scenario);
    await openShareCard(page, sessionIndex);
    for (const layoutName of LAYOUT_NAMES) {
      await selectLayout(page, layoutName);
      await captureScreen(`share-${state}-${layoutName.toLowerCase()}`);
    }
  });
}

defineScreenshots('share card with photo permission denied', async ({ page, captureScreen }) => {
  await openApp(page, 'denied');
  await openShareCard(page);
  await pressButton(page, 'Save');
  await captureScreen('share-denied');
});

test('exported share cards', async ({ page }) => {
  await openApp(page);
  await openShareCard(page);
  for (const layoutName of LAYOUT_NAMES) {
    await selectLayout(page, layoutName);
    const download = await downloadCard(page, 'Share');
    await download.saveAs(`screenshots/exports/${layoutName.toLowerCase()}.png`);
  }
});
