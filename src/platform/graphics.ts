import type { Skia, SkTypeface } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

export interface Graphics {
  skia: SkiaApi;
  typefaces: { regular: SkTypeface; semibold: SkTypeface };
  /** False in a browser without WebGL, where a Skia view throws. Offscreen drawing still works. */
  canShowViews: boolean;
}
