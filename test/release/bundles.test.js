import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, runNodeScript } from './runNodeScript';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|scripts)\/|node_modules\/react-native-web\//;

let outputDirectory;

const listBundledSources = (platform) => {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')).sources;
};

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'featherturn-export-'));
  const exportOptions = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
  runNodeScript(
    'expo/bin/cli',
    ['export', ...exportOptions, '--no-bytecode', '--output-dir', outputDirectory],
    REPOSITORY_DIRECTORY,
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  it('holds the device services', () => {
    expect(listBundledSources(platform)).toContain('/src/services/deviceServices.js');
  });

  it('holds no stand-in, sample data or browser code', () => {
    const sources = listBundledSources(platform);
    expect(sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))).toEqual([]);
  });
});
