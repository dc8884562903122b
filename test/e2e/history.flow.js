import { expect, test } from '@playwright/test';
import { openApp, openTab, pressButton } from './support/app';

const getSwingsChart = (page) => page.getByRole('slider', { name: /^Swings per week/ });

const openTrends = async (page) => {
  await openApp(page);
  await openTab(page, 'Trends');
  await expect(getSwingsChart(page).locator('svg')).toBeVisible();
};

test('tapping a week selects it on every trend chart', async ({ page }) => {
  await openTrends(page);

  await getSwingsChart(page).click({ position: { x: 10, y: 50 } });

  await expect(page.getByLabel(/^Week of 16 Nov: /)).toHaveCount(4);
});

test('dragging across a trend chart moves the selected week', async ({ page }) => {
  await openTrends(page);
  await getSwingsChart(page).hover();
  const { x, y, width } = await getSwingsChart(page).boundingBox();

  await page.mouse.down();
  await page.mouse.move(x + (1.5 * width) / 8, y + 64, { steps: 10 });
  await page.mouse.up();

  await expect(getSwingsChart(page)).toHaveAttribute('aria-valuetext', /^Week of 23 Nov/);
});

test('a day of an earlier month leads to its report and back', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Calendar');

  await pressButton(page, 'Previous month');
  await page
    .getByRole('button', { name: /December, 1 session$/ })
    .first()
    .click();
  await page.getByRole('button', { name: /Dec 2026 .* swings, / }).click();
  await expect(page.getByRole('heading', { name: /Dec 2026, / })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});

test('deleting the session of a record gives the record to another session', async ({ page }) => {
  await openApp(page, 'edgeCases');
  await openTab(page, 'Records');

  await page.getByRole('button', { name: /^Longest session: 5:59 h/ }).click();
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /^Longest session: 3:00 h/ })).toBeVisible();
});
