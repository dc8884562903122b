import { expect, test } from '@playwright/test';
import { openApp, openSession } from './support/app';
import {
  endSession,
  getPhone,
  getWatch,
  playStrokes,
  pressButtons,
  toggleSwitch,
  WIDE_VIEWPORT,
} from './support/simulator';

test.use({ viewport: WIDE_VIEWPORT });

const getSessionRows = (page) => getPhone(page).getByRole('button', { name: /\d swings?, / });

const expectSyncStatus = (page, text) =>
  expect(getWatch(page).getByRole('status')).toContainText(text);

const playSession = async (page) => {
  await playStrokes(page, 'Start', 'Pronated forehand', 'Flat push', 'Backhand');
  await endSession(page);
};

test('End sends the session to the phone, where its report opens', async ({ page }) => {
  await openApp(page, 'empty');

  await playSession(page);

  await expectSyncStatus(page, 'Sent');
  await expect(getSessionRows(page)).toHaveAccessibleName(/3 swings/);
  await openSession(page);
  await expect(getPhone(page).getByText('67%').filter({ visible: true }).first()).toBeVisible();
  await expect(getPhone(page).getByText('No heart-rate data')).toBeHidden();
});

test('a session ended with the phone off arrives once when it is on', async ({ page }) => {
  await openApp(page, 'empty');
  await toggleSwitch(page, 'Phone off');
  await playSession(page);
  await expectSyncStatus(page, 'Queued');

  await getPhone(page).getByRole('button', { name: 'Turn on' }).click();

  await expectSyncStatus(page, 'Sent');
  await expect(getSessionRows(page)).toHaveCount(1);
});

test('a corrupt transfer is refused and succeeds after the watch relaunches', async ({ page }) => {
  await openApp(page, 'empty');
  await toggleSwitch(page, 'Corrupt transfer');
  await playSession(page);
  await expectSyncStatus(page, 'Not accepted');
  await expect(getPhone(page)).toContainText('A session could not be imported');

  await toggleSwitch(page, 'Corrupt transfer');
  await pressButtons(page, 'Crash and relaunch');

  await expect(getSessionRows(page)).toHaveCount(1);
});

test('a session stays queued until the watch is paired', async ({ page }) => {
  await openApp(page, 'notPaired');
  await playSession(page);
  await expectSyncStatus(page, 'Queued');

  await pressButtons(page, 'Pair');

  await expectSyncStatus(page, 'Sent');
  await expect(getSessionRows(page)).toHaveCount(1);
});

test('a short session without swings is discarded after a prompt', async ({ page }) => {
  await openApp(page, 'empty');

  await pressButtons(page, 'Start', 'Controls', 'End', 'Discard');

  await expect(getWatch(page)).toContainText('No sessions yet');
  await expect(getSessionRows(page)).toHaveCount(0);
});
