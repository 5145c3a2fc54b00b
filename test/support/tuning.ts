import { when } from 'mobx';

import { createTestStores } from '../stand-ins/testPlatform';
import { createMeasurementText } from './equalizer';
import { createSilence } from './signals';

/** Stores whose job has loaded, set to 10 s and a flat target. */
export async function createTuningStores(platformOverrides = {}) {
  const stores = await createTestStores(platformOverrides);
  const { job } = stores.tune;
  await when(() => job.isLoaded && stores.references.isLoaded);
  job.updateSection('setup', { durationSeconds: 10 });
  job.updateSection('target', { kind: 'flat' });
  return stores;
}

/** Starts a measurement and passes its quiet phase, in which the input is `background`. */
export async function passQuietPhase(
  { tune, platform, generator },
  background = createSilence(3.6),
) {
  await tune.measuring.startRun();
  platform.audio.pushSamples(background);
  if (generator.isActive) await when(() => generator.isSteady);
  await new Promise((resolve) => setImmediate(resolve));
}

/** Measures `noise` into the selected slot, and resolves to its record. */
export async function measureNoise(stores, noise, background) {
  await passQuietPhase(stores, background);
  stores.platform.audio.pushSamples(noise);
  await when(() => stores.microphone.status === 'stopped');
  await new Promise((resolve) => setImmediate(resolve));
  return stores.tune.job.selectedRecord;
}

/** Imports the response of `filters` into a slot, which stays selected. */
export async function importMeasurement(
  { tune, platform },
  { side = 'left', stage = 'before', filters = [], levelDb = 75 } = {},
) {
  tune.job.update({ side, stage });
  platform.files.setPickedFile(
    `${side} ${stage}.txt`,
    Buffer.from(createMeasurementText(filters, levelDb)),
  );
  await tune.records.importFile();
}
