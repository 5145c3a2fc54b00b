import { expect, test } from 'vitest';

import { createCalibrationText, FREQUENCIES_HZ } from '../../test/support/calibrationFiles';
import { completeTask } from '../dsp/slicedTask';
import { interpolateDb } from '../measurement/responsePoints';
import { parseCalibrationFile } from './calibrationFile';
import { FileFormatError } from './fileProblem';

const parseText = (text) => completeTask(parseCalibrationFile(Buffer.from(text)));

test.each([
  ['"Sens Factor =-0.5dB, SERNO: 7000001"', 2, 121.5, false],
  ['"Sens Factor =-0.5dB, SERNO: 7000001"', 3, 121.5, false],
  ['Sens Factor =.25dB, SERNO: 1234', 2, 120.75, false],
  ['Sens Factor =−0,5dB', 2, 121.5, false],
  ['"Sens Factor =-12dB, AGain =18dB, SERNO: 8100001"', 2, 109, false],
  ['Sens,Factor,"=-12dB,",SERNO:,8100001', 2, 109, false],
  ['"Sens Factor =-5.5dB, SERNO: 2000001"', 3, 102.5, true],
  ['Sens Factor =900dB', 2, 94, true],
  ['*1000Hz\t-38.5', 2, 94, true],
])('%s above %i columns prefills %f dB', (header, columnCount, sensitivityDb, isPlaceholder) => {
  const rows = FREQUENCIES_HZ.map((hz) => [hz, 0.5, 12].slice(0, columnCount).join(' '));
  expect(parseText([header, ...rows].join('\n'))).toMatchObject({ sensitivityDb, isPlaceholder });
});

test('omits and counts the rows outside 1 to 30,000 Hz, whatever their level', () => {
  const file = parseText(`0 -99\n${createCalibrationText()}\n30000 1\n48000 -60`);
  expect(file.points.map(({ hz }) => hz)).toEqual([...FREQUENCIES_HZ, 30000]);
  expect(file.omittedRowCount).toBe(2);
});

test.each([
  ['three rows', '20 0\n50 0\n100 0', { cause: 'tooFewPoints', pointCount: 3, minPointCount: 10 }],
  ['an empty file', '', { cause: 'tooFewPoints', pointCount: 0, minPointCount: 10 }],
  [
    'a repeated frequency',
    `${createCalibrationText()}\n20000 0`,
    { cause: 'notAscending', lineNumber: 12 },
  ],
  [
    'a level above 40 dB',
    createCalibrationText({ levelDb: 40.1 }),
    { cause: 'levelOutOfRange', lineNumber: 2 },
  ],
])('refuses %s', (_, text, problem) => {
  expect(() => parseText(text)).toThrow(new FileFormatError(problem));
});

test('resamples a dense curve to 2,048 points that follow it within 0.01 dB', () => {
  const getLevelDb = (hz) => 5 * Math.sin(2 * Math.PI * Math.log2(hz));
  const rows = Array.from({ length: 20000 }, (_, index) => index + 10).map(
    (hz) => `${hz} ${getLevelDb(hz).toFixed(4)}`,
  );
  const { points } = parseText(rows.join('\n'));
  expect(points).toHaveLength(2048);
  for (const hz of FREQUENCIES_HZ.slice(2))
    expect(interpolateDb(points, hz)).toBeWithin(getLevelDb(hz), 0.01);
});
