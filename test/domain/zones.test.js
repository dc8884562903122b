import {
  calculateMaxHeartRate,
  calculateZoneRanges,
  calculateZoneSeconds,
} from '../../src/domain/zones';

describe('calculateMaxHeartRate', () => {
  it('prefers the override to the age', () => {
    expect(calculateMaxHeartRate({ birthYear: 1997, maxHrOverride: 200 }, 2027)).toBe(200);
  });

  it('is 220 minus the age without an override', () => {
    expect(calculateMaxHeartRate({ birthYear: 1987, maxHrOverride: null }, 2027)).toBe(180);
  });

  it('is 190 with neither', () => {
    expect(calculateMaxHeartRate({ birthYear: null, maxHrOverride: null }, 2027)).toBe(190);
  });
});

describe('calculateZoneRanges', () => {
  it('starts the upper zones at 60, 70, 80 and 90 percent', () => {
    expect(calculateZoneRanges(200)).toEqual([
      { minBpm: 0, maxBpm: 119 },
      { minBpm: 120, maxBpm: 139 },
      { minBpm: 140, maxBpm: 159 },
      { minBpm: 160, maxBpm: 179 },
      { minBpm: 180, maxBpm: null },
    ]);
  });

  it('rounds a boundary up, since 112 bpm is under 60 percent of 187', () => {
    expect(calculateZoneRanges(187)[1].minBpm).toBe(113);
  });
});

describe('calculateZoneSeconds', () => {
  const calculateFromPairs = (pairs, pauses) =>
    calculateZoneSeconds({
      hr: pairs.map(([t, bpm]) => ({ t, bpm })),
      pauses,
      zoneRanges: calculateZoneRanges(200),
    });

  it('weights each sample by the time until the next one', () => {
    const pairs = [
      [0, 100],
      [2, 150],
      [22, 190],
      [27, 190],
    ];
    expect(calculateFromPairs(pairs)).toEqual([2, 0, 20, 0, 5]);
  });

  it('puts a rate on a boundary in the higher zone', () => {
    expect(
      calculateFromPairs([
        [0, 119],
        [1, 120],
        [11, 120],
      ]),
    ).toEqual([1, 10, 0, 0, 0]);
  });

  it('counts an interval of 30 s and leaves out one of 31 s', () => {
    expect(
      calculateFromPairs([
        [0, 130],
        [30, 170],
        [61, 170],
      ]),
    ).toEqual([0, 30, 0, 0, 0]);
  });

  it('leaves out the part of each interval that a pause covers', () => {
    const pairs = [
      [0, 130],
      [10, 150],
      [20, 170],
      [30, 170],
    ];
    expect(calculateFromPairs(pairs, [{ startT: 6, endT: 23 }])).toEqual([0, 6, 0, 7, 0]);
  });

  it.each([[[]], [[[0, 150]]]])('is zero in every zone for the samples %j', (pairs) => {
    expect(calculateFromPairs(pairs)).toEqual([0, 0, 0, 0, 0]);
  });
});
