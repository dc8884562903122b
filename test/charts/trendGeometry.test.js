import {
  BASELINE_CLEARANCE,
  buildBarGeometry,
  buildLineGeometry,
  findColumnIndex,
  LABEL_CLEARANCE,
  MIN_BAR_HEIGHT,
} from '../../src/charts/trendGeometry';

describe('buildBarGeometry', () => {
  const height = LABEL_CLEARANCE + 100;

  test('centres bars in their columns, with heights proportional to the values', () => {
    const { points } = buildBarGeometry({ values: [200, 50], width: 80, height });

    expect(points).toEqual([
      { x: 20, y: height - 100 },
      { x: 60, y: height - 25 },
    ]);
  });

  test('draws a stub for 0 and nothing for null', () => {
    const { points } = buildBarGeometry({ values: [0, null], width: 80, height });

    expect(points).toEqual([{ x: 20, y: height - MIN_BAR_HEIGHT }, null]);
  });
});

describe('buildLineGeometry', () => {
  const size = { width: 200, height: LABEL_CLEARANCE + 100 + BASELINE_CLEARANCE, minSpan: 10 };
  const getY = (fractionFromTop) => LABEL_CLEARANCE + 100 * fractionFromTop;

  test('breaks the line at a null value', () => {
    const { linePath } = buildLineGeometry({ values: [60, 80, null, 80, 60], ...size });

    expect(linePath).toBe(`M20,${getY(1)}L60,${getY(0)}M140,${getY(0)}L180,${getY(1)}`);
  });

  test('centres a single value', () => {
    const { points } = buildLineGeometry({ values: [null, 70], ...size });

    expect(points).toEqual([null, { x: 150, y: getY(0.5) }]);
  });

  test('draws a change smaller than minSpan in proportion to minSpan', () => {
    const { points } = buildLineGeometry({ values: [70, 71], ...size });

    expect(points[0].y - points[1].y).toBeCloseTo(10);
  });

  test('has empty paths without values', () => {
    expect(buildLineGeometry({ values: [null, null], ...size })).toEqual({
      points: [null, null],
      linePath: '',
      areaPath: '',
    });
  });
});

describe('findColumnIndex', () => {
  test.each([
    [-5, 0],
    [39, 0],
    [40, 1],
    [319, 7],
    [400, 7],
  ])('maps x = %i of 320 to column %i of 8', (x, expectedIndex) => {
    expect(findColumnIndex(x, 320, 8)).toBe(expectedIndex);
  });
});
