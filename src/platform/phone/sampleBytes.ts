/** Expo modules reject a Float32Array. They copy this view's bytes before the call returns. */
export function viewSampleBytes(samples: Float32Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}
