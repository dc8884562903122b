import { calculateWeeklyTrends } from '../../src/domain/trends';
import { buildSession, buildSwings } from '../support/builders';
import { parseDay } from '../support/days';

const SUNDAY = parseDay('2027-01-10');

const calculateCurrentWeek = (...sessionFields) =>
  calculateWeeklyTrends(sessionFields.map(buildSession), SUNDAY).at(-1);

const countSessionsByWeek = (sessionFields, today = SUNDAY) =>
  calculateWeeklyTrends(sessionFields.map(buildSession), today).map((week) => week.sessionCount);

describe('calculateWeeklyTrends', () => {
  test.each(['2027-01-04', '2027-01-10'])('ends eight weeks with the week of %s', (date) => {
    const weeks = calculateWeeklyTrends([], parseDay(date));

    expect(weeks).toHaveLength(8);
    expect(weeks[0].startDay).toBe(parseDay('2026-11-16'));
    expect(weeks[7].startDay).toBe(parseDay('2027-01-04'));
  });

  test('has null, not 0, for every metric of a week without sessions', () => {
    expect(calculateCurrentWeek()).toMatchObject({
      swingCount: null,
      avgSpeedKmh: null,
      avgHr: null,
      pronationPercent: null,
    });
  });

  test('starts a week at midnight before Monday', () => {
    const startTimes = ['2027-01-04T00:00:00Z', '2027-01-03T23:59:59Z'];

    const counts = countSessionsByWeek(startTimes.map((startedAt) => ({ startedAt })));

    expect(counts).toEqual([0, 0, 0, 0, 0, 0, 1, 1]);
  });

  test('leaves out sessions before and after the eight weeks', () => {
    const startTimes = ['2027-01-11T00:00:00Z', '2026-11-16T00:00:00Z', '2026-11-15T23:59:59Z'];

    const counts = countSessionsByWeek(startTimes.map((startedAt) => ({ startedAt })));

    expect(counts).toEqual([1, 0, 0, 0, 0, 0, 0, 0]);
  });

  test('counts Monday 00:30 in Singapore in the week of that Monday', () => {
    const week = calculateCurrentWeek({ startedAt: '2027-01-03T16:30:00Z', utcOffsetMinutes: 480 });

    expect(week.sessionCount).toBe(1);
  });

  test('starts the first week of summer time at local midnight', () => {
    const startTimes = ['2026-03-29T23:00:00Z', '2026-03-29T22:59:59Z'];

    const counts = countSessionsByWeek(
      startTimes.map((startedAt) => ({ startedAt })),
      parseDay('2026-03-30'),
    );

    expect(counts.slice(-2)).toEqual([1, 1]);
  });

  test('adds up the swings of a week', () => {
    const week = calculateCurrentWeek({ swings: buildSwings(12) }, { swings: buildSwings(30) });

    expect(week.swingCount).toBe(42);
  });

  test('weights pronation by swings: 1 of 1 and 50 of 100 make 50.5%', () => {
    const week = calculateCurrentWeek(
      { swings: buildSwings(1) },
      { swings: [...buildSwings(50), ...buildSwings(50, { pronationOk: false })] },
    );

    expect(week.pronationPercent).toBeCloseTo(50.5, 1);
  });

  test('weights speed by swings', () => {
    const week = calculateCurrentWeek(
      { swings: buildSwings(1, { speedKmh: 100 }) },
      { swings: buildSwings(3, { speedKmh: 60 }) },
      { swings: [] },
    );

    expect(week.avgSpeedKmh).toBe((100 + 3 * 60) / 4);
  });

  test('weights heart rate by the active time of the sessions that measured it', () => {
    const week = calculateCurrentWeek(
      { activeSeconds: 600, hr: [{ t: 0, bpm: 160 }] },
      { activeSeconds: 1800, hr: [{ t: 0, bpm: 120 }] },
      { activeSeconds: 3600, hr: [] },
    );

    expect(week.avgHr).toBe((160 + 3 * 120) / 4);
  });

  test('has 0 swings and no averages for a week whose only session measured nothing', () => {
    expect(calculateCurrentWeek({ swings: [], hr: [] })).toMatchObject({
      swingCount: 0,
      avgSpeedKmh: null,
      avgHr: null,
      pronationPercent: null,
    });
  });
});
