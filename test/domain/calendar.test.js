import {
  buildCalendarMonth,
  findInitialDay,
  findLastSelectableDay,
} from '../../src/domain/calendar';
import { buildSession } from '../support/builders';
import { parseDay } from '../support/days';

const TODAY = parseDay('2027-01-10');

const listDates = (cells) => cells.map((cell) => cell?.dayOfMonth ?? null);

describe('buildCalendarMonth', () => {
  test('pads the first week so that 1 January 2027 falls on Friday', () => {
    const { weeks } = buildCalendarMonth([], TODAY);

    expect(listDates(weeks[0])).toEqual([null, null, null, null, 1, 2, 3]);
  });

  test('pads the last week after 31 March 2026, a Tuesday', () => {
    const { weeks } = buildCalendarMonth([], parseDay('2026-03-29'));

    expect(listDates(weeks.at(-1))).toEqual([30, 31, null, null, null, null, null]);
  });

  test.each([
    ['2027-02-01', 28, 4],
    ['2028-02-29', 29, 5],
    ['2026-03-31', 31, 6],
  ])('gives the month of %s %i days in %i rows', (date, expectedDayCount, expectedRowCount) => {
    const { cells, weeks } = buildCalendarMonth([], parseDay(date));

    expect(cells).toHaveLength(expectedDayCount);
    expect(weeks).toHaveLength(expectedRowCount);
  });

  test("lists a day's sessions in the given order", () => {
    const sessions = [
      buildSession({ startedAt: '2027-01-06T19:00:00Z' }),
      buildSession({ startedAt: '2027-01-06T07:00:00Z' }),
    ];

    expect(buildCalendarMonth(sessions, TODAY).cells[5]).toEqual({
      day: parseDay('2027-01-06'),
      dayOfMonth: 6,
      sessions,
    });
  });

  test('totals only the sessions of the month', () => {
    const sessions = [
      buildSession({ startedAt: '2027-02-01T00:00:00Z', activeSeconds: 100 }),
      buildSession({ startedAt: '2027-01-31T23:59:00Z', activeSeconds: 200 }),
      buildSession({ startedAt: '2027-01-01T00:00:00Z', activeSeconds: 400 }),
      buildSession({ startedAt: '2026-12-31T23:59:00Z', activeSeconds: 800 }),
    ];

    expect(buildCalendarMonth(sessions, TODAY)).toMatchObject({
      sessionCount: 2,
      activeSeconds: 600,
    });
  });

  test('puts a session on the date where it was played', () => {
    const session = buildSession({ startedAt: '2026-12-31T16:30:00Z', utcOffsetMinutes: 480 });

    expect(buildCalendarMonth([session], TODAY).cells[0].sessions).toEqual([session]);
  });
});

describe('findInitialDay', () => {
  const sessions = ['2027-01-02', '2026-12-19', '2026-12-03'].map((date) =>
    buildSession({ startedAt: `${date}T12:00:00Z` }),
  );

  test.each([
    ['today in the current month', '2027-01-31', '2027-01-10'],
    ['the last training day of another month', '2026-12-31', '2026-12-19'],
    ['the first day of a month without sessions', '2026-11-30', '2026-11-01'],
  ])('selects %s', (_name, dateInMonth, expectedDate) => {
    const month = buildCalendarMonth(sessions, parseDay(dateInMonth));

    expect(findInitialDay(month, TODAY)).toBe(parseDay(expectedDate));
  });
});

describe('findLastSelectableDay', () => {
  test('is today when every session is earlier', () => {
    const session = buildSession({ startedAt: '2027-01-02T12:00:00Z' });

    expect(findLastSelectableDay([session], TODAY)).toBe(TODAY);
  });

  test('reaches a session that was played after midnight further east', () => {
    const session = buildSession({ startedAt: '2027-01-10T16:30:00Z', utcOffsetMinutes: 480 });

    expect(findLastSelectableDay([session], TODAY)).toBe(TODAY + 1);
  });
});
