import * as fc from 'fast-check';
import { buildHeartRateGeometry, findNearestSample } from '../../src/charts/heartRateGeometry';

const SIZE = { width: 300, height: 100 };
const SIX_HOURS_S = 21600;

const buildSamples = (times, calculateBpm = () => 140) =>
  times.map((t) => ({ t, bpm: calculateBpm(t) }));

const listTimes = (count, intervalS) =>
  Array.from({ length: count }, (_, index) => index * intervalS);

const countSubpaths = (path) => path.split('M').length - 1;

describe('buildHeartRateGeometry', () => {
  test('returns empty paths without samples', () => {
    const geometry = buildHeartRateGeometry({ hr: [], durationS: 60, ...SIZE });

    expect(geometry).toMatchObject({ linePath: '', areaPath: '' });
  });

  test('joins samples 30 s apart and breaks the line at 31 s', () => {
    const hr = buildSamples([0, 30, 61, 70]);

    const { linePath } = buildHeartRateGeometry({ hr, durationS: 70, ...SIZE });

    expect(countSubpaths(linePath)).toBe(2);
  });

  test('keeps a one-second peak and trough among 21,600 samples', () => {
    const extremes = { 7001: 199, 15003: 61 };
    const hr = buildSamples(listTimes(SIX_HOURS_S, 1), (t) => extremes[t] ?? 130 + (t % 20));

    const { segments } = buildHeartRateGeometry({ hr, durationS: SIX_HOURS_S, ...SIZE });

    expect(segments[0]).toEqual(expect.arrayContaining([hr[0], hr[7001], hr[15003], hr.at(-1)]));
    // Two samples for each 4 points of width, and both ends.
    expect(segments[0].length).toBeLessThanOrEqual(2 * (300 / 4) + 2);
  });

  test('bounds the points of a day in which every sample follows a gap', () => {
    const hr = buildSamples(listTimes(2700, 32), (t) => 100 + (t % 50));

    const { segments } = buildHeartRateGeometry({ hr, durationS: 86400, ...SIZE });

    expect(segments.flat().length).toBeLessThanOrEqual(SIZE.width);
  });

  test('draws any samples in time order, inside the plot and with their extremes', () => {
    const steps = fc.array(fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 300 })), {
      minLength: 1,
      size: 'large',
    });
    const property = fc.property(steps, (intervalsAndBpms) => {
      let t = 0;
      const hr = intervalsAndBpms.map(([intervalS, bpm]) => ({ t: (t += intervalS), bpm }));

      const { segments, scaleY, linePath } = buildHeartRateGeometry({ hr, durationS: t, ...SIZE });

      const drawnTimes = segments.flat().map((sample) => sample.t);
      const drawnBpms = segments.flat().map((sample) => sample.bpm);
      const bpms = hr.map((sample) => sample.bpm);
      expect(drawnTimes).toEqual([...drawnTimes].sort((first, second) => first - second));
      expect(Math.max(...drawnBpms)).toBe(Math.max(...bpms));
      expect(Math.min(...drawnBpms)).toBe(Math.min(...bpms));
      expect(scaleY(Math.max(...bpms))).toBeGreaterThanOrEqual(0);
      expect(scaleY(Math.min(...bpms))).toBeLessThanOrEqual(SIZE.height);
      expect(linePath).not.toContain('NaN');
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('findNearestSample', () => {
  const hr = buildSamples([0, 10, 200, 300]);
  const geometry = buildHeartRateGeometry({ hr, durationS: 300, ...SIZE });

  test('snaps to the nearer edge of a gap', () => {
    expect(findNearestSample(geometry, hr, 150).sample).toBe(hr[2]);
  });

  test('stops at the first sample left of the plot', () => {
    expect(findNearestSample(geometry, hr, -40).sample).toBe(hr[0]);
  });
});
