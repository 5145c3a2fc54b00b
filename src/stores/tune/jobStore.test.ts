import { readFileSync } from 'node:fs';

import { when } from 'mobx';
import { expect, test } from 'vitest';

import { MemoryDocuments } from '../../../test/stand-ins/memoryDocuments';
import { createTestStores } from '../../../test/stand-ins/testPlatform';
import { createNumberedReferenceDocuments } from '../../../test/support/references';
import { createTuningStores, importMeasurement } from '../../../test/support/tuning';
import { findNextPosition } from './nextPosition';

const FIXTURE_TEXT = readFileSync('test/fixtures/stored/tuning-job-v1.json', 'utf8');

async function openFixture() {
  const { tune } = await createTestStores({
    documents: new MemoryDocuments({ 'tuning-job': FIXTURE_TEXT }),
  });
  await when(() => tune.job.isLoaded);
  return tune.job;
}

test('the version 1 fixture opens whole', async () => {
  expect({ ...(await openFixture()).values }).toEqual(JSON.parse(FIXTURE_TEXT).data);
});

test('the job survives a restart, and its advice is still current', async () => {
  const stores = await createTuningStores();
  await importMeasurement(stores, { filters: [{ frequencyHz: 200, gainDb: 6, q: 2 }] });
  await stores.tune.advice.calculateAdvice();
  stores.tune.job.updateSection('report', { notes: 'Preset 2' });
  await expect.poll(() => stores.platform.documents.texts.get('tuning-job')).toContain('Preset 2');
  const { tune } = await createTuningStores({ documents: stores.platform.documents });
  expect(JSON.stringify(tune.job.values.channels.left.advice)).toContain('"frequencyHz":200');
  expect(tune.advice.isCurrent).toBe(true);
});

test('a damaged job is reported and never overwritten', async () => {
  const documents = new MemoryDocuments({ 'tuning-job': '{"version":1' });
  const { tune } = await createTuningStores({ documents });
  await expect.poll(() => documents.texts.has('tuning-job-2')).toBe(true);
  expect([tune.job.problem, documents.texts.get('tuning-job')]).toEqual([
    'damaged',
    '{"version":1',
  ]);
});

test('a failed write is reported, and the change stays in memory', async () => {
  const { tune, platform, notices } = await createTuningStores();
  platform.documents.writeError = new Error('disk failure');
  tune.job.updateSection('report', { customer: 'Golf' });
  await when(() => notices.current?.kind === 'failure');
  expect(tune.job.values.report.customer).toBe('Golf');
});

test('a measurement follows the name of its reference', async () => {
  const stores = await createTuningStores();
  await importMeasurement(stores);
  await stores.references.renameReference(stores.references.items[0].id, 'Door');
  expect(stores.tune.records.getName(stores.tune.job.selectedRecord)).toBe('Door');
});

test('a measurement outlives its reference', async () => {
  const stores = await createTuningStores();
  await importMeasurement(stores);
  await stores.references.deleteReference(stores.references.items[0].id);
  expect(stores.tune.job.selectedRecord.measurement.levelsDb).toBeWithin(75, 0.01);
});

test('at 50 references the job keeps the measurement, marked as unsaved', async () => {
  const stores = await createTuningStores({
    documents: new MemoryDocuments(createNumberedReferenceDocuments(50)),
  });
  await importMeasurement(stores);
  expect(stores.tune.records.isUnsaved(stores.tune.job.selectedRecord)).toBe(true);
});

test('a new job keeps the shop and drops the customer and the measurements', async () => {
  const job = await openFixture();
  job.startNewJob();
  expect(job.values.report).toEqual({ shop: 'Northside Car Audio', customer: '', notes: '' });
  expect([job.filledSlots, job.values.anchor]).toEqual([[], null]);
});

test('Next leads through a whole stereo job', async () => {
  const stores = await createTuningStores();
  const { job, advice } = stores.tune;
  const positions = [];
  while (job.values.step !== 'report' && positions.length < 20) {
    const { step, side, stage } = job.values;
    if (step === 'measure') await importMeasurement(stores, { side, stage });
    if (step === 'advice') await advice.calculateAdvice();
    positions.push({ measure: `${side} ${stage}`, advice: `${side} advice` }[step] ?? step);
    job.update(findNextPosition(job.values));
  }
  expect(positions.join(', ')).toBe(
    'left before, right before, target, compare, left advice, right advice, left after, right after, compare',
  );
});
