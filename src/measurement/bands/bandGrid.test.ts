import { expect, test } from 'vitest';

import { createBands } from './bandGrid';

const listLabels = (bands) => bands.map((band) => band.nominalHz);

test('octaves are labelled 31.5 to 16k', () => {
  expect(listLabels(createBands('oct1', 'centered', 48000))).toEqual([
    31.5, 63, 125, 250, 500, 1000, 2000, 4000, 8000, 16000,
  ]);
});

test('thirds are labelled 20 to 20k', () => {
  const decade = [20, 25, 31.5, 40, 50, 63, 80, 100, 125, 160];
  const expected = [1, 10, 100].flatMap((factor) => decade.map((hz) => hz * factor));
  expect(listLabels(createBands('oct3', 'centered', 48000))).toEqual([...expected, 20000]);
});

test('centered sixths are 61 bands with R20 labels', () => {
  const labels = listLabels(createBands('oct6', 'centered', 48000));
  expect(labels).toHaveLength(61);
  expect(labels.slice(0, 6)).toEqual([20, 22.4, 25, 28, 31.5, 35.5]);
});

test('IEC sixths have the centers 1000·10^(0.3(2k+1)/12) for k = −34…25', () => {
  const ratios = createBands('oct6', 'iec', 48000).map(
    (band, index) => band.centerHz / (1000 * 10 ** ((0.3 * (2 * (index - 34) + 1)) / 12)),
  );
  expect(ratios).toHaveLength(60);
  expect(ratios).toBeWithin(1, 1e-12);
});

test('the band that contains the Nyquist frequency is the last, and partial', () => {
  expect(createBands('oct3', 'centered', 16000).slice(-2)).toMatchObject([
    { nominalHz: 6300, isPartial: false },
    { nominalHz: 8000, isPartial: true },
  ]);
});
