import { buildReport, calculateSideRatio } from '../../src/domain/report';
import { buildPayload, buildSwings } from '../support/builders';

const buildReportOf = (payloadFields, profile = { birthYear: null, maxHrOverride: null }) => {
  const { session, swings, hr } = buildPayload(payloadFields);
  return buildReport({ session, detail: { swings, hr }, profile });
};

describe('calculateSideRatio', () => {
  test.each([
    [10, 15, 67, 33],
    [1, 8, 13, 87],
    [0, 4, 0, 100],
    [0, 0, null, null],
  ])(
    'gives %i forehands in %i swings as %p and %p percent',
    (forehandCount, swingCount, forehandPercent, backhandPercent) => {
      expect(calculateSideRatio({ forehandCount, swingCount })).toEqual({
        forehandPercent,
        backhandPercent,
      });
    },
  );
});

describe('buildReport', () => {
  test('includes pauses in the duration of the charts', () => {
    const report = buildReportOf({ activeSeconds: 600, pauses: [{ startT: 100, endT: 160 }] });

    expect(report.durationS).toBe(660);
  });

  test('averages the speed of each side that has swings', () => {
    const swings = [...buildSwings(1, { speedKmh: 60 }), ...buildSwings(1, { speedKmh: 90 })];

    expect(buildReportOf({ swings }).averageSpeedsKmh).toEqual({ forehand: 75, backhand: null });
  });

  test('bases the zones on the age in the year of the session', () => {
    const profile = { birthYear: 2000, maxHrOverride: null };

    const report = buildReportOf({ startedAt: '2020-06-01T10:00:00Z' }, profile);

    expect(report.maxHeartRateBpm).toBe(220 - 20);
    expect(report.zones[1]).toEqual({ minBpm: 120, maxBpm: 139, seconds: 10 });
  });
});
