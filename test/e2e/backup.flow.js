import { expect, test } from '@playwright/test';
import { openApp, openSession, openTab } from './support/app';

test('a backup moves the history to a new phone', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export backup/ }).click();
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('Featherturn-backup-2027-01-10.json');
  const backupPath = await download.path();

  await openApp(page, 'empty');
  await openTab(page, 'Settings');
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Import backup/ }).click();
  await (await chooserPromise).setFiles(backupPath);
  await expect(page.getByText('Backup imported: 27 sessions added.')).toBeVisible();

  await openTab(page, 'Sessions');
  await openSession(page);
  await expect(page.getByText(/Club night doubles/)).toBeVisible();
});
