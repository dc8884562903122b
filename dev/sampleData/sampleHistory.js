import dayjs from 'dayjs';
import { createRandom } from '../random/createRandom';
import { calculateDurationS, createSamplePayload } from './samplePayload';

const DEFAULT_SESSION_COUNT = 27;
const FIRST_SEED = 1000;

/** The days before today with a session, over ten weeks. Days 24 to 37 hold a whole week off. */
const TRAINING_DAYS = [
  0, 1, 3, 5, 8, 10, 11, 12, 13, 15, 17, 20, 22, 23, 38, 40, 43, 45, 47, 50, 52, 55, 57, 60, 62, 65,
  68,
];
const CYCLE_DAY_COUNT = 70;

const NOTES = [
  'Club night doubles. Clears finally reaching the back line.',
  'Multi-shuttle drill with Priya, loose grip until contact',
  'Singles against Tom, 21–18 19–21 21–16 🏸',
  'Tired legs, kept it to drops and net play',
  'New strings at 24 lb',
  'Coaching hour: lead with the elbow, turn late',
];

const getDaysAgo = (index) =>
  TRAINING_DAYS[index % TRAINING_DAYS.length] +
  CYCLE_DAY_COUNT * Math.floor(index / TRAINING_DAYS.length);

/** Starts in the evening, or earlier where the session would otherwise end after `nowMs`. */
export const calculateStartMs = ({ nowMs, daysAgo, durationS, startMinute = 18 * 60 + 30 }) => {
  const day = dayjs(nowMs).subtract(daysAgo, 'day').startOf('day');
  const latestStartMs = nowMs - (durationS + 20 * 60) * 1000;
  const startMs = Math.min(day.add(startMinute, 'minute').valueOf(), latestStartMs);
  return Math.min(Math.max(startMs, day.valueOf()), nowMs - durationS * 1000);
};

const planSession = (index, nowMs, sessionCount) => {
  const seed = FIRST_SEED + index;
  const random = createRandom(-seed);
  // Just after midnight, today's session is as long as the day so far.
  const secondsToday = dayjs(nowMs).diff(dayjs(nowMs).startOf('day'), 'second');
  const maxDurationS = index === 0 ? secondsToday : Infinity;
  const activeSeconds = Math.min(random.drawInteger(32 * 60, 88 * 60), maxDurationS);
  const pauseStartT = Math.round(activeSeconds * random.drawUniform(0.4, 0.65));
  const pauseS = random.drawInteger(120, 330);
  const hasPause = index % 3 === 0 && activeSeconds + pauseS <= maxDurationS;
  const pauses = hasPause ? [{ startT: pauseStartT, endT: pauseStartT + pauseS }] : [];
  const durationS = calculateDurationS({ activeSeconds, pauses });
  const startMinute = random.drawInteger(17 * 60 + 30, 19 * 60 + 45);

  return {
    seed,
    startMs: calculateStartMs({ nowMs, daysAgo: getDaysAgo(index), durationS, startMinute }),
    activeSeconds,
    swingCount: Math.round(activeSeconds / random.drawUniform(5.5, 8)),
    skill: random.drawNear(0.9 - (0.85 * index) / sessionCount, 0.08),
    pauses,
    hrGaps: index % 5 === 2 ? [{ startT: 900, endT: 1020 }] : [],
    note: index % 4 === 0 ? NOTES[(index / 4) % NOTES.length] : '',
  };
};

/** Returns the options of each session for `createSampleSession`, newest first. */
export const planSampleHistory = ({ nowMs, sessionCount = DEFAULT_SESSION_COUNT }) =>
  Array.from({ length: sessionCount }, (_, index) => planSession(index, nowMs, sessionCount));

/** Returns the payloads of an improving player, newest first: today, yesterday, then earlier. */
export const createSampleHistory = (options) => planSampleHistory(options).map(createSamplePayload);
