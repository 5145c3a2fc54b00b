import * as mediaLibrary from 'expo-media-library';

import { audioIo, clipEncoder } from './modules/audio-io';
import { createPhonePlatform } from './src/platform/phone/createPhonePlatform';
import { loadGraphics } from './src/platform/phone/graphics';
import { startApp } from './src/start';

const nativeModules = { audioIo, clipEncoder, mediaLibrary };

startApp(loadGraphics().then((graphics) => createPhonePlatform(nativeModules, graphics)));
