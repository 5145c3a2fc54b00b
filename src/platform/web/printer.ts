import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '../common/fontAssets';
import type { Printer } from '../platform';

const FRAME_ID = 'print-frame';

/** From bytes, because the page's content security policy permits no font URL. */
async function loadFontFace(assetId: number, weight: string): Promise<FontFace> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  return new FontFace('Pretendard', await response.arrayBuffer(), { weight }).load();
}

/** A desktop may have no Hangul font. Where a font fails to load, the system's applies. */
async function addAppFonts(fonts: FontFaceSet): Promise<void> {
  const results = await Promise.allSettled([
    loadFontFace(FONT_ASSETS.regular, '400'),
    loadFontFace(FONT_ASSETS.semibold, '600'),
  ]);
  for (const result of results) {
    if (result.status === 'fulfilled') fonts.add(result.value);
  }
}

export const printer: Printer = {
  /** The browser takes the PDF's file name from the title of `html`. */
  async printHtml(html) {
    // Not every browser reports the end of printing, so the frame stays until the next call.
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.hidden = true;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.srcdoc = html;
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    if (frame.contentDocument) await addAppFonts(frame.contentDocument.fonts);
    frame.contentWindow?.print();
  },
};
