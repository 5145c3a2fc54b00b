import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { createMeasurementText } from '../test/support/equalizer';

const MEASUREMENT_TEXT = createMeasurementText([{ frequencyHz: 500, gainDb: 6, q: 0.7 }]);

const directory = mkdtempSync(join(tmpdir(), 'spectrum-advise-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runAdvise(text, options) {
  const path = join(directory, 'measurement.txt');
  writeFileSync(path, text);
  const args = ['--import', 'tsx', 'tools/advise.ts', path, ...options.split(' ')];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

test('prints only Equalizer APO text', () => {
  const { stdout } = runAdvise(MEASUREMENT_TEXT, '--from 20 --to 20000 --filters 3');
  expect(stdout.trimEnd().split('\n')).toEqual([
    expect.stringMatching(/^# Deviation: \d\.\d\d dB before, 0\.0\d dB predicted$/),
    expect.stringMatching(/^Preamp: \d\.\d dB$/),
    'Filter 1: ON PK Fc 500 Hz Gain -6.0 dB Q 0.70',
  ]);
});

test.each([
  ['--from 500 --to 100 --filters 3', '--from must be below --to', MEASUREMENT_TEXT],
  ['--from 50 --to 500 --filters 2.5', '--filters must be an integer', MEASUREMENT_TEXT],
  [
    '--from 50 --to 500 --filters 3',
    'list of EQ filters',
    'Filter 1: ON PK Fc 50 Hz Gain -3 dB Q 2',
  ],
])('%s fails with "%s"', (options, message, text) => {
  expect(runAdvise(text, options)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(message),
  });
});
