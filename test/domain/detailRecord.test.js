import { createSampleSession } from '../../dev/sampleData/samplePayload';
import { decodeDetail, encodeDetail } from '../../src/domain/detailRecord';
import { MAX_HR_SAMPLE_COUNT, MAX_SWING_COUNT } from '../../src/domain/payload';

const SWING = { t: 1.5, side: 'backhand', speedKmh: 60, pronationOk: false, peakGyroRadS: 18.52 };

describe('encodeDetail', () => {
  it('keeps every value at the precision of the watch', () => {
    const { swings, hr } = createSampleSession();
    expect(decodeDetail(encodeDetail({ swings, hr }))).toEqual({ swings, hr });
  });

  it('leaves out the turn speed of a swing that has none', () => {
    expect(decodeDetail(encodeDetail({ swings: [SWING], hr: [] })).swings).toStrictEqual([SWING]);
  });

  it('sorts swings and heart-rate samples by time', () => {
    const swings = [9, 3].map((t) => ({ ...SWING, t }));
    const hr = [7, 2].map((t) => ({ t, bpm: 100 }));
    const detail = decodeDetail(encodeDetail({ swings, hr }));

    expect([...detail.swings, ...detail.hr].map(({ t }) => t)).toEqual([3, 9, 2, 7]);
  });

  it('stores 90 minutes with a heart rate every second in 50 KB', () => {
    const sample = createSampleSession({ activeSeconds: 5400, swingCount: 900, hrIntervalS: 1 });
    const byteCount = encodeDetail(sample).length + JSON.stringify(sample.session).length;
    expect(byteCount).toBeLessThanOrEqual(50000);
  });

  it('stores the largest valid session in under 1 MB', () => {
    const swings = Array.from({ length: MAX_SWING_COUNT }, (_, index) => ({
      ...SWING,
      t: index * 4.3191234,
      speedKmh: 419.87654,
      peakGyroRadS: 1000,
      pronationRadS: -1000,
    }));
    // Intervals of 1 s and 2 s in turn leave no run to compress.
    const hr = Array.from({ length: MAX_HR_SAMPLE_COUNT }, (_, index) => ({
      t: Math.floor(index * 1.5),
      bpm: 300,
    }));
    expect(encodeDetail({ swings, hr }).length).toBeLessThan(1000000);
  });
});

describe('decodeDetail', () => {
  const text = encodeDetail({ swings: [SWING], hr: [{ t: 0, bpm: 100 }] });

  it('rejects columns of different lengths', () => {
    expect(() => decodeDetail(text.replace('[100]', '[100,101]'))).toThrow(
      'detail.hr.bpm must be 1 in length, got an array of length 2',
    );
  });

  it('rejects a value that is not a number', () => {
    expect(() => decodeDetail(text.replace('[100]', '["100"]'))).toThrow(
      'detail.hr.bpm must be valid (at most 50000 integers from 1 to 300)',
    );
  });
});
