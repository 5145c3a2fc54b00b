import { expect, test } from 'vitest';

import { createBands } from '../measurement/bands/bandGrid';
import { sampleResponse, SIXTHS, TUNING_RANGE_HZ } from './bandLevels';
import { computeDeviation, computeSharedDeviationsDb, subtractLevels } from './comparison';

test('the same pink noise in sixths and in thirds has no difference', () => {
  const thirds = sampleResponse(createBands('oct3', 'centered', 48000), () => 63.01);
  const difference = subtractLevels(
    sampleResponse(SIXTHS, () => 60),
    thirds,
  );
  expect(difference.levelsDb).toHaveLength(31);
  expect(difference.levelsDb).toBeWithin(0, 0.01);
});

test('the deviation is the RMS about the mean of the bands in the range', () => {
  const step = sampleResponse(SIXTHS, (hz) => (hz < 950 ? 4 : 10));
  // The bands 800, 900, 1000 and 1120, whose exact centers lie within 1% of the range.
  expect(computeDeviation(step, { min: 800, max: 1120 })).toEqual({ rmsDb: 3, meanDb: 7 });
});

test('a range without reliable bands has no deviation', () => {
  const faded = { ...sampleResponse(SIXTHS, () => 0), fadedBands: SIXTHS.map(() => true) };
  expect(computeDeviation(faded, TUNING_RANGE_HZ)).toBeNull();
});

test('a band that is faded only after the EQ is also left out of the deviation before', () => {
  const before = sampleResponse(SIXTHS, (hz) => (hz < 50 ? -20 : 0));
  const after = { ...before, fadedBands: SIXTHS.map(({ centerHz }) => centerHz < 50) };
  expect(computeSharedDeviationsDb([before, after], TUNING_RANGE_HZ)).toBeWithin(0, 0.001);
});
