import { WaveFile } from 'wavefile';

/** A mono WAV file of 32-bit floats. */
export function encodeWav(samples: Float32Array, sampleRateHz: number): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRateHz, '32f', samples);
  return wav.toBuffer();
}
