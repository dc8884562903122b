import { expect, test } from '@playwright/test';
import { openApp, openTab } from './support/app';
import {
  expectCounts,
  expectWatchValue,
  getPhone,
  getSimulator,
  getWatch,
  playStrokes,
  pressButtons,
  toggleSwitch,
  WIDE_VIEWPORT,
} from './support/simulator';

test.use({ viewport: WIDE_VIEWPORT });

test.beforeEach(({ page }) => openApp(page, 'empty'));

const expectTapText = (page, text) => expect(page.getByText(text, { exact: true })).toBeVisible();

const expectWatchText = (page, text) => expect(getWatch(page)).toContainText(text);

test('acceptance check 2: 10 forehands and 5 backhands read 15/10/5', async ({ page }) => {
  await pressButtons(page, 'Start');

  await playStrokes(page, ...Array(10).fill('Pronated forehand'), ...Array(5).fill('Backhand'));

  await expectCounts(page, 15, 10, 5);
});

test('acceptance check 3: only a pronated swing taps, and only with feedback on', async ({
  page,
}) => {
  await pressButtons(page, 'Start');
  await playStrokes(page, 'Pronated forehand');
  await expectWatchText(page, 'Pronated');
  await expectTapText(page, '1 wrist tap');

  await playStrokes(page, 'Flat push');
  await expectWatchText(page, 'Turn faster');
  await expectTapText(page, '1 wrist tap');

  await pressButtons(page, 'Controls');
  await toggleSwitch(page, 'Feedback');
  await playStrokes(page, 'Live', 'Pronated forehand', 'Flat push');
  await expectCounts(page, 4, 4, 0);
  await expectTapText(page, '1 wrist tap');
});

test('the trace explains why an almost pronated forehand got no tap', async ({ page }) => {
  await playStrokes(page, 'Start', 'Almost forehand');

  await expectWatchText(page, 'Almost');
  await expect(getSimulator(page)).toContainText(/at 8\.\d rad\/s .* just short of the 10 rad\/s/);
  await expect(page.getByRole('img', { name: /Last swing: .* rotation 8\.\d/ })).toBeVisible();
});

test('a stroke without a session is not counted and asks for Start', async ({ page }) => {
  await pressButtons(page, 'Pronated forehand');
  await expect(getSimulator(page).getByRole('alert')).toContainText('Press Start');

  await pressButtons(page, 'Start');
  await expectCounts(page, 0, 0, 0);
});

test('a stroke during a pause is not counted', async ({ page }) => {
  await pressButtons(page, 'Start', 'Controls', 'Pause', 'Backhand');
  await expect(getSimulator(page).getByRole('alert')).toContainText('Press Resume');

  await playStrokes(page, 'Resume', 'Flat push');
  await expectCounts(page, 1, 1, 0);
});

test('a swipe on the watch opens its controls', async ({ page }) => {
  await pressButtons(page, 'Start');
  const { x, y, width, height } = await getWatch(page).boundingBox();

  await page.mouse.move(x + width - 30, y + height / 3);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + height / 3, { steps: 8 });
  await page.mouse.up();

  await expect(getWatch(page).getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('the left-handed switch changes the phone’s setting and keeps the sides', async ({ page }) => {
  await toggleSwitch(page, 'Left-handed');
  await expectWatchText(page, 'racket arm (left)');
  await playStrokes(page, 'Start', 'Pronated forehand', 'Pronated forehand', 'Backhand');

  await expectCounts(page, 3, 2, 1);
  await expectTapText(page, '2 wrist taps');
  await openTab(page, 'Settings');
  await expect(getPhone(page).getByRole('radio', { name: /^Left/ })).toBeChecked();
});

test('the left-handed switch follows the phone’s setting', async ({ page }) => {
  await openTab(page, 'Settings');
  await getPhone(page).getByRole('radio', { name: /^Left/ }).click();

  await expect(getSimulator(page).getByRole('switch', { name: 'Left-handed' })).toBeChecked();
});

test('a session continues after a crash with its journalled swings', async ({ page }) => {
  await playStrokes(page, 'Start', 'Pronated forehand', 'Backhand');
  // The journal is written every 5 s.
  await expectWatchText(page, /0:(09|1\d)/);

  await pressButtons(page, 'Crash and relaunch');

  await expectWatchText(page, 'Session recovered');
  await playStrokes(page, 'Pronated forehand');
  await expectCounts(page, 3, 2, 1);
});

test('denied motion permission blocks Start until it is granted', async ({ page }) => {
  await toggleSwitch(page, 'Deny motion');
  await pressButtons(page, 'Start');
  await expectWatchText(page, 'Allow motion access');

  await toggleSwitch(page, 'Deny motion');
  await pressButtons(page, 'Start');
  await expectCounts(page, 0, 0, 0);
});

test('swings are counted with heart-rate permission denied', async ({ page }) => {
  await toggleSwitch(page, 'Deny heart rate');
  await playStrokes(page, 'Start', 'Backhand');

  await expectWatchValue(page, 'Swings', 1);
  await expectWatchText(page, 'No access');
});

test('a failed start leaves the watch on Start with a notice', async ({ page }) => {
  await toggleSwitch(page, 'Start fails');
  await pressButtons(page, 'Start');

  await expectWatchText(page, 'could not start');
  await expect(getWatch(page).getByRole('button', { name: 'Start' })).toBeEnabled();
});
