import Papa from 'papaparse';

const COLUMN_NAMES = ['t', 'ax', 'ay', 'az', 'gx', 'gy', 'gz'];
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** A defect of an input file. Its message is meant for the person who supplied the file. */
export class RecordingError extends Error {
  name = 'RecordingError';
}

const createRowError = (fileName, rowNumber, cause) =>
  new RecordingError(`${fileName}, row ${rowNumber}: ${cause}`);

/** Returns the delimiter and the rows that are not blank, numbered as a spreadsheet shows them. */
const parseTable = (text, fileName) => {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const { delimiter } = Papa.parse(normalizedText, { skipEmptyLines: 'greedy', preview: 10 }).meta;
  const { data, errors } = Papa.parse(normalizedText, { delimiter });
  if (errors.length > 0) throw createRowError(fileName, errors[0].row + 1, errors[0].message);

  const records = data
    .map((cells, index) => ({ cells, rowNumber: index + 1 }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
  return { delimiter, records };
};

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

/** Returns NaN for anything but a decimal. Spreadsheets pair semicolons with decimal commas. */
const parseNumber = (cell, delimiter) => {
  const decimal = delimiter === ';' ? cell.trim().replace(',', '.') : cell.trim();
  return NUMBER_PATTERN.test(decimal) ? Number(decimal) : NaN;
};

// Rounding to 1 µs removes the binary error of the product: 1.001 * 1000 is 1000.9999999999999.
const convertToMilliseconds = (seconds) => Math.round(seconds * 1e6) / 1e3;

/**
 * Parses CSV `text` with the columns t (s), ax, ay, az (g) and gx, gy, gz (rad/s), in any order,
 * into rows `[timeMs, ax, ay, az, gx, gy, gz]`. Throws a RecordingError that names `fileName`,
 * the row and the cause.
 */
export const parseRecording = (text, fileName) => {
  if (text.includes('\0')) {
    throw new RecordingError(`${fileName}: the file is not UTF-8 text; save it as "CSV UTF-8"`);
  }
  const { delimiter, records } = parseTable(text, fileName);
  if (records.length === 0) throw new RecordingError(`${fileName}: the file is empty`);
  const header = records[0];
  const columnIndexes = findColumnIndexes(header, fileName);

  return records.slice(1).map(({ cells, rowNumber }) => {
    if (cells.length !== header.cells.length) {
      const cause = `expected ${header.cells.length} cells as in the header, got ${cells.length}`;
      throw createRowError(fileName, rowNumber, cause);
    }
    const [seconds, ...readings] = COLUMN_NAMES.map((name, index) => {
      const cell = cells[columnIndexes[index]];
      const value = parseNumber(cell, delimiter);
      if (Number.isFinite(value)) return value;
      const cause = `column "${name}" must be a number such as -0.25, got "${cell}"`;
      throw createRowError(fileName, rowNumber, cause);
    });
    return [convertToMilliseconds(seconds), ...readings];
  });
};
