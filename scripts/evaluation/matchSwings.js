const MATCH_TOLERANCE_MS = 400;

/** Pairs each swing, in order, with the nearest unmatched time of `labelTimesS` within 0.4 s. */
export const matchSwings = (swings, labelTimesS) => {
  const unmatchedIndexes = new Set(labelTimesS.keys());
  return swings.flatMap((swing) => {
    const getDistanceMs = (index) => Math.round(Math.abs(labelTimesS[index] - swing.t) * 1000);
    const [labelIndex] = [...unmatchedIndexes]
      .filter((index) => getDistanceMs(index) <= MATCH_TOLERANCE_MS)
      .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
    if (labelIndex === undefined) return [];
    unmatchedIndexes.delete(labelIndex);
    return [{ swing, labelIndex, labelTimeS: labelTimesS[labelIndex] }];
  });
};
