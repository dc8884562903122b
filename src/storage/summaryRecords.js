import { z } from 'zod';
import { sessionSchema } from '../domain/payload';
import { parseJson, parseValue } from '../domain/validation';
import { getSummaryKey, SUMMARY_KEY_PREFIX } from './storageKeys';

/** Replaces a deleted session's summary, so that one write both deletes and remembers it. */
export const TOMBSTONE = '{"isDeleted":true}';

const summarySchema = z.compile(sessionSchema);

export const parseSummary = (text) =>
  parseValue(summarySchema, parseJson(text, 'summary'), 'summary');

export const listSessionIds = (keys) =>
  keys
    .filter((key) => key.startsWith(SUMMARY_KEY_PREFIX))
    .map((key) => key.slice(SUMMARY_KEY_PREFIX.length));

/** One unreadable value fails a whole `multiGet`, so its keys are then read one at a time. */
const createTextReader = async (keyValueStore, keys) => {
  const [batch] = await Promise.allSettled([keyValueStore.multiGet(keys)]);
  if (batch.status === 'fulfilled') {
    const textsByKey = new Map(batch.value);
    return (key) => textsByKey.get(key);
  }

  const reads = await Promise.allSettled(keys.map((key) => keyValueStore.getItem(key)));
  if (reads.every((read) => read.status === 'rejected')) throw batch.reason;
  const readsByKey = new Map(keys.map((key, index) => [key, reads[index]]));
  return (key) => {
    const read = readsByKey.get(key);
    if (read.status === 'rejected') throw read.reason;
    return read.value;
  };
};

/** Returns `{ sessions, deletedIds, failures }`. Rejects only if no key at all can be read. */
export const readSummaryRecords = async (keyValueStore, sessionIds) => {
  const records = { sessions: [], deletedIds: [], failures: [] };
  if (sessionIds.length === 0) return records;

  const readText = await createTextReader(keyValueStore, sessionIds.map(getSummaryKey));
  for (const sessionId of sessionIds) {
    try {
      const text = readText(getSummaryKey(sessionId));
      if (text === TOMBSTONE) records.deletedIds.push(sessionId);
      else records.sessions.push(parseSummary(text));
    } catch (error) {
      records.failures.push({ sessionId, error });
    }
  }
  return records;
};
