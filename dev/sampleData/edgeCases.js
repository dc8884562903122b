import { calculateStartMs } from './sampleHistory';
import { calculateDurationS, createSamplePayload, omitOptionalFields } from './samplePayload';

const LONG_NOTE =
  '🏸 County tournament, all day: three singles, four doubles and a mixed final that went to ' +
  '29–27 in the third 🔥 Forearm was cooked by the end, but the late turn held up under ' +
  'pressure. Ice tonight!! 🧊💪😅';

const EDGE_CASES = [
  { activeSeconds: 6 * 3600 - 1, swingCount: 12345, skill: 1, note: LONG_NOTE },
  { activeSeconds: 12 * 60, swingCount: 0 },
  { hrIntervalS: null },
  { hasOnlyRequiredFields: true },
  {
    activeSeconds: 3 * 3600,
    hrIntervalS: 1,
    pauses: [
      { startT: 3300, endT: 3900 },
      { startT: 7800, endT: 8220 },
    ],
    hrGaps: [
      { startT: 1500, endT: 1800 },
      { startT: 9600, endT: 10200 },
    ],
  },
  { isDetailUnreadable: true },
  { activeSeconds: 40, swingCount: 3 },
];

/** Returns `{ payload, isDetailUnreadable }` for each edge case, one per day, newest first. */
export const createEdgeCases = ({ nowMs }) =>
  EDGE_CASES.map(({ hasOnlyRequiredFields, isDetailUnreadable = false, ...options }, daysAgo) => {
    const { activeSeconds = 45 * 60, pauses } = options;
    const durationS = calculateDurationS({ activeSeconds, pauses });
    const startMs = calculateStartMs({ nowMs, daysAgo, durationS, startMinute: 10 * 60 });
    const payload = createSamplePayload({
      ...options,
      seed: 100 + daysAgo,
      startMs,
      activeSeconds,
    });
    return {
      payload: hasOnlyRequiredFields ? omitOptionalFields(payload) : payload,
      isDetailUnreadable,
    };
  });
