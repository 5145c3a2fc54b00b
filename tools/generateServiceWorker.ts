// Adds a service worker to dist/ that caches every file of the built app.
import { generateSW } from 'workbox-build';

import { SERVICE_WORKER_FILE } from '../src/platform/web/offline';
import { runCommand } from './commandLine';

void runCommand('generateServiceWorker', async () => {
  const { count, size, warnings } = await generateSW({
    swDest: `dist/${SERVICE_WORKER_FILE}`,
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // The default would skip the fonts, which Expo writes under assets/node_modules/.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16e6,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join(' '));
  return `The service worker caches ${count} files, ${(size / 1e6).toFixed(1)} MB.`;
});
