import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { buildWatchCoreBundle } from './buildWatchCoreBundle.js';

const outputPath = process.argv[2] ?? 'build/watch-core.js';
mkdirSync(dirname(outputPath), { recursive: true });
writeFileSync(outputPath, buildWatchCoreBundle());
