// Generates the passes of a real-input Stockham FFT. On Hermes a typed-array access costs as much as
// several multiplications, so the passes are few and wide, and compute their twiddle factors.
//
// Between passes the data is `columnCount` transforms of real subsequences, each `length` long and
// stored as its bins 0…length/2. Bin k of column m is at the index k·pitch + m.
import { createValue, ExpressionGraph, formatValue, negateValue, ZERO } from './expressionGraph';
import { buildTransform, type Complex } from './splitRadix';

const MAX_LINE_LENGTH = 110;

function listIndices(count: number): number[] {
  return [...Array(count).keys()];
}

function formatStatements(statements: string[], indentWidth: number): string {
  const lines = [''];
  for (const statement of statements) {
    if (lines[lines.length - 1].length + statement.length > MAX_LINE_LENGTH) lines.push('');
    lines[lines.length - 1] += ` ${statement}`;
  }
  return lines.map((line) => ' '.repeat(indentWidth - 1) + line).join('\n');
}

/** The DFT of the variables x0 + i·y0, x1 + i·y1 and so on. Real input needs only half the bins. */
function buildCodelet(
  radix: number,
  isReal: boolean,
): { statements: string[]; outputs: Complex[] } {
  const graph = new ExpressionGraph();
  const inputs = listIndices(radix).map((row) => ({
    real: createValue(`x${row}`),
    imaginary: isReal ? ZERO : createValue(`y${row}`),
  }));
  const outputs = buildTransform(graph, inputs).slice(0, isReal ? radix / 2 + 1 : radix);
  return {
    outputs,
    statements: graph.listStatements(outputs.flatMap(({ real, imaginary }) => [real, imaginary])),
  };
}

/** Declares cos(row·angle) and sin(row·angle) by the Chebyshev recurrence. */
function listTwiddleStatements(row: number): string[] {
  if (row === 0) return ['const c0 = 1, s0 = 0;'];
  if (row === 1)
    return ['const c1 = Math.cos(bin * angle), s1 = Math.sin(bin * angle), twoC1 = 2 * c1;'];
  return ['c', 's'].map(
    (name) => `const ${name}${row} = twoC1 * ${name}${row - 1} - ${name}${row - 2};`,
  );
}

function listRotatedLoadStatements(row: number, stride: string): string[] {
  if (row === 0) return ['const x0 = real[source], y0 = imaginary[source];'];
  return [
    `const a${row} = real[(source += ${stride})], b${row} = imaginary[source];`,
    `const x${row} = a${row} * c${row} + b${row} * s${row}, y${row} = b${row} * c${row} - a${row} * s${row};`,
  ];
}

/** Bins beyond the Nyquist bin are stored as the conjugates of their mirror images. */
function listMirroredStoreStatements(
  outputs: Complex[],
  formatStore: (index: string, output: Complex) => string,
): string[] {
  const half = outputs.length / 2;
  return outputs.map((output, row) => {
    if (row < half) return formatStore(row === 0 ? 'target' : '(target += stride)', output);
    const index = row === half ? `(target += stride - mirrorDistance)` : '(target -= stride)';
    return formatStore(index, { ...output, imaginary: negateValue(output.imaginary) });
  });
}

function formatComplexStore(index: string, { real, imaginary }: Complex): string {
  return `outReal[${index}] = ${formatValue(real)}; outImaginary[target] = ${formatValue(imaginary)};`;
}

function formatPowerStore(index: string, { real, imaginary }: Complex): string {
  return `powers[${index}] = ${real.name} * ${real.name} + ${imaginary.name} * ${imaginary.name};`;
}

function generateFirstPass(radix: number): string {
  const { statements, outputs } = buildCodelet(radix, true);
  const loads = listIndices(radix).map((row) =>
    row === 0
      ? 'const x0 = taper[tap] * samples[source];'
      : `const x${row} = taper[(tap += 1)] * samples[(source += columnCount)];`,
  );
  const stores = outputs.map((output, row) =>
    formatComplexStore(row === 0 ? 'target' : '(target += outPitch)', output),
  );
  return `export function runFirstPass${radix}(samples: Float32Array, offset: number, taper: Float32Array,
  outReal: Float32Array, outImaginary: Float32Array, outPitch: number, columnCount: number): void {
  for (let column = 0; column < columnCount; column++) {
    let source = offset + column, tap = ${radix} * column, target = column;
${formatStatements([...loads, ...statements, ...stores], 4)}
  }
}`;
}

function generateMiddlePass(radix: number): string {
  const { statements, outputs } = buildCodelet(radix, false);
  const loads = listIndices(radix).flatMap((row) => listRotatedLoadStatements(row, 'columnCount'));
  const stores = listMirroredStoreStatements(outputs, formatComplexStore);
  return `export function runMiddlePass${radix}(real: Float32Array, imaginary: Float32Array, pitch: number, length: number,
  outReal: Float32Array, outImaginary: Float32Array, outPitch: number, columnCount: number): void {
  const angle = (2 * Math.PI) / (${radix} * length), stride = length * outPitch;
  for (let bin = 0; bin <= length / 2; bin++) {
    const mirrorDistance = 2 * bin * outPitch;
${formatStatements(listIndices(radix).flatMap(listTwiddleStatements), 4)}
    for (let column = 0; column < columnCount; column++) {
      let source = bin * pitch + column, target = bin * outPitch + column;
${formatStatements([...loads, ...statements, ...stores], 6)}
    }
  }
}`;
}

function generatePowerPass(radix: number): string {
  const { statements, outputs } = buildCodelet(radix, false);
  const loads = listIndices(radix).flatMap((row) => [
    ...listTwiddleStatements(row),
    ...listRotatedLoadStatements(row, '1'),
  ]);
  const stores = listMirroredStoreStatements(outputs, formatPowerStore);
  return `export function runPowerPass${radix}(real: Float32Array, imaginary: Float32Array, pitch: number, length: number,
  powers: Float32Array): void {
  const angle = (2 * Math.PI) / (${radix} * length), stride = length;
  for (let bin = 0; bin <= length / 2; bin++) {
    const mirrorDistance = 2 * bin;
    let source = bin * pitch, target = bin;
${formatStatements([...loads, ...statements, ...stores], 4)}
  }
}`;
}

export const KERNEL_PATH = 'src/dsp/fftPasses.generated.ts';

export function generateKernelSource(): string {
  const parts = [
    '// Generated by tools/fft. Do not edit: run `npm run generate:fft`.',
    ...[32, 64, 128].map(generateFirstPass),
    ...[8, 16, 32].map(generateMiddlePass),
    ...[32, 64].map(generatePowerPass),
  ];
  return `${parts.join('\n\n')}\n`;
}
