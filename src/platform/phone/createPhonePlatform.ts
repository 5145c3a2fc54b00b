import type { AudioIoModule, ClipEncoderModule } from '../../../modules/audio-io/types';
import type { Graphics } from '../graphics';
import type { Platform } from '../platform';
import { createAudioSystem } from './audio';
import { createClipEncoder } from './clipEncoder';
import { createDevice } from './device';
import { FileDocumentStore } from './documents';
import { createExpoDisk } from './expoDisk';
import { pickFile } from './filePicker';
import { createLocalFiles } from './localFiles';
import { createPhotoLibrary, type MediaLibrary } from './photoLibrary';
import { createPrinter, shareFile } from './sharing';

/** The modules that exist only in a native build. */
interface NativeModules {
  audioIo: AudioIoModule;
  clipEncoder: ClipEncoderModule;
  mediaLibrary: MediaLibrary;
}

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
    photoLibrary: createPhotoLibrary(modules.mediaLibrary, disk),
    printer: createPrinter(disk),
    graphics,
    device: createDevice(modules.audioIo),
  };
}
