import { convertDbToPower } from '../../dsp/decibels';
import type { Detection } from './detection';
import { fitGrowthRate, GROWTH_FRAME_COUNT } from './growth';
import { findSpectralPeaks } from './spectralPeaks';
import type { SpectrumHistory } from './spectrumHistory';
import {
  estimatePureTone,
  hasStableFrequency,
  type ToneCandidate,
  type ToneEvidence,
} from './toneShape';

/** A bin of noise exceeds this with a probability of e⁻²⁵. */
const MIN_HEIGHT_RATIO = convertDbToPower(14);
/** Over all frames of the evidence. It exceeds the random response peaks of a room. */
const MIN_MEAN_HEIGHT_RATIO = convertDbToPower(13);
const STRONG_HEIGHT_RATIO = convertDbToPower(20);
const RELEASE_RATIO = convertDbToPower(-15);

/** Noise hides the sidebands of a weak tone, which must therefore outlast a repeated note. */
const MIN_STEADY_SECONDS = { strong: 1.2, weak: 2.6 };
/** In the bass, a slow sweep needs this many cycles to leave its bin. */
const MIN_STEADY_CYCLES = 60;

/** Below this, a slow sweep that enters a bin looks like growth. */
const MIN_GROWTH_HZ = 200;
const MIN_GROWTH_DB_PER_SECOND = 8;
const GROWING_FRAME_COUNT = 4;

/** A tone that emerges from plain noise is listed sooner. Below this, a faint note looks the same. */
const MIN_EMERGING_HZ = 500;
const MAX_EMERGING_DB_PER_SECOND = 34;
const EMERGING_FRAME_COUNT = 2;
const MIN_BASELINE_FRAME_COUNT = 3;
const MIN_BASELINE_RATIO = convertDbToPower(12);
/** The weight of the surrounding noise in a bin's baseline, which steadies a short history. */
const BASELINE_PRIOR_FRAME_COUNT = 6;

const ONSET_RATIO = convertDbToPower(10);
const ONSET_FRAME_COUNT = 3;
const ONSET_RETENTION_SECONDS = 4;

function isStrong({ power, noisePower }: ToneCandidate): boolean {
  return power >= STRONG_HEIGHT_RATIO * noisePower;
}

/** Finds sinusoids that persist or grow. */
export class ToneDetector {
  private readonly history: SpectrumHistory;
  /** Peaks that appeared recently. They indicate music or speech. */
  private onsets: { bin: number; timeSeconds: number }[] = [];

  constructor(history: SpectrumHistory) {
    this.history = history;
  }

  /** Call it once for each frame that is added to the history. */
  detectTones(timeSeconds: number): Detection[] {
    const { history } = this;
    // The median power of noise in a single frame is ln 2 times its mean.
    const candidates = findSpectralPeaks(history.getPowers(0), {
      binWidthHz: history.binWidthHz,
      frameCount: 1,
      minRatio: MIN_HEIGHT_RATIO / Math.LN2,
    }).map(({ bin, power, medianPower }) => ({ bin, power, noisePower: medianPower / Math.LN2 }));
    this.updateOnsets(candidates, timeSeconds);
    return candidates.flatMap(
      (candidate) => this.detectSteadyTone(candidate) ?? this.detectGrowingTone(candidate) ?? [],
    );
  }

  private updateOnsets(candidates: readonly ToneCandidate[], timeSeconds: number): void {
    const { history } = this;
    if (history.frameCount <= ONSET_FRAME_COUNT) return;
    const earlierPowers = history.getPowers(ONSET_FRAME_COUNT);
    this.onsets = this.onsets.filter(
      (onset) => timeSeconds - onset.timeSeconds < ONSET_RETENTION_SECONDS,
    );
    for (const candidate of candidates) {
      const { bin, power } = candidate;
      // The bass has few surrounding bins, so noise alone produces weak candidates there.
      const isReliable = bin * history.binWidthHz >= MIN_GROWTH_HZ || isStrong(candidate);
      const hasRisen = power >= ONSET_RATIO * earlierPowers[bin];
      if (isReliable && hasRisen) this.onsets.push({ bin, timeSeconds });
    }
  }

  private detectSteadyTone(candidate: ToneCandidate): Detection | null {
    const { binWidthHz, hopSeconds } = this.history;
    const seconds = Math.max(
      MIN_STEADY_SECONDS[isStrong(candidate) ? 'strong' : 'weak'],
      MIN_STEADY_CYCLES / (candidate.bin * binWidthHz),
    );
    return this.confirmTone(candidate, {
      frameCount: Math.round(seconds / hopSeconds),
      dbPerSecond: 0,
    });
  }

  private detectGrowingTone(candidate: ToneCandidate): Detection | null {
    if (candidate.bin * this.history.binWidthHz < MIN_GROWTH_HZ) return null;
    const dbPerSecond = fitGrowthRate(this.history, candidate);
    if (dbPerSecond === null || dbPerSecond < MIN_GROWTH_DB_PER_SECOND) return null;
    if (dbPerSecond <= MAX_EMERGING_DB_PER_SECOND && this.isEmergingAlone(candidate)) {
      return this.confirmTone(candidate, { frameCount: EMERGING_FRAME_COUNT, dbPerSecond });
    }
    if (!isStrong(candidate)) return null;
    return this.confirmTone(candidate, { frameCount: GROWING_FRAME_COUNT, dbPerSecond });
  }

  /**
   * True if no other peak has appeared recently, and the bin stands clear of its own baseline.
   * The baseline excludes noise that fluctuates on a peak of the room's response.
   */
  private isEmergingAlone({ bin, power, noisePower }: ToneCandidate): boolean {
    const { history } = this;
    if (bin * history.binWidthHz < MIN_EMERGING_HZ) return false;
    const earlierFrameCount = history.frameCount - GROWTH_FRAME_COUNT;
    if (earlierFrameCount < MIN_BASELINE_FRAME_COUNT) return false;
    if (this.onsets.some((onset) => Math.abs(onset.bin - bin) > 1)) return false;
    const earlierSum = history.sumPowers(bin, GROWTH_FRAME_COUNT, history.frameCount);
    const baselinePower =
      (earlierSum + BASELINE_PRIOR_FRAME_COUNT * noisePower) /
      (earlierFrameCount + BASELINE_PRIOR_FRAME_COUNT);
    return power >= MIN_BASELINE_RATIO * baselinePower;
  }

  /** Null unless the newest `evidence.frameCount` frames hold one unmodulated sinusoid. */
  private confirmTone(candidate: ToneCandidate, evidence: ToneEvidence): Detection | null {
    const { history } = this;
    const { frameCount } = evidence;
    const { bin, noisePower } = candidate;
    if (history.frameCount < frameCount) return null;
    const tone = estimatePureTone(history, candidate, evidence);
    if (!tone || tone.power < MIN_MEAN_HEIGHT_RATIO * noisePower) return null;
    if (!hasStableFrequency(history, tone.bin, noisePower, frameCount)) return null;
    return {
      kind: 'tone',
      frequencyHz: tone.bin * history.binWidthHz,
      heightRatio: tone.power / noisePower,
      releasePower: Math.max(RELEASE_RATIO * history.getRecentPower(bin), 2 * noisePower),
      evidenceSeconds: frameCount * history.hopSeconds,
    };
  }
}
