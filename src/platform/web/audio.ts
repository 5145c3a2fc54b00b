import { EventEmitter } from 'eventemitter3';

import type { AudioDevice, AudioEvent, AudioSystem, PermissionStatus } from '../audio';
import { getErrorCode } from '../platformError';
import { listDevices } from './audioDevices';
import { closeStream, openStream, startCapture } from './capture';
import { Playback } from './playback';

async function getPermission(): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name: 'microphone' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function requestPermission(): Promise<PermissionStatus> {
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  try {
    closeStream(await openStream(null));
    return 'granted';
  } catch (error) {
    return getErrorCode(error) === 'permissionDenied' ? 'denied' : 'undetermined';
  }
}

export function createAudioSystem(): AudioSystem {
  const events = new EventEmitter<{ event: [AudioEvent] }>();
  let playbackOutput: AudioDevice | null = null;
  const emitEvent = (event: AudioEvent): void => void events.emit('event', event);
  const playback = new Playback(() => emitEvent('interrupted'));
  const getOutput = async (): Promise<AudioDevice | null> =>
    (await listDevices('audiooutput'))[0] ?? null;

  navigator.mediaDevices.addEventListener('devicechange', async () => {
    emitEvent('inputListChanged');
    const output = await getOutput();
    // Without microphone permission outputs have no names, so any change may be one of them.
    if (!output?.name || output.name !== playbackOutput?.name) emitEvent('outputChanged');
    playbackOutput = output;
  });
  void navigator.permissions.query({ name: 'microphone' }).then((status) => {
    status.addEventListener('change', () => emitEvent('inputListChanged'));
  });

  return {
    getPermission,
    requestPermission,
    getOutput,
    listInputs: () => listDevices('audioinput'),
    startCapture: (inputId, listener) => startCapture(inputId, listener, emitEvent),
    async startPlayback(samples, sampleRateHz) {
      await playback.start(samples, sampleRateHz);
      playbackOutput = await getOutput();
    },
    setPlaybackGains: async (gains, rampSeconds) => playback.setGains(gains, rampSeconds),
    stopPlayback: () => playback.stop(),
    subscribeToEvents(listener) {
      events.on('event', listener);
      return () => events.off('event', listener);
    },
  };
}
