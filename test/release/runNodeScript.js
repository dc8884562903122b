import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs a package's command-line script offline and returns its output. */
export const runNodeScript = (moduleName, commandArguments, workingDirectory) =>
  execFileSync(process.execPath, [require.resolve(moduleName), ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
