import { computeDotProduct } from '../../dsp/leastSquares';
import { clampValue } from '../../dsp/range';
import { subtractMean } from '../statistics';
import type { FitProblem } from './filterFit';
import { computeGainsDb, unwarpFrequency, type PeakingFilter } from './peakingFilter';

const TEMPLATE_QS = [0.8, 2, 5];

/** A filter of 1 dB, with its response about the mean and the sum of that response's squares. */
interface Template {
  filter: PeakingFilter;
  shape: Float64Array;
  energy: number;
}

/** The templates that are centered on each frequency of a problem. */
export type TemplateTable = Template[][];

interface Candidate {
  template: Template;
  gainDb: number;
  /** Estimated, with the response taken as proportional to the gain. */
  costReduction: number;
}

export function createTemplateTable(problem: FitProblem): TemplateTable {
  const { warpedFrequencies, rangeHz, limits } = problem;
  return Array.from(warpedFrequencies, (center) =>
    TEMPLATE_QS.map((q) => {
      const filter = {
        frequencyHz: clampValue(unwarpFrequency(center), rangeHz.min, rangeHz.max),
        gainDb: 1,
        q: clampValue(q, limits.minQ, limits.maxQ),
      };
      const shape = computeGainsDb([filter], warpedFrequencies);
      subtractMean(shape, shape.length);
      return { filter, shape, energy: computeDotProduct(shape, shape, shape.length) };
    }),
  );
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return second.costReduction - first.costReduction;
}

/** Starting points for one more filter, each on another peak or dip of the error. Best first. */
export function listCandidates(
  { warpedFrequencies, errorsDb, limits }: FitProblem,
  templateTable: TemplateTable,
  filters: readonly PeakingFilter[],
): PeakingFilter[] {
  const gainsDb = computeGainsDb(filters, warpedFrequencies);
  const residuals = errorsDb.map((errorDb, index) => errorDb + gainsDb[index]);
  const bestByFrequency = templateTable.map((templates, index) => {
    const headroomDb = clampValue(limits.maxBoostDb - gainsDb[index], 0, limits.maxBoostDb);
    const candidates = templates.map((template): Candidate => {
      const projection = computeDotProduct(template.shape, residuals, residuals.length);
      const gainDb = clampValue(-projection / template.energy, -limits.maxCutDb, headroomDb);
      const costReduction = -gainDb * (2 * projection + gainDb * template.energy);
      return { template, gainDb, costReduction };
    });
    return candidates.sort(compareCandidates)[0];
  });
  const getReduction = (index: number): number => bestByFrequency[index]?.costReduction ?? 0;
  return bestByFrequency
    .filter(
      ({ costReduction }, index) =>
        costReduction > getReduction(index - 1) && costReduction >= getReduction(index + 1),
    )
    .sort(compareCandidates)
    .map(({ template, gainDb }) => ({ ...template.filter, gainDb }));
}
