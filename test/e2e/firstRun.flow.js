import { expect, test } from '@playwright/test';
import { openApp, openTab, pressButton } from './support/app';

test('the choices of first run appear in Settings', async ({ page }) => {
  await openApp(page, 'firstRun');
  await pressButton(page, 'Get started');
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Left-handed' }).click();
  await expect(page.getByRole('img', { name: /on the left arm/ })).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Allow');
  await expect(page.getByRole('heading', { name: 'Make it a habit' })).toBeVisible();
  await pressButton(page, 'Not now');

  await openTab(page, 'Settings');

  await expect(page.getByRole('radio', { name: 'Left-handed' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Health sync' })).toBeChecked();
});
