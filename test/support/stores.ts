import { createTestStores } from '../stand-ins/testPlatform';

/** Stores whose microphone is running and has delivered `samples`. */
export async function createRunningStores(samples, platformOverrides = {}) {
  const stores = await createTestStores(platformOverrides);
  await stores.microphone.start();
  stores.platform.audio.pushSamples(samples);
  return stores;
}
