import { join } from 'node:path';
import { z } from 'zod';
import { RecordingError } from '../recordings/parseRecording.js';
import { readRecording, readTextFile } from '../recordings/readRecording.js';

const manifestSchema = z.array(
  z.object({
    file: z.string(),
    dataset: z.string(),
    handedness: z.enum(['right', 'left']).nullish(),
    expectedSide: z.enum(['forehand', 'backhand']).nullish(),
    coachWristRating: z.number().nullish(),
    swingTimes: z.array(z.number()),
  }),
);

const readManifest = (path) => {
  const text = readTextFile(path);
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new RecordingError(`${path}: ${cause}`, { cause: error });
  }
};

/** Returns each entry of `directory`/manifest.json with its `rows`. Unknown handedness is right. */
export const loadRecordings = (directory) =>
  readManifest(join(directory, 'manifest.json')).map((entry) => ({
    ...entry,
    handedness: entry.handedness ?? 'right',
    rows: readRecording(join(directory, entry.file)),
  }));
