import { expect, test } from 'vitest';

import { BUILT_IN_INPUT, USB_INPUT } from '../../test/stand-ins/scriptedAudio';
import { getLevelNear } from '../../test/support/measure';
import { createSilence, createSine } from '../../test/support/signals';
import { createRunningStores } from '../../test/support/stores';
import { WINDOW_NAMES } from '../dsp/windows';
import { AVERAGINGS, FFT_SIZES, MODES } from '../measurement/settings';

const tone = createSine({ hz: 1000 });

test('Max survives a pause', async () => {
  const { analysis, microphone, platform } = await createRunningStores(tone);
  platform.audio.emitEvent('interrupted');
  await microphone.start();
  platform.audio.pushSamples(createSine({ hz: 1000, levelDbfs: -50 }));
  expect(analysis.readings.maxDb).toBeWithin(-20, 0.05);
});

test('a change of input resets Max and Leq', async () => {
  const { analysis, microphone, platform } = await createRunningStores(tone);
  platform.audio.inputs = [BUILT_IN_INPUT, USB_INPUT];
  await microphone.selectInput(USB_INPUT);
  platform.audio.pushSamples(createSine({ hz: 1000, levelDbfs: -50 }));
  expect([analysis.readings.maxDb, analysis.readings.leqDb]).toBeWithin(-50, 0.05);
});

test.each([44100, 96000])(
  '1 kHz reads 1000 Hz after the rate changes to %i Hz',
  async (sampleRateHz) => {
    const { analysis, microphone, platform } = await createRunningStores(tone);
    await microphone.stop();
    platform.audio.sampleRateHz = sampleRateHz;
    await microphone.start();
    platform.audio.pushSamples(createSine({ hz: 1000, sampleRateHz }));
    expect(analysis.readings.peak.frequencyHz).toBeWithin(1000, 0.05);
  },
);

test('a setting applies while running', async () => {
  const { analysis, settings } = await createRunningStores(createSine({ hz: 100 }));
  settings.update({ weighting: 'A' });
  expect(analysis.readings.leqDb).toBeWithin(-39.14, 0.05);
});

test('a gap in the input is shown as lost samples', async () => {
  const { analysis, platform } = await createRunningStores(tone);
  platform.audio.pushGap(960);
  platform.audio.pushSamples(tone);
  expect(analysis.readings.lostSampleCount).toBe(960);
});

test('switching through every size, mode, window and averaging leaves the levels right', async () => {
  // 85 cycles per block: on a bin at every size, and 3 Hz from the center of the 4 kHz bands.
  const hz = (85 * 48000) / 1024;
  const steadyTone = createSine({ hz, seconds: (96 * 1024) / 48000 });
  const block = steadyTone.subarray(0, 1024);
  const { analysis, settings, platform } = await createRunningStores(steadyTone);
  const combinations = FFT_SIZES.flatMap((fftSize) => MODES.map((mode) => ({ fftSize, mode })))
    .flatMap((values) => WINDOW_NAMES.map((window) => ({ ...values, window })))
    .flatMap((values) => AVERAGINGS.map((averaging) => ({ ...values, averaging })));
  const levelsDb = combinations.map((values) => {
    settings.update(values);
    platform.audio.pushSamples(block);
    return getLevelNear(analysis.getCurve('averaged'), hz);
  });
  expect([...levelsDb, analysis.readings.maxDb, analysis.readings.leqDb]).toBeWithin(-20, 0.1);
});

test.each(['fft', 'oct3'])(
  'in %s, Max and the hold keep a burst through ten minutes of silence',
  async (mode) => {
    const silence = createSilence(1);
    const { analysis, settings, platform } = await createRunningStores(silence);
    settings.update({ mode, peakHold: true });
    platform.audio.pushSamples(createSine({ hz: 3000, seconds: 2 }));
    for (let second = 0; second < 600; second++) platform.audio.pushSamples(silence);
    const holdDb = getLevelNear(analysis.getCurve('hold'), 3000);
    expect([analysis.readings.maxDb, holdDb]).toBeWithin(-20, 0.05);
  },
);
