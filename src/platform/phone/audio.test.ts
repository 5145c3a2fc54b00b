// The real stores on the phone's audio adapter.
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { ScriptedAudioIo } from '../../../test/stand-ins/scriptedAudioIo';
import { ScriptedDevice } from '../../../test/stand-ins/scriptedDevice';
import { createTestStores } from '../../../test/stand-ins/testPlatform';
import { createSine } from '../../../test/support/signals';
import { createAudioSystem } from './audio';
import { subscribeToAppState } from './stateChanges';

const PAUSING_CHANGES = ['background', 'interrupted', 'systemReset', 'inputSilenced', 'inputLost'];
const OTHER_CHANGES = ['outputChanged', 'inputListChanged', 'foreground'];

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function createPhoneStores(settings = {}) {
  const audioIo = Object.assign(new ScriptedAudioIo(), settings);
  const device = new ScriptedDevice();
  device.subscribeToAppState = (listener) => subscribeToAppState(audioIo, listener);
  return { ...(await createTestStores({ audio: createAudioSystem(audioIo), device })), audioIo };
}

async function createPlayingStores() {
  const stores = await createPhoneStores();
  await stores.microphone.start();
  stores.generator.update({ waveform: 'sine' });
  void stores.generator.play();
  await vi.runAllTimersAsync();
  return stores;
}

test.each([16000, 44100, 48000, 96000])(
  'a −20 dBFS tone in odd blocks at %i Hz reads −20 dBFS',
  async (sampleRateHz) => {
    const { audioIo, microphone, analysis } = await createPhoneStores({ sampleRateHz });
    await microphone.start();
    audioIo.pushSamples(createSine({ hz: 1000, levelDbfs: -20, seconds: 2, sampleRateHz }), 443);
    expect(analysis.readings.leqDb).toBeWithin(-20, 0.05);
  },
);

test.each(PAUSING_CHANGES)('%s pauses analysis and keeps Max and Leq', async (change) => {
  const { audioIo, microphone, analysis } = await createPhoneStores();
  await microphone.start();
  audioIo.pushSamples(createSine({ hz: 1000, levelDbfs: -20, seconds: 1.5 }));
  audioIo.emitStateChange(change);
  expect(microphone).toMatchObject({ status: 'paused', pauseReason: change });
  expect(analysis.readings.maxDb).toBeWithin(-20, 0.05);
  expect(analysis.readings.leqDb).toBeWithin(-20, 0.05);
});

test.each(OTHER_CHANGES)('%s leaves analysis running', async (change) => {
  const { audioIo, microphone } = await createPlayingStores();
  audioIo.emitStateChange(change);
  await vi.runAllTimersAsync();
  expect(microphone.status).toBe('running');
});

test.each([...PAUSING_CHANGES, ...OTHER_CHANGES])(
  'after %s the generator is active exactly if native playback runs',
  async (change) => {
    const { audioIo, generator } = await createPlayingStores();
    audioIo.emitStateChange(change);
    expect(generator.isActive).toBe(audioIo.playback !== null);
  },
);

test('after the background, one Start resumes capture and playback', async () => {
  const { audioIo, microphone } = await createPlayingStores();
  audioIo.emitStateChange('background');
  // No timer runs in the background.
  audioIo.emitStateChange('foreground');
  await microphone.start();
  await vi.runAllTimersAsync();
  expect(audioIo.isCapturing).toBe(true);
  expect(audioIo.playback.gains).toEqual([0.1, 0.1]);
});

test('after quick Starts and Stops, each sample arrives once', async () => {
  const { audioIo, microphone } = await createPhoneStores();
  for (let turnCount = 0; turnCount < 60; turnCount++) {
    void microphone.start();
    for (let turn = 0; turn < turnCount; turn++) await Promise.resolve();
    void microphone.stop();
  }
  await microphone.start();
  const onSamples = vi.fn();
  microphone.events.on('samples', onSamples);
  audioIo.pushSamples(new Float32Array(3 * 1024));
  expect(onSamples).toHaveBeenCalledTimes(3);
});

test('a Stop while the native start is pending releases the microphone', async () => {
  const { audioIo, microphone } = await createPhoneStores();
  audioIo.onCaptureStarted = () => void microphone.stop();
  await microphone.start();
  expect(audioIo.isCapturing).toBe(false);
});

test('an interruption while the native start is pending ends in Paused', async () => {
  const { audioIo, microphone } = await createPhoneStores();
  audioIo.onCaptureStarted = () => audioIo.emitStateChange('interrupted');
  await microphone.start();
  expect(microphone.status).toBe('paused');
});

test('a Start after a failed one runs', async () => {
  const { audioIo, microphone } = await createPhoneStores({ startErrorCode: 'ERR_AUDIO_BUSY' });
  await microphone.start();
  expect(microphone).toMatchObject({ status: 'stopped', startFailure: 'inputBusy' });
  audioIo.startErrorCode = null;
  await microphone.start();
  expect(microphone).toMatchObject({ status: 'running', startFailure: null });
});

test('returning from the system settings with the permission granted clears the denial', async () => {
  const { audioIo, microphone, inputs } = await createPhoneStores({ permission: 'denied' });
  await microphone.start();
  expect(inputs.permission).toBe('denied');
  audioIo.permission = 'granted';
  audioIo.emitStateChange('foreground');
  await vi.runAllTimersAsync();
  expect(inputs.permission).toBe('granted');
});

test('playback receives only the samples of a subarray', async () => {
  const audioIo = new ScriptedAudioIo();
  await createAudioSystem(audioIo).startPlayback(Float32Array.of(1, 2, 3, 4).subarray(1, 3), 44100);
  expect(audioIo.playback).toMatchObject({ samples: Float32Array.of(2, 3), sampleRateHz: 44100 });
});

test('the generator plays one side without the microphone permission', async () => {
  const { audioIo, generator } = await createPhoneStores({ permission: 'denied' });
  void generator.play({ waveform: 'sine', side: 'right' });
  await vi.runAllTimersAsync();
  expect(audioIo.playback.gains).toEqual([0, 0.1]);
});
