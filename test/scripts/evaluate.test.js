import { buildRows } from '../watch/core/detection/motionBuilders';
import { formatCsv, runScript } from './commandSupport';

const FILES = {
  'manifest.json': JSON.stringify([{ file: 'a.csv', dataset: 'clear', swingTimes: [0.5, 3] }]),
  'a.csv': formatCsv(buildRows([{ timeMs: 500, ax: 4, gx: 12 }])),
};

describe('npm run evaluate', () => {
  it('fails and names a metric that is below its floor', () => {
    const { stdout, stderr, status } = runScript('evaluate.js', ['.'], FILES);
    // One of two labels is found, with no false swing: F1 = 2 × 1 ÷ (1 + 2).
    expect(stdout).toMatch(/Clear F1.+66\.7.+66\.7.+MISSED/);
    expect(stderr).toContain('Clear F1 (%) is 66.6');
    expect(status).toBe(1);
  });

  it('reads the directory from RECORDINGS_DIRECTORY', () => {
    const { stdout } = runScript('evaluate.js', [], FILES, { RECORDINGS_DIRECTORY: '.' });
    expect(stdout).toMatch(/Drive F1.+no data/);
  });

  it('names the field of a malformed manifest', () => {
    const { stderr, status } = runScript('evaluate.js', ['.'], { 'manifest.json': '[{}]' });
    expect(stderr).toMatch(/^manifest\.json: .*swingTimes/s);
    expect(status).toBe(1);
  });
});
