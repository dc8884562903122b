/**
 * `floor` is the figure that the detector reaches, rounded toward the worse side: the evaluation
 * fails on anything worse. Tighten it when the detector improves. `target` is the product's goal.
 */
export const METRICS = [
  { key: 'clearF1', name: 'Clear F1 (%)', target: 98.8, floor: 99.1 },
  { key: 'driveF1', name: 'Drive F1 (%)', target: 94.5, floor: 95 },
  { key: 'liftF1', name: 'Lift F1 (%)', target: 95.5, floor: 96 },
  { key: 'splicedDriveF1', name: 'Spliced drive F1 (%)', target: 94.5, floor: 95.6 },
  { key: 'appleClearF1', name: 'Apple clear F1 (%)', target: 95, floor: 98.8 },
  {
    key: 'falseSwingsPerHour',
    name: 'False swings per hour',
    target: 70,
    floor: 44.8,
    isLowerBetter: true,
  },
  { key: 'clearForehandPercent', name: 'Clears called forehand (%)', target: 96, floor: 98.1 },
  { key: 'balancedSidePercent', name: 'Balanced side accuracy (%)', target: 85, floor: 87.2 },
  { key: 'coachCorrelation', name: 'Coach correlation', target: 0.6, floor: 0.6, decimalCount: 3 },
  { key: 'ratedFiveTapPercent', name: 'Tap rate, rated 5 (%)', target: 70, floor: 73.8 },
  {
    key: 'ratedOneTapPercent',
    name: 'Tap rate, rated 1 (%)',
    target: 17,
    floor: 16,
    isLowerBetter: true,
  },
  {
    key: 'latencyP95Ms',
    name: 'Decision latency, p95 (ms)',
    target: 200,
    floor: 190,
    isLowerBetter: true,
    decimalCount: 0,
  },
  {
    key: 'halfRateCountErrorPercent',
    name: '50 Hz: count differs by (%)',
    target: 2,
    floor: 0.4,
    isLowerBetter: true,
  },
  { key: 'halfRateVerdictPercent', name: '50 Hz: same verdict (%)', floor: 88.2 },
  {
    key: 'separateSensorCountErrorPercent',
    name: 'Separate sensors: count differs by (%)',
    target: 2,
    floor: 0.2,
    isLowerBetter: true,
  },
  { key: 'separateSensorVerdictPercent', name: 'Separate sensors: same verdict (%)', floor: 94.6 },
  {
    key: 'wearPositionPercent',
    name: 'Identical in four wear positions (%)',
    target: 100,
    floor: 100,
  },
  { key: 'splicedTotalPercent', name: 'Spliced 10 + 5 drives: total 15 (%)', floor: 49.3 },
  { key: 'splicedCountsPercent', name: 'Spliced 10 + 5 drives: 15/10/5 (%)', floor: 19.7 },
];
