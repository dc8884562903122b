import { TREND_METRICS } from '../../src/constants/trends.constants';
import { describeChange, formatColumnValue } from '../../src/helpers/trends.helper';

const getMetric = (field) => TREND_METRICS.find((metric) => metric.field === field);

const buildWeeks = (field, values) =>
  values.map((value) => ({ sessionCount: value === null ? 0 : 1, [field]: value }));

describe('describeChange', () => {
  test.each([
    ['swingCount', [100, 1312], '1,212 more than last week'],
    ['swingCount', [100, 0], '100 fewer than last week'],
    ['avgSpeedKmh', [66, 69], '3 km/h faster than last week'],
    ['avgSpeedKmh', [69, 66], '3 km/h slower than last week'],
    ['avgHr', [143, 145], '2 bpm higher than last week'],
    ['avgHr', [145, 143], '2 bpm lower than last week'],
    ['pronationPercent', [42.3, 50.5], '8.2 points up on last week'],
    ['pronationPercent', [16.1, 15.1], '1 point down on last week'],
    ['avgSpeedKmh', [65.6, 66.4], 'Same as last week'],
    ['avgSpeedKmh', [66.4, 66.6], '1 km/h faster than last week'],
    ['swingCount', [null, 100], 'No sessions last week'],
    ['swingCount', [100, null], 'No sessions this week'],
  ])('describes %s of %j as "%s"', (field, values, expectedText) => {
    expect(describeChange(getMetric(field), buildWeeks(field, values), 1)).toBe(expectedText);
  });

  test.each([
    [0, 'First week shown'],
    [1, '20 more than the week before'],
    [2, 'No sessions that week'],
  ])('describes the earlier week at index %i as "%s"', (index, expectedText) => {
    const weeks = buildWeeks('swingCount', [100, 120, null, 90]);

    expect(describeChange(getMetric('swingCount'), weeks, index)).toBe(expectedText);
  });

  test('names the missing measurement when last week had sessions', () => {
    const weeks = [
      { sessionCount: 2, avgHr: null },
      { sessionCount: 1, avgHr: 140 },
    ];

    expect(describeChange(getMetric('avgHr'), weeks, 1)).toBe('No heart-rate data last week');
  });
});

describe('formatColumnValue', () => {
  test.each([
    [9999, '9,999'],
    [12345, '12k'],
  ])('fits %i into a column as "%s"', (value, expectedText) => {
    expect(formatColumnValue(getMetric('swingCount'), value)).toBe(expectedText);
  });
});
