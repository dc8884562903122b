import Papa from 'papaparse';

const COLUMN_NAMES = ['t', 'ax', 'ay', 'az', 'gx', 'gy', 'gz'];
const DELIMITERS = [',', ';', '\t', '|'];
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** A defect of the input file. Its message is meant for the person who supplied the file. */
export class RecordingError extends Error {
  name = 'RecordingError';
}

const createRowError = (fileName, rowNumber, cause) =>
  new RecordingError(`${fileName}, row ${rowNumber}: ${cause}`);

const parseRecords = (text, fileName) => {
  const { data, errors } = Papa.parse(text, {
    delimitersToGuess: DELIMITERS,
    delimiter: findDelimiter(text),
  });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) throw createRowError(fileName, quoteError.row + 1, quoteError.message);

  return data
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
};

const findDelimiter = (text) =>
  Papa.parse(text, { delimitersToGuess: DELIMITERS, skipEmptyLines: 'greedy', preview: 10 }).meta
    .delimiter;

const findColumnIndexes = ({ cells, rowNumber }, fileName) => {
  const headerNames = cells.map((cell) => cell.trim().toLowerCase());
  return COLUMN_NAMES.map((name) => {
    const index = headerNames.indexOf(name);
    if (index === -1) {
      const cause = `column "${name}" is missing; the header must name ${COLUMN_NAMES.join(', ')}`;
      throw createRowError(fileName, rowNumber, cause);
    }
    if (index !== headerNames.lastIndexOf(name)) {
      throw createRowError(fileName, rowNumber, `column "${name}" appears more than once`);
    }
    return index;
  });
};

// Rounding to 1 µs removes the binary error of the product: 1.1 * 1000 is 1100.0000000000002.
const convertToMilliseconds = (seconds) => Math.round(seconds * 1e6) / 1e3;

/**
 * Parses CSV `text` with the columns t (s), ax, ay, az (g) and gx, gy, gz (rad/s), in any order,
 * into rows `[timeMs, ax, ay, az, gx, gy, gz]`. Throws a RecordingError that names `fileName`,
 * the row and the cause.
 */
export const parseRecording = (text, fileName) => {
  const [header, ...records] = parseRecords(text, fileName);
  if (!header) throw new RecordingError(`${fileName}: the file is empty`);
  const columnIndexes = findColumnIndexes(header, fileName);

  return records.map(({ cells, rowNumber }) => {
    if (cells.length !== header.cells.length) {
      const cause = `expected ${header.cells.length} cells as in the header, got ${cells.length}`;
      throw createRowError(fileName, rowNumber, cause);
    }
    const row = columnIndexes.map((cellIndex, columnIndex) => {
      const cell = cells[cellIndex].trim();
      if (!NUMBER_PATTERN.test(cell)) {
        const cause = `column "${COLUMN_NAMES[columnIndex]}" must be a number such as -0.25, got "${cell}"`;
        throw createRowError(fileName, rowNumber, cause);
      }
      return Number(cell);
    });
    row[0] = convertToMilliseconds(row[0]);
    return row;
  });
};
