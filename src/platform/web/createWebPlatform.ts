import type { Platform } from '../platform';
import { createAudioSystem } from './audio';
import { createDevice } from './device';
import { createDocumentStore } from './documents';
import { files } from './files';
import { loadGraphics } from './graphics';
import { printer } from './printer';

export async function createWebPlatform(): Promise<Platform> {
  return {
    audio: createAudioSystem(),
    documents: createDocumentStore(),
    files,
    // The encoder is large, so it loads with the first recording.
    clipEncoder: {
      startClip: async (options) => (await import('./clipWriter')).startClip(options),
    },
    photoLibrary: null,
    printer,
    graphics: await loadGraphics(),
    device: createDevice(),
  };
}
