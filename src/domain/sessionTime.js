export const MS_PER_S = 1000;

/** Returns the instant `elapsedS` seconds into the session, pauses included. */
export const getSessionEpochMs = (session, elapsedS = 0) =>
  Date.parse(session.startedAt) + elapsedS * MS_PER_S;

/** Unlike `activeSeconds`, includes the pauses. */
export const calculateDurationS = (session) =>
  (Date.parse(session.endedAt) - Date.parse(session.startedAt)) / MS_PER_S;
