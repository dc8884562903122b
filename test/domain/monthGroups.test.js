import { convertDayToDate } from '../../src/domain/localDay';
import { groupSessionsByMonth } from '../../src/domain/monthGroups';
import { buildSession } from '../support/builders';

const listGroups = (sessions) =>
  groupSessionsByMonth(sessions).map((group) => [
    convertDayToDate(group.firstDay).format('YYYY-MM-DD'),
    group.sessions,
  ]);

describe('groupSessionsByMonth', () => {
  test('keeps the same month of two years apart', () => {
    const sessions = ['2027-01-09', '2027-01-01', '2026-01-31'].map((date) =>
      buildSession({ startedAt: `${date}T12:00:00Z` }),
    );

    expect(listGroups(sessions)).toEqual([
      ['2027-01-01', [sessions[0], sessions[1]]],
      ['2026-01-01', [sessions[2]]],
    ]);
  });

  test('lists each month once after a flight across the date line', () => {
    const sessions = [
      buildSession({ startedAt: '2027-01-01T06:00:00Z', utcOffsetMinutes: -600 }),
      buildSession({ startedAt: '2026-12-31T20:00:00Z', utcOffsetMinutes: 780 }),
      buildSession({ startedAt: '2026-12-20T20:00:00Z', utcOffsetMinutes: 780 }),
    ];

    expect(listGroups(sessions)).toEqual([
      ['2027-01-01', [sessions[1]]],
      ['2026-12-01', [sessions[0], sessions[2]]],
    ]);
  });
});
