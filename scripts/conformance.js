import { listMissingCoverage } from './conformance/coverage.js';
import { generateEdgeScenarios } from './conformance/edgeScenarios.js';
import { checkHosts, HOSTS } from './conformance/hosts.js';
import { generateRandomScenarios } from './conformance/randomScenarios.js';
import { generateRecordingScenario } from './conformance/recordingScenario.js';
import { generateThresholdScenario } from './conformance/thresholdScenario.js';
import { loadRecordings } from './evaluation/loadRecordings.js';
import { exitWithUsage, parseCommandLine, reportRecordingError } from './recordings/commandLine.js';

const USAGE = `Usage: npm run test:conformance -- [DIRECTORY]
Replays the same events through the watch core in Node, in QuickJS and in Swift.
DIRECTORY holds manifest.json and the recordings. Its default is $RECORDINGS_DIRECTORY;
without either, only the generated scenarios run.`;

const listSteps = (scenarios) => scenarios.flatMap((scenario) => scenario.steps);

const describeScenarios = (scenarios, kind) => {
  const eventCount = listSteps(scenarios).length;
  const swingCount = scenarios.reduce((sum, scenario) => sum + scenario.swingCount, 0);
  return `${scenarios.length} ${kind}: ${eventCount} events, ${swingCount} detected swings`;
};

const reportFailure = (message) => {
  console.error(message);
  process.exitCode = 1;
};

const runConformance = async (directory) => {
  const generatedScenarios = [
    generateThresholdScenario(),
    ...generateEdgeScenarios(),
    ...generateRandomScenarios(),
  ];
  console.log(describeScenarios(generatedScenarios, 'generated scenarios'));
  const missingCases = listMissingCoverage(listSteps(generatedScenarios));
  if (missingCases.length > 0) reportFailure(`No scenario produced: ${missingCases.join(', ')}`);

  const recordingScenarios = directory
    ? loadRecordings(directory).map(generateRecordingScenario)
    : [];
  console.log(describeScenarios(recordingScenarios, 'recordings'));

  const results = await checkHosts(HOSTS, [...generatedScenarios, ...recordingScenarios]);
  for (const { hostName, failure } of results) {
    if (failure) reportFailure(`${hostName} differs from Node. ${failure}`);
    else console.log(`${hostName} agrees with Node`);
  }
};

const { positionals } = parseCommandLine({}, USAGE);
if (positionals.length > 1) exitWithUsage('Expected at most one DIRECTORY', USAGE);

await runConformance(positionals[0] ?? process.env.RECORDINGS_DIRECTORY).catch(
  reportRecordingError,
);
