import {
  buildPronationGeometry,
  findNearestPoint,
  MAX_POINT_COUNT,
} from '../../src/charts/pronationGeometry';
import { parseSwingPattern } from '../support/swingPatterns';

const buildGeometry = (forehands) =>
  buildPronationGeometry({ forehands, durationS: forehands.length, width: 300, height: 150 });

const countMarkers = (path) => path.split('M').length - 1;

describe('buildPronationGeometry', () => {
  test('draws correct and slow forehands in separate paths', () => {
    const { correctPath, slowPath } = buildGeometry(parseSwingPattern('CCCNS'));

    expect([countMarkers(correctPath), countMarkers(slowPath)]).toEqual([3, 2]);
  });

  test('keeps the 10 rad/s line on a scale from 0 when every turn is slow', () => {
    const { valueTicks, thresholdY } = buildGeometry(parseSwingPattern('SSS'));

    expect(valueTicks.map((tick) => tick.value)).toEqual([0, 5, 10, 15]);
    expect(thresholdY).toBeCloseTo(150 / 3);
  });

  test.each([-1000, 34, 1000])('keeps a turn of %i rad/s inside the plot', (pronationRadS) => {
    const { points, valueTicks } = buildGeometry([{ t: 0, pronationRadS }]);

    expect(points[0].y).toBeGreaterThanOrEqual(0);
    expect(points[0].y).toBeLessThanOrEqual(150);
    expect(valueTicks.length).toBeLessThanOrEqual(7);
  });

  test('draws a trend from 60 forehands on', () => {
    expect(buildGeometry(parseSwingPattern('C'.repeat(59))).trendPath).toBeNull();
    expect(buildGeometry(parseSwingPattern('C'.repeat(60))).trendPath).toMatch(/^M/);
  });

  test('bounds the points of 12,345 forehands and keeps the fastest and the slowest', () => {
    const forehands = parseSwingPattern('CCN'.repeat(4115));
    forehands[5003].pronationRadS = 0.5;
    forehands[9001].pronationRadS = 27;

    const drawnSwings = buildGeometry(forehands).points.map((point) => point.swing);

    expect(drawnSwings.length).toBeLessThanOrEqual(MAX_POINT_COUNT);
    expect(drawnSwings).toEqual(expect.arrayContaining([forehands[5003], forehands[9001]]));
  });

  test('keeps the share of correct forehands when it samples them', () => {
    const { points } = buildGeometry(parseSwingPattern('CCCCS'.repeat(1009)));

    const correctCount = points.filter((point) => point.swing.pronationOk).length;
    expect(correctCount / points.length).toBeCloseTo(0.8, 1);
  });
});

describe('findNearestPoint', () => {
  test('uses the height of the touch to choose between neighbours', () => {
    const points = [
      { x: 100, y: 20 },
      { x: 104, y: 120 },
    ];

    expect(findNearestPoint(points, { x: 100, y: 110 })).toBe(points[1]);
  });
});
