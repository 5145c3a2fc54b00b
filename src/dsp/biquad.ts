/** H(z) = gain · (1 + b1·z⁻¹ + b2·z⁻²) / (1 + a1·z⁻¹ + a2·z⁻²). */
export interface Biquad {
  gain: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

/** Bilinear transform of s²/(s² + s·ω/q + ω²), without prewarping: exact far below Nyquist. */
export function designHighPass(cornerHz: number, q: number, sampleRateHz: number): Biquad {
  const k = (Math.PI * cornerHz) / sampleRateHz;
  const gain = 1 / (1 + k / q + k * k);
  return { gain, b1: -2, b2: 1, a1: 2 * (k * k - 1) * gain, a2: (1 - k / q + k * k) * gain };
}

/** |1 + c1·z⁻¹ + c2·z⁻²|² in terms of φ = sin²(ω/2), which stays precise at low frequencies. */
function getPolynomialPower(c1: number, c2: number, phi: number): number {
  return (1 + c1 + c2) ** 2 - 4 * (c1 + 4 * c2 + c1 * c2) * phi + 16 * c2 * phi * phi;
}

export function getBiquadPowerGain(
  { gain, b1, b2, a1, a2 }: Biquad,
  frequencyHz: number,
  sampleRateHz: number,
): number {
  const phi = Math.sin((Math.PI * frequencyHz) / sampleRateHz) ** 2;
  return (gain * gain * getPolynomialPower(b1, b2, phi)) / getPolynomialPower(a1, a2, phi);
}
