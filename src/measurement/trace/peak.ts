import { convertPowerToDb } from '../../dsp/decibels';
import { getNote } from '../note';
import { SILENCE_POWER, type Peak } from '../readings';
import { getPowerGain, type SpectralGain } from '../spectralGain';
import { getWeightingGain } from '../weighting';
import type { ToneEstimator } from './toneEstimator';
import type { TraceDisplay } from './traceDisplay';

const MIN_NOTE_DBFS = -80;
/** How far a steep weighting can move the highest bin inside the flat-top's main lobe. */
const MAX_PEAK_SHIFT_BINS = 3;

/** Moves from the highest displayed bin to the adjacent maximum of the unweighted spectrum. */
function findUnweightedMaximum(display: TraceDisplay): number {
  let bin = display.highestBin;
  for (let stepCount = 0; stepCount < MAX_PEAK_SHIFT_BINS; stepCount++) {
    const power = display.getUnweightedPower(bin);
    if (bin > display.firstPeakBin && display.getUnweightedPower(bin - 1) > power) bin--;
    else if (bin < display.lastPeakBin && display.getUnweightedPower(bin + 1) > power) bin++;
    else break;
  }
  return bin;
}

/** The refined highest peak of the displayed trace, in dBFS. Null in silence. */
export function findPeak(
  display: TraceDisplay,
  estimator: ToneEstimator,
  gain: SpectralGain,
): Peak | null {
  const bin = findUnweightedMaximum(display);
  if (display.getUnweightedPower(bin) < SILENCE_POWER) return null;
  const tone = estimator.estimateTone(bin, (index) => display.getUnweightedPower(index));
  const frequencyHz = tone.bin * display.binWidthHz;
  const uncalibratedDb = convertPowerToDb(
    tone.power * getWeightingGain(gain.weighting, frequencyHz),
  );
  return {
    frequencyHz,
    levelDb: convertPowerToDb(tone.power * getPowerGain(gain, frequencyHz)),
    note: uncalibratedDb < MIN_NOTE_DBFS ? null : getNote(frequencyHz),
  };
}
