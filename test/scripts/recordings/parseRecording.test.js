import { parseRecording } from '../../../scripts/recordings/parseRecording';

const HEADER = 't,ax,ay,az,gx,gy,gz';
const CLEAN_TEXT = `${HEADER}\n1.001,-0.5,0,1,2,3,4\n1.011,0.25,0,1,2,3,4\n`;
const EXPECTED_ROWS = [
  [1001, -0.5, 0, 1, 2, 3, 4],
  [1011, 0.25, 0, 1, 2, 3, 4],
];

describe('parseRecording', () => {
  it.each([
    ['a clean file', CLEAN_TEXT],
    ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_TEXT.replace('\n', '\r\n')],
    ['blank rows', `\n${CLEAN_TEXT.replaceAll('\n', '\n\n,,,,,,\n')}`],
    ['semicolons', CLEAN_TEXT.replaceAll(',', ';')],
    ['semicolons with decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['an upper-case header', CLEAN_TEXT.toUpperCase()],
    ['spaces around cells', CLEAN_TEXT.replaceAll(',', ' , ')],
    ['quoted cells', CLEAN_TEXT.replace(/[^,\n]+/g, '"$&"')],
  ])('reads %s', (_, text) => {
    expect(parseRecording(text, 'a.csv')).toEqual(EXPECTED_ROWS);
  });

  it('finds columns by name and ignores other columns', () => {
    const text = 'note,gx,gy,gz,ax,ay,az,t\nclear,4,5,6,1,2,3,0.5';
    expect(parseRecording(text, 'a.csv')).toEqual([[500, 1, 2, 3, 4, 5, 6]]);
  });

  it.each([
    ['an empty file', '\n', 'a.csv: the file is empty'],
    ['UTF-16', 't\0,\0', 'a.csv: the file is not UTF-8 text'],
    ['a missing column', 't,ax,ay,az,gx,gy\n0,0,0,0,0,0', 'a.csv, row 1: column "gz" is missing'],
    ['a repeated column', `${HEADER},ax`, 'a.csv, row 1: column "ax" appears more than once'],
    ['a short row', `${HEADER}\n0,0,0`, 'a.csv, row 2: expected 7 cells as in the header, got 3'],
    ['an unclosed quote', `${HEADER}\n0,"0,0,0,0,0,0`, 'a.csv, row 2: Quoted field unterminated'],
  ])('names the cause for %s', (_, text, expectedMessage) => {
    expect(() => parseRecording(text, 'a.csv')).toThrow(expectedMessage);
  });

  it.each(['', 'abc', 'NaN', '1e999', '0x10', '1 g'])(
    'names the row, counting blank rows, and the column of the cell "%s"',
    (cell) => {
      expect(() => parseRecording(`${HEADER}\n\n0,0,${cell},0,0,0,0`, 'a.csv')).toThrow(
        `a.csv, row 3: column "ay" must be a number such as -0.25, got "${cell}"`,
      );
    },
  );
});
