// Writes the images that app.json and the web manifest name into assets/.
import { writeFileSync } from 'node:fs';

import { loadNodeGraphics } from '../test/stand-ins/nodeGraphics';
import { drawIcon, type IconOptions } from './drawIcon';

/** Android may crop an adaptive icon to a circle of 66/108 of its side. This square fits inside. */
const ADAPTIVE_GLYPH_SCALE = 0.4;

const ICONS: Record<string, IconOptions> = {
  'icon.png': { sizePx: 1024, glyphScale: 0.6, style: 'opaque' },
  'adaptive-icon.png': { sizePx: 1024, glyphScale: ADAPTIVE_GLYPH_SCALE, style: 'transparent' },
  'monochrome-icon.png': { sizePx: 1024, glyphScale: ADAPTIVE_GLYPH_SCALE, style: 'monochrome' },
  'splash-icon.png': { sizePx: 1024, glyphScale: 0.56, style: 'transparent' },
  'web-icon-192.png': { sizePx: 192, glyphScale: 0.56, style: 'opaque' },
  'web-icon-512.png': { sizePx: 512, glyphScale: 0.56, style: 'opaque' },
  'favicon.png': { sizePx: 96, glyphScale: 0.8, style: 'opaque' },
};

void loadNodeGraphics().then(({ skia }) => {
  for (const [fileName, options] of Object.entries(ICONS)) {
    writeFileSync(`assets/${fileName}`, drawIcon(skia, options));
  }
});
