import { expect, test } from 'vitest';

import { BUILT_IN_INPUT, USB_INPUT } from '../../test/stand-ins/scriptedAudio';
import { createSine } from '../../test/support/signals';
import { createRunningStores } from '../../test/support/stores';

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
