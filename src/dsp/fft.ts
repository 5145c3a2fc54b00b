import {
  runFirstPass128,
  runFirstPass32,
  runFirstPass64,
  runMiddlePass16,
  runMiddlePass32,
  runMiddlePass8,
  runPowerPass32,
  runPowerPass64,
} from './fftPasses.generated';
import { getWindow, type WindowName } from './windows';

/** Writes 4|X[k]|²/(Σw)² of the windowed `samples[offset…offset + size)` for k = 0…size/2. */
export type PowerTransform = (samples: Float32Array, offset: number, powers: Float32Array) => void;

/** Writes the unscaled DFT X[k] = Σ x[n]·e^(−2πikn/size) for k = 0…size/2. */
export type RealTransform = (
  samples: Float32Array,
  real: Float32Array,
  imaginary: Float32Array,
) => void;

const FIRST_PASSES = { 32: runFirstPass32, 64: runFirstPass64, 128: runFirstPass128 };
const MIDDLE_PASSES = { 8: runMiddlePass8, 16: runMiddlePass16, 32: runMiddlePass32 };
const POWER_PASSES = { 32: runPowerPass32, 64: runPowerPass64 };

/** Radices of the passes before the last one, by the transform length that they reach. */
const LEADING_RADICES: Partial<Record<number, [32 | 64 | 128, ...(8 | 16 | 32)[]]>> = {
  32: [32],
  64: [64],
  128: [128],
  256: [32, 8],
  512: [32, 16],
  1024: [32, 32],
  2048: [64, 32],
  4096: [32, 16, 8],
  8192: [32, 16, 16],
};

/** Rows a power of two apart would share cache sets, which doubles the time under a JIT compiler. */
const ROW_PADDING = 17;

/** `columnCount` transforms of `length` points. Bin k of column m is at the index k·pitch + m. */
interface PassOutput {
  real: Float32Array;
  imaginary: Float32Array;
  pitch: number;
  length: number;
  columnCount: number;
}

function createPassOutput(size: number, length: number): PassOutput {
  const columnCount = size / length;
  const pitch = columnCount + ROW_PADDING;
  const valueCount = (length / 2 + 1) * pitch;
  return {
    real: new Float32Array(valueCount),
    imaginary: new Float32Array(valueCount),
    pitch,
    length,
    columnCount,
  };
}

/** `taper` in the order in which the first pass reads it: column by column. */
function transposeTaper(taper: Float32Array, radix: number): Float32Array {
  const size = taper.length;
  const columnCount = size / radix;
  const transposed = new Float32Array(size);
  for (let column = 0, target = 0; column < columnCount; column++) {
    for (let source = column; source < size; source += columnCount)
      transposed[target++] = taper[source];
  }
  return transposed;
}

/** Returns a function that applies `taper` and runs all passes but the last. */
function createLeadingPasses(
  taper: Float32Array,
  lastRadix: number,
): (samples: Float32Array, offset: number) => PassOutput {
  const size = taper.length;
  const radices = LEADING_RADICES[size / lastRadix];
  if (!radices)
    throw new RangeError(`FFT size must be a power of 2 from 1024 to 262144, got ${size}`);
  const [firstRadix, ...middleRadices] = radices;
  const transposedTaper = transposeTaper(taper, firstRadix);
  const runFirstPass = FIRST_PASSES[firstRadix];
  const middlePasses = middleRadices.map((radix) => MIDDLE_PASSES[radix]);
  let reachedLength = 1;
  const outputs = radices.map((radix) => createPassOutput(size, (reachedLength *= radix)));

  return (samples, offset) => {
    let output = outputs[0];
    runFirstPass(
      samples,
      offset,
      transposedTaper,
      output.real,
      output.imaginary,
      output.pitch,
      output.columnCount,
    );
    for (let pass = 0; pass < middlePasses.length; pass++) {
      const { real, imaginary, pitch, length } = output;
      output = outputs[pass + 1];
      middlePasses[pass](
        real,
        imaginary,
        pitch,
        length,
        output.real,
        output.imaginary,
        output.pitch,
        output.columnCount,
      );
    }
    return output;
  };
}

/** The window is applied in the first pass and the power taken in the last, at almost no cost. */
export function createPowerTransform(windowName: WindowName, size: number): PowerTransform {
  // Radix 64 pays only where it saves a whole pass.
  const lastRadix = size === 4096 || size === 8192 ? 64 : 32;
  const runPowerPass = POWER_PASSES[lastRadix];
  const runLeadingPasses = createLeadingPasses(getWindow(windowName, size), lastRadix);
  return (samples, offset, powers) => {
    const { real, imaginary, pitch, length } = runLeadingPasses(samples, offset);
    runPowerPass(real, imaginary, pitch, length, powers);
  };
}

export function createRealTransform(size: number): RealTransform {
  const lastRadix = size === 4096 ? 16 : 32;
  const runLeadingPasses = createLeadingPasses(new Float32Array(size).fill(1), lastRadix);
  return (samples, real, imaginary) => {
    const input = runLeadingPasses(samples, 0);
    MIDDLE_PASSES[lastRadix](
      input.real,
      input.imaginary,
      input.pitch,
      input.length,
      real,
      imaginary,
      1,
      1,
    );
  };
}
