import { expect, test } from 'vitest';

import {
  getLevelNear,
  getStandardWeightingDb,
  measureSignal,
  runEngine,
  THIRD_OCTAVE_CENTERS_HZ,
} from '../../../test/support/measure';
import {
  concatenateSignals,
  createPinkNoise,
  createSilence,
  createSine,
} from '../../../test/support/signals';

/** A typical measurement microphone: a bass roll-off at 18 Hz and a 4 dB bump at 11 kHz. */
function getResponseDb(hz) {
  return -10 * Math.log10(1 + (18 / hz) ** 2) + 4 * Math.exp(-(Math.log2(hz / 11000) ** 2));
}

const points = Array.from({ length: 400 }, (_, index) => {
  const hz = 10 * 2400 ** (index / 399);
  return { hz, db: getResponseDb(hz) };
});
const calibration = { points, sensitivityDb: 120 };

test.each(['A', 'C', 'Z'])('%s-weighted tones are corrected by the response', (weighting) => {
  for (const hz of THIRD_OCTAVE_CENTERS_HZ) {
    const { leqDb } = measureSignal(createSine({ hz, seconds: 1.5 }), {
      calibration,
      weighting,
      mode: 'fft',
    });
    const expectedDb = 100 + getStandardWeightingDb(weighting, hz) - getResponseDb(hz);
    expect(leqDb, `${hz} Hz`).toBeWithin(expectedDb, hz < 50 ? 0.5 : 0.15);
  }
});

test.each(['A', 'C', 'Z'])('%s-weighted pink noise is corrected by the response', (weighting) => {
  let correctedPower = 0;
  let totalPower = 0;
  for (let bin = 14; bin < 32768; bin++) {
    const hz = (bin * 48000) / 65536;
    const gainDb = getStandardWeightingDb(weighting, hz) - getResponseDb(hz);
    correctedPower += 10 ** (gainDb / 10) / (1 + (10 / hz) ** 8) / bin;
    totalPower += 1 / bin;
  }
  const noise = createPinkNoise({ seconds: 0.3 + (4 * 65536) / 48000 });
  const { leqDb } = measureSignal(noise, { calibration, weighting });
  expect(leqDb).toBeWithin(100 + 10 * Math.log10(correctedPower / totalPower), 0.15);
});

test('Max of a treble burst takes the correction of its own frequency', () => {
  const samples = concatenateSignals(
    createSine({ hz: 25, levelDbfs: -50, seconds: 1 }),
    createSine({ hz: 11000, seconds: 0.05 }),
    createSilence(1),
  );
  expect(measureSignal(samples, { calibration }).maxDb).toBeWithin(100 - 4 - 4.8, 0.15);
});

test('Level, the peak and the band agree on a corrected tone', () => {
  const engine = runEngine(createSine({ hz: 10000 }), { calibration });
  const { levelDb, peak } = engine.getReadings();
  const bandDb = getLevelNear(engine.getCurve('averaged'), 10000);
  expect([levelDb, peak.levelDb, bandDb]).toBeWithin(100 - getResponseDb(10000), 0.05);
});

test('Max keeps nothing of the uncorrected level when a calibration is activated', () => {
  const engine = runEngine(createSine({ hz: 11000 }));
  engine.setCalibration(calibration);
  engine.process(createSine({ hz: 11000 }));
  expect(engine.getReadings().maxDb).toBeWithin(96, 0.05);
});

test('a change of calibration resets Max and Leq', () => {
  const engine = runEngine(createSine({ hz: 1000 }));
  engine.setCalibration(calibration);
  expect(engine.getReadings()).toMatchObject({ maxDb: null, leqDb: null, leqSeconds: 0 });
});

test.each([0.35, 0.65])('a run of %f s, without a fixed spectrum, is corrected', (seconds) => {
  expect(measureSignal(createSine({ hz: 11000, seconds }), { calibration }).leqDb).toBeWithin(
    96,
    0.15,
  );
});

test('Leq omits a burst that still waits for its correction at Reset', () => {
  const quietTone = createSine({ hz: 11000, levelDbfs: -50 });
  const burst = createSine({ hz: 11000, seconds: 0.05 });
  const engine = runEngine(concatenateSignals(quietTone, burst), { calibration });
  engine.reset();
  engine.process(quietTone);
  expect(engine.getReadings().leqDb).toBeWithin(66, 0.15);
});
