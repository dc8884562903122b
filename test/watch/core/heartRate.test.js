import { startSession } from '../../support/watchHarness';

describe('the live heart rate', () => {
  it.each([
    [15, 140],
    [16, null],
  ])('%i s after a sample of 140 is %s', (seconds, expectedBpm) => {
    const watch = startSession();
    watch.sendHeartRate(140);
    watch.advanceSeconds(seconds);
    expect(watch.view.session.heartRateBpm).toBe(expectedBpm);
  });

  it.each([0, 400, NaN])('ignores the reading %s', (bpm) => {
    const watch = startSession();
    watch.sendHeartRate(bpm);
    expect(watch.view.session.heartRateBpm).toBeNull();
  });
});

describe('the stored heart rate', () => {
  it('keeps a paused sample out of the average, even when it arrives after Resume', () => {
    const watch = startSession();
    watch.sendHeartRate(150);
    watch.advanceSeconds(40);
    watch.dispatch('pausePressed');
    watch.advanceSeconds(10);
    watch.dispatch('resumePressed');
    watch.sendHeartRate(90, watch.timeMs - 5000);
    watch.sendHeartRate(160);
    watch.endSession();
    const { session, hr } = watch.getPayload();
    expect(hr.map((sample) => sample.bpm)).toEqual([150, 90, 160]);
    expect(session.avgHr).toBe(155);
  });

  it('keeps one sample a second, in time order', () => {
    const watch = startSession();
    watch.advanceSeconds(40);
    watch.sendHeartRate(150, watch.timeMs - 900);
    watch.sendHeartRate(151, watch.timeMs - 100);
    watch.sendHeartRate(152, watch.timeMs - 9000);
    watch.endSession();
    expect(watch.getPayload().hr).toMatchObject([{ t: 39, bpm: 150 }]);
  });
});
