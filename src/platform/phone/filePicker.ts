import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../files';

export async function pickFile(): Promise<PickedFile | null> {
  // Calibration files have extensions, such as .cal and .frd, that map to no MIME type.
  const result = await getDocumentAsync({ type: '*/*' });
  if (result.canceled) return null;
  const [{ name, uri }] = result.assets;
  const file = new File(uri);
  return { name, sizeBytes: file.size, readBytes: () => file.bytes() };
}
