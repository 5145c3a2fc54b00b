import type * as ExpoMediaLibrary from 'expo-media-library';

import type { PhotoLibrary } from '../media';
import type { Disk } from './disk';
import { runWrite } from './storageErrors';

export type MediaLibrary = Pick<typeof ExpoMediaLibrary, 'Asset' | 'requestPermissionsAsync'>;

export function createPhotoLibrary(mediaLibrary: MediaLibrary, disk: Disk): PhotoLibrary {
  return {
    async saveFile(file) {
      const isWriteOnly = true;
      const { granted } = await mediaLibrary.requestPermissionsAsync(isWriteOnly);
      if (!granted) return 'denied';
      await runWrite(disk, () => mediaLibrary.Asset.create(disk.getUri(file)));
      return 'saved';
    },
  };
}
