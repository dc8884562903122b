import { createMotionEvent } from '../../../scripts/recordings/coreEvents';
import { parseRecording, RecordingError } from '../../../scripts/recordings/parseRecording';
import { createSwingDetector, detectSwings } from '../../../watch/core/detection/swingDetector';
import { generateStroke } from '../../motion/generateMotion';
import { reverseCrown } from '../../motion/wearPosition';

// A clip is `{ label, isRecording, createRows(handedness) }`. Its rows start at time 0.

export const STROKE_LABELS = {
  pronatedForehand: 'Pronated forehand',
  almostForehand: 'Almost forehand',
  flatPush: 'Flat push',
  backhand: 'Backhand',
};

export const RALLY_STROKES = [
  'pronatedForehand',
  'backhand',
  'pronatedForehand',
  'almostForehand',
  'pronatedForehand',
  'flatPush',
  'backhand',
  'pronatedForehand',
];

const MIN_INTENSITY = 0.85;
const MAX_INTENSITY = 1.45;

/** Longer than any interval that the detector remembers, so shortening a gap changes no swing. */
const MAX_GAP_MS = 2000;

export const createStrokeClip = (stroke) => {
  const intensity = MIN_INTENSITY + Math.random() * (MAX_INTENSITY - MIN_INTENSITY);
  return {
    label: STROKE_LABELS[stroke],
    isRecording: false,
    createRows: (handedness) => generateStroke({ stroke, handedness, intensity }),
  };
};

/** Bounds every interval, so that a wrong timestamp cannot stall the playback. */
const rebaseTimes = (rows) => {
  let timeMs = 0;
  return rows.map(([rowTimeMs, ...values], index) => {
    const intervalMs = index === 0 ? 0 : rowTimeMs - rows[index - 1][0];
    if (intervalMs > 0) timeMs += Math.min(intervalMs, MAX_GAP_MS);
    return [timeMs, ...values];
  });
};

/**
 * The detector learns the crown's direction over a session. Generated strokes have the crown toward
 * the hand, so a recording is turned the same way and the two can share a session.
 */
const alignCrown = (rows) => {
  const detector = createSwingDetector();
  detectSwings(detector, createMotionEvent(rows), 'right');
  return detector.elbowEvidenceG > 0 ? rows.map(reverseCrown) : rows;
};

/** Throws a RecordingError if `text` is not a recording. */
export const createRecordingClip = (text, fileName) => {
  const parsedRows = parseRecording(text, fileName);
  if (parsedRows.length === 0) throw new RecordingError(`${fileName}: the file has no samples`);
  const rows = alignCrown(rebaseTimes(parsedRows));
  return { label: fileName, isRecording: true, createRows: () => rows };
};
