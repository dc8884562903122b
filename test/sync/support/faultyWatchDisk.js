import { DiskFullError } from '../../../dev/simulator/watchDisk';

const TORN_LENGTH = 20;

export class WatchCrashError extends Error {}

/**
 * A disk for the watch shell that can be full or crash the watch at a write. An interrupted append
 * leaves an unfinished line. `persistedEndIds` holds the sessions whose end has reached the disk.
 */
export const createFaultyWatchDisk = ({ onDeletePayload }) => {
  const faults = { isDiskFull: false, writesUntilCrash: Infinity };

  const passCrashPoint = () => {
    if (faults.writesUntilCrash-- === 0) throw new WatchCrashError();
  };

  const beginWrite = () => {
    passCrashPoint();
    if (faults.isDiskFull) throw new DiskFullError();
  };

  const createDirectory = (onDelete = () => {}) => {
    const files = new Map();
    const deleteFile = files.delete.bind(files);
    files.delete = (sessionId) => {
      passCrashPoint();
      if (deleteFile(sessionId)) onDelete(sessionId);
    };
    return files;
  };

  const disk = {
    faults,
    preferences: null,
    journals: createDirectory(),
    payloads: createDirectory(onDeletePayload),
    persistedEndIds: new Set(),
    lastJournalId: null,
    appendJournal: (sessionId, text) => {
      const earlierText = disk.journals.get(sessionId) ?? '';
      disk.lastJournalId = sessionId;
      disk.journals.set(sessionId, earlierText + text.slice(0, -TORN_LENGTH));
      beginWrite();
      disk.journals.set(sessionId, earlierText + text);
      if (JSON.parse(text).isEnded) disk.persistedEndIds.add(sessionId);
    },
    savePayload: (sessionId, text) => {
      beginWrite();
      disk.payloads.set(sessionId, text);
      disk.persistedEndIds.add(sessionId);
    },
  };
  return disk;
};
