import { convertPowerToDb } from '../dsp/decibels';
import {
  findCeilingIndex,
  getFrequencyHz,
  type Curve,
  type FrequencyGrid,
} from '../measurement/curve';
import { getAxisFraction, getAxisValue, type Axis } from './axis';

/** A curve's values grouped by the column that they are drawn in. Lengths are in column widths. */
export interface ColumnLayout {
  /** Distance of each group from the axis's left end. A lone value keeps its exact position. */
  positions: Float32Array;
  /** Group i holds the values from startIndices[i] up to startIndices[i + 1]. */
  startIndices: Int32Array;
}

/** Includes the nearest value beyond each end of the axis, so that a line reaches the frame. */
function createColumnLayout(curve: Curve, axis: Axis, width: number): ColumnLayout {
  const columnCount = Math.ceil(width);
  // The DC bin has no position on a logarithmic axis.
  const minIndex = curve.grid.kind === 'fft' ? 1 : 0;
  const startIndices = [Math.max(minIndex, findCeilingIndex(curve, axis.min) - 1)];
  const positions: number[] = [];
  for (let column = 0; column <= columnCount + 1; column++) {
    const startIndex = startIndices[positions.length];
    const endIndex =
      column > columnCount
        ? Math.min(startIndex + 1, curve.powers.length)
        : findCeilingIndex(curve, getAxisValue(axis, column / columnCount));
    if (endIndex <= startIndex) continue;
    const fraction =
      endIndex === startIndex + 1
        ? getAxisFraction(axis, getFrequencyHz(curve.grid, startIndex))
        : (column - 0.5) / columnCount;
    positions.push(fraction * width);
    startIndices.push(endIndex);
  }
  return { positions: new Float32Array(positions), startIndices: new Int32Array(startIndices) };
}

const latestLayouts = new WeakMap<
  FrequencyGrid,
  { axis: Axis; width: number; layout: ColumnLayout }
>();

export function getColumnLayout(curve: Curve, axis: Axis, width: number): ColumnLayout {
  const latest = latestLayouts.get(curve.grid);
  if (latest?.axis === axis && latest.width === width) return latest.layout;
  const layout = createColumnLayout(curve, axis, width);
  latestLayouts.set(curve.grid, { axis, width, layout });
  return layout;
}

/** The highest level of each group, so that a spike keeps its height among many bins. */
export function computeColumnLevelsDb(
  { powers, offsetDb }: Curve,
  layout: ColumnLayout,
): Float32Array {
  const { startIndices } = layout;
  const columnCount = layout.positions.length;
  const levelsDb = new Float32Array(columnCount);
  let index = startIndices[0];
  for (let column = 0; column < columnCount; column++) {
    let highestPower = 0;
    for (const endIndex = startIndices[column + 1]; index < endIndex; index++) {
      const power = powers[index];
      if (power > highestPower) highestPower = power;
    }
    levelsDb[column] = convertPowerToDb(highestPower) + offsetDb;
  }
  return levelsDb;
}
