import { when } from 'mobx';
import { expect, test } from 'vitest';

import { MemoryDocuments } from '../../test/stand-ins/memoryDocuments';
import { createTestStores } from '../../test/stand-ins/testPlatform';
import { createNumberedReferenceDocuments, freezeAndSave } from '../../test/support/references';
import { createSilence, createSine } from '../../test/support/signals';
import { createRunningStores } from '../../test/support/stores';

const tone = createSine({ hz: 1000, levelDbfs: -20 });
const BAND_1KHZ_INDEX = 17;

function createStoresWithReferences(referenceCount) {
  const texts = createNumberedReferenceDocuments(referenceCount);
  return createTestStores({ documents: new MemoryDocuments(texts) });
}

test('Freeze keeps the data of the moment of the tap', async () => {
  const { references, platform } = await createRunningStores(tone);
  const measurement = references.freezeMeasurement().value;
  platform.audio.pushSamples(createSine({ hz: 1000, levelDbfs: -50 }));
  const reference = await references.saveReference(measurement, 'Before');
  expect(reference.levelsDb[BAND_1KHZ_INDEX]).toBeWithin(-20, 0.1);
});

test('Freeze records the calibration', async () => {
  const stores = await createRunningStores(tone);
  stores.analysis.setCalibration({ points: [], sensitivityDb: 120, isEstimated: true });
  const reference = await freezeAndSave(stores);
  expect(reference).toMatchObject({ sensitivityDb: 120, isSensitivityEstimated: true });
  expect(reference.levelsDb[BAND_1KHZ_INDEX]).toBeWithin(100, 0.1);
});

test('Freeze is refused before Start', async () => {
  const { references } = await createTestStores();
  expect(references.freezeMeasurement()).toEqual({ problem: 'notStarted' });
});

test.each([
  ['incomplete', createSine({ hz: 1000, seconds: 0.5 })],
  ['silent', createSilence(3)],
])('Freeze is refused while the curve is %s', async (problem, samples) => {
  const { references } = await createRunningStores(samples);
  expect(references.freezeMeasurement()).toEqual({ problem });
});

test.each(['fft', 'oct1', 'oct3', 'oct6'])(
  'an edited %s reference survives a restart',
  async (mode) => {
    const stores = await createRunningStores(tone);
    stores.settings.update({ mode });
    const reference = await freezeAndSave(stores);
    await stores.references.renameReference(reference.id, ' After ');
    await stores.references.setColor(reference.id, '#60A5FA');
    await stores.references.toggleVisibility(reference.id, 'list');

    const { references } = await createTestStores({ documents: stores.platform.documents });
    await when(() => references.isLoaded);
    expect(references.items).toEqual([
      { ...reference, name: 'After', color: '#60A5FA', isVisible: false },
    ]);
  },
);

test('the suggested name is one that is not in use', async () => {
  const stores = await createRunningStores(tone);
  await freezeAndSave(stores, 'Reference 2');
  expect(stores.references.suggestedName).toBe('Reference 3');
});

test('a new reference takes the first unused color', async () => {
  const stores = await createRunningStores(tone);
  const first = await freezeAndSave(stores);
  await freezeAndSave(stores);
  await stores.references.deleteReference(first.id);
  await freezeAndSave(stores);
  expect(stores.references.items.map(({ color }) => color)).toEqual(['#A78BFA', '#FFB347']);
});

test('the stores are ready before any reference has loaded', async () => {
  const { references } = await createStoresWithReferences(50);
  expect(references.items).toHaveLength(0);
  await when(() => references.isLoaded);
  expect(references.items).toHaveLength(50);
});

test('of two concurrent saves, the one that would be the 51st is refused', async () => {
  const documents = new MemoryDocuments(createNumberedReferenceDocuments(49));
  const stores = await createRunningStores(tone, { documents });
  const results = await Promise.all([freezeAndSave(stores, '50th'), freezeAndSave(stores, '51st')]);
  expect(results).toEqual([expect.objectContaining({ name: '50th' }), null]);
});

test('a reference of a different mode is not drawn', async () => {
  const stores = await createRunningStores(tone);
  await freezeAndSave(stores);
  stores.settings.update({ mode: 'oct6' });
  expect(stores.references.overlays).toEqual([]);
});

test('a reference that is hidden in the legend stays in the legend', async () => {
  const stores = await createRunningStores(tone);
  await freezeAndSave(stores);
  stores.references.overlays[0].toggleVisibility();
  await when(() => !stores.references.items[0].isVisible);
  expect(stores.references.overlays).toMatchObject([{ label: 'Before', isVisible: false }]);
});

test.each([
  ['legend', 5],
  ['list', 0],
])('hiding 50 references in the %s leaves %i legend entries', async (origin, expectedCount) => {
  const { references } = await createStoresWithReferences(50);
  await when(() => references.isLoaded);
  for (const { id } of references.items) await references.toggleVisibility(id, origin);
  expect(references.overlays).toHaveLength(expectedCount);
});
