import type { AudioDevice, AudioSystem } from '../../src/platform/audio';
import { encodeWav } from '../support/wav';
import { createDemoMusic, DEMO_SAMPLE_RATE_HZ } from './demoMusic';
import { replayWav } from './wavReplay';

const DEMO_INPUT: AudioDevice = { id: 'demo', name: 'Demo (simulated)', kind: 'other' };

/** Lists a demo input after the real ones, so it is the default only where there is no other. */
export function addDemoInput(audio: AudioSystem): AudioSystem {
  const hasRealInput = async (): Promise<boolean> => (await audio.listInputs()).length > 0;
  let wavBytes: Uint8Array | undefined;
  return {
    ...audio,
    getPermission: async () => ((await hasRealInput()) ? audio.getPermission() : 'granted'),
    requestPermission: async () => ((await hasRealInput()) ? audio.requestPermission() : 'granted'),
    listInputs: async () => [...(await audio.listInputs()), DEMO_INPUT],
    async startCapture(inputId, listener) {
      if (inputId !== DEMO_INPUT.id) return audio.startCapture(inputId, listener);
      wavBytes ??= encodeWav(createDemoMusic(), DEMO_SAMPLE_RATE_HZ);
      return replayWav(wavBytes, DEMO_INPUT, listener);
    },
  };
}
