import { getWorkoutInterval, groupSamplesByWindow } from '../../src/domain/workout';
import { buildSession } from '../support/builders';

const STARTED_AT = '2027-01-10T09:00:00.000Z';

describe('getWorkoutInterval', () => {
  it('lasts the active time, without the pauses', () => {
    const pauses = [{ startT: 600, endT: 1200 }];
    const session = buildSession({ startedAt: STARTED_AT, activeSeconds: 1800, pauses });

    expect(getWorkoutInterval(session)).toEqual({
      startDate: new Date(STARTED_AT),
      endDate: new Date('2027-01-10T09:30:00Z'),
    });
  });

  it('lasts one second for a session without active time', () => {
    const { startDate, endDate } = getWorkoutInterval(buildSession({ activeSeconds: 0 }));

    expect(endDate - startDate).toBe(1000);
  });
});

describe('groupSamplesByWindow', () => {
  it('starts a group at each boundary and leaves out empty windows', () => {
    const samples = [0, 4, 5, 20].map((t) => ({ t }));

    expect(groupSamplesByWindow(samples, 5)).toEqual([
      [{ t: 0 }, { t: 4 }],
      [{ t: 5 }],
      [{ t: 20 }],
    ]);
  });
});
