import { clampValue, type Range } from '../dsp/range';

/** The visible range of one axis. Fraction 0 is `min`, at the left or bottom edge. */
export interface Axis extends Range {
  scale: 'log' | 'lin';
}

export interface AxisLimits extends Range {
  /** Smallest max − min on a linear axis, smallest ln(max/min) on a logarithmic one. */
  minSpan: number;
}

/** Moves the value at the fraction `from` to the fraction `to`, and magnifies around it. */
export interface AxisTransform {
  from: number;
  to: number;
  zoom: number;
}

export interface PlotTransform {
  x: AxisTransform;
  y: AxisTransform;
}

export function getAxisFraction({ scale, min, max }: Axis, value: number): number {
  return scale === 'log'
    ? Math.log(value / min) / Math.log(max / min)
    : (value - min) / (max - min);
}

export function getAxisValue({ scale, min, max }: Axis, fraction: number): number {
  return scale === 'log' ? min * (max / min) ** fraction : min + (max - min) * fraction;
}

export function isIdentityTransform({ from, to, zoom }: AxisTransform): boolean {
  return from === to && zoom === 1;
}

function getSpan({ scale, min, max }: Axis): number {
  return scale === 'log' ? Math.log(max / min) : max - min;
}

/** The range after a zoom or a pan. Fully zoomed out, it equals `limits` exactly. */
export function transformAxis(axis: Axis, transform: AxisTransform, limits: AxisLimits): Range {
  const fullAxis: Axis = { scale: axis.scale, min: limits.min, max: limits.max };
  // `width`, `anchor` and `start` are fractions of the full axis.
  const width = Math.max(getSpan(axis) / transform.zoom, limits.minSpan) / getSpan(fullAxis);
  if (width >= 1) return { min: limits.min, max: limits.max };
  const anchor = getAxisFraction(fullAxis, getAxisValue(axis, transform.from));
  const start = clampValue(anchor - transform.to * width, 0, 1 - width);
  return { min: getAxisValue(fullAxis, start), max: getAxisValue(fullAxis, start + width) };
}
