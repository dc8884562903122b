import { z } from 'zod';
import { assertPayloadConsistency, MAX_SESSION_SECONDS } from './payloadConsistency';
import { createValidationError, parseJson, parseValue, ValidationError } from './validation';

const PAYLOAD_VERSION = 1;
export const MAX_PAYLOAD_BYTES = 16 * 1024 * 1024;
export const MAX_NOTE_LENGTH = 200;

// These limits admit every session that the watch can record and keep each stored value under 1 MB.
export const MAX_SWING_COUNT = 20000;
export const MAX_HR_SAMPLE_COUNT = 50000;
export const MAX_SPEED_KMH = 420;
export const MAX_ROTATION_RAD_S = 1000;
export const MAX_BPM = 300;
const MAX_PAUSE_COUNT = 10000;
const MAX_CALORIES = 50000;

const countSchema = z.int().min(0).max(MAX_SWING_COUNT);
const secondsSchema = z.number().min(0).max(MAX_SESSION_SECONDS);
const wholeSecondsSchema = z.int().min(0).max(MAX_SESSION_SECONDS);
const speedKmhSchema = z.number().min(0).max(MAX_SPEED_KMH);
const bpmSchema = z.int().min(1).max(MAX_BPM);

export const noteSchema = z.string().max(MAX_NOTE_LENGTH);

export const sessionSchema = z.object({
  id: z.guid(),
  startedAt: z.iso.datetime({ offset: true }),
  endedAt: z.iso.datetime({ offset: true }),
  utcOffsetMinutes: z.int().min(-720).max(840).optional(),
  activeSeconds: wholeSecondsSchema,
  pauses: z
    .array(z.object({ startT: secondsSchema, endT: secondsSchema }))
    .max(MAX_PAUSE_COUNT)
    .optional(),
  swingCount: countSchema,
  forehandCount: countSchema,
  backhandCount: countSchema,
  pronationCorrectCount: countSchema,
  avgSpeedKmh: speedKmhSchema.nullable(),
  maxSpeedKmh: speedKmhSchema.nullable(),
  avgHr: bpmSchema.nullable(),
  maxHr: bpmSchema.nullable(),
  calories: z.number().min(0).max(MAX_CALORIES),
  zoneSeconds: z.array(wholeSecondsSchema).length(5),
  healthSynced: z.boolean(),
  note: noteSchema,
  source: z.literal('watch'),
});

const swingSchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  t: secondsSchema,
  side: z.enum(['forehand', 'backhand']),
  speedKmh: speedKmhSchema,
  pronationOk: z.boolean(),
  pronationRadS: z.number().min(-MAX_ROTATION_RAD_S).max(MAX_ROTATION_RAD_S).optional(),
  peakGyroRadS: z.number().min(0).max(MAX_ROTATION_RAD_S),
});

const hrSampleSchema = z.object({ sessionId: z.string(), t: wholeSecondsSchema, bpm: bpmSchema });

// Checked first, so that an unknown version or an oversized list is refused before its items.
const envelopeSchema = z.object({
  version: z.literal(PAYLOAD_VERSION),
  swings: z.array(z.unknown()).max(MAX_SWING_COUNT),
  hr: z.array(z.unknown()).max(MAX_HR_SAMPLE_COUNT),
});

export const payloadSchema = z.compile(
  z.object({
    version: z.literal(PAYLOAD_VERSION),
    session: sessionSchema,
    swings: z.array(swingSchema),
    hr: z.array(hrSampleSchema),
  }),
);

/**
 * Returns the payload in `json` without its unknown fields, or throws a `ValidationError`.
 * `json` is null if the link refused the file. `sessionId` is the name of the transfer.
 */
export const parsePayload = (json, sessionId) => {
  if (json === null) {
    throw new ValidationError(`payload must be UTF-8 text of at most ${MAX_PAYLOAD_BYTES} bytes`);
  }
  if (json.length > MAX_PAYLOAD_BYTES) {
    throw createValidationError('payload', `at most ${MAX_PAYLOAD_BYTES} in length`, json);
  }
  const value = parseJson(json, 'payload');
  parseValue(envelopeSchema, value, 'payload');
  const payload = parseValue(payloadSchema, value, 'payload');
  if (payload.session.id !== sessionId) {
    throw createValidationError('payload.session.id', `"${sessionId}"`, payload.session.id);
  }
  assertPayloadConsistency(payload);
  return payload;
};
