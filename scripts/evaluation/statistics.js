import { mean, quantile, sampleCorrelation, sum } from 'simple-statistics';

// Each function returns NaN for too few values, which the report shows as missing data.

export const sumBy = (items, getValue) => sum(items.map(getValue));

export const calculatePercent = (items, predicate) =>
  (100 * items.filter(predicate).length) / items.length;

export const calculateMean = (values) => (values.length === 0 ? NaN : mean(values));

export const calculateQuantile = (values, probability) =>
  values.length === 0 ? NaN : quantile(values, probability);

/** Equal values share their mean rank. */
const calculateRanks = (values) => {
  const sortedValues = values.toSorted((first, second) => first - second);
  return values.map((value) => (sortedValues.indexOf(value) + sortedValues.lastIndexOf(value)) / 2);
};

/** Not the library's rank correlation, which breaks ties by position; ratings are full of ties. */
export const calculateSpearmanCorrelation = (firstValues, secondValues) =>
  firstValues.length < 2
    ? NaN
    : sampleCorrelation(calculateRanks(firstValues), calculateRanks(secondValues));
