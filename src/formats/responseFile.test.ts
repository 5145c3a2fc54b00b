import { expect, test } from 'vitest';

import { createPinkNoise } from '../../test/support/signals';
import { createRunningStores } from '../../test/support/stores';
import { completeTask } from '../dsp/slicedTask';
import { interpolateDb } from '../measurement/responsePoints';
import { listReliablePoints, TUNING_RANGE_HZ } from '../tuning/bandLevels';
import { computeDeviation } from '../tuning/comparison';
import { parseMeasurementFile, parseTargetFile } from './responseFile';

const parseTarget = (text) => completeTask(parseTargetFile(Buffer.from(text)));
const parseMeasurement = (text) => completeTask(parseMeasurementFile(Buffer.from(text)));

function createRows(rowCount, getRow) {
  return Array.from({ length: rowCount }, (_, index) => getRow(index).join('\t')).join('\n');
}

test('a target may have two points under a title', () => {
  expect(parseTarget('House curve\nHz\tOffset\n20\t6.0\n20000\t-4.0')).toEqual([
    { hz: 20, db: 6 },
    { hz: 20000, db: -4 },
  ]);
});

test('a dense target keeps its level at a band center', () => {
  const points = parseTarget(createRows(2000, (index) => [10 + 10 * index, index === 99 ? 5 : 0]));
  expect(points.length).toBeLessThan(130);
  expect(interpolateDb(points, 1000)).toBe(5);
});

test('a sixth is the power mean of its rows', () => {
  const levels = parseMeasurement(
    createRows(40, (index) => [805 + 10 * index, index % 2 ? 70 : 60]),
  );
  const [{ db }] = listReliablePoints(levels, { min: 1000, max: 1000 });
  expect(db).toBeWithin(10 * Math.log10((1e7 + 1e6) / 2), 0.001);
});

test('sixths outside the file are faded', () => {
  const levels = parseMeasurement(createRows(10, (index) => [100 + 100 * index, 70]));
  const points = listReliablePoints(levels, TUNING_RANGE_HZ);
  expect([points[0].hz, points.at(-1).hz].map(Math.round)).toEqual([100, 1000]);
});

test.each(['oct3', 'fft'])(
  'an A-weighted %s export of pink noise imports as flat',
  async (mode) => {
    const { settings, exporting, platform } = await createRunningStores(new Float32Array());
    settings.update({ mode, weighting: 'A' });
    platform.audio.pushSamples(createPinkNoise({ seconds: 4 }));
    await exporting.exportLiveCsv('averaged');
    const levels = parseMeasurement(Buffer.concat(platform.files.sharedFiles[0].chunks));
    expect(computeDeviation(levels, { min: 100, max: 10000 }).rmsDb).toBeLessThan(0.15);
  },
);

test.each([
  ['equalizerList', 'Preamp: -3 dB\nFilter 1: ON PK Fc 50 Hz Gain -3.0 dB Q 2.00'],
  [
    'equalizerList',
    'Filter Settings file\r\n\r\nFilter  1: ON  PK       Fc    63.0 Hz  Gain  -5.0 dB  Q  4.00',
  ],
  ['tooFewPoints', '1000 0'],
  ['noAudioBand', '0.02 6.5\n1 0\n20 -3'],
  ['levelNotInDb', '20 4000\n20000 0'],
  ['notAscending', '20 6\n2000 0\n200 3'],
])('a target is refused with the cause %s', (cause, text) => {
  expect(() => parseTarget(text)).toThrow(cause);
});
