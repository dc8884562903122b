import { decodeDetail, parseDetailRecord } from '../domain/detailRecord';
import { parseOrNull } from '../domain/validation';
import { DETAIL_KEY_PREFIX, getDetailKey, getSummaryKey, IMPORT_FAILURE_KEY } from './storageKeys';
import { listSessionIds, parseSummary, readSummaryRecords, TOMBSTONE } from './summaryRecords';

/** The caller runs one write at a time. docs/sync-and-storage.md describes the stored format. */
export const createSessionStorage = ({ keyValueStore, logger }) => {
  /** The deletion is already committed, and the next load repeats a failed removal. */
  const removeDetails = async (detailKeys) => {
    if (detailKeys.length === 0) return;
    try {
      await keyValueStore.multiRemove(detailKeys);
    } catch (error) {
      logger.logError(`Removing ${detailKeys.length} deleted detail records failed`, error);
    }
  };

  const loadSummaries = async () => {
    const keys = new Set(await keyValueStore.getAllKeys());
    const sessionIds = listSessionIds([...keys]);
    const { sessions, deletedIds, failures } = await readSummaryRecords(keyValueStore, sessionIds);
    for (const { sessionId, error } of failures) {
      logger.logError(`Reading the summary of session ${sessionId} failed`, error);
    }
    await removeDetails(deletedIds.map(getDetailKey).filter((key) => keys.has(key)));
    return {
      sessions,
      unreadableIds: failures.map((failure) => failure.sessionId),
      hasReceivedSession: sessionIds.length > 0,
      hasImportFailed: keys.has(IMPORT_FAILURE_KEY),
    };
  };

  const readDetailText = async (sessionId) => {
    const text = await keyValueStore.getItem(getDetailKey(sessionId));
    if (text === null) throw new Error(`Session ${sessionId} has no detail record`);
    return text;
  };

  /** Resolves to null if the record cannot be read, so that the summary is still backed up. */
  const readValidDetailText = async (sessionId) => {
    try {
      const text = await readDetailText(sessionId);
      parseDetailRecord(text);
      return text;
    } catch (error) {
      logger.logError(`Reading the detail record of session ${sessionId} failed`, error);
      return null;
    }
  };

  const readAllSessions = async () => {
    const { sessions, unreadableIds } = await loadSummaries();
    const entries = [];
    for (const session of sessions) {
      entries.push({ session, detail: await readValidDetailText(session.id) });
    }
    return { entries, unreadableCount: unreadableIds.length };
  };

  /** Resolves to null if the session was deleted. */
  const readSummary = async (sessionId) => {
    const text = await keyValueStore.getItem(getSummaryKey(sessionId));
    return text === TOMBSTONE ? null : parseSummary(text);
  };

  /**
   * Resolves to `{ session, hrSamples }`, or to null if the session was deleted. A missing or
   * damaged detail record gives no samples, since no retry would recover them.
   */
  const readWorkout = async (sessionId) => {
    const session = await readSummary(sessionId);
    if (session === null) return null;
    const detail = parseOrNull(decodeDetail, await keyValueStore.getItem(getDetailKey(sessionId)));
    if (detail === null) logger.logError(`Session ${sessionId} has no valid detail record`);
    return { session, hrSamples: detail?.hr ?? [] };
  };

  const writeSummary = (session) =>
    keyValueStore.setItem(getSummaryKey(session.id), JSON.stringify(session));

  /** The summary is the commit marker, so it is written last. */
  const writeSession = async (session, detailText) => {
    if (detailText !== null) await keyValueStore.setItem(getDetailKey(session.id), detailText);
    await writeSummary(session);
  };

  /** Replaces a missing or damaged detail record, and keeps a valid one. */
  const repairDetail = async (sessionId, detailText) => {
    const storedText = await keyValueStore.getItem(getDetailKey(sessionId));
    if (storedText === detailText || parseOrNull(parseDetailRecord, storedText)) return;
    await keyValueStore.setItem(getDetailKey(sessionId), detailText);
  };

  /** Resolves to the stored summary, or to null if the session was deleted. */
  const addSession = async (session, detailText) => {
    const text = await keyValueStore.getItem(getSummaryKey(session.id));
    if (text === TOMBSTONE) return null;
    const storedSession = parseOrNull(parseSummary, text);
    if (storedSession) await repairDetail(session.id, detailText);
    else await writeSession(session, detailText);
    return storedSession ?? session;
  };

  /** Unlike `addSession`, replaces a tombstone. Resolves to the number of sessions added. */
  const restoreSessions = async (entries) => {
    let addedCount = 0;
    for (const { session, detail } of entries) {
      const text = await keyValueStore.getItem(getSummaryKey(session.id));
      if (!parseOrNull(parseSummary, text)) {
        await writeSession(session, detail);
        addedCount += 1;
      } else if (detail !== null) {
        await repairDetail(session.id, detail);
      }
    }
    return addedCount;
  };

  /** Resolves to the changed summaries, without those of deleted sessions. */
  const updateSummaries = async (sessionIds, changes) => {
    const sessions = [];
    for (const sessionId of sessionIds) {
      const storedSession = await readSummary(sessionId);
      if (storedSession === null) continue;
      const session = { ...storedSession, ...changes };
      await writeSummary(session);
      sessions.push(session);
    }
    return sessions;
  };

  const deleteSession = async (sessionId) => {
    await keyValueStore.setItem(getSummaryKey(sessionId), TOMBSTONE);
    await removeDetails([getDetailKey(sessionId)]);
  };

  const deleteAllSessions = async () => {
    const keys = await keyValueStore.getAllKeys();
    const tombstones = listSessionIds(keys).map((id) => [getSummaryKey(id), TOMBSTONE]);
    if (tombstones.length > 0) await keyValueStore.multiSet(tombstones);
    const detailKeys = keys.filter((key) => key.startsWith(DETAIL_KEY_PREFIX));
    await keyValueStore.multiRemove([...detailKeys, IMPORT_FAILURE_KEY]);
  };

  return {
    loadSummaries,
    loadDetail: async (sessionId) => decodeDetail(await readDetailText(sessionId)),
    readAllSessions,
    readWorkout,
    addSession,
    restoreSessions,
    updateSummaries,
    deleteSession,
    deleteAllSessions,
    saveImportFailure: () => keyValueStore.setItem(IMPORT_FAILURE_KEY, 'true'),
    clearImportFailure: () => keyValueStore.removeItem(IMPORT_FAILURE_KEY),
  };
};
