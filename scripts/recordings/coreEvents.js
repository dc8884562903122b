/** Returns the events that take a new core to a running session at time 0. */
export const createSessionStartEvents = (handedness) =>
  [
    { type: 'launch', epochMs: 0, preferences: null, journals: [], payloadSessionIds: [] },
    { type: 'settingsReceived', handedness },
    { type: 'startPressed' },
    { type: 'permissionsResolved', isMotionGranted: true, isHeartRateGranted: true },
    {
      type: 'workoutStarted',
      sessionId: '00000000-0000-4000-8000-000000000000',
      epochMs: 0,
      utcOffsetMinutes: 0,
      isReattached: false,
    },
  ].map((event) => ({ ...event, timeMs: 0 }));

export const getAccelerometerReading = (row) => [row[0], row[1], row[2], row[3]];

export const getGyroscopeReading = (row) => [row[0], row[4], row[5], row[6]];

/** Returns one event that carries both sensors' readings of `rows`. */
export const createMotionEvent = (rows) => ({
  type: 'motion',
  timeMs: rows.at(-1)[0],
  accelerometer: rows.map(getAccelerometerReading),
  gyroscope: rows.map(getGyroscopeReading),
});
