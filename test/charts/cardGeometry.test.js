import {
  buildDialGeometry,
  buildSparklinePath,
  buildSpeedBars,
  SPEED_BAR_COUNT,
} from '../../src/charts/cardGeometry';

const countCommands = (path, command) => path.split(command).length - 1;

describe('buildDialGeometry', () => {
  const radii = { innerRadius: 80, outerRadius: 100 };

  test.each([
    [0, 0],
    [0.25, 15],
    [1, 60],
  ])('fills a fraction of %d as %i of 60 ticks', (fraction, expectedCount) => {
    const { filledPath, trackPath } = buildDialGeometry({ fraction, ...radii });

    expect(countCommands(filledPath, 'M')).toBe(expectedCount);
    expect(countCommands(trackPath, 'M')).toBe(60 - expectedCount);
  });

  test('runs clockwise from the top, so that a quarter ends on the right', () => {
    const { trackPath } = buildDialGeometry({ fraction: 0.25, ...radii });

    expect(trackPath).toMatch(/^M80,0L100,0M/);
  });
});

describe('buildSpeedBars', () => {
  const size = { width: SPEED_BAR_COUNT * 10, height: 100 };

  test('draws the fastest swing of each interval and skips intervals without swings', () => {
    const swings = [
      { t: 0, speedKmh: 50 },
      { t: 1, speedKmh: 30 },
      { t: 600, speedKmh: 100 },
    ];

    expect(buildSpeedBars({ swings, ...size })).toEqual([
      { x: 5, y: 50 },
      { x: size.width - 5, y: 0 },
    ]);
  });

  test('draws one bar when every swing is at time 0', () => {
    const swings = [{ t: 0, speedKmh: 50 }];

    expect(buildSpeedBars({ swings, ...size })).toEqual([{ x: 5, y: 0 }]);
  });
});

describe('buildSparklinePath', () => {
  const size = { width: 400, height: 100 };
  const buildSamples = (startT, count) =>
    Array.from({ length: count }, (_, index) => ({ t: startT + index, bpm: 120 + (index % 40) }));

  test('spans the width with under 100 curves for six hours of samples', () => {
    const path = buildSparklinePath({ hr: buildSamples(0, 21601), durationS: 21600, ...size });

    expect(path).toMatch(/^M0,.*,400,[\d.]+$/);
    expect(countCommands(path, 'C')).toBeLessThan(100);
  });

  test('leaves a gap where the watch measured nothing', () => {
    const hr = [...buildSamples(0, 300), ...buildSamples(600, 300)];

    expect(countCommands(buildSparklinePath({ hr, durationS: 900, ...size }), 'M')).toBe(2);
  });
});
