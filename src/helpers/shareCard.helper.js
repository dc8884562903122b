import { getSessionTime } from '../domain/localDay';
import { calculatePronationPercent } from '../domain/rates';
import {
  formatInteger,
  formatMaxSpeed,
  formatSessionTime,
  getDurationQuantity,
} from './format.helper';

const SUPPORTING_STAT_COUNT = 3;

const buildStats = (session, badges) => ({
  swings: {
    label: session.swingCount === 1 ? 'Swing' : 'Swings',
    value: formatInteger(session.swingCount),
    isRecord: badges.includes('mostSwings'),
  },
  speed: {
    label: 'Fastest',
    value: formatMaxSpeed(session),
    unit: 'km/h',
    isRecord: badges.includes('fastestSwing'),
  },
  duration: {
    label: 'On court',
    ...getDurationQuantity(session.activeSeconds),
    isRecord: badges.includes('longestSession'),
  },
  pronation: {
    label: 'Pronation',
    value: formatInteger(calculatePronationPercent(session)),
    unit: '%',
  },
  calories: { label: 'Burned', value: formatInteger(session.calories), unit: 'kcal' },
  heartRate: { label: 'Heart rate', value: formatInteger(session.avgHr), unit: 'bpm' },
  startTime: { label: 'Started', value: formatSessionTime(session) },
});

/** A session without swings has no speed or pronation to show, so effort stats replace them. */
const listStatKeys = (session) =>
  session.swingCount > 0
    ? ['swings', 'speed', 'duration', 'pronation']
    : ['duration', 'calories', session.avgHr === null ? 'swings' : 'heartRate', 'startTime'];

/**
 * Returns a card's date, its leading stat and three supporting ones. The stat named by
 * `preferredLeadKey` leads if the session has it, and the duration otherwise.
 */
export const buildCardContent = (session, badges, preferredLeadKey) => {
  const stats = buildStats(session, badges);
  const leadKey = session.swingCount > 0 ? preferredLeadKey : 'duration';
  return {
    dateText: getSessionTime(session).format('dddd D MMMM YYYY'),
    leadStat: stats[leadKey],
    supportingStats: listStatKeys(session)
      .filter((key) => key !== leadKey)
      .slice(0, SUPPORTING_STAT_COUNT)
      .map((key) => stats[key]),
  };
};

const describeStat = ({ label, value, unit, isRecord }) =>
  [`${label}:`, value, unit, isRecord && '(record)'].filter(Boolean).join(' ');

export const describeCard = ({ dateText, leadStat, supportingStats }) =>
  [dateText, ...[leadStat, ...supportingStats].map(describeStat)].join('. ');
