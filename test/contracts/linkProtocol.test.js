import appConfig from '../../app.config';
import {
  findMatches,
  findNames,
  PHONE_ANDROID_DIRECTORY,
  PHONE_KOTLIN_DIRECTORY,
  PHONE_SWIFT_DIRECTORY,
  readSource,
  WEAR_APP_DIRECTORY,
  WEAR_HOST_DIRECTORY,
} from './sourceFiles';

const readConstants = (path) =>
  Object.fromEntries(findMatches(readSource(path), /(?:const val|static let) (\w+) = "(.*)"/g));

const phoneSwift = readConstants(`${PHONE_SWIFT_DIRECTORY}/LinkProtocol.swift`);
const watchSwift = readConstants(
  'watch/watchos/FeatherturnWatch/Portable/Shell/LinkProtocol.swift',
);
const { WATCH_CAPABILITY, ...phoneKotlin } = readConstants(
  `${PHONE_KOTLIN_DIRECTORY}/LinkProtocol.kt`,
);
const { PHONE_CAPABILITY, ...watchKotlin } = readConstants(
  `${WEAR_HOST_DIRECTORY}/LinkProtocol.kt`,
);

const readListenerPaths = (directory) =>
  findNames(readSource(`${directory}/AndroidManifest.xml`), /android:path(?:Prefix)?="(.*?)"/g);

const readCapabilities = (directory) =>
  findNames(readSource(`${directory}/res/values/wear.xml`), /<item>(.*)<\/item>/g);

describe('Watch Connectivity', () => {
  it('uses the same keys and receipts on the iPhone and the watch', () => {
    expect(phoneSwift).toEqual(watchSwift);
  });
});

describe('the Data Layer', () => {
  it('uses the same paths, keys and receipts on the phone and the watch', () => {
    expect(phoneKotlin).toEqual(watchKotlin);
  });

  it('has each app declare the capability that the other looks for', () => {
    expect(readCapabilities(PHONE_ANDROID_DIRECTORY)).toEqual([PHONE_CAPABILITY]);
    expect(readCapabilities(WEAR_APP_DIRECTORY)).toEqual([WATCH_CAPABILITY]);
  });

  it('starts the listener of the phone for every path that the watch writes', () => {
    expect(readListenerPaths(PHONE_ANDROID_DIRECTORY)).toEqual([
      watchKotlin.PAYLOAD_PATH_PREFIX,
      watchKotlin.WATCH_SETTINGS_PATH,
      `/${WATCH_CAPABILITY}`,
    ]);
  });

  it('starts the listener of the watch for every path that the phone writes', () => {
    expect(readListenerPaths(WEAR_APP_DIRECTORY)).toEqual([
      phoneKotlin.RECEIPT_PATH_PREFIX,
      phoneKotlin.PHONE_SETTINGS_PATH,
      `/${PHONE_CAPABILITY}`,
    ]);
  });

  it('connects two apps with the same application id', () => {
    const buildScript = readSource('watch/wearos/app/build.gradle.kts');

    expect(findNames(buildScript, /applicationId = "(.*)"/g)).toEqual([appConfig.android.package]);
  });
});

describe('both platforms', () => {
  it('report the feedback setting under the field name that JavaScript reads', () => {
    expect(phoneSwift.pronationFeedbackKey).toBe('pronationFeedback');
    expect(phoneKotlin.PRONATION_FEEDBACK_KEY).toBe('pronationFeedback');
  });

  it('use only names that docs/watch-link.md lists', () => {
    const documentation = readSource('docs/watch-link.md');
    const names = [phoneSwift, phoneKotlin, { WATCH_CAPABILITY, PHONE_CAPABILITY }].flatMap(
      Object.values,
    );

    expect(names.filter((name) => !documentation.includes(`\`${name}`))).toEqual([]);
  });
});
