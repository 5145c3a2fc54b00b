import * as v from 'valibot';

import type { LocalFile } from '../platform/files';
import type { DocumentFormat } from './document';

export const CAPTURE_FILE_TYPES = {
  photo: { extension: 'png', mimeType: 'image/png' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
} as const;

const CaptureSchema = v.object({
  id: v.string(),
  kind: v.picklist(['photo', 'video']),
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  /** Null for a photo. */
  durationSeconds: v.nullable(v.pipe(v.number(), v.minValue(0))),
  /** A name and not a URI, because iOS moves the app's container with each update. */
  fileName: v.pipe(v.string(), v.regex(/^[^/\\]+\.(png|mp4)$/)),
  /** Where a second copy exists. A share sheet does not report whether it made one. */
  copiedTo: v.nullable(v.picklist(['photoLibrary', 'downloads'])),
});

export type Capture = v.InferOutput<typeof CaptureSchema>;

export const CAPTURE_KEY_PREFIX = 'capture-';
export const CAPTURE_FORMAT: DocumentFormat<Capture> = { version: 1, schema: CaptureSchema };

export function getCaptureFile({ fileName }: Pick<Capture, 'fileName'>): LocalFile {
  return { directory: 'captures', name: fileName };
}
