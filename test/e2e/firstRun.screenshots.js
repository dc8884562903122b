import { openApp, pressButton } from './support/app';
import { defineScreenshots } from './support/screenshots';

defineScreenshots('first run', async ({ page, captureScreen }) => {
  await openApp(page, 'firstRun');
  await captureScreen('first-run-1-pronation');
  await pressButton(page, 'Get started');
  await captureScreen('first-run-2-tap');
  await pressButton(page, 'Continue');
  await captureScreen('first-run-3-right-handed');
  await page.getByRole('radio', { name: 'Left-handed' }).click();
  await captureScreen('first-run-3-left-handed');
  await pressButton(page, 'Continue');
  await captureScreen('first-run-4-health');
  await pressButton(page, 'Not now');
  await captureScreen('first-run-5-notifications');
});
