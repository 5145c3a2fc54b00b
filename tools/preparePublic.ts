// Usage: preparePublic.ts OUTPUT_DIRECTORY. Writes the static files that the browser app serves.
import { copyFileSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { CAPTURE_WORKLET_FILE } from '../src/platform/web/captureMessage';

const outputDirectory = process.argv[2];
mkdirSync(outputDirectory, { recursive: true });
copyFileSync('src/platform/web/index.html', join(outputDirectory, 'index.html'));
copyFileSync(
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  join(outputDirectory, 'canvaskit.wasm'),
);
buildSync({
  entryPoints: ['src/platform/web/captureWorklet.ts'],
  outfile: join(outputDirectory, CAPTURE_WORKLET_FILE),
  bundle: true,
});
