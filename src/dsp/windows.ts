export const WINDOW_NAMES = ['hann', 'flattop', 'blackman'] as const;
export type WindowName = (typeof WINDOW_NAMES)[number];

/** Coefficients a[k] of w[n] = Σ a[k] · cos(2πk · (n − N/2)/N). */
const COSINE_COEFFICIENTS: Record<WindowName, readonly number[]> = {
  hann: [0.5, 0.5],
  flattop: [0.21557895, 0.41663158, 0.277263158, 0.083578947, 0.006947368],
  blackman: [0.42, 0.5, 0.08],
};

/**
 * The periodic window as coefficients of 1, c, …, c⁴ with c = cos(2πn/size).
 * It is scaled to Σw = 2, so that |X|² of a full-scale sine on a bin is 1.
 */
export function getWindowPolynomial(name: WindowName, size: number): Float64Array {
  const [a0, a1, a2 = 0, a3 = 0, a4 = 0] = COSINE_COEFFICIENTS[name];
  const polynomial = Float64Array.of(a0 - a2 + a4, 3 * a3 - a1, 2 * a2 - 8 * a4, -4 * a3, 8 * a4);
  return polynomial.map((coefficient) => (2 * coefficient) / (size * a0));
}

export function createWindow(name: WindowName, size: number): Float32Array {
  const [p0, p1, p2, p3, p4] = getWindowPolynomial(name, size);
  const values = new Float32Array(size);
  for (let index = 0; index < size; index++) {
    const c = Math.cos((2 * Math.PI * index) / size);
    values[index] = p0 + c * (p1 + c * (p2 + c * (p3 + c * p4)));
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
