import { EMPTY_VALUE } from '../constants/labels.constants';
import { convertDayToDate } from '../domain/localDay';

const MIN_ABBREVIATED_VALUE = 10000;

const decimalFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 1 });

const roundValue = (metric, value) => Number(value.toFixed(metric.fractionDigits));

export const formatTrendValue = (metric, value) =>
  value === null ? EMPTY_VALUE : decimalFormat.format(roundValue(metric, value));

/** Returns at most five characters, the width of a column: "1,284" or "12k". */
export const formatColumnValue = (metric, value) =>
  value >= MIN_ABBREVIATED_VALUE ? `${Math.round(value / 1000)}k` : formatTrendValue(metric, value);

export const formatWeekName = (weeks, index) =>
  index === weeks.length - 1
    ? 'This week'
    : `Week of ${convertDayToDate(weeks[index].startDay).format('D MMM')}`;

const getMissingText = (metric, week) =>
  week.sessionCount === 0 ? 'No sessions' : metric.missingText;

/** Compares the rounded values, so that the words agree with the numbers on the chart. */
export const describeChange = (metric, weeks, index) => {
  const isCurrentWeek = index === weeks.length - 1;
  const value = weeks[index][metric.field];
  if (value === null) {
    return `${getMissingText(metric, weeks[index])} ${isCurrentWeek ? 'this week' : 'that week'}`;
  }
  if (index === 0) return 'First week shown';

  const previousWeekName = isCurrentWeek ? 'last week' : 'the week before';
  const previousValue = weeks[index - 1][metric.field];
  if (previousValue === null) {
    return `${getMissingText(metric, weeks[index - 1])} ${previousWeekName}`;
  }

  const difference = roundValue(metric, value) - roundValue(metric, previousValue);
  if (difference === 0) return `Same as ${previousWeekName}`;
  const describeDifference = difference > 0 ? metric.describeIncrease : metric.describeDecrease;
  return `${describeDifference(formatTrendValue(metric, Math.abs(difference)))} ${previousWeekName}`;
};

/** Returns, for example, "Week of 28 Dec: 66 km/h". */
export const describeWeek = (metric, weeks, index) => {
  const value = weeks[index][metric.field];
  const valueText =
    value === null
      ? getMissingText(metric, weeks[index]).toLowerCase()
      : [formatTrendValue(metric, value), metric.unit].filter(Boolean).join(' ');
  return `${formatWeekName(weeks, index)}: ${valueText}`;
};

export const describeChart = (metric, weeks) =>
  [`${metric.title} chart`, ...weeks.map((_, index) => describeWeek(metric, weeks, index))].join(
    '. ',
  );
