import { exitWithUsage, parseCommandLine, reportRecordingError } from './recordings/commandLine.js';
import { formatReplayJson, formatReplayTable } from './recordings/formatReplay.js';
import { readRecording } from './recordings/readRecording.js';
import { replayRecording } from './recordings/replayRecording.js';
import { validateSampleTimes, validateSwingTimes } from './recordings/validateTimes.js';

const USAGE = `Usage: npm run replay -- [--handedness right|left] [--json] FILE...
With --json, use "npm run --silent replay" to keep npm's banner out of the output.`;

const { values: options, positionals: files } = parseCommandLine(
  { handedness: { type: 'string', default: 'right' }, json: { type: 'boolean' } },
  USAGE,
);
if (!['right', 'left'].includes(options.handedness)) {
  exitWithUsage(`--handedness must be right or left, got ${options.handedness}`, USAGE);
}
if (files.length === 0) exitWithUsage('Expected at least one FILE', USAGE);

const formatReplay = options.json ? formatReplayJson : formatReplayTable;
for (const file of files) {
  try {
    const rows = readRecording(file);
    validateSampleTimes(rows, file);
    const swings = replayRecording(rows, options.handedness);
    validateSwingTimes(swings, file);
    console.log(formatReplay(file, swings));
  } catch (error) {
    reportRecordingError(error);
  }
}
