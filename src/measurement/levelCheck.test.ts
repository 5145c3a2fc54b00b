import { describe, expect, test } from 'vitest';

import { createEngine, measureSignal, splitIntoBlocks } from '../../test/support/measure';
import {
  concatenateSignals,
  createPinkNoise,
  createSilence,
  createSine,
  createSweep,
} from '../../test/support/signals';
import { SampleHistory } from '../dsp/sampleHistory';
import { WINDOW_NAMES } from '../dsp/windows';
import { FrameReader } from './frameReader';
import { LevelCheck } from './levelCheck';
import { WEIGHTINGS } from './settings';

const burstCycle = [createSilence(0.73), createSine({ hz: 4000, seconds: 0.01 })];
const SIGNALS = {
  'pink noise': createPinkNoise({ seconds: 5, periodSamples: 262144 }),
  bursts: concatenateSignals(...Array(7).fill(burstCycle).flat()),
  'a sweep': createSweep({ seconds: 5 }),
  'a 16 kHz tone': createSine({ hz: 16000, seconds: 4 }),
};

function listVerdicts(samples, settings) {
  const engine = createEngine({ mode: 'fft', ...settings });
  return splitIntoBlocks(samples, 24000).map((block) => {
    engine.process(block);
    return engine.getReadings().check.verdict;
  });
}

/** Checks a tone whose two sides are scaled by planted errors. */
function checkWithErrors({ meterErrorDb = 0, traceErrorDb = 0, seconds }) {
  const tone = createSine({ hz: 1000, seconds });
  const history = new SampleHistory(tone.length);
  const squaredHistory = new SampleHistory(tone.length);
  const check = new LevelCheck(squaredHistory, 48000, {
    fftSize: 4096,
    window: 'hann',
    weighting: 'Z',
  });
  const reader = new FrameReader(history, {
    windowName: 'hann',
    fftSize: 4096,
    hopSamples: 1024,
    sampleRateHz: 48000,
    firstFrame: 'newSamples',
  });
  history.samples.set(
    tone.map((sample) => sample * 10 ** (traceErrorDb / 20)),
    history.getOffset(0),
  );
  squaredHistory.samples.set(
    tone.map((sample) => sample ** 2 * 10 ** (meterErrorDb / 10)),
    squaredHistory.getOffset(0),
  );
  history.endIndex = tone.length;
  while (reader.readNextFrame()) check.addFrame(reader);
  return check.result;
}

describe.each(Object.keys(SIGNALS))('on %s', (signalName) => {
  test.each([1024, 4096, 32768])('there is no false alarm at %i points', (fftSize) => {
    const verdicts = WINDOW_NAMES.flatMap((window) =>
      WEIGHTINGS.flatMap((weighting) =>
        listVerdicts(SIGNALS[signalName], { fftSize, window, weighting }),
      ),
    );
    expect(verdicts).toContain('passed');
    expect(verdicts).not.toContain('failed');
  });
});

test.each([
  [{ meterErrorDb: 1 }, -1],
  [{ traceErrorDb: 1 }, 1],
])('a planted error %j fails the check', (error, expectedDb) => {
  const result = checkWithErrors({ ...error, seconds: 2.2 });
  expect(result.verdict).toBe('failed');
  expect(result.differenceDb).toBeWithin(expectedDb, 0.01);
});

test('one failing second does not fail the check', () => {
  expect(checkWithErrors({ meterErrorDb: 1, seconds: 1.5 }).verdict).toBe('none');
});

test.each([
  ['silence', createSilence(3)],
  ['a tone at −101 dBFS', createSine({ hz: 1000, levelDbfs: -101 })],
])('%s gets no verdict', (_, samples) => {
  expect(measureSignal(samples).check).toMatchObject({ verdict: 'none', reason: 'tooQuiet' });
});

test('a weighted tone in the lowest bins gets no verdict', () => {
  const { check } = measureSignal(createSine({ hz: 100 }), { fftSize: 1024, weighting: 'A' });
  expect(check).toMatchObject({ verdict: 'none', reason: 'lowFrequency' });
});

test('there is no false alarm at 32,768 points once the history is compacted inside a block', () => {
  const sampleRateHz = 96000;
  const tone = createSine({ hz: 1000, seconds: 90, sampleRateHz });
  expect(listVerdicts(tone, { fftSize: 32768, sampleRateHz })).not.toContain('failed');
});
