/**
 * `field` names a value of a week from calculateWeeklyTrends and `color` a theme colour.
 * `minSpan` is the smallest range of a line chart's scale; a metric without it is drawn as bars.
 */
export const TREND_METRICS = [
  {
    field: 'swingCount',
    title: 'Swings per week',
    color: 'swings',
    fractionDigits: 0,
    missingText: 'No swings',
    describeIncrease: (amount) => `${amount} more than`,
    describeDecrease: (amount) => `${amount} fewer than`,
  },
  {
    field: 'avgSpeedKmh',
    title: 'Average speed',
    unit: 'km/h',
    color: 'speed',
    fractionDigits: 0,
    minSpan: 10,
    missingText: 'No swings',
    describeIncrease: (amount) => `${amount} km/h faster than`,
    describeDecrease: (amount) => `${amount} km/h slower than`,
  },
  {
    field: 'avgHr',
    title: 'Average heart rate',
    unit: 'bpm',
    color: 'heartRate',
    fractionDigits: 0,
    minSpan: 15,
    missingText: 'No heart-rate data',
    describeIncrease: (amount) => `${amount} bpm higher than`,
    describeDecrease: (amount) => `${amount} bpm lower than`,
  },
  {
    field: 'pronationPercent',
    title: 'Pronation rate',
    unit: '%',
    color: 'accent',
    fractionDigits: 1,
    minSpan: 10,
    missingText: 'No swings',
    describeIncrease: (amount) => `${amount} ${amount === '1' ? 'point' : 'points'} up on`,
    describeDecrease: (amount) => `${amount} ${amount === '1' ? 'point' : 'points'} down on`,
  },
];
