import { buildRows, shiftRows } from '../watch/core/detection/motionBuilders';
import { formatCsv, runScript } from './commandSupport';

const FOREHAND_ROWS = buildRows([{ timeMs: 500, ax: 4, gx: 12, gy: -16 }]);
const FILES = {
  'forehand.csv': formatCsv(shiftRows(FOREHAND_ROWS, 100000)),
  'rest.csv': formatCsv(buildRows([{ timeMs: 0 }])),
};

const scaleTimes = (factor) => FOREHAND_ROWS.map((row) => row.with(0, row[0] * factor));

const runReplay = (scriptArguments, files = FILES) =>
  runScript('replay.js', scriptArguments, files);

describe('npm run replay', () => {
  it("prints one JSON line per file, in order, in the file's seconds", () => {
    const { stdout, status } = runReplay(['--json', 'rest.csv', 'forehand.csv']);
    const expectedSwing = {
      t: 100.5,
      detectionTimeS: 100.62,
      side: 'forehand',
      speedKmh: 64.8,
      pronationOk: true,
      pronationRadS: 12,
      peakGyroRadS: 20,
    };
    expect(stdout.trim().split('\n').map(JSON.parse)).toEqual([
      { file: 'rest.csv', swings: [] },
      { file: 'forehand.csv', swings: [expectedSwing] },
    ]);
    expect(status).toBe(0);
  });

  it('prints a table of swings and totals', () => {
    const { stdout } = runReplay(['forehand.csv']);
    expect(stdout).toMatch(/100\.50.+forehand.+64\.8.+12\.00.+Pronated/);
    expect(stdout).toContain('Swings: 1 (1 forehand, 0 backhand)');
  });

  it('mirrors the side for a left-hander', () => {
    const { stdout } = runReplay(['--handedness', 'left', '--json', 'forehand.csv']);
    expect(JSON.parse(stdout).swings).toMatchObject([{ side: 'backhand', pronationOk: false }]);
  });

  it('keeps the times when the first timestamp is wrong', () => {
    const files = { 'a.csv': formatCsv(FOREHAND_ROWS.with(0, [9e12, 0, 0, 1, 0, 0, 0])) };
    expect(JSON.parse(runReplay(['--json', 'a.csv'], files).stdout).swings[0].t).toBe(0.5);
  });

  it('names a missing file, replays the others and fails', () => {
    const { stdout, stderr, status } = runReplay(['--json', 'absent.csv', 'rest.csv']);
    expect(stderr).toBe('absent.csv: the file does not exist\n');
    expect(JSON.parse(stdout).file).toBe('rest.csv');
    expect(status).toBe(1);
  });

  it('counts a swing once when every row is repeated', () => {
    const files = { 'a.csv': formatCsv(FOREHAND_ROWS.flatMap((row) => [row, row])) };
    const { stdout, stderr } = runReplay(['--json', 'a.csv'], files);
    expect(JSON.parse(stdout).swings).toHaveLength(1);
    expect(stderr).toBe('');
  });

  it('does not count a swing that the file ends too early to confirm', () => {
    const files = { 'a.csv': formatCsv(FOREHAND_ROWS.filter(([timeMs]) => timeMs <= 600)) };
    expect(JSON.parse(runReplay(['--json', 'a.csv'], files).stdout).swings).toEqual([]);
  });

  it.each([
    ['no data rows', [], 'a.csv: the file has a header but no data rows'],
    ['times in milliseconds', scaleTimes(1000), 'a.csv: rows are 10 s apart'],
    ['times in minutes', scaleTimes(1 / 60), 'a.csv: rows are 0.000167 s apart'],
    ['descending times', scaleTimes(-1), 'a.csv: column "t" never increases'],
    [
      'a clock that restarts',
      [...shiftRows(FOREHAND_ROWS, 60000), ...FOREHAND_ROWS],
      'a.csv: the swing detected at 0.62 s is outside the session',
    ],
    [
      'a swing after 13 hours',
      [...FOREHAND_ROWS, ...shiftRows(FOREHAND_ROWS, 13 * 3600000)],
      'a.csv: the swing detected at 46800.62 s is outside the session',
    ],
  ])('fails on a file with %s', (_, rows, expectedMessage) => {
    expect(runReplay(['a.csv'], { 'a.csv': formatCsv(rows) })).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  it.each([[[]], [['--handedness', 'both', 'rest.csv']], [['--unknown', 'rest.csv']]])(
    'prints its usage for the arguments %j',
    (scriptArguments) => {
      expect(runReplay(scriptArguments)).toMatchObject({
        status: 2,
        stderr: expect.stringContaining('Usage:'),
      });
    },
  );
});
