import type { AudioDevice, AudioSystem } from '../../src/platform/audio';
import { encodeWav } from '../support/wav';
import { DemoMixer } from './demoMixer';
import { createDemoMusic, DEMO_SAMPLE_RATE_HZ } from './demoMusic';
import { replayWav } from './wavReplay';

const DEMO_INPUT: AudioDevice = { id: 'demo', name: 'Demo (simulated)', kind: 'other' };

/** Lists a demo input after the real ones, so it is the default only where there is no other. */
export function addDemoInput(audio: AudioSystem): AudioSystem {
  const hasRealInput = async (): Promise<boolean> => (await audio.listInputs()).length > 0;
  const mixer = new DemoMixer();
  let wavBytes: Uint8Array | undefined;
  return {
    getOutput: () => audio.getOutput(),
    subscribeToEvents: (listener) => audio.subscribeToEvents(listener),
    getPermission: async () => ((await hasRealInput()) ? audio.getPermission() : 'granted'),
    requestPermission: async () => ((await hasRealInput()) ? audio.requestPermission() : 'granted'),
    listInputs: async () => [...(await audio.listInputs()), DEMO_INPUT],
    async startCapture(inputId, listener) {
      if (inputId !== DEMO_INPUT.id) return audio.startCapture(inputId, listener);
      wavBytes ??= encodeWav(createDemoMusic(), DEMO_SAMPLE_RATE_HZ);
      return replayWav(wavBytes, DEMO_INPUT, {
        onSamples(block) {
          mixer.mixBlock(block);
          listener.onSamples(block);
        },
      });
    },
    async startPlayback(samples, sampleRateHz) {
      await audio.startPlayback(samples, sampleRateHz);
      mixer.startPlayback(samples);
    },
    setPlaybackGains(gains, rampSeconds) {
      mixer.setPlaybackGains(gains, rampSeconds);
      return audio.setPlaybackGains(gains, rampSeconds);
    },
    stopPlayback() {
      mixer.stopPlayback();
      return audio.stopPlayback();
    },
  };
}
