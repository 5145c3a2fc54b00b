import type { Range } from '../../dsp/range';
import type { EqualizerLimits } from './equalizer';
import { unwarpFrequency, warpFrequency, type PeakingFilter } from './peakingFilter';

/** Maps filters to the parameters that the solver varies. */
export interface Parametrization {
  /** One range per parameter of a filter. */
  bounds: Range[];
  encodeFilter(filter: PeakingFilter): number[];
  /** `initialFilters` supply the values that are not parameters. */
  decodeFilters(
    parameters: Float64Array,
    initialFilters: readonly PeakingFilter[],
  ): PeakingFilter[];
  /** Selects from the result of `computeDerivatives`. */
  selectDerivatives(derivatives: Float64Array[]): Float64Array[];
}

function encodeAllValues({ frequencyHz, gainDb, q }: PeakingFilter): number[] {
  return [Math.log(warpFrequency(frequencyHz)), gainDb, Math.log(q)];
}

/** For a parametric equalizer: ln(warped center), gain and ln(q). */
export function parametrizeAllValues(limits: EqualizerLimits, rangeHz: Range): Parametrization {
  const { maxCutDb, maxBoostDb, minQ, maxQ } = limits;
  const minima = encodeAllValues({ frequencyHz: rangeHz.min, gainDb: -maxCutDb, q: minQ });
  const maxima = encodeAllValues({ frequencyHz: rangeHz.max, gainDb: maxBoostDb, q: maxQ });
  return {
    bounds: minima.map((min, index) => ({ min, max: maxima[index] })),
    encodeFilter: encodeAllValues,
    decodeFilters: (parameters, initialFilters) =>
      initialFilters.map((_, index) => ({
        frequencyHz: unwarpFrequency(Math.exp(parameters[3 * index])),
        gainDb: parameters[3 * index + 1],
        q: Math.exp(parameters[3 * index + 2]),
      })),
    selectDerivatives: (derivatives) => derivatives,
  };
}

/** For a graphic equalizer, whose centers and Q are fixed. */
export function parametrizeGains({ maxCutDb, maxBoostDb }: EqualizerLimits): Parametrization {
  return {
    bounds: [{ min: -maxCutDb, max: maxBoostDb }],
    encodeFilter: ({ gainDb }) => [gainDb],
    decodeFilters: (parameters, initialFilters) =>
      initialFilters.map(({ frequencyHz, q }, index) => ({
        frequencyHz,
        gainDb: parameters[index],
        q,
      })),
    selectDerivatives: ([, byGain]) => [byGain],
  };
}
