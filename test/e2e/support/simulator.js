import { expect } from '@playwright/test';
import { generateStroke, STROKE_DURATION_MS } from '../../../dev/motion/generateMotion';

export const WIDE_VIEWPORT = { width: 1280, height: 800 };

export const getWatch = (page) => page.getByRole('region', { name: 'Watch' });

export const getPhone = (page) => page.getByRole('region', { name: 'Phone' });

export const getSimulator = (page) => page.getByRole('region', { name: 'Simulator' });

/** Presses buttons of the watch or of the controls around it, in order. */
export const pressButtons = async (page, ...names) => {
  for (const name of names) {
    await getSimulator(page).getByRole('button', { name, exact: true }).click();
  }
};

export const toggleSwitch = (page, name) =>
  getSimulator(page).getByRole('switch', { name, exact: true }).click();

export const waitForPlaybackEnd = (page) =>
  expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeHidden({ timeout: 60000 });

export const playStrokes = async (page, ...names) => {
  await pressButtons(page, ...names);
  await waitForPlaybackEnd(page);
};

export const endSession = (page) => pressButtons(page, 'Controls', 'End', 'End session');

export const expectWatchValue = (page, label, value) =>
  expect(getWatch(page).getByLabel(`${label}: ${value}`, { exact: true })).toContainText(
    String(value),
  );

export const expectCounts = async (page, swingCount, forehandCount, backhandCount) => {
  await expectWatchValue(page, 'Swings', swingCount);
  await expectWatchValue(page, 'Forehands', forehandCount);
  await expectWatchValue(page, 'Backhands', backhandCount);
};

/** `file` is a path or `{ name, mimeType, buffer }`. */
export const loadRecording = async (page, file) => {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButtons(page, 'Load CSV');
  await (await fileChooserPromise).setFiles(file);
};

export const createCsvFile = (name, text) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(text),
});

/** Returns a recording of `strokes`, one a second. `options` go to `generateStroke`. */
export const createRecordingFile = (strokes, options) => {
  const lines = strokes.flatMap((stroke, index) =>
    generateStroke({ stroke, ...options }).map(([timeMs, ...values]) =>
      [(index * STROKE_DURATION_MS + timeMs) / 1000, ...values].join(','),
    ),
  );
  return createCsvFile('drill.csv', ['t,ax,ay,az,gx,gy,gz', ...lines].join('\n'));
};
