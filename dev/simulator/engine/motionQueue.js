import { SAMPLE_INTERVAL_MS } from '../../motion/generateMotion';

/** Plays clips (see clips.js) one after another on the watch's clock. */
export const createMotionQueue = (getHandedness) => {
  let clips = [];
  /** The rows of the first clip, once it has started. */
  let rows = null;
  let rowIndex = 0;
  /** The watch time of that clip's time 0, or null while the queue is suspended. */
  let originMs = null;

  const removeFirstClip = () => {
    clips.shift();
    rows = null;
    rowIndex = 0;
  };

  return {
    addClips: (newClips) => clips.push(...newClips),
    isEmpty: () => clips.length === 0,
    clearClips: () => {
      removeFirstClip();
      clips = [];
      originMs = null;
    },
    /** The next `takeRows` continues from the same row, however late it comes. */
    suspendPlayback: () => {
      originMs = null;
    },
    /** Returns the rows that are due at `timeMs`, with their times on the watch's clock. */
    takeRows: (timeMs) => {
      const dueRows = [];
      while (clips.length > 0) {
        rows ??= clips[0].createRows(getHandedness());
        const [offsetMs, ...values] = rows[rowIndex];
        originMs ??= timeMs - Math.floor(offsetMs);
        if (originMs + offsetMs > timeMs) break;
        dueRows.push([originMs + offsetMs, ...values]);
        rowIndex += 1;
        if (rowIndex === rows.length) {
          removeFirstClip();
          originMs = clips.length > 0 ? originMs + Math.ceil(offsetMs) + SAMPLE_INTERVAL_MS : null;
        }
      }
      return dueRows;
    },
    /** Returns null when the queue is empty. */
    getProgress: () => {
      if (clips.length === 0) return null;
      const { label, isRecording, createRows } = clips[0];
      const clipRows = rows ?? createRows(getHandedness());
      return {
        label,
        isRecording,
        positionMs: clipRows[rowIndex][0],
        durationMs: clipRows.at(-1)[0],
        waitingCount: clips.length - 1,
      };
    },
  };
};
