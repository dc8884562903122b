/**
 * A health store in memory. `permission` is 'granted', 'denied' or 'unavailable'.
 * For tests: `workouts` holds one entry per session, `writeCount` counts every attempt, and
 * `permission` and `isFailing` can be assigned.
 */
export const createFakeHealthStore = ({ permission = 'granted', name = 'Apple Health' } = {}) => {
  const store = {
    name,
    permission,
    isFailing: false,
    requestCount: 0,
    writeCount: 0,
    workouts: [],

    requestWrite: async () => {
      store.requestCount += 1;
      return store.permission;
    },
    getWriteStatus: async () => store.permission,
    writeWorkout: async (session, hrSamples) => {
      store.writeCount += 1;
      if (store.permission !== 'granted' || store.isFailing) {
        throw new Error(`Injected failure of writeWorkout(${session.id})`);
      }
      const workout = {
        sessionId: session.id,
        activityType: 'badminton',
        durationS: session.activeSeconds,
        energyKcal: session.calories,
        hrSamples,
      };
      store.workouts = [
        ...store.workouts.filter((other) => other.sessionId !== session.id),
        workout,
      ];
    },
  };
  return store;
};
