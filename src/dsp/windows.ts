export const WINDOW_NAMES = ['hann', 'flattop', 'blackman'] as const;
export type WindowName = (typeof WINDOW_NAMES)[number];

/** Coefficients a[k] of w[n] = Σ a[k] · cos(2πk · (n − N/2)/N). */
const COSINE_COEFFICIENTS: Record<WindowName, readonly number[]> = {
  hann: [0.5, 0.5],
  flattop: [0.21557895, 0.41663158, 0.277263158, 0.083578947, 0.006947368],
  blackman: [0.42, 0.5, 0.08],
};

function createWindow(name: WindowName, size: number): Float32Array {
  const [a0, a1, a2 = 0, a3 = 0, a4 = 0] = COSINE_COEFFICIENTS[name];
  const scale = 2 / (size * a0);
  const centerIndex = size / 2;
  const values = new Float32Array(size);
  for (let distance = 0; distance <= centerIndex; distance++) {
    const cos1 = Math.cos((Math.PI * distance) / centerIndex);
    const cos2 = 2 * cos1 * cos1 - 1;
    const cos3 = 2 * cos1 * cos2 - cos1;
    const cos4 = 2 * cos2 * cos2 - 1;
    const value = scale * (a0 + a1 * cos1 + a2 * cos2 + a3 * cos3 + a4 * cos4);
    values[centerIndex - distance] = value;
    values[(centerIndex + distance) % size] = value;
  }
  return values;
}

const windows = new Map<string, Float32Array>();

/** Periodic window scaled to Σw = 2, so that |X|² of a full-scale sine on a bin is 1. Shared. */
export function getWindow(name: WindowName, size: number): Float32Array {
  const key = `${name}-${size}`;
  const values = windows.get(key) ?? createWindow(name, size);
  windows.set(key, values);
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
