import { findRecords } from '../../src/domain/records';
import { buildSession, buildSwings } from '../support/builders';

const buildResult = ({ speedKmh = 60, swingCount = 10, activeSeconds = 600 } = {}) =>
  buildSession({ activeSeconds, swings: buildSwings(swingCount, { speedKmh }) });

// findRecords takes sessions newest first.
describe('findRecords', () => {
  test('has no records without sessions', () => {
    expect(findRecords([])).toEqual({
      records: { fastestSwing: null, longestSession: null, mostSwings: null },
      badgesBySessionId: new Map(),
    });
  });

  test('gives the first session all three badges', () => {
    const session = buildResult();

    expect(findRecords([session]).badgesBySessionId.get(session.id)).toEqual([
      'fastestSwing',
      'longestSession',
      'mostSwings',
    ]);
  });

  test('finds each record in its own session, with the value that it beat', () => {
    const first = buildResult();
    const fastest = buildResult({ speedKmh: 90 });
    const longest = buildResult({ activeSeconds: 900 });
    const busiest = buildResult({ swingCount: 25 });

    expect(findRecords([busiest, longest, fastest, first]).records).toEqual({
      fastestSwing: { session: fastest, value: 90, previousValue: 60 },
      longestSession: { session: longest, value: 900, previousValue: 600 },
      mostSwings: { session: busiest, value: 25, previousValue: 10 },
    });
  });

  test('leaves a tie with the earlier session', () => {
    const earlier = buildResult();
    const later = buildResult();

    const { records, badgesBySessionId } = findRecords([later, earlier]);

    expect(records.fastestSwing.session).toBe(earlier);
    expect(badgesBySessionId.has(later.id)).toBe(false);
  });

  test('keeps the badge of a record that was beaten later', () => {
    const sessions = [100, 80, 60].map((speedKmh) => buildResult({ speedKmh }));

    expect(findRecords(sessions).badgesBySessionId.get(sessions[1].id)).toEqual(['fastestSwing']);
  });

  test('gives a later session the badge once the holder is deleted', () => {
    const [later, holder, first] = [80, 100, 60].map((speedKmh) => buildResult({ speedKmh }));

    expect(findRecords([later, holder, first]).badgesBySessionId.has(later.id)).toBe(false);
    expect(findRecords([later, first]).badgesBySessionId.get(later.id)).toEqual(['fastestSwing']);
  });

  test.each([0, null])('sets no swing record without swings (maxSpeedKmh %s)', (maxSpeedKmh) => {
    const session = buildSession({ swings: [], activeSeconds: 600, maxSpeedKmh });

    expect(findRecords([session]).records).toEqual({
      fastestSwing: null,
      longestSession: { session, value: 600, previousValue: null },
      mostSwings: null,
    });
  });
});
