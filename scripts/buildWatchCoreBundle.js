import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

const ENTRY_PATH = fileURLToPath(new URL('../watch/core/quickJsEntry.js', import.meta.url));

/** Returns the script that Wear OS evaluates in QuickJS. It defines `dispatchWatchEvent`. */
export const buildWatchCoreBundle = () => {
  const { outputFiles } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    format: 'iife',
    target: 'es2022',
    write: false,
  });
  return outputFiles[0].text;
};
