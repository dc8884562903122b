import pLimit from 'p-limit';

/** Returns `operations` wrapped so that together they run one at a time, in the order of the calls. */
export const serializeOperations = (operations) => {
  const limit = pLimit(1);
  return Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [
      name,
      (...parameters) => limit(operation, ...parameters),
    ]),
  );
};
