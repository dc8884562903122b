import { evaluateRecordings } from './evaluation/evaluateRecordings.js';
import { loadRecordings } from './evaluation/loadRecordings.js';
import { formatReport, listRegressions } from './evaluation/report.js';
import { exitWithUsage, parseCommandLine, reportRecordingError } from './recordings/commandLine.js';

const USAGE = `Usage: npm run evaluate -- DIRECTORY
DIRECTORY holds manifest.json and the recordings. Its default is $RECORDINGS_DIRECTORY.`;

const { positionals } = parseCommandLine({}, USAGE);
const directory = positionals[0] ?? process.env.RECORDINGS_DIRECTORY;
if (!directory || positionals.length > 1) exitWithUsage('Expected one DIRECTORY', USAGE);

try {
  const evaluation = evaluateRecordings(loadRecordings(directory));
  console.log(formatReport(evaluation));
  for (const metric of listRegressions(evaluation.core)) {
    console.error(`${metric.name} is ${evaluation.core[metric.key]}; its floor is ${metric.floor}`);
    process.exitCode = 1;
  }
} catch (error) {
  reportRecordingError(error);
}
