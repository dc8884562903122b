import * as fc from 'fast-check';
import { decodeDetail, encodeDetail } from '../../src/domain/detailRecord';
import { parsePayload } from '../../src/domain/payload';
import { MAX_SESSION_MS, MAX_SWING_COUNT } from '../../watch/core/core.constants';
import { addHeartRateSample } from '../../watch/core/heartRate';
import { buildPayload } from '../../watch/core/payload';
import { addSwing, createSession } from '../../watch/core/session';
import { createWatchHost } from './support/watchHost';

const START_EPOCH_MS = Date.UTC(2027, 0, 10);

const createEventStep = (event) => (watch) => watch.dispatch(event);

const stepArbitrary = fc.oneof(
  fc.constantFrom('forehand', 'backhand').map((side) => (watch) => watch.playSwings([side])),
  fc.double({ min: 0, max: 40000, noNaN: true }).map((ms) => (watch) => watch.advanceTime(ms)),
  fc.constantFrom(
    (watch) => watch.launch(),
    (watch) => watch.endSession(),
    (watch) => watch.advanceTime(MAX_SESSION_MS / 2),
  ),
  fc
    .constantFrom('startPressed', 'pausePressed', 'resumePressed', 'workoutFailed')
    .map((type) => createEventStep({ type })),
  fc
    .record({ sampleTimeMs: fc.nat(200000), bpm: fc.double({ min: -10, max: 400 }) })
    .map((fields) => createEventStep({ type: 'heartRate', ...fields })),
  fc
    .double({ min: -10, max: 1000 })
    .map((activeKcal) => createEventStep({ type: 'energy', activeKcal })),
);

describe('payloads of the real watch core', () => {
  it('are valid and stored without loss after any sequence of events', () => {
    let payloadCount = 0;
    const checkPayload = (json, sessionId) => {
      const payload = parsePayload(json, sessionId);
      expect(payload).toMatchObject(decodeDetail(encodeDetail(payload)));
      payloadCount += 1;
    };

    fc.assert(
      fc.property(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), (steps) => {
        const watch = createWatchHost({
          startEpochMs: START_EPOCH_MS,
          onSendPayload: checkPayload,
        });
        steps.forEach((step) => step(watch));
        watch.endSession();
      }),
      { seed: 1, numRuns: 200 },
    );

    expect(payloadCount).toBeGreaterThan(100);
  });

  it('are valid at the longest duration and the highest swing count', () => {
    const id = '00000000-0000-4000-8000-000000000001';
    const session = createSession({ id, startEpochMs: START_EPOCH_MS, utcOffsetMinutes: 840 });
    session.elapsedMs = MAX_SESSION_MS;
    const swing = { side: 'forehand', verdict: 'correct', speedKmh: 419.9 };
    for (let index = 0; index < MAX_SWING_COUNT; index += 1) {
      addSwing(session, {
        ...swing,
        elapsedMs: index * 2159,
        pronationRadS: 69.81,
        peakGyroRadS: 129.6,
      });
    }
    for (let elapsedMs = 0; elapsedMs <= MAX_SESSION_MS; elapsedMs += 1000) {
      addHeartRateSample(session, elapsedMs, 250);
    }

    expect(parsePayload(JSON.stringify(buildPayload(session)), id).swings).toHaveLength(20000);
  });
});
