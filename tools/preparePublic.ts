// Usage: preparePublic.ts OUTPUT_DIRECTORY. Writes the static files that the browser app serves.
import { copyFileSync, mkdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { buildSync } from 'esbuild';

import { CAPTURE_WORKLET_FILE } from '../src/platform/web/captureMessage';

const STATIC_FILES = [
  'src/platform/web/index.html',
  'src/platform/web/manifest.webmanifest',
  'assets/web-icon-192.png',
  'assets/web-icon-512.png',
  require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
];

const outputDirectory = process.argv[2];
mkdirSync(outputDirectory, { recursive: true });
for (const path of STATIC_FILES) copyFileSync(path, join(outputDirectory, basename(path)));
buildSync({
  entryPoints: ['src/platform/web/captureWorklet.ts'],
  outfile: join(outputDirectory, CAPTURE_WORKLET_FILE),
  bundle: true,
});
