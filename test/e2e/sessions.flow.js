import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/app';
import { getSessionRows, swipeRowLeft } from './support/sessions';

const getDeleteActions = (page) => page.getByRole('button', { name: 'Delete session' });

test('a swipe uncovers Delete, which removes the session after a confirmation', async ({
  page,
}) => {
  await openApp(page, 'edgeCases');
  const rows = getSessionRows(page);
  await expect(rows).toHaveCount(7);

  await swipeRowLeft(rows.first());
  await pressButton(page, 'Delete session');
  await expect(page.getByRole('dialog')).toContainText('Apple Health keeps');
  await pressButton(page, 'Delete');

  await expect(rows).toHaveCount(6);
  await expect(rows.first()).toHaveAccessibleName(/^Yesterday/);
});

test('swiping a row closes the one that was open', async ({ page }) => {
  await openApp(page, 'edgeCases');

  await swipeRowLeft(getSessionRows(page).nth(0));
  await swipeRowLeft(getSessionRows(page).nth(1));
  await expect(getDeleteActions(page)).toHaveCount(1);
  await pressButton(page, 'Delete session');

  await expect(page.getByRole('dialog')).toContainText('Yesterday');
});

test('a row opens its report again after a cancelled deletion', async ({ page }) => {
  await openApp(page, 'edgeCases');
  const row = getSessionRows(page).first();
  await swipeRowLeft(row);
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Cancel');
  await expect(getDeleteActions(page)).toHaveCount(0);

  await row.click();

  await expect(page.getByRole('heading', { name: 'Pronation' })).toBeVisible();
});

test('a list of 1,000 sessions unmounts the rows that scrolled far away', async ({ page }) => {
  await openApp(page, 'longHistory');
  const rows = getSessionRows(page);
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('heading', { name: 'March 2026' })).toBeAttached({ timeout: 500 });
  }).toPass({ intervals: [0] });

  await expect.poll(() => rows.count()).toBeLessThan(100);
});
