import {
  createSensorPairing,
  pairSensorReadings,
} from '../../../../watch/core/detection/sensorPairing';

const createReadings = (timesMs) => timesMs.map((timeMs) => [timeMs, 1, 2, 3]);

const listPairedTimesMs = (timesMs) =>
  pairSensorReadings(createSensorPairing(), createReadings(timesMs), createReadings(timesMs)).map(
    (sample) => sample.timeMs,
  );

describe('pairSensorReadings', () => {
  it('pairs equal timestamps at once', () => {
    expect(pairSensorReadings(createSensorPairing(), [[5, 1, 2, 3]], [[5, 4, 5, 6]])).toEqual([
      { timeMs: 5, ax: 1, ay: 2, az: 3, gx: 4, gy: 5, gz: 6 },
    ]);
  });

  it('waits for the next gyroscope reading and interpolates the rotation', () => {
    const pairing = createSensorPairing();
    expect(pairSensorReadings(pairing, [[5, 1, 2, 3]], [[0, 0, 4, 8]])).toEqual([]);
    expect(pairSensorReadings(pairing, [], [[20, 4, 0, 8]])).toEqual([
      { timeMs: 5, ax: 1, ay: 2, az: 3, gx: 1, gy: 3, gz: 8 },
    ]);
  });

  it('does not interpolate across a gap in the gyroscope', () => {
    const gyroscope = createReadings([0, 500, 510]);
    const accelerometer = createReadings([0, 100, 200]);
    expect(pairSensorReadings(createSensorPairing(), accelerometer, gyroscope)).toHaveLength(1);
  });

  it.each([
    ['repeated and backward timestamps', [0, 10, 10, 0, 10, 20], [0, 10, 20]],
    ['one timestamp far in the future', [0, 9e12, 20, 30], [0, 20, 30]],
    ['one timestamp a few seconds ahead', [0, 5000, 20, 30], [0, 20, 30]],
    ['a timestamp that is not finite', [0, NaN, Infinity, 30], [0, 30]],
    ['the first reading after a gap', [0, 5000, 5010, 5020], [0, 5010, 5020]],
  ])('drops %s', (_, timesMs, expectedTimesMs) => {
    expect(listPairedTimesMs(timesMs)).toEqual(expectedTimesMs);
  });

  it('follows a clock that restarts', () => {
    expect(listPairedTimesMs([60000, 0, 10, 20])).toEqual([10, 20]);
  });

  it.each([NaN, Infinity, null, undefined, '1', 1e300])(
    'drops a reading that holds %p',
    (value) => {
      expect(pairSensorReadings(createSensorPairing(), [[0, value, 0, 0]], [[0, 0, 0, 0]])).toEqual(
        [],
      );
    },
  );

  it('keeps a bounded queue while the other sensor is silent', () => {
    const pairing = createSensorPairing();
    const timesMs = Array.from({ length: 6000 }, (_, index) => index * 10);
    pairSensorReadings(pairing, createReadings(timesMs), []);
    expect(pairSensorReadings(pairing, [], createReadings(timesMs))).toHaveLength(2000);
  });
});
