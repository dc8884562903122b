/** Splits `items` into `bucketCount` consecutive runs whose lengths differ by at most 1. */
export const splitIntoBuckets = (items, bucketCount) =>
  Array.from({ length: bucketCount }, (_, index) =>
    items.slice(
      Math.round((items.length * index) / bucketCount),
      Math.round((items.length * (index + 1)) / bucketCount),
    ),
  );
