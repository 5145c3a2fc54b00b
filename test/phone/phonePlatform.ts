import { readFileSync } from 'node:fs';

import { Skia, SkiaPictureView } from '@shopify/react-native-skia';

import { createPhonePlatform } from '../../src/platform/phone/createPhonePlatform';
import { ScriptedAudioIo } from '../stand-ins/scriptedAudioIo';
import { ScriptedClipEncoder } from '../stand-ins/scriptedClipEncoder';

const fontBytes = readFileSync('node_modules/pretendard/dist/public/static/Pretendard-Regular.otf');
const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(fontBytes));

/** The phone's Platform on stand-ins for the local module, and jest-expo's for Expo's modules. */
export function createTestPhonePlatform() {
  const audioIo = new ScriptedAudioIo();
  const platform = createPhonePlatform(
    { audioIo, clipEncoder: new ScriptedClipEncoder() },
    {
      skia: Skia,
      typefaces: { regular: typeface, semibold: typeface },
      PictureView: SkiaPictureView,
    },
  );
  return { platform, audioIo };
}
