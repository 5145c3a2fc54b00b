import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import type { Graphics, SkiaApi } from '../../src/platform/graphics';

const requireModule = createRequire(resolve('package.json'));

/** The browser's Skia with the app's fonts, drawing on the CPU in Node. */
export async function loadNodeGraphics(): Promise<Graphics> {
  const initializeCanvasKit = requireModule('canvaskit-wasm/bin/full/canvaskit');
  const { JsiSkApi } = requireModule('@shopify/react-native-skia/lib/commonjs/skia/web');
  const skia: SkiaApi = JsiSkApi(await initializeCanvasKit());
  const loadTypeface = (weight: string) => {
    const path = requireModule.resolve(`pretendard/dist/public/static/Pretendard-${weight}.otf`);
    return skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(readFileSync(path)))!;
  };
  return {
    skia,
    typefaces: { regular: loadTypeface('Regular'), semibold: loadTypeface('SemiBold') },
    PictureView: null,
  };
}
