import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const formatCsv = (rows) =>
  ['t,ax,ay,az,gx,gy,gz', ...rows.map((row) => row.with(0, row[0] / 1000).join())].join('\n');

/** Runs scripts/`scriptName` in a temporary directory that holds `files`, a map of name to text. */
export const runScript = (scriptName, scriptArguments, files, environment = {}) => {
  const directory = mkdtempSync(join(tmpdir(), 'featherturn-test-'));
  try {
    Object.entries(files).forEach(([name, text]) => writeFileSync(join(directory, name), text));
    const scriptPath = join(__dirname, '../../scripts', scriptName);
    const options = { cwd: directory, encoding: 'utf8', env: environment };
    return spawnSync(process.execPath, [scriptPath, ...scriptArguments], options);
  } finally {
    rmSync(directory, { recursive: true });
  }
};
