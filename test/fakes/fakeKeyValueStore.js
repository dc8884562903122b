const READ_OPERATIONS = ['getItem', 'multiGet', 'getAllKeys'];

/**
 * AsyncStorage in memory. `initialEntries` is an object of texts by key.
 * For tests: `entries` is the live Map, `calls` lists `{ operation, keys }`, and `failWhen`,
 * `failReads`, `failWrites` and `clearFailures` inject errors.
 */
export const createFakeKeyValueStore = (initialEntries = {}) => {
  const entries = new Map(Object.entries(initialEntries));
  const calls = [];
  let failurePredicates = [];

  const recordCall = (operation, keys) => {
    calls.push({ operation, keys });
    if (failurePredicates.some((shouldFail) => shouldFail({ operation, keys }))) {
      throw new Error(`Injected failure of ${operation}(${keys.join(', ')})`);
    }
  };

  const failWhen = (shouldFail) => {
    failurePredicates.push(shouldFail);
  };

  return {
    entries,
    calls,
    failWhen,
    failReads: () => failWhen(({ operation }) => READ_OPERATIONS.includes(operation)),
    failWrites: () => failWhen(({ operation }) => !READ_OPERATIONS.includes(operation)),
    clearFailures: () => {
      failurePredicates = [];
    },

    getItem: async (key) => {
      recordCall('getItem', [key]);
      return entries.get(key) ?? null;
    },
    multiGet: async (keys) => {
      recordCall('multiGet', keys);
      return keys.map((key) => [key, entries.get(key) ?? null]);
    },
    getAllKeys: async () => {
      recordCall('getAllKeys', []);
      return [...entries.keys()];
    },
    setItem: async (key, value) => {
      recordCall('setItem', [key]);
      if (typeof value !== 'string') throw new Error(`value must be a string, got ${typeof value}`);
      entries.set(key, value);
    },
    // As on iOS, a failure leaves the earlier pairs written.
    multiSet: async (pairs) => {
      if (pairs.length === 0) throw new Error('pairs must not be empty');
      for (const [key, value] of pairs) {
        recordCall('multiSet', [key]);
        entries.set(key, value);
      }
    },
    removeItem: async (key) => {
      recordCall('removeItem', [key]);
      entries.delete(key);
    },
    multiRemove: async (keys) => {
      recordCall('multiRemove', keys);
      keys.forEach((key) => entries.delete(key));
    },
  };
};
