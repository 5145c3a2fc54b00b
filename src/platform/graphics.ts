import type { Skia, SkTypeface } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export interface Graphics {
  skia: SkiaApi;
  typefaces: { regular: SkTypeface; semibold: SkTypeface };
}
