import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdtemp, open, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { buildWatchCoreBundle } from '../buildWatchCoreBundle.js';
import { findFirstMismatch } from './compareOutputs.js';
import { formatSwiftInput, parseSwiftOutput } from './swiftCoding.js';

const QUICK_JS_RUNNER_PATH = fileURLToPath(new URL('./quickJsRunner.js', import.meta.url));
const SWIFT_PACKAGE_PATH = fileURLToPath(new URL('../../watch/watchos', import.meta.url));

/** A host is a process that reads one event a line and writes one output a line. */
export const HOSTS = [
  {
    name: 'QuickJS',
    formatInput: JSON.stringify,
    parseOutput: JSON.parse,
    prepareCommand: async (directory) => {
      const bundlePath = join(directory, 'watch-core.js');
      await writeFile(bundlePath, buildWatchCoreBundle());
      return ['qjs', '--std', '--include', bundlePath, QUICK_JS_RUNNER_PATH];
    },
  },
  {
    name: 'Swift',
    formatInput: formatSwiftInput,
    parseOutput: parseSwiftOutput,
    prepareCommand: async () => [
      'swift',
      'run',
      '--configuration=release',
      `--package-path=${SWIFT_PACKAGE_PATH}`,
      'ConformanceRunner',
    ],
  },
];

function* formatInputLines(host, scenarios) {
  for (const { steps } of scenarios) {
    for (const { event } of steps) yield `${host.formatInput(event)}\n`;
  }
}

const runCommand = async ([command, ...commandArguments], inputPath, outputPath) => {
  const [input, output] = await Promise.all([open(inputPath), open(outputPath, 'w')]);
  try {
    const child = spawn(command, commandArguments, { stdio: [input.fd, output.fd, 'inherit'] });
    const [exitCode, signal] = await once(child, 'exit');
    if (exitCode !== 0) throw new Error(`${command} must exit with 0, got ${exitCode ?? signal}`);
  } finally {
    await Promise.all([input.close(), output.close()]);
  }
};

const checkHost = async (host, scenarios) => {
  const directory = await mkdtemp(join(tmpdir(), 'featherturn-conformance-'));
  try {
    const inputPath = join(directory, 'input.jsonl');
    const outputPath = join(directory, 'output.jsonl');
    await pipeline(formatInputLines(host, scenarios), createWriteStream(inputPath));
    await runCommand(await host.prepareCommand(directory), inputPath, outputPath);
    const lines = (await readFile(outputPath, 'utf8')).split('\n').filter((line) => line !== '');
    const outputs = lines.map((line) => host.parseOutput(line));
    return findFirstMismatch(scenarios, outputs);
  } catch (error) {
    return error.message;
  } finally {
    await rm(directory, { recursive: true });
  }
};

/** Runs `hosts` in parallel. A result's `failure` is null if the host matched every step. */
export const checkHosts = (hosts, scenarios) =>
  Promise.all(
    hosts.map(async (host) => ({ hostName: host.name, failure: await checkHost(host, scenarios) })),
  );
