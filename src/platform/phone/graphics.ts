import { Skia, SkiaPictureView } from '@shopify/react-native-skia';

import { loadTypefaces } from '../common/typefaces';
import type { Graphics } from '../graphics';

export async function loadGraphics(): Promise<Graphics> {
  return { skia: Skia, typefaces: await loadTypefaces(Skia), PictureView: SkiaPictureView };
}
