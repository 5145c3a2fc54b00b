import type { Graphics } from '../../src/platform/graphics';
import type { Platform } from '../../src/platform/platform';
import { createStores } from '../../src/stores/createStores';
import { MemoryDocuments } from './memoryDocuments';
import { MemoryFiles } from './memoryFiles';
import { ScriptedAudio } from './scriptedAudio';
import { ScriptedDevice } from './scriptedDevice';

export interface TestPlatform extends Platform {
  audio: ScriptedAudio;
  documents: MemoryDocuments;
  files: MemoryFiles;
  device: ScriptedDevice;
}

function rejectMissing(name: string): Promise<never> {
  return Promise.reject(new Error(`pass "${name}" to createTestStores to use it`));
}

/**
 * The real stores on a Platform in memory. To simulate a restart, pass the `documents` of an
 * earlier call. A test that draws passes `graphics` from nodeGraphics.ts.
 */
export async function createTestStores(overrides: Partial<TestPlatform> = {}) {
  const platform: TestPlatform = {
    audio: new ScriptedAudio(),
    documents: new MemoryDocuments(),
    files: new MemoryFiles(),
    device: new ScriptedDevice(),
    clipEncoder: { startClip: () => rejectMissing('clipEncoder') },
    printer: { printHtml: () => rejectMissing('printer') },
    photoLibrary: null,
    graphics: {} as Graphics,
    ...overrides,
  };
  return { ...(await createStores(platform)), platform };
}
