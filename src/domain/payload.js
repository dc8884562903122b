import { z } from 'zod';

export const PAYLOAD_VERSION = 1;
export const MAX_PAYLOAD_BYTES = 16 * 1024 * 1024;
export const MAX_NOTE_LENGTH = 200;

const count = z.int().nonnegative();
const seconds = z.number().nonnegative();
const speedKmh = z.number().min(0).max(420);
const bpm = z.int().min(1).max(300);

const sessionSchema = z.object({
  id: z.guid(),
  startedAt: z.iso.datetime({ offset: true }),
  endedAt: z.iso.datetime({ offset: true }),
  utcOffsetMinutes: z.int().min(-720).max(840).optional(),
  activeSeconds: count,
  pauses: z.array(z.object({ startT: seconds, endT: seconds })).optional(),
  swingCount: count,
  forehandCount: count,
  backhandCount: count,
  pronationCorrectCount: count,
  avgSpeedKmh: speedKmh.nullable(),
  maxSpeedKmh: speedKmh.nullable(),
  avgHr: bpm.nullable(),
  maxHr: bpm.nullable(),
  calories: z.number().nonnegative(),
  zoneSeconds: z.array(count).length(5),
  healthSynced: z.boolean(),
  note: z.string().max(MAX_NOTE_LENGTH),
  source: z.literal('watch'),
});

const swingSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  t: seconds,
  side: z.enum(['forehand', 'backhand']),
  speedKmh,
  pronationOk: z.boolean(),
  pronationRadS: z.number().optional(),
  peakGyroRadS: z.number().nonnegative(),
});

const hrSampleSchema = z.object({ sessionId: z.string(), t: count, bpm });

export const payloadSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  session: sessionSchema,
  swings: z.array(swingSchema),
  hr: z.array(hrSampleSchema),
});
