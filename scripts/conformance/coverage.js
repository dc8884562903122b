/** Every value that docs/watch-core.md lists, by the kind of case. */
export const REQUIRED_CASES = {
  event: [
    'launch',
    'tick',
    'motion',
    'heartRate',
    'energy',
    'startPressed',
    'donePressed',
    'pausePressed',
    'resumePressed',
    'feedbackToggled',
    'endPressed',
    'endConfirmed',
    'endCancelled',
    'permissionsResolved',
    'workoutStarted',
    'workoutFailed',
    'payloadSaved',
    'payloadSaveFailed',
    'journalWriteFailed',
    'transferFailed',
    'payloadAcknowledged',
    'payloadRejected',
    'linkChanged',
    'settingsReceived',
    'wristChanged',
  ],
  effect: [
    'requestPermissions',
    'startWorkout',
    'pauseWorkout',
    'resumeWorkout',
    'stopWorkout',
    'playHaptic',
    'appendJournal',
    'savePayload',
    'deleteJournal',
    'deletePayload',
    'sendPayload',
    'savePreferences',
    'sendSettings',
  ],
  screen: ['start', 'live', 'summary'],
  launchScreen: ['start', 'live', 'summary'],
  prompt: ['confirmEnd', 'confirmDiscard'],
  notice: ['permissionDenied', 'startFailed', 'workoutInterrupted', 'recovered', 'storageFull'],
  syncStatus: ['queued', 'sent', 'rejected'],
  verdictLabel: ['Pronated', 'Good turn', 'Almost', 'Turn faster'],
};

const listStepCases = ({ event, output: { view, effects } }) => [
  `event ${event.type}`,
  ...effects.map((effect) => `effect ${effect.type}`),
  `screen ${view?.screen}`,
  ...(event.type === 'launch' ? [`launchScreen ${view.screen}`] : []),
  `prompt ${view?.prompt}`,
  `notice ${view?.notice}`,
  `syncStatus ${view?.syncStatus}`,
  `verdictLabel ${view?.session?.lastSwing?.verdictLabel}`,
];

/** Returns the required cases that no step produced, each as "kind value". */
export const listMissingCoverage = (steps) => {
  const observedCases = new Set(steps.flatMap(listStepCases));
  return Object.entries(REQUIRED_CASES)
    .flatMap(([kind, values]) => values.map((value) => `${kind} ${value}`))
    .filter((requiredCase) => !observedCases.has(requiredCase));
};
