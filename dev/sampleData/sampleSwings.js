import {
  EFFECTIVE_LEVER_M,
  KMH_PER_M_S,
  PRONATION_THRESHOLD_RAD_S,
} from '../../watch/core/detection/detection.constants';
import { roundToHundredth, roundToTenth } from '../../watch/core/detection/rounding';

const KMH_PER_RAD_S = EFFECTIVE_LEVER_M * KMH_PER_M_S;
const RALLY_END_PROBABILITY = 0.2;

/** Returns `swingCount` times in active seconds: rallies, short rests and a break between games. */
const generateActiveTimes = (random, swingCount, activeSeconds) => {
  let time = 0;
  const times = Array.from({ length: swingCount }, () => {
    time += random.drawUniform(1.5, 2.8);
    if (random.drawBoolean(RALLY_END_PROBABILITY)) {
      time += random.drawBoolean(0.03) ? random.drawUniform(70, 140) : random.drawUniform(7, 20);
    }
    return time;
  });
  return times.map((value) => activeSeconds * (0.03 + (0.94 * value) / time));
};

const convertToSessionTime = (activeTime, pauses) =>
  pauses.reduce((t, { startT, endT }) => (t >= startT ? t + endT - startT : t), activeTime);

/** The player warms up over the first fifth of a session and tires in the last quarter. */
const calculateForm = (progress) =>
  Math.min(progress - 0.2, 0) * 1.2 - Math.max(progress - 0.75, 0);

const generateSwing = (random, t, skill, form) => {
  const side = random.drawBoolean(0.66) ? 'forehand' : 'backhand';
  const isForehand = side === 'forehand';
  const turnRadS = random.drawNear((isForehand ? 8.4 : 6) + 4.4 * skill + 8 * form, 8);
  const pronationRadS = roundToHundredth(Math.max(turnRadS, 0.5));
  const smashRadS = isForehand && random.drawBoolean(0.08) ? random.drawUniform(3, 11) : 0;
  const armRadS = random.drawNear((isForehand ? 18 : 15) + 4 * skill + 6 * form, 6) + smashRadS;
  const peakGyroRadS = roundToHundredth(Math.hypot(armRadS, pronationRadS));
  return {
    t: Math.round(t * 1000) / 1000,
    side,
    speedKmh: roundToTenth(peakGyroRadS * KMH_PER_RAD_S),
    pronationOk: isForehand && pronationRadS > PRONATION_THRESHOLD_RAD_S,
    pronationRadS,
    peakGyroRadS,
  };
};

export const generateSwings = (random, { swingCount, activeSeconds, pauses, skill }) =>
  generateActiveTimes(random, swingCount, activeSeconds).map((activeTime) =>
    generateSwing(
      random,
      convertToSessionTime(activeTime, pauses),
      skill,
      calculateForm(activeTime / activeSeconds),
    ),
  );
