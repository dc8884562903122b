import { expect, test } from '@playwright/test';
import { openApp, openSession, pressButton } from './support/app';
import { dragAcross, getHeartRateChart, getPronationChart } from './support/sessions';

const TOUCH_STEP_COUNT = 10;

/** Playwright's touchscreen only taps, so the drag goes through the DevTools protocol. */
const dragFingerUp = async (page, { x, y }, distance) => {
  const client = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [{ x, y }]);
  for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
    await sendTouch('touchMove', [{ x, y: y - (distance * step) / TOUCH_STEP_COUNT }]);
  }
  await sendTouch('touchEnd', []);
};

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  await openApp(page, 'edgeCases');
  await openSession(page);
});

test('a tap on the pronation chart gives the value of a forehand', async ({ page }) => {
  await getPronationChart(page).tap({ position: { x: 160, y: 20 } });

  await expect(page.getByText(/^\d+\.\d rad\/s · Correct$/)).toBeVisible();
});

test('a drag along the heart-rate chart gives the value where it ends', async ({ page }) => {
  await dragAcross(getHeartRateChart(page), 0.2, 0.95);

  await expect(page.getByText(/^\d+ bpm · /)).toBeVisible();
  await expect(page.getByText(/^at 5 h \d+ min$/)).toBeVisible();
});

test('a vertical drag on a chart scrolls the report and selects nothing', async ({ page }) => {
  const chart = getPronationChart(page);
  await chart.hover();
  const { x, y } = await chart.boundingBox();

  await dragFingerUp(page, { x: x + 150, y: y + 150 }, 200);

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 100);
  await expect(page.getByText('Touch for values')).toHaveCount(2);
});

test('an edited note survives Back and shows in the report once saved', async ({ page }) => {
  await page.getByRole('button', { name: /^Edit note/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Looser grip 🏸');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Edit note: Looser grip 🏸' })).toBeVisible();
});

test('deleting from the report returns to the list without the session', async ({ page }) => {
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'Sessions' })).toBeVisible();
  await expect(page.getByRole('button', { name: /12,345 swings/ })).toHaveCount(0);
});
