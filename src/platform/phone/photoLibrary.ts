import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../media';
import type { Disk } from './disk';
import { runWrite } from './storageErrors';

export function createPhotoLibrary(disk: Disk): PhotoLibrary {
  return {
    async saveFile(file) {
      const isWriteOnly = true;
      const { granted } = await requestPermissionsAsync(isWriteOnly);
      if (!granted) return 'denied';
      await runWrite(disk, () => Asset.create(disk.getUri(file)));
      return 'saved';
    },
  };
}
