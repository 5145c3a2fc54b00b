import { scaleLinear } from 'd3-scale';

import { clampValue } from '../dsp/range';
import type { Band } from '../measurement/curve';
import { getAxisFraction, type Axis } from './axis';

const MIN_LABEL_GAP = 5;
const LINEAR_TICK_SPACING = 64;
/** A logarithmic axis that spans a smaller ratio is labelled like a linear one. */
const MIN_LOG_RATIO = 3;
const DECADES = [1, 10, 100, 1000, 10000];
/** Leading digits of round frequencies, from the most to the least important. */
const LOG_TIERS = [[1], [2, 5], [3, 7], [1.5, 4], [6, 8], [9]];
/** Distances between labelled bands in fortieths of a decade: two octaves, one, a third, a sixth. */
const BAND_TIER_STEPS = [24, 12, 4, 2];

interface Candidate {
  frequencyHz: number;
  labelHz: number;
}

export interface FrequencyTick {
  /** Distance from the axis's left end. */
  position: number;
  label: string;
  /** Left edge of the label, which is moved inward at the ends of the axis. */
  labelStart: number;
  labelEnd: number;
}

export interface TickOptions {
  axis: Axis;
  bands: readonly Band[] | null;
  width: number;
  formatLabel(frequencyHz: number): string;
  measureLabel(label: string): number;
}

function createCandidates(frequenciesHz: number[]): Candidate[] {
  return frequenciesHz.map((frequencyHz) => ({ frequencyHz, labelHz: frequencyHz }));
}

function listBandTiers(bands: readonly Band[]): Candidate[][] {
  const anchorHz = bands.find((band) => band.nominalHz >= 1000)?.centerHz ?? bands[0].centerHz;
  const getTierStep = ({ centerHz }: Band): number | undefined =>
    BAND_TIER_STEPS.find((step) => Math.round(40 * Math.log10(centerHz / anchorHz)) % step === 0);
  return BAND_TIER_STEPS.map((step) =>
    bands
      .filter((band) => getTierStep(band) === step)
      .map((band) => ({ frequencyHz: band.centerHz, labelHz: band.nominalHz }))
      .reverse(),
  );
}

function listTiers({ axis, bands, width }: TickOptions): Candidate[][] {
  if (bands) return listBandTiers(bands);
  if (axis.scale === 'lin' || axis.max / axis.min < MIN_LOG_RATIO) {
    const count = Math.max(2, width / LINEAR_TICK_SPACING);
    return [createCandidates(scaleLinear().domain([axis.min, axis.max]).ticks(count))];
  }
  return LOG_TIERS.map((digits) =>
    createCandidates(DECADES.flatMap((decade) => digits.map((digit) => digit * decade))),
  );
}

function createTick({ frequencyHz, labelHz }: Candidate, options: TickOptions): FrequencyTick {
  const position = options.width * getAxisFraction(options.axis, frequencyHz);
  const label = options.formatLabel(labelHz);
  const labelWidth = options.measureLabel(label);
  const labelEnd = clampValue(
    position + labelWidth / 2,
    labelWidth - MIN_LABEL_GAP,
    options.width + MIN_LABEL_GAP,
  );
  return { position, label, labelStart: labelEnd - labelWidth, labelEnd };
}

function isClearOf(tick: FrequencyTick, other: FrequencyTick): boolean {
  return (
    Math.max(tick.labelStart - other.labelEnd, other.labelStart - tick.labelEnd) >= MIN_LABEL_GAP
  );
}

/**
 * Adds tiers of labels while they do not collide. On a logarithmic axis a further tier appears
 * whole or not at all, which keeps the spacing regular.
 */
export function createFrequencyTicks(options: TickOptions): FrequencyTick[] {
  const { axis } = options;
  let ticks: FrequencyTick[] = [];
  for (const tier of listTiers(options)) {
    const visible = tier.filter(
      ({ frequencyHz }) => frequencyHz >= axis.min && frequencyHz <= axis.max,
    );
    const extended = [...ticks];
    for (const candidate of visible) {
      const tick = createTick(candidate, options);
      if (extended.every((other) => isClearOf(tick, other))) extended.push(tick);
    }
    const isTierComplete = extended.length === ticks.length + visible.length;
    if (axis.scale === 'log' && ticks.length > 0 && !isTierComplete) break;
    ticks = extended;
  }
  // A view that is zoomed into one band may contain no band center.
  return ticks.length === 0 && options.bands
    ? createFrequencyTicks({ ...options, bands: null })
    : ticks;
}
