import { loadNativeModules } from './modules/audio-io';
import { createPhonePlatform } from './src/platform/phone/createPhonePlatform';
import { loadGraphics } from './src/platform/phone/graphics';
import { startApp } from './src/start';

startApp(loadGraphics().then((graphics) => createPhonePlatform(loadNativeModules(), graphics)));
