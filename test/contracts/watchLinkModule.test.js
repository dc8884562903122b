import moduleConfig from '../../modules/watch-link/expo-module.config.json';
import {
  findMatches,
  findNames,
  PHONE_KOTLIN_DIRECTORY,
  PHONE_SWIFT_DIRECTORY,
  readSource,
} from './sourceFiles';

const service = readSource('src/services/watchLink.service.js');

const PLATFORMS = [
  {
    language: 'Swift',
    moduleSource: readSource(`${PHONE_SWIFT_DIRECTORY}/WatchLinkModule.swift`),
    connectionSource: readSource(`${PHONE_SWIFT_DIRECTORY}/WatchConnection.swift`),
    eventNames: findNames(readSource(`${PHONE_SWIFT_DIRECTORY}/LinkEvent.swift`), /case (\w+)/g),
    functionPattern: /AsyncFunction\("(\w+)"\) \{\s*\((.*?)\)/g,
  },
  {
    language: 'Kotlin',
    moduleSource: readSource(`${PHONE_KOTLIN_DIRECTORY}/WatchLinkModule.kt`),
    connectionSource: readSource(`${PHONE_KOTLIN_DIRECTORY}/WatchConnection.kt`),
    eventNames: findNames(readSource(`${PHONE_KOTLIN_DIRECTORY}/LinkEvent.kt`), /= "(\w+)"/g),
    functionPattern: /AsyncFunction\S*\("(\w+)"\)(?: Coroutine)? \{(?:(.*?)->)?/g,
  },
];

const countParameters = (parameterList = '') =>
  parameterList.split(',').filter((parameter) => parameter.trim() !== '').length;

const findParameterCounts = (source, pattern) =>
  Object.fromEntries(
    findMatches(source, pattern).map(([name, parameters]) => [name, countParameters(parameters)]),
  );

describe.each(PLATFORMS)('the $language module', (platform) => {
  it('has the name that JavaScript requires', () => {
    const entry = readSource('modules/watch-link/index.js');

    expect(findNames(platform.moduleSource, /\bName\("(\w+)"\)/g)).toEqual(
      findNames(entry, /requireNativeModule\('(\w+)'\)/g),
    );
  });

  it('defines the functions that the service calls, with the same parameter counts', () => {
    expect(findParameterCounts(platform.moduleSource, platform.functionPattern)).toEqual(
      findParameterCounts(service, /nativeModule\s*\.(?!addListener)(\w+)\((.*?)\)/g),
    );
  });

  it('emits the events that the service subscribes to', () => {
    expect(platform.eventNames).toEqual(
      findNames(service, /subscribeToEvent\(nativeModule, '(\w+)'/g),
    );
  });

  it.each(['paired', 'appNotInstalled', 'notPaired'])('can report the status %s', (status) => {
    expect(platform.connectionSource).toContain(`"${status}"`);
  });
});

describe('WatchLinkModule.kt', () => {
  it('gives every Coroutine lambda an arrow, without which the overload is ambiguous', () => {
    const source = readSource(`${PHONE_KOTLIN_DIRECTORY}/WatchLinkModule.kt`);
    const firstLines = findNames(source, / Coroutine \{(.*)/g);

    expect(firstLines.filter((line) => !line.includes('->'))).toEqual([]);
  });
});

describe('expo-module.config.json', () => {
  const { apple, android } = moduleConfig;

  it.each([...apple.modules, ...apple.appDelegateSubscribers])(
    'names the Swift class %s',
    (name) => {
      expect(readSource(`${PHONE_SWIFT_DIRECTORY}/${name}.swift`)).toContain(`class ${name}:`);
    },
  );

  it('names the Kotlin module class', () => {
    const source = readSource(`${PHONE_KOTLIN_DIRECTORY}/WatchLinkModule.kt`);
    const [[packageName, className]] = findMatches(source, /^package (\S+).*?^class (\w+)/gms);

    expect(android.modules).toEqual([`${packageName}.${className}`]);
  });
});
