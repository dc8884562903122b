import { calculateStreaks } from '../../src/domain/streaks';
import { buildSession } from '../support/builders';
import { parseDay } from '../support/days';

const buildSessions = (...startTimes) => startTimes.map((startedAt) => buildSession({ startedAt }));

const buildSessionsOnDates = (...dates) =>
  buildSessions(...dates.map((date) => `${date}T12:00:00Z`));

const TODAY = parseDay('2027-01-10');

describe('calculateStreaks', () => {
  test('is 0 without sessions', () => {
    expect(calculateStreaks([], TODAY)).toEqual({ currentStreak: 0, longestStreak: 0 });
  });

  test.each([
    ['today', ['2027-01-10', '2027-01-09'], 2],
    ['yesterday', ['2027-01-09', '2027-01-08'], 2],
    ['two days ago', ['2027-01-08', '2027-01-07'], 0],
  ])('judges a two-day run that ended %s', (_name, dates, expectedStreak) => {
    expect(calculateStreaks(buildSessionsOnDates(...dates), TODAY)).toEqual({
      currentStreak: expectedStreak,
      longestStreak: 2,
    });
  });

  test('counts several sessions on one day once', () => {
    const sessions = buildSessions('2027-01-10T18:00:00Z', '2027-01-10T08:00:00Z');

    expect(calculateStreaks(sessions, TODAY).currentStreak).toBe(1);
  });

  test('keeps an earlier, longer run as the longest streak', () => {
    const sessions = buildSessionsOnDates('2027-01-10', '2027-01-08', '2027-01-07', '2027-01-06');

    expect(calculateStreaks(sessions, TODAY)).toEqual({ currentStreak: 1, longestStreak: 3 });
  });

  test('counts 28 to 30 March 2026 as 3 across the start of summer time', () => {
    // 23:30 on the 28th, 23:30 on the 29th and 00:30 on the 30th in London.
    const sessions = buildSessions(
      '2026-03-29T23:30:00Z',
      '2026-03-29T22:30:00Z',
      '2026-03-28T23:30:00Z',
    );

    expect(calculateStreaks(sessions, parseDay('2026-03-30')).currentStreak).toBe(3);
  });

  test('counts 24 to 26 October 2026 as 3 across the end of summer time', () => {
    // 00:30 on the 24th, 23:30 on the 25th and 00:30 on the 26th in London.
    const sessions = buildSessions(
      '2026-10-26T00:30:00Z',
      '2026-10-25T23:30:00Z',
      '2026-10-23T23:30:00Z',
    );

    expect(calculateStreaks(sessions, parseDay('2026-10-26')).currentStreak).toBe(3);
  });

  test('continues across the end of a year', () => {
    const sessions = buildSessionsOnDates('2027-01-01', '2026-12-31', '2026-12-30');

    expect(calculateStreaks(sessions, parseDay('2027-01-01')).currentStreak).toBe(3);
  });

  test('counts Monday 00:30 in Singapore as Monday after a flight to London', () => {
    const sessions = [
      buildSession({ startedAt: '2027-01-05T19:00:00Z', utcOffsetMinutes: 0 }),
      buildSession({ startedAt: '2027-01-03T16:30:00Z', utcOffsetMinutes: 480 }),
    ];

    expect(calculateStreaks(sessions, parseDay('2027-01-05')).currentStreak).toBe(2);
  });

  test("stays current when the last session is dated tomorrow on the phone's calendar", () => {
    const sessions = [
      buildSession({ startedAt: '2027-01-10T16:30:00Z', utcOffsetMinutes: 480 }),
      buildSession({ startedAt: '2027-01-10T02:00:00Z', utcOffsetMinutes: 480 }),
    ];

    expect(calculateStreaks(sessions, TODAY).currentStreak).toBe(2);
  });
});
