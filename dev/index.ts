import '@expo/metro-runtime';

import { createWebPlatform } from '../src/platform/web/createWebPlatform';
import { startApp } from '../src/start';
import { addDemoInput } from '../test/stand-ins/demoInput';

startApp(
  createWebPlatform().then((platform) => ({ ...platform, audio: addDemoInput(platform.audio) })),
);
