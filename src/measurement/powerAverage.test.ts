import { describe, expect, test } from 'vitest';

import { getLevelNear, runEngine } from '../../test/support/measure';
import { concatenateSignals, createSilence, createSine } from '../../test/support/signals';
import { getAveragingSeconds } from './powerAverage';
import { DEFAULT_ENGINE_SETTINGS } from './settings';

/** Lies on a bin at every FFT size, and inside the 3.15 kHz third. */
const HZ = 3000;
const tone = createSine({ hz: HZ, seconds: 8 });

const getLevel = (engine, kind = 'averaged') => getLevelNear(engine.getCurve(kind), HZ);

describe.each(['fft', 'oct3'])('in %s mode', (mode) => {
  test.each(['2', '4', '8', '16'])(
    'averaging %s is 3 dB down half its span after a tone',
    (averaging) => {
      const windowSamples = mode === 'fft' ? 16384 : 1024;
      const hopSamples = windowSamples / 4;
      const engine = runEngine(tone.subarray(0, 80 * 4096 + hopSamples / 2), { mode, averaging });
      engine.process(
        new Float32Array((Number(averaging) * 16384 + windowSamples - hopSamples) / 2),
      );
      // A bin loses slightly more than half: a window cut by the tone's end also spreads its power.
      const spreadDb = mode === 'fft' ? 10 * Math.log10(1 - 0.2067 / Number(averaging)) : 0;
      expect(getLevel(engine)).toBeWithin(-23.01 + spreadDb, 0.1);
    },
  );

  test('exponential slow decays by 4.34 dB per second', () => {
    const engine = runEngine(concatenateSignals(tone, createSilence(4)), {
      mode,
      averaging: 'expSlow',
    });
    const initialDb = getLevel(engine);
    engine.process(createSilence(2.048));
    expect((initialDb - getLevel(engine)) / 2.048).toBeWithin(4.343, 0.01);
  });

  test.each(['off', '16', 'expSlow'])(
    'averaging %s is right from the first window',
    (averaging) => {
      expect(getLevel(runEngine(tone.subarray(0, 36000), { mode, averaging }))).toBeWithin(
        -20,
        0.05,
      );
    },
  );

  test('the average recovers from a drop of 100 dB', () => {
    const samples = concatenateSignals(
      createSine({ hz: HZ, levelDbfs: -1 }),
      createSine({ hz: HZ, levelDbfs: -101 }),
    );
    expect(getLevel(runEngine(samples, { mode }))).toBeWithin(-101, 0.05);
  });

  describe('peak hold', () => {
    const settings = { ...DEFAULT_ENGINE_SETTINGS, mode, peakHold: true };
    const fadingTone = concatenateSignals(
      createSine({ hz: HZ }),
      createSine({ hz: HZ, levelDbfs: -50 }),
    );

    test('keeps the highest averaged level', () => {
      expect(getLevel(runEngine(fadingTone, settings), 'hold')).toBeWithin(-20, 0.05);
    });

    test('survives a pause', () => {
      const engine = runEngine(fadingTone, settings);
      engine.finishRun();
      engine.startRun();
      engine.process(createSilence(2));
      expect(getLevel(engine, 'hold')).toBeWithin(-20, 0.05);
    });

    test('is cleared by Reset', () => {
      const engine = runEngine(fadingTone, settings);
      engine.reset();
      expect(getLevel(engine, 'hold')).toBeWithin(-50, 0.05);
    });

    test('is cleared by a change of weighting', () => {
      const engine = runEngine(fadingTone, settings);
      engine.applySettings({ ...settings, weighting: 'A' });
      expect(getLevel(engine, 'hold')).toBeWithin(-50 + 1.23, 0.05);
    });

    test('is cleared by toggling it, which keeps Max', () => {
      const engine = runEngine(fadingTone, settings);
      engine.applySettings({ ...settings, peakHold: false });
      engine.applySettings(settings);
      expect(getLevel(engine, 'hold')).toBeWithin(-50, 0.05);
      expect(engine.getReadings().maxDb).toBeWithin(-20, 0.05);
    });
  });
});

test('the default averaging spans 65,536 samples', () => {
  expect(getAveragingSeconds(DEFAULT_ENGINE_SETTINGS, 48000)).toBe(65536 / 48000);
});
