import { describe, expect, test } from 'vitest';

import {
  createRingInNoise,
  findResonances,
  findResonancesHz,
  measureBinLevelDbfs,
} from '../../../test/support/resonances';
import {
  applyRoomMode,
  createMelody,
  createRandomPinkNoise,
  createRing,
} from '../../../test/support/resonanceSignals';
import {
  concatenateSignals,
  createPinkNoise,
  createSilence,
  createSine,
  mixSignals,
} from '../../../test/support/signals';
import { MAX_RESONANCE_COUNT } from './resonanceList';

const RUNS = Array.from({ length: 12 }, (_, index) => ({
  seed: index + 1,
  sampleRateHz: index === 0 ? 96000 : [44100, 48000][index % 2],
}));

function expectFrequencies(actualHz, expectedHz, toleranceHz) {
  expect(actualHz).toHaveLength(expectedHz.length);
  expectedHz.forEach((hz, index) => expect(actualHz[index]).toBeWithin(hz, toleranceHz));
}

function createTonesInNoise(frequenciesHz, run) {
  const options = { ...run, seconds: 3, levelDbfs: -30 };
  const noise = createRandomPinkNoise({ ...options, levelDbfs: -36 });
  return mixSignals(noise, ...frequenciesHz.map((hz) => createSine({ ...options, hz })));
}

describe.each(RUNS)('under pink noise of seed $seed at $sampleRateHz Hz', (run) => {
  const { sampleRateHz } = run;

  test('a 2.5 kHz ring at 20 dB/s is listed within 0.5 s of standing 15 dB clear', () => {
    const samples = createRingInNoise({ ...run, secondsAfter: 0.5 });
    expectFrequencies(findResonancesHz(samples, sampleRateHz), [2500], 2);
  });

  test('three simultaneous tones give three rows', () => {
    const samples = createTonesInNoise([315, 1234, 6100], run);
    expectFrequencies(findResonancesHz(samples, sampleRateHz), [315, 1234, 6100], 0.2);
  });

  test('tones at 41.2 and 55 Hz are told apart', () => {
    const samples = createTonesInNoise([41.2, 55], run);
    expectFrequencies(findResonancesHz(samples, sampleRateHz), [41.2, 55], 0.3);
  });

  test('a 63 Hz room mode of 15 dB and Q 10 is listed within 10 s', () => {
    // The engine's first frame starts up to 0.4 s after Start.
    const noise = createRandomPinkNoise({ ...run, seconds: 9.6 });
    const samples = applyRoomMode(noise, { hz: 63, gainDb: 15, q: 10, sampleRateHz });
    expectFrequencies(findResonancesHz(samples, sampleRateHz), [63], 2);
  });
});

test('a room mode stays one occurrence in one row for a minute', () => {
  const noise = createRandomPinkNoise({ seed: 1, seconds: 60 });
  const samples = applyRoomMode(noise, { hz: 63, gainDb: 15, q: 10 });
  expect(findResonances(samples)).toMatchObject([{ occurrenceCount: 1 }]);
});

test('a room mode is listed under periodic pink noise too', () => {
  const samples = applyRoomMode(createPinkNoise({ seconds: 9.6 }), { hz: 63, gainDb: 15, q: 10 });
  expectFrequencies(findResonancesHz(samples), [63], 2);
});

test('a sharp 800 Hz resonance under pink noise gives one row', () => {
  const noise = createRandomPinkNoise({ seed: 1, seconds: 15 });
  const samples = applyRoomMode(noise, { hz: 800, gainDb: 20, q: 20 });
  expectFrequencies(findResonancesHz(samples), [800], 4);
});

test.each([-80, -10])('a ring is listed as quickly under noise at %d dBFS', (levelDbfs) => {
  const samples = createRingInNoise({ seed: 20, secondsAfter: 0.5, levelDbfs });
  expectFrequencies(findResonancesHz(samples), [2500], 2);
});

test.each([10, 40, 70])('a ring at %d dB/s is listed within 0.9 s', (dbPerSecond) => {
  const samples = createRingInNoise({ seed: 21, secondsAfter: 0.9, levelDbfs: -45, dbPerSecond });
  expectFrequencies(findResonancesHz(samples), [2500], 2);
});

test('a ring is listed during a melody', () => {
  const seconds = 4;
  const vibrato = { vibratoHz: 5.5, vibratoCents: 40 };
  const samples = mixSignals(
    createRandomPinkNoise({ seed: 1, seconds, levelDbfs: -40 }),
    createMelody({ ...vibrato, seed: 1, seconds, rootHz: 220, noteSeconds: 0.3, harmonicCount: 4 }),
    createRing({ hz: 2500, dbPerSecond: 20, atSeconds: seconds, levelDbfs: -40, seconds }),
  );
  expectFrequencies(findResonancesHz(samples), [2500], 2);
});

describe.each([0, -40, -80])('a clean tone at %d dBFS gives one row', (levelDbfs) => {
  test.each([20, 997.3, 20000])('at %d Hz in digital silence', (hz) => {
    expectFrequencies(findResonancesHz(createSine({ hz, levelDbfs, seconds: 9 })), [hz], 0.05);
  });

  test.each([440, 1000, 6000])('at %d Hz, rounded to 16 bits', (hz) => {
    const tone = createSine({ hz, levelDbfs, seconds: 9 });
    const samples = tone.map((sample) => Math.round(32767 * sample) / 32768);
    expectFrequencies(findResonancesHz(samples), [hz], 0.05);
  });
});

test('the height is the level of the tone over that of the noise in one bin', () => {
  const noise = createRandomPinkNoise({ seed: 1, seconds: 3 });
  const tone = createSine({ hz: 2500, levelDbfs: measureBinLevelDbfs(noise, 2500) + 30 });
  expect(findResonances(mixSignals(noise, tone))[0].heightDb).toBeWithin(30, 2);
});

test('three bursts of nearly one frequency are three occurrences in one row', () => {
  const bursts = [1000, 1003, 998].flatMap((hz) => [
    createSine({ hz, seconds: 2 }),
    createSilence(1),
  ]);
  const samples = mixSignals(
    concatenateSignals(...bursts),
    createRandomPinkNoise({ seed: 1, seconds: 9 }),
  );
  expect(findResonances(samples)).toMatchObject([{ occurrenceCount: 3, isSounding: false }]);
});

test.each([9, 9.17, 9.34])(
  'a tone that returns 1 s after %d s is a second occurrence',
  (seconds) => {
    const tones = concatenateSignals(
      createSine({ hz: 1000, seconds }),
      createSilence(1),
      createSine({ hz: 1000 }),
    );
    const samples = mixSignals(tones, createRandomPinkNoise({ seed: 1, seconds: 14 }));
    expect(findResonances(samples)).toMatchObject([{ occurrenceCount: 2 }]);
  },
);

test('a tone that louder noise masks for a while is one occurrence', () => {
  const burst = createRandomPinkNoise({ seed: 1, seconds: 2, levelDbfs: -15 });
  const tone = createSine({ hz: 1000, levelDbfs: -60, seconds: 7 });
  const samples = mixSignals(tone, concatenateSignals(createSilence(2), burst));
  expect(findResonances(samples)).toMatchObject([{ occurrenceCount: 1, isSounding: true }]);
});

test('a harmonic is labelled and keeps its row', () => {
  const resonances = findResonances(createTonesInNoise([440, 1320], { seed: 1 }));
  resonances.sort((first, second) => first.frequencyHz - second.frequencyHz);
  expect(resonances.map(({ harmonic }) => harmonic)).toEqual([
    null,
    { fundamentalHz: expect.closeTo(440, 0), order: 3 },
  ]);
});

test('an octave that rings at another time is no harmonic', () => {
  const samples = concatenateSignals(createSine({ hz: 440 }), createSine({ hz: 880 }));
  expect(findResonances(samples)).toMatchObject([{ harmonic: null }, { harmonic: null }]);
});

test('a full list replaces the row that has been silent longest, and moves no other', () => {
  const frequenciesHz = Array.from(
    { length: MAX_RESONANCE_COUNT + 1 },
    (_, index) => 4000 - 100 * index,
  );
  const samples = concatenateSignals(
    ...frequenciesHz.map((hz) => createSine({ hz, seconds: 1.7 })),
  );
  expectFrequencies(
    findResonances(samples).map(({ frequencyHz }) => frequencyHz),
    [frequenciesHz.at(-1), ...frequenciesHz.slice(1, -1)],
    0.1,
  );
});
