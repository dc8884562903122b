import { payloadSchema } from '../../../src/domain/payload';
import { startSession } from '../../support/watchHarness';

const playSession = () => {
  const watch = startSession();
  watch.sendHeartRate(130);
  watch.playStrokes('pronatedForehand', 2);
  watch.dispatch('pausePressed');
  watch.advanceSeconds(10);
  watch.dispatch('resumePressed');
  watch.playStrokes('flatPush');
  watch.playStrokes('backhand');
  watch.endSession();
  return watch.getPayload();
};

describe('the payload', () => {
  it("satisfies the phone's schema", () => {
    expect(payloadSchema.safeParse(playSession()).error).toBeUndefined();
  });

  it('counts only correct forehands as pronated', () => {
    expect(playSession().session).toMatchObject({
      swingCount: 4,
      forehandCount: 3,
      backhandCount: 1,
      pronationCorrectCount: 2,
    });
  });

  it('spans the pause but leaves it out of the active time', () => {
    expect(playSession().session).toMatchObject({
      startedAt: '2027-01-10T18:00:00.000Z',
      endedAt: '2027-01-10T18:00:14.000Z',
      activeSeconds: 4,
      pauses: [{ startT: 2, endT: 12 }],
    });
  });

  it('has null averages without swings or heart rate', () => {
    const watch = startSession();
    watch.advanceSeconds(30);
    watch.endSession();
    expect(watch.getPayload().session).toMatchObject({
      avgSpeedKmh: null,
      avgHr: null,
      maxHr: null,
    });
  });

  it('estimates 5.5 MET × 70 kg = 385 kcal an hour without platform energy', () => {
    const watch = startSession();
    watch.timeMs += 3600 * 1000;
    watch.endSession();
    expect(watch.getPayload().session.calories).toBe(385);
  });

  it("uses the platform's active energy when there is some", () => {
    const watch = startSession();
    watch.advanceSeconds(60);
    watch.dispatch('energy', { activeKcal: 12.34 });
    watch.endSession();
    expect(watch.getPayload().session.calories).toBe(12.3);
  });
});
