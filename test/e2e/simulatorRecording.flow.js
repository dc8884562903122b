import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { openApp } from './support/app';
import {
  createCsvFile,
  createRecordingFile,
  expectCounts,
  getSimulator,
  loadRecording,
  playStrokes,
  pressButtons,
  waitForPlaybackEnd,
  WIDE_VIEWPORT,
} from './support/simulator';

const RECORDINGS_DIRECTORY = process.env.RECORDINGS_DIRECTORY;
const REAL_RECORDINGS = ['clear/h005.csv', 'spliced_drive/p110120.csv'];
const DRILL_STROKES = Array(20).fill(['pronatedForehand', 'flatPush', 'backhand']).flat();

test.use({ viewport: WIDE_VIEWPORT });

test.beforeEach(({ page }) => openApp(page, 'empty'));

const replaySwings = (file) =>
  JSON.parse(execFileSync(process.execPath, ['scripts/replay.js', '--json', file])).swings;

const expectTapCount = (page, tapCount) =>
  expect(page.getByText(new RegExp(`^${tapCount} wrist taps?$`))).toBeVisible();

test('a recording loaded before Start plays once the session starts', async ({ page }) => {
  await loadRecording(page, createRecordingFile(DRILL_STROKES));
  await expect(getSimulator(page)).toContainText('Press Start on the watch to play drill.csv');

  await playStrokes(page, 'Start', 'Skip to end');

  await expectCounts(page, 60, 40, 20);
  await expectTapCount(page, 20);
});

test('a recording with the crown the other way keeps its sides after a stroke', async ({
  page,
}) => {
  await playStrokes(page, 'Start', 'Pronated forehand', 'Pronated forehand');

  await loadRecording(page, createRecordingFile(DRILL_STROKES, { isCrownTowardElbow: true }));
  await playStrokes(page, 'Skip to end');

  await expectCounts(page, 62, 42, 20);
});

test('a malformed file shows the row and the cause', async ({ page }) => {
  await loadRecording(page, createCsvFile('bad.csv', 't,ax,ay,az,gx,gy,gz\n0,0,0,one,0,0,0'));

  await expect(getSimulator(page).getByRole('alert')).toContainText(
    'bad.csv, row 2: column "az" must be a number',
  );
});

for (const fileName of REAL_RECORDINGS) {
  test(`${fileName} gives the counts and taps of the replay command`, async ({ page }) => {
    test.skip(!RECORDINGS_DIRECTORY, 'RECORDINGS_DIRECTORY is not set');
    const file = path.resolve(RECORDINGS_DIRECTORY, fileName);
    const swings = replaySwings(file);
    const forehandCount = swings.filter(({ side }) => side === 'forehand').length;
    expect(swings.length).toBeGreaterThan(0);

    await pressButtons(page, 'Start');
    await loadRecording(page, file);
    await expect(getSimulator(page)).toContainText(path.basename(file));
    await page.getByRole('radio', { name: '10× speed' }).click();
    await waitForPlaybackEnd(page);

    await expectCounts(page, swings.length, forehandCount, swings.length - forehandCount);
    await expectTapCount(page, swings.filter(({ pronationOk }) => pronationOk).length);
  });
}
