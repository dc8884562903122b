export const EMPTY_VALUE = '—';

export const RECORD_LABELS = {
  fastestSwing: 'Fastest swing',
  longestSession: 'Longest session',
  mostSwings: 'Most swings',
};

/** Lowest zone first. `color` names a theme colour. */
export const ZONES = [
  { label: 'Easy', color: 'zone1' },
  { label: 'Light', color: 'zone2' },
  { label: 'Moderate', color: 'zone3' },
  { label: 'Hard', color: 'zone4' },
  { label: 'Peak', color: 'zone5' },
];

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
