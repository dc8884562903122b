import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { REPOSITORY_DIRECTORY, runNodeScript } from './runNodeScript';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.js',
  'assets',
  'plugins',
  'modules',
  'watch/watchos/FeatherturnWatch',
];
const WATCH_DIRECTORY = 'watch/watchos/FeatherturnWatch';

let projectDirectory;

const resolvePath = (relativePath) => path.join(projectDirectory, relativePath);
const readText = (relativePath) => readFileSync(resolvePath(relativePath), 'utf8');
const readPlist = (relativePath) => plist.parse(readText(relativePath));

const readManifest = async (sourceSet) => {
  const manifestPath = resolvePath(`android/app/src/${sourceSet}/AndroidManifest.xml`);
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
};

/** Applies the manifest merger's `tools:node="remove"` to the main and release manifests. */
const listReleasePermissions = async () => {
  const manifests = [await readManifest('main'), await readManifest('release')];
  const entries = manifests.flatMap((manifest) => manifest['uses-permission']);
  const getName = (entry) => entry.$['android:name'];
  const removedNames = entries.filter((entry) => entry.$['tools:node'] === 'remove').map(getName);
  return entries.map(getName).filter((name) => !removedNames.includes(name));
};

const listLinkedModules = (platform) => {
  const output = runNodeScript(
    'expo/bin/autolinking',
    ['resolve', '--platform', platform, '--json'],
    REPOSITORY_DIRECTORY,
  );
  return JSON.parse(output).modules.map((linkedModule) => linkedModule.packageName);
};

// Prebuild runs in a copy, so that it leaves a developer's ios/ and android/ alone.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'featherturn-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_DIRECTORY, input), resolvePath(input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), resolvePath('node_modules'));
  runNodeScript('expo/bin/cli', ['prebuild', '--no-install'], projectDirectory);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  it('embeds the watch app', () => {
    const project = readText('ios/Featherturn.xcodeproj/project.pbxproj');
    expect(project).toContain('FeatherturnWatch.app in Embed Watch Content');
    expect(project).toContain('PRODUCT_BUNDLE_IDENTIFIER = com.featherturn.app.watchkitapp;');
  });

  it('has the HealthKit entitlement and no push or iCloud entitlement', () => {
    const entitlements = readPlist('ios/Featherturn/Featherturn.entitlements');
    expect(Object.keys(entitlements)).toEqual(['com.apple.developer.healthkit']);
  });

  it.each([
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])('has its own %s', (key) => {
    expect(readPlist('ios/Featherturn/Info.plist')[key]).toMatch(/^Featherturn (shows|saves) /);
  });

  it('links the watch link module', () => {
    expect(listLinkedModules('apple')).toContain('watch-link');
  });
});

describe('the watchOS target', () => {
  it('has the HealthKit entitlement', () => {
    const entitlements = readPlist(`${WATCH_DIRECTORY}/FeatherturnWatch.entitlements`);
    expect(entitlements['com.apple.developer.healthkit']).toBe(true);
  });

  it('may run its workout and haptics in the background', () => {
    expect(readPlist(`${WATCH_DIRECTORY}/Info.plist`)).toMatchObject({
      WKBackgroundModes: ['workout-processing'],
      UIBackgroundModes: ['audio'],
    });
  });

  it.each([
    'NSHealthShareUsageDescription',
    'NSHealthUpdateUsageDescription',
    'NSMotionUsageDescription',
  ])('has its own %s', (key) => {
    expect(readPlist(`${WATCH_DIRECTORY}/Info.plist`)[key]).toMatch(/^Featherturn /);
  });
});

describe('the Android project', () => {
  it('declares only these permissions in a release, and no INTERNET', async () => {
    expect(await listReleasePermissions()).toEqual([
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.health.WRITE_ACTIVE_CALORIES_BURNED',
      'android.permission.health.WRITE_EXERCISE',
      'android.permission.health.WRITE_HEART_RATE',
    ]);
  });

  it('turns backup off', async () => {
    const { application } = await readManifest('main');
    expect(application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['root', 'file', 'database', 'sharedpref'])(
    'excludes the %s domain from cloud backup',
    (domain) => {
      const rules = readText('android/app/src/main/res/xml/data_extraction_rules.xml');
      expect(rules).toContain(`<exclude domain="${domain}"`);
    },
  );

  it('raises the AsyncStorage limit', () => {
    expect(readText('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  });

  it('has the minimum SDK that Health Connect needs', () => {
    expect(readText('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it('links both local modules', () => {
    expect(listLinkedModules('android')).toEqual(
      expect.arrayContaining(['watch-link', 'health-rationale']),
    );
  });
});
