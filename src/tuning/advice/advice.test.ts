import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getCookbookGainDb } from '../../../test/support/equalizer';
import { completeTask } from '../../dsp/slicedTask';
import { createBands } from '../../measurement/bands/bandGrid';
import { listReliablePoints, sampleResponse, SIXTHS } from '../bandLevels';
import { computeMean, computeRmsAboutMean } from '../statistics';
import { computeAdvice } from './advice';
import { DEFAULT_LIMITS, EQUALIZER_KINDS } from './equalizer';
import { computeGainDb } from './peakingFilter';

const FULL_RANGE_HZ = { min: 20, max: 20000 };
const DENSE_FREQUENCIES_HZ = Array.from(
  { length: 3000 },
  (_, index) => 10 * 2390 ** (index / 2999),
);

function createError(filters, { offsetDb = 0, bands = SIXTHS } = {}) {
  return sampleResponse(bands, (hz) => offsetDb + getCookbookGainDb(filters, hz));
}

function getAdvice(error, { rangeHz = FULL_RANGE_HZ, ...equalizer } = {}) {
  const defaults = { kind: 'parametric', filterCount: 6, limits: DEFAULT_LIMITS };
  return completeTask(computeAdvice(error, rangeHz, { ...defaults, ...equalizer }));
}

function listRemainingErrorsDb(error, filters, rangeHz = FULL_RANGE_HZ) {
  return listReliablePoints(error, rangeHz).map(
    ({ hz, db }) => db + getCookbookGainDb(filters, hz),
  );
}

function getHighestBoostDb(filters) {
  return Math.max(...DENSE_FREQUENCIES_HZ.map((hz) => getCookbookGainDb(filters, hz)));
}

test.each([30, 950, 12000, 20000])('the filter response at %d Hz is that of the cookbook', (hz) => {
  const filters = [
    { frequencyHz: 1000, gainDb: -12, q: 6 },
    { frequencyHz: 16000, gainDb: 3, q: 0.5 },
  ];
  expect(computeGainDb(filters, hz)).toBeWithin(getCookbookGainDb(filters, hz), 1e-6);
});

test('one filter inverts one resonance', () => {
  const error = createError([{ frequencyHz: 415, gainDb: 9, q: 4 }]);
  expect(getAdvice(error, { filterCount: 1 }).filters).toEqual([
    { frequencyHz: 415, gainDb: -9, q: 4 },
  ]);
});

test('three overlapping resonances take three of ten filters', () => {
  const error = createError([
    { frequencyHz: 80, gainDb: 8, q: 1.5 },
    { frequencyHz: 140, gainDb: 6, q: 4 },
    { frequencyHz: 300, gainDb: -2.5, q: 2 },
  ]);
  const { filters } = getAdvice(error, { filterCount: 10 });
  expect(filters.map(({ frequencyHz }) => frequencyHz)).toEqual([80, 140, 300]);
});

test('a flat response gets no filter, only the channel gain', () => {
  expect(getAdvice(createError([], { offsetDb: 4.2 }))).toMatchObject({
    filters: [],
    channelGainDb: -4.2,
  });
});

test('the channel gain brings the equalized mean to the target', () => {
  const error = createError([{ frequencyHz: 200, gainDb: 10, q: 1 }], { offsetDb: -5 });
  const { filters, channelGainDb } = getAdvice(error);
  expect(computeMean(listRemainingErrorsDb(error, filters)) + channelGainDb).toBeWithin(0, 0.05);
});

test('fifteen filters do not fill a null', () => {
  const error = createError([{ frequencyHz: 70, gainDb: -25, q: 3 }]);
  expect(getHighestBoostDb(getAdvice(error, { filterCount: 15 }).filters)).toBeLessThan(3.001);
});

test('a boost limit of 0 dB gives only cuts', () => {
  const error = createError([
    { frequencyHz: 100, gainDb: -6, q: 2 },
    { frequencyHz: 2000, gainDb: 6, q: 2 },
  ]);
  const { filters } = getAdvice(error, { limits: { ...DEFAULT_LIMITS, maxBoostDb: 0 } });
  expect(new Set(filters.map(({ gainDb }) => Math.sign(gainDb)))).toEqual(new Set([-1]));
});

test.each(EQUALIZER_KINDS)('%s: faded bands are left out', (kind) => {
  const fadedBands = SIXTHS.map(({ centerHz }) => centerHz < 100);
  const error = {
    bands: SIXTHS,
    fadedBands,
    levelsDb: fadedBands.map((isFaded) => (isFaded ? 20 : 0)),
  };
  expect(getAdvice(error, { kind }).filters.filter(({ gainDb }) => gainDb !== 0)).toEqual([]);
});

test.each([
  ['graphic10', 10, 1.41],
  ['graphic31', 31, 4.32],
])('%s recovers two fader settings and leaves the others at 0 dB', (kind, faderCount, q) => {
  const error = createError([
    { frequencyHz: 250, gainDb: 6, q },
    { frequencyHz: 500, gainDb: -2, q },
  ]);
  const { filters } = getAdvice(error, { kind });
  expect(filters).toHaveLength(faderCount);
  expect(filters.filter(({ gainDb }) => gainDb !== 0)).toEqual([
    { frequencyHz: 250, gainDb: -6, q },
    { frequencyHz: 500, gainDb: 2, q },
  ]);
});

test('advice from thirds also holds between their centers', () => {
  const resonances = [
    { frequencyHz: 180, gainDb: 8, q: 1.5 },
    { frequencyHz: 2800, gainDb: 6, q: 1 },
  ];
  const thirds = createError(resonances, { bands: createBands('oct3', 'centered', 48000) });
  const { filters } = getAdvice(thirds, { filterCount: 15 });
  expect(
    DENSE_FREQUENCIES_HZ.map((hz) => getCookbookGainDb([...resonances, ...filters], hz)),
  ).toBeWithin(0, 1);
});

test('a range with two bands is refused', () => {
  expect(() => getAdvice(createError([]), { rangeHz: { min: 1000, max: 1120 } })).toThrow(
    /fewer than 3 bands/,
  );
});

const RANDOM_CASES = fc.sample(
  fc.record({
    levelsDb: fc.array(fc.integer({ min: -15, max: 15 }), { minLength: 61, maxLength: 61 }),
    tiltDbPerBand: fc.integer({ min: -2, max: 2 }),
    kind: fc.constantFrom('parametric', ...EQUALIZER_KINDS),
    filterCount: fc.integer({ min: 1, max: 15 }),
    rangeHz: fc.record({
      min: fc.integer({ min: 20, max: 400 }),
      max: fc.integer({ min: 700, max: 20000 }),
    }),
  }),
  { seed: 8, numRuns: 24 },
);

test.each(RANDOM_CASES)(
  'random response %#: the rounded filters keep every limit',
  ({ levelsDb, tiltDbPerBand, ...options }) => {
    const error = {
      ...createError([]),
      levelsDb: levelsDb.map((db, index) => db + index * tiltDbPerBand),
    };
    const filters = getAdvice(error, options).filters.filter(({ gainDb }) => gainDb !== 0);
    const beforeDb = listRemainingErrorsDb(error, [], options.rangeHz);
    const afterDb = listRemainingErrorsDb(error, filters, options.rangeHz);
    const { min, max } = options.rangeHz;
    expect(
      filters.filter(({ gainDb, q }) => gainDb < -12 || gainDb > 3 || q < 0.5 || q > 6),
    ).toEqual([]);
    expect(filters.filter(({ frequencyHz }) => frequencyHz < min || frequencyHz > max)).toEqual([]);
    expect(getHighestBoostDb(filters)).toBeLessThan(3.001);
    expect(computeMean(beforeDb) - computeMean(afterDb)).toBeLessThanOrEqual(3);
    expect(computeRmsAboutMean(afterDb)).toBeLessThanOrEqual(computeRmsAboutMean(beforeDb));
  },
);
