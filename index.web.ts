import '@expo/metro-runtime';

import { createWebPlatform } from './src/platform/web/createWebPlatform';
import { startApp } from './src/start';

startApp(createWebPlatform());
