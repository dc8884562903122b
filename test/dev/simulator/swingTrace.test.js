import { generateStroke } from '../../../dev/motion/generateMotion';
import { createSwingTrace } from '../../../dev/simulator/engine/swingTrace';
import { createMotionEvent } from '../../../scripts/recordings/coreEvents';

const WEAR_POSITIONS = ['right', 'left'].flatMap((handedness) =>
  [false, true].map((isCrownTowardElbow) => ({ handedness, isCrownTowardElbow })),
);

const traceStroke = (stroke, { handedness, isCrownTowardElbow }) => {
  const trace = createSwingTrace();
  for (const row of generateStroke({ stroke, handedness, isCrownTowardElbow })) {
    trace.addMotion(createMotionEvent([row]), { handedness, pronationFeedback: true });
  }
  return trace.getSnapshot(handedness).lastSwing;
};

const getTurnAtPeakRadS = (swing) => swing.samples.find(({ timeMs }) => timeMs === 0).turnRadS;

describe.each(WEAR_POSITIONS)('createSwingTrace, worn as %j', (wearPosition) => {
  test('draws a pronated forehand above the upper threshold', () => {
    expect(getTurnAtPeakRadS(traceStroke('pronatedForehand', wearPosition))).toBeGreaterThan(10);
  });

  test('draws a backhand below the lower threshold', () => {
    expect(getTurnAtPeakRadS(traceStroke('backhand', wearPosition))).toBeLessThan(-10);
  });

  test('keeps the samples from 450 ms before the peak to 250 ms after it', () => {
    const { samples } = traceStroke('flatPush', wearPosition);

    expect([samples[0].timeMs, samples.at(-1).timeMs]).toEqual([-450, 250]);
  });
});
