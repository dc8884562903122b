import { expect, test } from '@playwright/test';
import { pressButton } from './support/app';
import { getReminderSwitch, openSettings } from './support/settings';

test('a reminder is added, moved and removed', async ({ page }) => {
  await openSettings(page, 'empty');

  await getReminderSwitch(page, 'Tuesday').click();
  await pressButton(page, 'Tuesday at 18:00');
  await page.getByRole('textbox', { name: 'Time' }).fill('19:15');
  await pressButton(page, 'Set time');
  await expect(page.getByRole('button', { name: 'Tuesday at 19:15' })).toBeVisible();

  await getReminderSwitch(page, 'Tuesday').click();
  await expect(page.getByRole('button', { name: 'Tuesday at 19:15' })).toBeHidden();
});

test('refused notifications disable the reminders', async ({ page }) => {
  await openSettings(page, 'denied');

  await getReminderSwitch(page, 'Tuesday').click();

  await expect(getReminderSwitch(page, 'Tuesday')).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('typing a maximum heart rate updates the zones', async ({ page }) => {
  await openSettings(page, 'empty');

  await page.getByLabel('Max heart rate').pressSequentially('200');

  await expect(page.getByLabel('Peak: 180+ bpm')).toBeVisible();
});

test('Delete all data leads through first run to an empty list', async ({ page }) => {
  await openSettings(page, 'edgeCases');

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete all');
  for (const name of ['Get started', 'Continue', 'Continue', 'Not now', 'Not now']) {
    await pressButton(page, name);
  }

  await expect(page.getByText(/No sessions yet/)).toBeVisible();
});
