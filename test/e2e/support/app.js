import { expect } from '@playwright/test';

/** A Sunday evening. */
const START_TIME = new Date('2027-01-10T20:00:00Z');

/** Opens the dev page on a scenario of dev/scenarios.js. The clock starts at a fixed time. */
export const openApp = async (page, scenario = 'history') => {
  await page.clock.setSystemTime(START_TIME);
  await page.goto(`/?scenario=${scenario}`);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 60000 });
};

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).click();

/** Opens the report of the listed session at `index`; 0 is the newest. */
export const openSession = (page, index = 0) =>
  page
    .getByRole('button', { name: /\d swings?, / })
    .filter({ visible: true })
    .nth(index)
    .click();
