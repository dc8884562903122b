import path from 'node:path';
import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/app';
import { defineScreenshots, scrollContent } from './support/screenshots';
import {
  createCsvFile,
  createRecordingFile,
  endSession,
  getWatch,
  loadRecording,
  playStrokes,
  pressButtons,
  toggleSwitch,
  WIDE_VIEWPORT,
} from './support/simulator';

const RECORDINGS_DIRECTORY = process.env.RECORDINGS_DIRECTORY;
const DIRECTORY = 'screenshots/simulator';
const TRANSITION_DURATION_MS = 700;

const captureTarget = async (page, target, name) => {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await target.screenshot({ path: `${DIRECTORY}/${name}.png` });
};

const capturePage = (page, name) => captureTarget(page, page, `page-${name}`);

const captureWatch = (page, name) => captureTarget(page, getWatch(page), `watch-${name}`);

defineScreenshots('simulator on a phone', async ({ page, captureScreen }) => {
  await openApp(page);
  await pressButton(page, 'Open simulator');
  await playStrokes(page, 'Start', 'Backhand', 'Pronated forehand');
  await captureScreen('simulator-top');
  await scrollContent(page, 2000);
  await captureScreen('simulator-bottom');
});

test.describe('wide window', () => {
  test.use({ viewport: WIDE_VIEWPORT, deviceScaleFactor: 1.5 });

  test('page', async ({ page }) => {
    await openApp(page);
    await capturePage(page, 'start');
    await playStrokes(page, 'Start', 'Rally');
    await capturePage(page, 'live');
    await page.setViewportSize({ width: 1440, height: 900 });
    await page.emulateMedia({ colorScheme: 'light' });
    await playStrokes(page, 'Backhand');
    await loadRecording(page, createCsvFile('notes.csv', 'time,x,y,z\n0,0,0,1'));
    await capturePage(page, 'light-error');
    await page.setViewportSize({ width: 1024, height: 768 });
    await page.emulateMedia({ colorScheme: 'dark' });
    await toggleSwitch(page, 'Phone off');
    await endSession(page);
    await capturePage(page, 'one-column-phone-off');
  });

  test('page with a real recording', async ({ page }) => {
    test.skip(!RECORDINGS_DIRECTORY, 'RECORDINGS_DIRECTORY is not set');
    await page.setViewportSize({ width: 1440, height: 900 });
    await openApp(page);
    await loadRecording(page, path.resolve(RECORDINGS_DIRECTORY, 'clear/h005.csv'));
    await pressButtons(page, 'Start');
    await expect(getWatch(page).getByLabel('Swings: 3')).toBeVisible({ timeout: 60000 });
    await capturePage(page, 'recording');
  });

  test('watch in a session', async ({ page }) => {
    await openApp(page, 'empty');
    await captureWatch(page, 'start');
    await pressButtons(page, 'Start');
    await captureWatch(page, 'live-ready');
    await pressButtons(page, 'Controls');
    await captureWatch(page, 'controls');
    await pressButtons(page, 'End');
    await captureWatch(page, 'prompt-discard');
    await playStrokes(page, 'Keep playing', 'Pronated forehand', 'Flat push', 'Almost forehand');
    await captureWatch(page, 'live-almost');

    const strokes = ['pronatedForehand', 'backhand', 'pronatedForehand', 'flatPush'];
    for (const [name, repeatCount] of [
      ['three-digits', 110],
      ['four-digits', 260],
    ]) {
      await loadRecording(page, createRecordingFile(Array(repeatCount).fill(strokes).flat()));
      await playStrokes(page, 'Skip to end');
      await captureWatch(page, `live-${name}`);
    }

    await pressButtons(page, 'Controls', 'Pause', 'Live');
    await captureWatch(page, 'live-paused');
    await pressButtons(page, 'Controls', 'End');
    await captureWatch(page, 'prompt-end');
    await toggleSwitch(page, 'Phone off');
    await pressButtons(page, 'End session');
    await captureWatch(page, 'summary-queued');
    await toggleSwitch(page, 'Phone off');
    await expect(getWatch(page)).toContainText('Sent');
    await captureWatch(page, 'summary-sent');
  });

  test('watch with a notice', async ({ page }) => {
    await openApp(page, 'empty');
    for (const [name, condition] of [
      ['motion-denied', 'Deny motion'],
      ['failed', 'Start fails'],
    ]) {
      await toggleSwitch(page, condition);
      await pressButtons(page, 'Start');
      await captureWatch(page, `start-${name}`);
      await toggleSwitch(page, condition);
    }

    await toggleSwitch(page, 'Deny heart rate');
    await playStrokes(page, 'Start', 'Backhand');
    await captureWatch(page, 'live-heart-rate-denied');
    await pressButtons(page, 'Interrupt workout');
    await captureWatch(page, 'live-interrupted');
    await pressButtons(page, 'Controls');
    await captureWatch(page, 'controls-interrupted');
    await pressButtons(page, 'Resume', 'Crash and relaunch');
    await expect(getWatch(page)).toContainText('recovered');
    await captureWatch(page, 'live-recovered');

    await toggleSwitch(page, 'Storage full');
    await endSession(page);
    await captureWatch(page, 'summary-storage-full');
    await toggleSwitch(page, 'Corrupt transfer');
    await toggleSwitch(page, 'Storage full');
    await expect(getWatch(page)).toContainText('Not accepted', { timeout: 30000 });
    await captureWatch(page, 'summary-rejected');
    await pressButtons(page, 'Done');
    await toggleSwitch(page, 'Wrong wrist');
    await toggleSwitch(page, 'Feedback');
    await captureWatch(page, 'start-wrong-wrist');
  });
});
