import '@expo/metro-runtime';

import { createWebPlatform } from './src/platform/web/createWebPlatform';
import { enableOfflineUse } from './src/platform/web/offline';
import { startApp } from './src/start';

startApp(createWebPlatform());
// Only `npm run build` writes the service worker.
if (!__DEV__) void enableOfflineUse();
