import { readFileSync } from 'node:fs';
import { parseRecording, RecordingError } from './parseRecording.js';

const READ_FAILURE_CAUSES = {
  ENOENT: 'the file does not exist',
  EISDIR: 'expected a file, got a directory',
};

export const readTextFile = (path) => {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    const cause = READ_FAILURE_CAUSES[error.code] ?? error.message;
    throw new RecordingError(`${path}: ${cause}`, { cause: error });
  }
};

export const readRecording = (path) => parseRecording(readTextFile(path), path);
