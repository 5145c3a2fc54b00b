import { expect, test } from 'vitest';

import { FFT_SIZES } from '../settings';
import { createRowFormat, SpectrogramHistory } from './history';

const CASES = [8000, 44100, 48000, 96000, 192000].flatMap((sampleRateHz) =>
  FFT_SIZES.map((fftSize) => ({ sampleRateHz, fftSize })),
);

/** Appends rows whose bins all hold the row's index. */
function addRows(history, fftSize, seconds) {
  const format = createRowFormat(fftSize, history.sampleRateHz, 'hann');
  const powers = new Float32Array(format.binCount);
  const startTime = history.endRow > 0 ? history.getCenterTime(history.endRow - 1) : 0;
  for (let time = fftSize / 4; time < seconds * history.sampleRateHz; time += fftSize / 4) {
    history.addRow(startTime + time, format, powers.fill(history.endRow));
  }
}

test.each(CASES)(
  'keeps 70 s at $sampleRateHz Hz and $fftSize points',
  ({ sampleRateHz, fftSize }) => {
    const history = new SpectrogramHistory(sampleRateHz);
    addRows(history, fftSize, 80);
    const spanSamples = ((history.endRow - history.firstRow) * fftSize) / 4;
    expect(spanSamples / sampleRateHz).toBeGreaterThanOrEqual(70);
  },
);

test.each([44100, 48000, 96000, 192000])('takes less than 28 MB at %i Hz', (sampleRateHz) => {
  const history = new SpectrogramHistory(sampleRateHz);
  addRows(history, 1024, 80);
  const byteCounts = Object.values(history).map((field) =>
    Array.isArray(field) ? 8 * field.length : (field.byteLength ?? 0),
  );
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(28e6);
});

test('no stored row is overwritten when rows of mixed sizes wrap around', () => {
  const history = new SpectrogramHistory(48000);
  for (const fftSize of [1024, 32768, 2048, 16384, 1024, 32768]) addRows(history, fftSize, 31);
  const overwrittenRows = [];
  for (let row = history.firstRow; row < history.endRow; row++) {
    const offset = history.getOffset(row);
    const powers = history.powers.subarray(offset, offset + history.getFormat(row).binCount);
    if (powers.some((power) => power !== row)) overwrittenRows.push(row);
  }
  expect(overwrittenRows).toEqual([]);
});
