import { RECENT_VERDICT_COUNT } from './core.constants.js';
import { getCurrentHeartRate } from './heartRate.js';
import { getSyncStatus, hasUnsavedPayload } from './outbox.js';
import { describeSwing } from './payload.js';
import { calculateCalories, getActiveSeconds, isBelowMinimum, isPaused } from './session.js';

const padToTwoDigits = (value) => String(value).padStart(2, '0');

const formatActiveTime = (totalSeconds) => {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padToTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
};

const getVerdictLabel = ({ side, verdict }) => {
  if (verdict === 'correct') return side === 'forehand' ? 'Pronated' : 'Good turn';
  return verdict === 'nearThreshold' ? 'Almost' : 'Turn faster';
};

const buildSwingView = (swing) => ({
  ...describeSwing(swing),
  verdict: swing.verdict,
  verdictLabel: getVerdictLabel(swing),
});

const buildSessionView = (session) => {
  const swingCount = session.swings.length;
  const activeSeconds = getActiveSeconds(session);
  return {
    isPaused: isPaused(session),
    activeSeconds,
    activeTimeText: formatActiveTime(activeSeconds),
    swingCount,
    forehandCount: session.forehandCount,
    backhandCount: swingCount - session.forehandCount,
    pronationPercent:
      swingCount > 0 ? Math.round((100 * session.pronationCorrectCount) / swingCount) : null,
    maxSpeedKmh: swingCount > 0 ? session.maxSpeedKmh : null,
    heartRateBpm: getCurrentHeartRate(session),
    calories: Math.round(calculateCalories(session)),
    lastSwing: swingCount > 0 ? buildSwingView(session.swings.at(-1)) : null,
    recentVerdicts: session.swings.slice(-RECENT_VERDICT_COUNT).map((swing) => swing.verdict),
  };
};

const getScreen = ({ recording, endedSession }) => {
  if (recording) return 'live';
  return endedSession ? 'summary' : 'start';
};

const getPrompt = ({ recording }) => {
  if (!recording?.isEndRequested) return null;
  return isBelowMinimum(recording.session) ? 'confirmDiscard' : 'confirmEnd';
};

const getNotice = (state) => {
  const hasWriteFailed = state.recording?.hasJournalWriteFailed || hasUnsavedPayload(state);
  return state.notice ?? (hasWriteFailed ? 'storageFull' : null);
};

export const buildView = (state) => {
  const { preferences, workoutStatus, wrist, endedSession } = state;
  const session = state.recording?.session ?? endedSession;
  return {
    screen: getScreen(state),
    prompt: getPrompt(state),
    notice: getNotice(state),
    isStarting: workoutStatus === 'requestingPermissions' || workoutStatus === 'starting',
    isHeartRateDenied: state.isHeartRateDenied,
    isWristMismatch: wrist !== null && wrist !== preferences.handedness,
    handedness: preferences.handedness,
    pronationFeedback: preferences.pronationFeedback,
    lastSwingCount: preferences.lastSwingCount,
    queuedSessionCount: state.outbox.length,
    session: session ? buildSessionView(session) : null,
    syncStatus: endedSession ? getSyncStatus(state, endedSession.id) : null,
  };
};
