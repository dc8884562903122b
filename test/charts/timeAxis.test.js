import { buildTimeAxis } from '../../src/charts/timeAxis';

describe('buildTimeAxis', () => {
  test.each([
    [40, [0, 10, 20, 30, 40]],
    [3600, [0, 900, 1800, 2700, 3600]],
    [21600, [0, 7200, 14400, 21600]],
  ])('labels %i seconds at round times', (durationS, expectedTimes) => {
    const { timeTicks } = buildTimeAxis({ durationS, width: 290 });

    expect(timeTicks.map((tick) => tick.t)).toEqual(expectedTimes);
  });

  test('positions a pause in proportion to the session', () => {
    const pauses = [{ startT: 250, endT: 500 }];

    const { pauseBands } = buildTimeAxis({ durationS: 1000, pauses, width: 200 });

    expect(pauseBands).toEqual([{ startX: 50, endX: 100 }]);
  });

  test('merges pauses that touch on screen', () => {
    const pauses = Array.from({ length: 1000 }, (_, t) => ({ startT: t, endT: t + 0.5 }));

    expect(buildTimeAxis({ durationS: 1000, pauses, width: 200 }).pauseBands).toHaveLength(1);
  });
});
