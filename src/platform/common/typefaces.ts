import type { SkTypeface } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import type { Graphics, SkiaApi } from '../graphics';
import { FONT_ASSETS } from './fontAssets';

async function loadTypeface(skia: SkiaApi, assetId: number): Promise<SkTypeface> {
  // For a bundled asset this makes a local file or URL available, without a network request.
  const asset = await Asset.fromModule(assetId).downloadAsync();
  const data = await skia.Data.fromURI(asset.localUri ?? asset.uri);
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (!typeface) throw new Error(`Skia cannot parse the font asset "${asset.name}"`);
  return typeface;
}

export async function loadTypefaces(skia: SkiaApi): Promise<Graphics['typefaces']> {
  const [regular, semibold] = await Promise.all([
    loadTypeface(skia, FONT_ASSETS.regular),
    loadTypeface(skia, FONT_ASSETS.semibold),
  ]);
  return { regular, semibold };
}
