import { median } from 'simple-statistics';
import { MAX_SAMPLE_INTERVAL_MS } from '../watch/core/detection/detection.constants.js';
import { exitWithUsage, parseCommandLine, reportRecordingError } from './recordings/commandLine.js';
import { formatReplayJson, formatReplayTable } from './recordings/formatReplay.js';
import { readRecording } from './recordings/readRecording.js';
import { replayRecording } from './recordings/replayRecording.js';

const USAGE = 'Usage: npm run replay -- [--handedness right|left] [--json] FILE...';

/** Times in milliseconds would read as one gap after another, and give no swing and no error. */
const warnAboutSparseSamples = (file, rows) => {
  if (rows.length < 2) {
    console.error(`${file}: warning: the file has ${rows.length} data rows`);
    return;
  }
  const intervalMs = median(rows.slice(1).map((row, index) => row[0] - rows[index][0]));
  if (intervalMs > 0 && intervalMs <= MAX_SAMPLE_INTERVAL_MS) return;
  console.error(
    `${file}: warning: rows are ${intervalMs / 1000} s apart; ` +
      'column "t" must ascend in seconds, at 50 to 200 rows a second',
  );
};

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
    warnAboutSparseSamples(file, rows);
    console.log(formatReplay(file, replayRecording(rows, options.handedness)));
  } catch (error) {
    reportRecordingError(error);
  }
}
