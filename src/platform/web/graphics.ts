import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { loadTypefaces } from '../common/typefaces';
import type { Graphics } from '../graphics';
import { PictureView } from './PictureView';

function hasWebGl(): boolean {
  const context = document.createElement('canvas').getContext('webgl2');
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return context !== null;
}

export async function loadGraphics(): Promise<Graphics> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  // The module binds to CanvasKit when it is evaluated, so it cannot be imported earlier.
  const { Skia } = await import('@shopify/react-native-skia');
  return {
    skia: Skia,
    typefaces: await loadTypefaces(Skia),
    PictureView: hasWebGl() ? PictureView : null,
  };
}
