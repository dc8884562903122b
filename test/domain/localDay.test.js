import {
  convertDayToDate,
  getLocalDay,
  getSessionDay,
  getSessionTime,
  getWeekdayIndex,
  getWeekStartDay,
} from '../../src/domain/localDay';
import { buildSession } from '../support/builders';
import { parseDay } from '../support/days';

// jest.config.js sets the phone's time zone to Europe/London.

describe('getLocalDay', () => {
  test.each([
    ['2026-01-15T23:59:59Z', '2026-01-15'],
    ['2026-01-16T00:00:00Z', '2026-01-16'],
    ['2026-07-15T22:59:59Z', '2026-07-15'],
    ['2026-07-15T23:00:00Z', '2026-07-16'],
  ])("puts %s on %s in the phone's zone", (instant, expectedDate) => {
    expect(getLocalDay(Date.parse(instant))).toBe(parseDay(expectedDate));
  });

  test.each([
    ['23-hour day in March', '2026-03-29T00:00:00Z', '2026-03-29T22:59:59Z', '2026-03-29'],
    ['25-hour day in October', '2026-10-24T23:00:00Z', '2026-10-25T23:59:59Z', '2026-10-25'],
  ])('treats the %s as exactly one day', (_name, firstInstant, lastInstant, date) => {
    const [firstMs, lastMs] = [Date.parse(firstInstant), Date.parse(lastInstant)];
    const day = parseDay(date);

    const days = [firstMs - 1000, firstMs, lastMs, lastMs + 1000].map((ms) => getLocalDay(ms));

    expect(days).toEqual([day - 1, day, day, day + 1]);
  });

  test("uses an offset of 0 rather than the phone's summer time", () => {
    expect(getLocalDay(Date.parse('2026-07-15T23:30:00Z'), 0)).toBe(parseDay('2026-07-15'));
  });
});

describe('getSessionDay', () => {
  test('keeps Monday 00:30 in Singapore on Monday when the phone is in London', () => {
    const session = buildSession({ startedAt: '2027-01-03T16:30:00Z', utcOffsetMinutes: 480 });

    expect(getSessionDay(session)).toBe(parseDay('2027-01-04'));
  });

  test('keeps 31 December in Los Angeles in the old year', () => {
    const session = buildSession({ startedAt: '2027-01-01T04:00:00Z', utcOffsetMinutes: -480 });

    expect(getSessionDay(session)).toBe(parseDay('2026-12-31'));
  });

  test('dates a session that crosses midnight by its start', () => {
    const session = buildSession({ startedAt: '2027-01-04T23:45:00Z', activeSeconds: 3600 });

    expect(getSessionDay(session)).toBe(parseDay('2027-01-04'));
  });
});

describe('getSessionTime', () => {
  test("reads the court's clock, advanced by the elapsed time", () => {
    const session = buildSession({ startedAt: '2027-01-03T16:30:00Z', utcOffsetMinutes: 330 });

    expect(getSessionTime(session, 600).format('D MMM HH:mm')).toBe('3 Jan 22:10');
  });

  test("falls back to the phone's offset on the date of the session", () => {
    const session = buildSession({ startedAt: '2026-07-15T17:00:00Z' });

    expect(getSessionTime(session).format('HH:mm')).toBe('18:00');
  });
});

describe('getWeekdayIndex', () => {
  test('counts from 0 on Monday to 6 on Sunday', () => {
    expect(getWeekdayIndex(parseDay('2027-01-04'))).toBe(0);
    expect(getWeekdayIndex(parseDay('2027-01-10'))).toBe(6);
  });
});

describe('getWeekStartDay', () => {
  test.each([
    ['2027-01-04', '2027-01-04'],
    ['2027-01-10', '2027-01-04'],
    ['2027-01-01', '2026-12-28'],
  ])('starts the week of %s on Monday %s', (date, expectedDate) => {
    expect(getWeekStartDay(parseDay(date))).toBe(parseDay(expectedDate));
  });
});

describe('convertDayToDate', () => {
  test.each(['2026-03-29', '2026-10-25', '2028-02-29'])('round-trips %s', (isoDate) => {
    const date = convertDayToDate(parseDay(isoDate));

    expect(date.format('YYYY-MM-DD')).toBe(isoDate);
  });
});
