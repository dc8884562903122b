import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { findMatches, findNames, readSource, sortUnique, WEAR_APP_DIRECTORY } from './sourceFiles';

// These checks cover mistakes that only a build with the Android SDK would otherwise report.

const resolvePath = (path) => join(__dirname, '../..', path);

const buildScript = readSource('watch/wearos/app/build.gradle.kts');
const manifest = readSource(`${WEAR_APP_DIRECTORY}/AndroidManifest.xml`);
const appSource = readdirSync(resolvePath(WEAR_APP_DIRECTORY), { recursive: true })
  .filter((path) => /\.(kt|xml)$/.test(path))
  .map((path) => readSource(`${WEAR_APP_DIRECTORY}/${path}`))
  .join('\n');

const findResourceReferences = (typePattern) =>
  sortUnique(
    findMatches(appSource, new RegExp(`(?:\\bR\\.|"@)(${typePattern})[./](\\w+)`, 'g')).map(
      (groups) => groups.join('/'),
    ),
  );

describe('the Wear OS project', () => {
  it('ships the library versions that Maven tests', () => {
    const testedVersions = findMatches(
      readSource('watch/wearos/host/pom.xml'),
      /<(\w+)\.version>(.*?)</g,
    );
    const shippedVersions = findMatches(
      readSource('watch/wearos/gradle/libs.versions.toml'),
      /^(\w+) = "(.*)"$/gm,
    );

    expect(shippedVersions).toEqual(expect.arrayContaining(testedVersions));
  });

  it('defines exactly the strings that it uses', () => {
    const strings = readSource(`${WEAR_APP_DIRECTORY}/res/values/strings.xml`);
    const definitions = findMatches(strings, /<(string|plurals) name="(\w+)"/g);

    expect(definitions.map((groups) => groups.join('/')).sort()).toEqual(
      findResourceReferences('string|plurals'),
    );
  });

  it('copies exactly the images and fonts that it uses', () => {
    const copies = findMatches(buildScript, /"(drawable|font)[\w-]*\/(\w+)\.\w+" to/g);

    expect(copies.map((groups) => groups.join('/')).sort()).toEqual(
      findResourceReferences('drawable|font'),
    );
  });

  it('copies only files that exist', () => {
    const [fontPackages] = findNames(buildScript, /val fontPackages = "(.*)"/g);
    const sourcePaths = findNames(buildScript, /" to\s+"(.*)"/g).map((path) =>
      path.replace('$fontPackages', fontPackages),
    );

    expect(sourcePaths.filter((path) => !existsSync(resolvePath(path)))).toEqual([]);
  });

  it('loads the bundle under the name that the build writes', () => {
    const [assetName] = findNames(appSource, /CORE_BUNDLE_ASSET = "(.*)"/g);

    expect(buildScript).toContain(`outputDirectory.file("${assetName}")`);
  });

  it('names only classes that exist in its manifest', () => {
    const classPaths = findNames(manifest, /android:name="(\.[\w.]+)"/g).map(
      (name) => `${WEAR_APP_DIRECTORY}/kotlin/com/featherturn/wear${name.replaceAll('.', '/')}.kt`,
    );

    expect(classPaths.filter((path) => !existsSync(resolvePath(path)))).toEqual([]);
  });

  it('has no network permission and no backup', () => {
    expect(manifest).toContain('"android.permission.INTERNET" tools:node="remove"');
    expect(manifest).toContain('android:allowBackup="false"');
  });
});
