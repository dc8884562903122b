import { expect, test } from '@playwright/test';
import { openApp, openSession, openTab, pressButton } from './support/app';
import { getPronationChart, getSessionRows } from './support/sessions';

const MIN_TOUCH_TARGET = 44;
const CONTROL_ROLES = ['button', 'tab', 'radio', 'switch', 'textbox', 'slider'];

test.use({ viewport: { width: 320, height: 568 } });

const listSmallControls = async (page) => {
  const phone = page.getByRole('region', { name: 'Phone' });
  const controls = CONTROL_ROLES.map((role) => phone.getByRole(role)).reduce((union, locator) =>
    union.or(locator),
  );
  await controls.first().waitFor();
  return controls.evaluateAll(
    (elements, minSize) =>
      elements
        // The virtualized list can unmount a row between the query and this measurement.
        .filter((element) => element.isConnected)
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(({ ariaLabel }) => ariaLabel),
    MIN_TOUCH_TARGET,
  );
};

test('every control on the tabs is at least 44 points in both directions', async ({ page }) => {
  await openApp(page, 'importFailure');
  for (const tabName of ['Sessions', 'Trends', 'Calendar', 'Records', 'Settings']) {
    await openTab(page, tabName);
    expect(await listSmallControls(page), tabName).toEqual([]);
  }
});

test('every control on the report and share card is at least 44 points', async ({ page }) => {
  await openApp(page, 'edgeCases');
  await openSession(page);
  await getPronationChart(page).waitFor();
  expect(await listSmallControls(page)).toEqual([]);

  await pressButton(page, 'Share card');
  await page.getByRole('radiogroup').waitFor();
  expect(await listSmallControls(page)).toEqual([]);
});

test('a session row keeps its longest values on one line', async ({ page }) => {
  await openApp(page, 'edgeCases');
  const row = getSessionRows(page).first();

  const swingsBox = await row.getByText('12,345').boundingBox();
  const speedBox = await row.getByText('131').boundingBox();

  expect(speedBox.y).toBe(swingsBox.y);
});

test("the error state's button clears the tab bar", async ({ page }) => {
  await openApp(page, 'storageFailure');

  const buttonBox = await page.getByRole('button', { name: 'Try again' }).boundingBox();
  const tabBarBox = await page.getByRole('tablist').boundingBox();

  expect(buttonBox.y + buttonBox.height).toBeLessThan(tabBarBox.y);
});

test('the fade behind the tab bar lets touches through', async ({ page }) => {
  await openApp(page);

  await expect(page.getByTestId('tab-bar-fade')).toHaveCSS('pointer-events', 'none');
});
