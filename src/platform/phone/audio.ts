import type { AudioIoModule } from '../../../modules/audio-io/types';
import type { AudioSystem } from '../audio';
import { startCapture } from './capture';
import { listInputs } from './inputs';
import { viewSampleBytes } from './sampleBytes';
import { subscribeToAudioEvents } from './stateChanges';

export function createAudioSystem(audioIo: AudioIoModule): AudioSystem {
  return {
    getPermission: () => audioIo.getPermission(),
    requestPermission: () => audioIo.requestPermission(),
    listInputs: () => listInputs(audioIo),
    getOutput: () => audioIo.getOutput(),
    startCapture: (inputId, listener) => startCapture(audioIo, inputId, listener),
    startPlayback: (samples, sampleRateHz) =>
      audioIo.startPlayback(viewSampleBytes(samples), sampleRateHz),
    setPlaybackGains: ({ left, right }, rampSeconds) =>
      audioIo.setPlaybackGains(left, right, rampSeconds),
    stopPlayback: () => audioIo.stopPlayback(),
    subscribeToEvents: (listener) => subscribeToAudioEvents(audioIo, listener),
  };
}
