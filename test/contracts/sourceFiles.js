import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const REPOSITORY_DIRECTORY = join(__dirname, '../..');

export const PHONE_ANDROID_DIRECTORY = 'modules/watch-link/android/src/main';
export const PHONE_KOTLIN_DIRECTORY = `${PHONE_ANDROID_DIRECTORY}/java/com/featherturn/watchlink`;
export const PHONE_SWIFT_DIRECTORY = 'modules/watch-link/ios';
export const WEAR_APP_DIRECTORY = 'watch/wearos/app/src/main';
export const WEAR_HOST_DIRECTORY = 'watch/wearos/host/src/main/kotlin/com/featherturn/wear/host';

export const readSource = (path) => readFileSync(join(REPOSITORY_DIRECTORY, path), 'utf8');

/** Returns the capture groups of each match. No match throws, so two empty lists never agree. */
export const findMatches = (text, pattern) => {
  const matches = [...text.matchAll(pattern)].map((match) => match.slice(1));
  if (matches.length === 0) throw new Error(`pattern ${pattern} must match the source text`);
  return matches;
};

export const sortUnique = (values) => [...new Set(values)].sort();

/** Returns the distinct values of the first capture group, sorted. */
export const findNames = (text, pattern) =>
  sortUnique(findMatches(text, pattern).map(([name]) => name));

/** Returns the cells of each body row of the Markdown tables under `heading`. */
export const readTableRows = (path, heading) => {
  const section = readSource(path).split(`\n## ${heading}\n`)[1].split('\n## ')[0];
  const rows = section.split('\n').filter((line) => line.startsWith('|'));
  return rows.slice(2).map((row) => row.split('|').slice(1, -1));
};
