import { formatClockDuration } from '../../../src/helpers/format.helper';
import { isDetecting } from '../engine/sensors';

const describeNextStep = (view) => {
  if (!view) return 'Wait for the watch to relaunch';
  if (view.screen === 'start') return 'Press Start on the watch';
  if (view.screen === 'summary') return 'Press Done, then Start on the watch';
  return 'Press Resume in the watch’s Controls';
};

const describePlayback = ({ label, isRecording, positionMs, durationMs, waitingCount }) =>
  [
    label,
    isRecording &&
      `${formatClockDuration(positionMs / 1000)} of ${formatClockDuration(durationMs / 1000)}`,
    waitingCount > 0 && `${waitingCount} more to play`,
  ]
    .filter(Boolean)
    .join(' · ');

const describeIdleWatch = ({ view, conditions }) => {
  if (view?.syncStatus === 'sent') return 'The session is on the phone. Open it for the report.';
  if (view?.syncStatus === 'rejected') return 'The watch sends it again after its next launch.';
  if (conditions.isPhoneOff && view?.queuedSessionCount > 0) {
    return 'The session waits on the watch until the phone is on.';
  }
  if (!isDetecting(view)) return `${describeNextStep(view)} to count swings.`;
  return view.session.swingCount === 0
    ? 'Now pick a stroke, or load a recording from a real wrist.'
    : 'To finish, open Controls on the watch and press End.';
};

/** Returns `{ kind, text }`: what is playing, or what the user should do next. */
export const describeStatus = (state) => {
  const { view, playback, errorMessage, wasStrokeRefused, isPaired } = state;
  if (errorMessage) return { kind: 'error', text: errorMessage };
  if (isDetecting(view) && playback) return { kind: 'playing', text: describePlayback(playback) };
  if (playback) {
    return { kind: 'waiting', text: `${describeNextStep(view)} to play ${playback.label}.` };
  }
  if (wasStrokeRefused && !isDetecting(view)) {
    return {
      kind: 'refused',
      text: `That swing was not counted. ${describeNextStep(view)} first.`,
    };
  }
  if (!isPaired)
    return { kind: 'notPaired', text: 'Sessions stay on the watch until it is paired.' };
  return { kind: 'hint', text: describeIdleWatch(state) };
};
