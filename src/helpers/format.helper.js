import { EMPTY_VALUE } from '../constants/labels.constants';
import { convertDayToDate, getSessionTime } from '../domain/localDay';

const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

const padToTwoDigits = (value) => String(value).padStart(2, '0');

const splitSeconds = (totalSeconds) => ({
  hours: Math.floor(totalSeconds / 3600),
  minutes: Math.floor(totalSeconds / 60) % 60,
  seconds: Math.floor(totalSeconds) % 60,
});

export const formatInteger = (value) =>
  value === null ? EMPTY_VALUE : integerFormat.format(value);

export const formatPercent = (percent) => (percent === null ? EMPTY_VALUE : `${percent}%`);

export const formatMaxSpeed = (session) =>
  formatInteger(session.swingCount > 0 ? session.maxSpeedKmh : null);

export const pluralizeNoun = (count, noun) => (count === 1 ? noun : `${noun}s`);

/** Returns, for example, "1 swing" or "1,284 swings". */
export const formatCount = (count, noun) => `${formatInteger(count)} ${pluralizeNoun(count, noun)}`;

/** Returns `{ value, unit }` for a Quantity or Stat: 40 s, 58 min or 1:52 h. */
export const getDurationQuantity = (totalSeconds) => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  if (hours > 0) return { value: `${hours}:${padToTwoDigits(minutes)}`, unit: 'h' };
  if (minutes > 0 || seconds === 0) return { value: String(minutes), unit: 'min' };
  return { value: String(seconds), unit: 's' };
};

/** Returns a duration for running text: "40 s", "58 min" or "4 h 16 min". */
export const formatDuration = (totalSeconds) => {
  const { hours, minutes } = splitSeconds(totalSeconds);
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  const { value, unit } = getDurationQuantity(totalSeconds);
  return `${value} ${unit}`;
};

/** Returns "27:05" or "5:59:59". */
export const formatClockDuration = (totalSeconds) => {
  const { hours, minutes, seconds } = splitSeconds(totalSeconds);
  const leadingPart = hours > 0 ? `${hours}:${padToTwoDigits(minutes)}` : minutes;
  return `${leadingPart}:${padToTwoDigits(seconds)}`;
};

/** Returns "Today", "Yesterday", "Wed 6 Jan" or, in another year, "12 Dec 2026". */
export const formatRelativeDay = (day, today) => {
  if (day === today) return 'Today';
  if (day === today - 1) return 'Yesterday';
  const date = convertDayToDate(day);
  return date.format(date.year() === convertDayToDate(today).year() ? 'ddd D MMM' : 'D MMM YYYY');
};

export const formatSessionTime = (session, elapsedS = 0) =>
  getSessionTime(session, elapsedS).format('HH:mm');

export const formatZoneRange = ({ minBpm, maxBpm }) => {
  if (minBpm === 0) return `under ${maxBpm + 1}`;
  return maxBpm === null ? `${minBpm}+` : `${minBpm}–${maxBpm}`;
};
