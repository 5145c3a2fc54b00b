import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { getLevelNear, THIRD_OCTAVE_CENTERS_HZ } from '../support/measure';
import { addDemoInput } from './demoInput';
import { ScriptedAudio } from './scriptedAudio';
import { createTestStores } from './testPlatform';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createDemoStores() {
  const audio = new ScriptedAudio();
  audio.inputs = [];
  const stores = await createTestStores({ audio: addDemoInput(audio) });
  await stores.microphone.start();
  return stores;
}

async function measureGenerator({ generator, analysis }, overrides) {
  void generator.play(overrides);
  await vi.advanceTimersByTimeAsync(4000);
  return analysis.getCurve('averaged');
}

test.each(['left', 'right', 'both'])(
  'pink noise on %s is 15 dB over the music’s maximum in every band',
  async (side) => {
    const stores = await createDemoStores();
    stores.settings.update({ peakHold: true });
    await vi.advanceTimersByTimeAsync(12_000);
    const musicCurve = stores.analysis.getCurve('hold');
    const musicLevelsDb = THIRD_OCTAVE_CENTERS_HZ.map((hz) => getLevelNear(musicCurve, hz));
    const noiseCurve = await measureGenerator(stores, { side });
    const marginsDb = THIRD_OCTAVE_CENTERS_HZ.map(
      (hz, index) => getLevelNear(noiseCurve, hz) - musicLevelsDb[index],
    );
    expect(Math.min(...marginsDb)).toBeGreaterThan(15);
  },
);

test('only the left side booms at 160 Hz', async () => {
  const stores = await createDemoStores();
  const leftDb = getLevelNear(await measureGenerator(stores, { side: 'left' }), 160);
  const rightDb = getLevelNear(await measureGenerator(stores, { side: 'right' }), 160);
  expect(leftDb - rightDb).toBeGreaterThan(8);
});

test('the music is silent while the generator plays', async () => {
  const curve = await measureGenerator(await createDemoStores(), { waveform: 'sine' });
  expect(getLevelNear(curve, 50)).toBeLessThan(-100);
});
