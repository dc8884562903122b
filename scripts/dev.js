import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_ARGUMENTS = ['start', 'dev', '--dev-client', '--web', '--localhost'];

// Without these, Expo contacts its servers, downloads a debugger and opens a browser.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

const server = spawn(
  process.execPath,
  [EXPO_CLI_PATH, ...EXPO_ARGUMENTS, ...process.argv.slice(2)],
  {
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: 'inherit',
  },
);

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
