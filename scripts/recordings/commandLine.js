import { parseArgs } from 'node:util';
import { RecordingError } from './parseRecording.js';

const USAGE_EXIT_CODE = 2;

export const exitWithUsage = (message, usage) => {
  console.error(`${message}\n${usage}`);
  process.exit(USAGE_EXIT_CODE);
};

/** Parses the process arguments. Exits with `usage` on --help or an unknown option. */
export const parseCommandLine = (options, usage) => {
  try {
    const commandLine = parseArgs({
      options: { ...options, help: { type: 'boolean', short: 'h' } },
      allowPositionals: true,
    });
    if (!commandLine.values.help) return commandLine;
    console.log(usage);
    return process.exit(0);
  } catch (error) {
    return exitWithUsage(error.message, usage);
  }
};

/** Prints a RecordingError without a stack trace and fails the process. Rethrows any other. */
export const reportRecordingError = (error) => {
  if (!(error instanceof RecordingError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
};
