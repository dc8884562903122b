import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/app';
import { endSession, getPhone, getSimulator, playStrokes } from './support/simulator';

const LAPTOP_VIEWPORTS = [
  { width: 1280, height: 800 },
  { width: 1440, height: 900 },
];

for (const viewport of LAPTOP_VIEWPORTS) {
  test(`the whole page fits ${viewport.width}x${viewport.height}`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await openApp(page);

    await expect(getSimulator(page)).toBeInViewport({ ratio: 1 });
    await expect(getPhone(page)).toBeInViewport({ ratio: 0.99 });
    await expect(page.getByRole('navigation', { name: 'Scenarios' })).toBeInViewport({ ratio: 1 });
  });
}

test('a scenario link opens that scenario', async ({ page }) => {
  await page.setViewportSize(LAPTOP_VIEWPORTS[0]);
  await openApp(page, 'empty');

  await page.getByRole('link', { name: 'Not paired' }).click();

  await expect(getPhone(page)).toContainText('Watch not paired', { timeout: 60000 });
});

test('an unknown scenario is named beside the valid ones', async ({ page }) => {
  await openApp(page, 'histroy');

  await expect(page.getByRole('heading')).toContainText('histroy');
  await expect(page.getByRole('link', { name: 'History', exact: true })).toBeVisible();
});

test('a phone-sized window keeps the simulator behind one control', async ({ page }) => {
  await openApp(page, 'empty');
  expect(await getPhone(page).boundingBox()).toMatchObject(page.viewportSize());
  await expect(getSimulator(page)).toBeHidden();

  await pressButton(page, 'Open simulator');
  await playStrokes(page, 'Start', 'Pronated forehand');
  await endSession(page);
  await pressButton(page, 'Close simulator');

  await expect(getPhone(page).getByRole('button', { name: /1 swing, / })).toBeVisible();
});
