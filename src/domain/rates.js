/** Returns the rounded percentage, or null when `total` is 0. */
export const calculatePercent = (part, total) =>
  total > 0 ? Math.round((100 * part) / total) : null;

export const calculatePronationPercent = ({ pronationCorrectCount, swingCount }) =>
  calculatePercent(pronationCorrectCount, swingCount);
