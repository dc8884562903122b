import { encodeDetail } from '../../src/domain/detailRecord';
import { getDetailKey, getSummaryKey } from '../../src/storage/storageKeys';
import { planSampleHistory } from './sampleHistory';
import { createSampleSession } from './samplePayload';

const listEntries = ({ session, swings, hr }) => [
  [getDetailKey(session.id), encodeDetail({ swings, hr })],
  [getSummaryKey(session.id), JSON.stringify(session)],
];

/** Returns the entries of a key-value store that has already imported `payloads`. */
export const createStoredEntries = (payloads) => Object.fromEntries(payloads.flatMap(listEntries));

/** Like `createStoredEntries` for a sample history, with one session in memory at a time. */
export const createStoredHistory = ({ nowMs, sessionCount, ...sessionOptions }) =>
  Object.fromEntries(
    planSampleHistory({ nowMs, sessionCount }).flatMap((plan) =>
      listEntries(createSampleSession({ ...plan, ...sessionOptions })),
    ),
  );
