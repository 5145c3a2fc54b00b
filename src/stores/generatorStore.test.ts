import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createTestStores } from '../../test/stand-ins/testPlatform';
import { estimateFrequencyHz } from '../../test/support/waveforms';

const BLUETOOTH_OUTPUT = { id: '8', name: 'Car', kind: 'bluetooth' };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Stores whose microphone runs and whose generator has faded in. */
async function createPlayingStores(overrides = undefined) {
  const stores = await createTestStores();
  await stores.microphone.start();
  void stores.generator.play(overrides);
  await vi.runAllTimersAsync();
  return { ...stores, audio: stores.platform.audio, device: stores.platform.device };
}

describe('playback', () => {
  test('pink noise fades in to −20 dBFS over half a second', async () => {
    const { audio } = await createPlayingStores();
    expect(audio.ramps).toEqual([{ gains: { left: 0.1, right: 0.1 }, rampSeconds: 0.5 }]);
  });

  test('play resolves to true only after the fade-in', async () => {
    const { generator } = await createTestStores();
    const onResolved = vi.fn();
    void generator.play().then(onResolved);
    await vi.advanceTimersByTimeAsync(499);
    expect(onResolved).not.toHaveBeenCalled();
    await vi.runAllTimersAsync();
    expect(onResolved).toHaveBeenCalledWith(true);
  });

  test('a stop directly after play prevents any sound', async () => {
    const { generator, platform } = await createTestStores();
    const result = generator.play();
    void generator.stop();
    await vi.runAllTimersAsync();
    expect(await result).toBe(false);
    expect(platform.audio.ramps).toEqual([]);
  });

  test('a play during the fade-out plays again', async () => {
    const { generator, audio } = await createPlayingStores();
    void generator.stop();
    void generator.play();
    await vi.runAllTimersAsync();
    expect(audio.playback.gains).toEqual({ left: 0.1, right: 0.1 });
  });

  test.each([
    ['a stop', (generator) => generator.stop()],
    ['a new waveform', (generator) => generator.update({ waveform: 'sine' })],
    ['a new cut', (generator) => generator.update({ isLowCutOn: true })],
  ])('%s fades the loop out before it is removed', async (_, applyChange) => {
    const { generator, audio } = await createPlayingStores();
    const { playback } = audio;
    applyChange(generator);
    await vi.advanceTimersByTimeAsync(100);
    expect(audio.ramps.at(-1)).toEqual({ gains: { left: 0, right: 0 }, rampSeconds: 0.05 });
    expect(audio.playback === playback).toBe(true);
    await vi.runAllTimersAsync();
    expect(audio.playback === playback).toBe(false);
  });

  test('a new level and side are ramped on the same loop', async () => {
    const { generator, audio } = await createPlayingStores();
    generator.update({ levelDbfs: -40, side: 'right' });
    await vi.runAllTimersAsync();
    expect(audio.ramps.slice(1)).toEqual([{ gains: { left: 0, right: 0.01 }, rampSeconds: 0.05 }]);
  });

  test('noise is rebuilt when the capture rate changes', async () => {
    const { microphone, audio } = await createPlayingStores();
    await microphone.stop();
    audio.sampleRateHz = 96000;
    await microphone.start();
    await vi.runAllTimersAsync();
    expect([audio.playback.sampleRateHz, audio.playback.samples.length]).toEqual([96000, 131072]);
  });

  test('a failed start is reported and leaves the generator stopped', async () => {
    const { generator, notices, settings, platform } = await createTestStores();
    platform.audio.startPlayback = () => Promise.reject(new Error('output is busy'));
    expect(await generator.play()).toBe(false);
    expect(notices.current.getText(settings.locale)).toContain('could not play');
  });

  test('a Bluetooth output is reported', async () => {
    const { generator, audio } = await createPlayingStores();
    audio.output = BLUETOOTH_OUTPUT;
    audio.emitEvent('outputChanged');
    await vi.runAllTimersAsync();
    expect(generator.output.isBluetooth).toBe(true);
  });
});

test.each([
  [{ levelDbfs: -6 }, false],
  [{ levelDbfs: -5.9 }, true],
])('the level warning for %o is %s', async (changes, expected) => {
  const { generator } = await createTestStores();
  generator.update(changes);
  expect(generator.isLevelHigh).toBe(expected);
});

test('a sine below an active low cut gets a warning', async () => {
  const { generator } = await createTestStores();
  generator.update({ waveform: 'sine', frequencyHz: 1000, isLowCutOn: true, lowCutHz: 2500 });
  expect(generator.isSineBelowLowCut).toBe(true);
});

describe('overrides', () => {
  const TONE = { waveform: 'sine', frequencyHz: 63.2, levelDbfs: -40 };

  test('are played', async () => {
    const { audio } = await createPlayingStores(TONE);
    expect(estimateFrequencyHz(audio.playback.samples)).toBeWithin(63.2, 0.01);
    expect(audio.playback.gains).toEqual({ left: 0.01, right: 0.01 });
  });

  test('last only until the next stop', async () => {
    const { generator } = await createPlayingStores(TONE);
    void generator.stop();
    expect(generator.settings).toMatchObject({ waveform: 'pink', levelDbfs: -20 });
  });
});

describe('a number that is being typed', () => {
  test('does not change the playing signal', async () => {
    const { generator, audio } = await createPlayingStores();
    generator.drafts.setDraft('levelDbfs', -4);
    await vi.runAllTimersAsync();
    expect(audio.playback.gains.left).toBe(0.1);
  });

  test('is applied by Play', async () => {
    const { generator, platform } = await createTestStores();
    generator.drafts.setDraft('levelDbfs', -40);
    generator.togglePlayback();
    await vi.runAllTimersAsync();
    expect(platform.audio.playback.gains.left).toBe(0.01);
  });

  test('blocks Play while it is invalid', async () => {
    const { generator } = await createTestStores();
    generator.drafts.setDraft('levelDbfs', null);
    generator.togglePlayback();
    expect(generator.isActive).toBe(false);
  });
});

describe.each(['interrupted', 'systemReset', 'outputChanged'])('the event %s', (event) => {
  test('stops playback at once', async () => {
    const { generator, audio } = await createPlayingStores();
    audio.emitEvent(event);
    await vi.advanceTimersByTimeAsync(0);
    expect(audio.playback).toBeNull();
    expect(generator.isActive).toBe(false);
  });

  test('is not undone by Resume', async () => {
    const { microphone, audio } = await createPlayingStores();
    audio.emitEvent(event);
    await microphone.start();
    await vi.runAllTimersAsync();
    expect(audio.playback).toBeNull();
  });
});

describe('after a return from the background', () => {
  async function createReturnedStores(overrides = undefined) {
    const stores = await createPlayingStores(overrides);
    stores.device.setAppState('background');
    stores.device.setAppState('foreground');
    await vi.runAllTimersAsync();
    return stores;
  }

  async function pressResume({ microphone }) {
    await microphone.start();
    await vi.runAllTimersAsync();
  }

  test('the generator has faded out and stays silent', async () => {
    const { audio } = await createReturnedStores();
    expect(audio.ramps.at(-1).gains).toEqual({ left: 0, right: 0 });
    expect(audio.playback).toBeNull();
  });

  test('Resume restarts the generator', async () => {
    const stores = await createReturnedStores();
    await pressResume(stores);
    expect(stores.generator.isPlaying).toBe(true);
    expect(stores.audio.playback.gains).toEqual({ left: 0.1, right: 0.1 });
  });

  test.each([
    ['an output change', ({ audio }) => audio.emitEvent('outputChanged')],
    ['an output change without an event', ({ audio }) => (audio.output = BLUETOOTH_OUTPUT)],
    ['a call', ({ audio }) => audio.emitEvent('interrupted')],
    ['a stop', ({ generator }) => generator.stop()],
  ])('Resume leaves the generator silent after %s', async (_, applyChange) => {
    const stores = await createReturnedStores();
    applyChange(stores);
    await pressResume(stores);
    expect(stores.audio.playback).toBeNull();
  });

  test('Resume does not restart a signal that was played with overrides', async () => {
    const stores = await createReturnedStores({ side: 'left' });
    await pressResume(stores);
    expect(stores.audio.playback).toBeNull();
  });
});
