import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { generateStroke } from '../../dev/motion/generateMotion';
import { createWatchCore } from '../../watch/core/watchCore';
import {
  findMatches,
  findNames,
  readSource,
  readTableRows,
  sortUnique,
  WEAR_HOST_DIRECTORY,
} from './sourceFiles';

/** Wear OS has no public API for the wrist setting. */
const UNSUPPORTED_EVENT_TYPES = ['wristChanged'];

const coreSource = readdirSync(join(__dirname, '../../watch/core'))
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => readSource(`watch/core/${fileName}`))
  .join('\n');
const kotlinView = readSource(`${WEAR_HOST_DIRECTORY}/WatchView.kt`);

const listMatches = (text, pattern) => sortUnique([...text.matchAll(pattern)].map(([, id]) => id));

const readKotlinFieldsByType = (fileName) => {
  const source = readSource(`${WEAR_HOST_DIRECTORY}/${fileName}`);
  const members = findMatches(source, /@SerialName\("(\w+)"\)([^@]*)/g);
  return Object.fromEntries(members.map(([type, body]) => [type, listMatches(body, /val (\w+)/g)]));
};

const readDocumentedFieldsByType = (heading) =>
  Object.fromEntries(
    readTableRows('docs/watch-core.md', heading).flatMap(([types, fields]) =>
      findNames(types, /`(\w+)`/g)
        .filter((type) => !UNSUPPORTED_EVENT_TYPES.includes(type))
        .map((type) => [type, listMatches(fields, /`(\w+)`/g)]),
    ),
  );

const readKotlinFields = (className) =>
  findNames(kotlinView.split(`class ${className}(`)[1].split(')')[0], /val (\w+)/g);

const readKotlinEnum = (enumName) =>
  findNames(kotlinView.split(`enum class ${enumName} {`)[1].split('}')[0], /"(\w+)"/g);

const createViewAfterSwing = () => {
  const core = createWatchCore();
  const rows = generateStroke({ stroke: 'pronatedForehand' });
  const events = [
    { type: 'launch', epochMs: 0, preferences: null, journals: [], payloadSessionIds: [] },
    { type: 'startPressed' },
    { type: 'permissionsResolved', isMotionGranted: true, isHeartRateGranted: true },
    { type: 'workoutStarted', sessionId: 'id', epochMs: 0, utcOffsetMinutes: 0 },
  ];
  events.forEach((event) => core.dispatch({ ...event, timeMs: 0 }));
  return core.dispatch({
    type: 'motion',
    timeMs: 1000,
    accelerometer: rows.map((row) => row.slice(0, 4)),
    gyroscope: rows.map((row) => [row[0], ...row.slice(4)]),
  }).view;
};

describe('CoreEvent.kt', () => {
  const fieldsByType = readKotlinFieldsByType('CoreEvent.kt');

  it('has the event types that the core handles', () => {
    const handlerTable = coreSource.split('const EVENT_HANDLERS = {')[1].split('\n};')[0];

    expect(sortUnique([...Object.keys(fieldsByType), ...UNSUPPORTED_EVENT_TYPES])).toEqual(
      sortUnique([...findNames(handlerTable, /^ {2}(\w+):/gm), 'motion']),
    );
  });

  it('has the documented fields', () => {
    expect(fieldsByType).toEqual(readDocumentedFieldsByType('Events'));
  });
});

describe('CoreEffect.kt', () => {
  const fieldsByType = readKotlinFieldsByType('CoreEffect.kt');

  it('has the effect types that the core emits', () => {
    expect(Object.keys(fieldsByType).sort()).toEqual(findNames(coreSource, /\{\s*type: '(\w+)'/g));
  });

  it('has the documented fields', () => {
    expect(fieldsByType).toEqual(readDocumentedFieldsByType('Effects'));
  });
});

describe('WatchView.kt', () => {
  const view = createViewAfterSwing();

  it.each([
    ['WatchView', view],
    ['SessionView', view.session],
    ['SwingView', view.session.lastSwing],
  ])('reads only fields of %s that the core provides', (className, coreValue) => {
    expect(Object.keys(coreValue)).toEqual(expect.arrayContaining(readKotlinFields(className)));
  });

  it.each([
    ['Screen', 'screen'],
    ['Prompt', 'prompt'],
    ['Notice', 'notice'],
    ['SyncStatus', 'syncStatus'],
  ])('has every documented value of %s', (enumName, fieldName) => {
    const rows = readTableRows('docs/watch-core.md', 'View');
    const [, values] = rows.find(([field]) => field.trim() === `\`${fieldName}\``);

    expect(readKotlinEnum(enumName)).toEqual(findNames(values, /`(\w+)`/g));
  });

  it('has every verdict that the detector returns', () => {
    const detectorSource = readSource('watch/core/detection/pronation.js');
    const verdictExpressions = findNames(detectorSource, /verdict: (.*)/g).join('\n');

    expect(readKotlinEnum('Verdict')).toEqual(findNames(verdictExpressions, /'(\w+)'/g));
  });
});
