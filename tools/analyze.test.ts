import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createCalibrationText, UMIK_1_HEADER } from '../test/support/calibrationFiles';
import { concatenateSignals, createSilence, createSine } from '../test/support/signals';
import { encodeWav } from '../test/support/wav';

const directory = mkdtempSync(join(tmpdir(), 'spectrum-analyze-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runAnalyze(contents, ...options) {
  const path = join(directory, 'input.wav');
  writeFileSync(path, contents);
  return spawnSync(process.execPath, ['--import', 'tsx', 'tools/analyze.ts', path, ...options], {
    encoding: 'utf8',
  });
}

const toneWav = encodeWav(createSine({ hz: 1000 }), 48000);

test('prints the readings of a tone', () => {
  const result = JSON.parse(runAnalyze(toneWav).stdout);
  expect(result).toMatchObject({
    unit: 'dBFS rel.',
    peakHz: 1000,
    note: 'B5',
    cents: 21,
    check: 'passed',
    clipped: false,
  });
  expect([result.leqDb, result.maxDb, result.peakDb]).toBeWithin(-20, 0.05);
});

test('averages the spectrum over the whole file', () => {
  const samples = concatenateSignals(createSine({ hz: 1000, seconds: 3.3 }), createSilence(3));
  const { frequenciesHz, levelsDb } = JSON.parse(
    runAnalyze(encodeWav(samples, 48000), '--mode', 'oct1').stdout,
  );
  expect(levelsDb[frequenciesHz.indexOf(1000)]).toBeWithin(-23.01, 0.05);
});

function writeCalibration(name, text) {
  const path = join(directory, name);
  writeFileSync(path, text);
  return path;
}

const umikPath = writeCalibration('umik.txt', createCalibrationText({ header: UMIK_1_HEADER }));
const plainPath = writeCalibration('plain.txt', createCalibrationText({ levelDb: 2 }));
const shortPath = writeCalibration('short.txt', '20 0\n50 0\n100 0');

test.each([
  ['a UMIK-1 file', ['--calibration', umikPath], 101.5, 'dB SPL'],
  ['a file without a sensitivity', ['--calibration', plainPath], -22, 'dBFS rel.'],
  [
    '--sensitivity over the header',
    ['--calibration', umikPath, '--sensitivity', '100'],
    80,
    'dB SPL',
  ],
  ['--sensitivity alone', ['--sensitivity', '110,5'], 90.5, 'dB SPL'],
])('applies %s', (_, options, expectedDb, expectedUnit) => {
  const { unit, leqDb, frequenciesHz, levelsDb } = JSON.parse(
    runAnalyze(toneWav, ...options).stdout,
  );
  expect(unit).toBe(expectedUnit);
  expect([leqDb, levelsDb[frequenciesHz.indexOf(1000)]]).toBeWithin(expectedDb, 0.05);
});

test.each([
  [
    'a short calibration',
    toneWav,
    ['--calibration', shortPath],
    'Unrecognised calibration file. Too few points: 3.',
  ],
  ['an invalid sensitivity', toneWav, ['--sensitivity', 'loud'], '--sensitivity must be a number'],
  ['a text file', 'not audio', [], 'not a valid WAV file'],
  ['an empty recording', encodeWav(createSilence(0.1), 48000), [], 'too short'],
  ['an invalid FFT size', toneWav, ['--fft-size', '1000'], '--fft-size must be one of'],
  ['an unknown option', toneWav, ['--loud'], '--loud'],
])('%s gives one line and a non-zero exit code', (_, contents, options, expectedMessage) => {
  const { status, stdout, stderr } = runAnalyze(contents, ...options);
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedMessage)]);
});
