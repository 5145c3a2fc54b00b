import type { SlicedTask } from '../slicedTask';

const MIN_LOOP_SECONDS = 0.1;
const MAX_ERROR_HZ = 0.009;
/** 0.02 cents, which is the tighter limit below 900 Hz. */
const MAX_RELATIVE_ERROR = 1e-5;
const SLICE_LENGTH = 32768;

interface LoopSize {
  cycleCount: number;
  sampleCount: number;
}

/** The shortest loop of whole cycles and whole samples whose frequency is within the error limits. */
function* findLoopSize(frequencyHz: number, sampleRateHz: number): SlicedTask<LoopSize> {
  const maxErrorHz = Math.min(MAX_ERROR_HZ, MAX_RELATIVE_ERROR * frequencyHz);
  for (let cycleCount = Math.ceil(MIN_LOOP_SECONDS * frequencyHz); ; cycleCount++) {
    const sampleCount = Math.round((cycleCount * sampleRateHz) / frequencyHz);
    const errorHz = (cycleCount * sampleRateHz) / sampleCount - frequencyHz;
    if (Math.abs(errorHz) <= maxErrorHz) return { cycleCount, sampleCount };
    if (cycleCount % SLICE_LENGTH === 0) yield 0;
  }
}

function renderSlice(samples: Float32Array, startIndex: number, radiansPerSample: number): void {
  const endIndex = Math.min(samples.length, startIndex + SLICE_LENGTH);
  for (let index = startIndex; index < endIndex; index++) {
    samples[index] = Math.sin(radiansPerSample * index);
  }
}

/** A full-scale sine that loops with continuous phase. */
export function* buildSine(frequencyHz: number, sampleRateHz: number): SlicedTask<Float32Array> {
  const { cycleCount, sampleCount } = yield* findLoopSize(frequencyHz, sampleRateHz);
  const samples = new Float32Array(sampleCount);
  for (let startIndex = 0; startIndex < sampleCount; startIndex += SLICE_LENGTH) {
    yield startIndex / sampleCount;
    renderSlice(samples, startIndex, (2 * Math.PI * cycleCount) / sampleCount);
  }
  return samples;
}
