import type { Skia, SkPicture, SkTypeface } from '@shopify/react-native-skia';
import type { JSXElementConstructor } from 'react';

export type SkiaApi = typeof Skia;

export interface PictureViewProps {
  picture: SkPicture;
  style: { position: 'absolute'; width: number; height: number };
}

export interface Graphics {
  skia: SkiaApi;
  typefaces: { regular: SkTypeface; semibold: SkTypeface };
  /** Shows a picture on the screen. Null in a browser without WebGL. */
  PictureView: JSXElementConstructor<PictureViewProps> | null;
}
