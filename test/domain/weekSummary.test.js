import { getLocalDay } from '../../src/domain/localDay';
import { summarizeWeek } from '../../src/domain/weekSummary';
import { buildSession, buildSwings } from '../support/builders';

const SUNDAY = getLocalDay(Date.parse('2027-01-10T12:00:00Z'));

describe('summarizeWeek', () => {
  test('counts the sessions from Monday to Sunday and no others', () => {
    const sessions = ['01-11T00:00', '01-10T23:59', '01-04T00:00', '01-03T23:59'].map((time) =>
      buildSession({ startedAt: `2027-${time}:00Z`, activeSeconds: 600, swings: buildSwings(10) }),
    );

    const week = summarizeWeek(sessions, SUNDAY);

    expect(week).toMatchObject({ swingCount: 20, activeSeconds: 1200 });
    expect(week.days.map((day) => day.swingCount)).toEqual([10, 0, 0, 0, 0, 0, 10]);
  });

  test('weights the pronation rate by swings', () => {
    const sessions = [
      buildSession({ swings: buildSwings(10) }),
      buildSession({ swings: buildSwings(30, { pronationOk: false }) }),
    ];

    expect(summarizeWeek(sessions, SUNDAY).pronationPercent).toBe(25);
  });

  test('marks the day of a session without swings and gives no rate', () => {
    const week = summarizeWeek([buildSession({ swings: [] })], SUNDAY);

    expect(week.days[6]).toEqual({ sessionCount: 1, swingCount: 0 });
    expect(week.pronationPercent).toBeNull();
  });
});
