import type { NativeModules } from '../../../modules/audio-io/types';
import type { Graphics } from '../graphics';
import type { Platform } from '../platform';
import { createAudioSystem } from './audio';
import { createClipEncoder } from './clipEncoder';
import { createDevice } from './device';
import { FileDocumentStore } from './documents';
import { createExpoDisk } from './expoDisk';
import { pickFile } from './filePicker';
import { createLocalFiles } from './localFiles';
import { createPhotoLibrary } from './photoLibrary';
import { createPrinter, shareFile } from './sharing';

export function createPhonePlatform(modules: NativeModules, graphics: Graphics): Platform {
  const disk = createExpoDisk();
  return {
    audio: createAudioSystem(modules.audioIo),
    documents: new FileDocumentStore(disk),
    files: {
      ...createLocalFiles(disk),
      shareMethod: 'shareSheet',
      shareFile: (file, mimeType) => shareFile(disk, file, mimeType),
      pickFile,
    },
    clipEncoder: createClipEncoder(modules.clipEncoder, disk),
    photoLibrary: createPhotoLibrary(disk),
    printer: createPrinter(disk),
    graphics,
    device: createDevice(modules.audioIo),
  };
}
