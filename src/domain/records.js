const RECORD_FIELDS = Object.entries({
  fastestSwing: 'maxSpeedKmh',
  longestSession: 'activeSeconds',
  mostSwings: 'swingCount',
});

const canSetRecord = (session, kind) => kind === 'longestSession' || session.swingCount > 0;

/**
 * Takes `sessions` newest first. Returns `records`, with `{ session, value, previousValue }` or
 * null per kind, and `badgesBySessionId`: the kinds in which a session beat every earlier one.
 */
export const findRecords = (sessions) => {
  const records = { fastestSwing: null, longestSession: null, mostSwings: null };
  const badgesBySessionId = new Map();
  for (const session of [...sessions].reverse()) {
    const badges = [];
    for (const [kind, field] of RECORD_FIELDS) {
      const previousValue = records[kind]?.value ?? null;
      if (canSetRecord(session, kind) && session[field] > (previousValue ?? 0)) {
        records[kind] = { session, value: session[field], previousValue };
        badges.push(kind);
      }
    }
    if (badges.length > 0) badgesBySessionId.set(session.id, badges);
  }
  return { records, badgesBySessionId };
};
