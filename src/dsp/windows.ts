export const WINDOW_NAMES = ['hann', 'flattop', 'blackman'] as const;
export type WindowName = (typeof WINDOW_NAMES)[number];

/** Coefficients a[k] of w[n] = Σ a[k] · cos(2πk · (n − N/2)/N). */
const COSINE_COEFFICIENTS: Record<WindowName, readonly number[]> = {
  hann: [0.5, 0.5],
  flattop: [0.21557895, 0.41663158, 0.277263158, 0.083578947, 0.006947368],
  blackman: [0.42, 0.5, 0.08],
};

/** Periodic window scaled to Σw = 2, so that |X|² of a full-scale sine on a bin is 1. */
export function createWindow(name: WindowName, size: number): Float32Array {
  const coefficients = COSINE_COEFFICIENTS[name];
  const scale = 2 / (size * coefficients[0]);
  const centerIndex = size / 2;
  const values = new Float32Array(size);
  for (let distance = 0; distance <= centerIndex; distance++) {
    const phase = (2 * Math.PI * distance) / size;
    let sum = coefficients[0];
    for (let order = 1; order < coefficients.length; order++) {
      sum += coefficients[order] * Math.cos(order * phase);
    }
    values[centerIndex - distance] = sum * scale;
    values[(centerIndex + distance) % size] = sum * scale;
  }
  return values;
}

/** Equivalent noise bandwidth N·Σw²/(Σw)². A sum of bin powers divided by it is a total power. */
export function getNoiseBandwidthBins(name: WindowName): number {
  const [mean, ...cosines] = COSINE_COEFFICIENTS[name];
  return cosines.reduce((sum, coefficient) => sum + (coefficient / mean) ** 2 / 2, 1);
}

export function computeSinc(x: number): number {
  return x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x);
}

/** Magnitude that a bin reads for a tone of magnitude 1 that lies `offsetBins` away. */
export function getWindowResponse(name: WindowName, offsetBins: number): number {
  const coefficients = COSINE_COEFFICIENTS[name];
  const response = coefficients.reduce(
    (sum, coefficient, order) =>
      sum + coefficient * (computeSinc(offsetBins - order) + computeSinc(offsetBins + order)),
    0,
  );
  return Math.abs(response) / (2 * coefficients[0]);
}
