export class DiskFullError extends Error {
  name = 'DiskFullError';
}

/**
 * The watch's files, in memory. The disk outlives a shell, so a new shell on the same disk is a
 * relaunch. While `isFull` is set, journal and payload writes throw a DiskFullError.
 */
export const createWatchDisk = () => {
  const assertWritable = (sessionId) => {
    if (disk.isFull) throw new DiskFullError(`no space left for session ${sessionId}`);
  };

  const disk = {
    isFull: false,
    preferences: null,
    /** Text by session id. */
    journals: new Map(),
    payloads: new Map(),
    appendJournal: (sessionId, text) => {
      assertWritable(sessionId);
      disk.journals.set(sessionId, (disk.journals.get(sessionId) ?? '') + text);
    },
    savePayload: (sessionId, text) => {
      assertWritable(sessionId);
      disk.payloads.set(sessionId, text);
    },
  };
  return disk;
};
