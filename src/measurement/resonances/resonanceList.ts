import { convertPowerToDb } from '../../dsp/decibels';
import { getToleranceHz, type Detection } from './detection';
import { findHarmonic, type Harmonic } from './labels';

export const MAX_RESONANCE_COUNT = 30;
/** Amplified noise fluctuates, so a mode sounds for at least this long after a detection. */
const MODE_HOLD_SECONDS = 2;
const TONE_RESIDUE_SECONDS = 1;
/** The weight that earlier detections keep when one is added. */
const WEIGHT_DECAY = 0.95;

export interface Resonance {
  id: number;
  frequencyHz: number;
  /** The greatest height over the surroundings so far. */
  heightDb: number;
  occurrenceCount: number;
  isSounding: boolean;
  /** The start of the latest occurrence, on the clock of `ListUpdate.timeSeconds`. */
  onsetSeconds: number;
  lastHeardEpochMs: number;
  harmonic: Harmonic | null;
}

interface Entry {
  resonance: Resonance;
  latestDetection: Detection;
  detectedAtSeconds: number;
  /** The total weight of the detections of which `resonance.frequencyHz` is the mean. */
  frequencyWeight: number;
}

export interface FrameContext {
  epochMs: number;
  /** Sines that the app plays. They and their harmonics never change an existing resonance. */
  ownTonesHz: readonly number[];
}

interface ListUpdate extends FrameContext {
  /** The duration of the audio analyzed so far. */
  timeSeconds: number;
  detections: readonly Detection[];
  getRecentPower(frequencyHz: number): number;
}

function isOwnTone({ kind, frequencyHz }: Detection, ownTonesHz: readonly number[]): boolean {
  const toleranceHz = getToleranceHz(kind, frequencyHz);
  const isFundamental = ownTonesHz.some((hz) => Math.abs(hz - frequencyHz) <= toleranceHz);
  return isFundamental || findHarmonic(frequencyHz, ownTonesHz) !== null;
}

/** A tone that has just ended or become impure is still a peak of the long-term average. */
function isResidueOfTone(entry: Entry, detection: Detection, timeSeconds: number): boolean {
  return (
    detection.kind === 'mode' &&
    entry.latestDetection.kind === 'tone' &&
    timeSeconds - entry.detectedAtSeconds < TONE_RESIDUE_SECONDS
  );
}

function mergeDetection(entry: Entry, detection: Detection, timeSeconds: number): void {
  if (isResidueOfTone(entry, detection, timeSeconds)) return;
  const { resonance } = entry;
  const hasSeparateEvidence = timeSeconds - detection.evidenceSeconds > entry.detectedAtSeconds;
  if (!resonance.isSounding && hasSeparateEvidence) {
    resonance.occurrenceCount++;
    resonance.onsetSeconds = timeSeconds;
    resonance.harmonic = null;
    entry.frequencyWeight = 0;
  }
  // The variance of a frequency estimate is inversely proportional to its height.
  entry.frequencyWeight = WEIGHT_DECAY * entry.frequencyWeight + detection.heightRatio;
  const share = detection.heightRatio / entry.frequencyWeight;
  resonance.frequencyHz += share * (detection.frequencyHz - resonance.frequencyHz);
  resonance.heightDb = Math.max(resonance.heightDb, convertPowerToDb(detection.heightRatio));
  resonance.isSounding = true;
  entry.latestDetection = detection;
  entry.detectedAtSeconds = timeSeconds;
}

/** Merges detections into resonances, each of which keeps its index in the list. */
export class ResonanceList {
  private entries: Entry[] = [];
  private nextId = 1;

  getResonances(): Resonance[] {
    return this.entries.map(({ resonance }) => ({ ...resonance }));
  }

  applyUpdate(update: ListUpdate): void {
    for (const detection of update.detections) {
      const entry = this.findMatchingEntry(detection);
      if (!entry) this.addEntry(detection, update);
      else if (!isOwnTone(detection, update.ownTonesHz)) {
        mergeDetection(entry, detection, update.timeSeconds);
      }
    }
    this.updateSoundingEntries(update);
  }

  endOccurrences(): void {
    for (const { resonance } of this.entries) resonance.isSounding = false;
  }

  clearEntries(): void {
    this.entries = [];
  }

  private findMatchingEntry({ kind, frequencyHz }: Detection): Entry | null {
    let nearestEntry: Entry | null = null;
    let nearestDistanceHz = Infinity;
    for (const entry of this.entries) {
      const distanceHz = Math.abs(entry.resonance.frequencyHz - frequencyHz);
      if (distanceHz > nearestDistanceHz) continue;
      nearestEntry = entry;
      nearestDistanceHz = distanceHz;
    }
    const widerKind = nearestEntry?.latestDetection.kind === 'mode' ? 'mode' : kind;
    return nearestDistanceHz <= getToleranceHz(widerKind, frequencyHz) ? nearestEntry : null;
  }

  /** The end of the list or, when it is full, the entry that has been silent longest; else −1. */
  private findFreeIndex(): number {
    const { entries } = this;
    if (entries.length < MAX_RESONANCE_COUNT) return entries.length;
    const silentEntries = entries.filter(({ resonance }) => !resonance.isSounding);
    silentEntries.sort((first, second) => first.detectedAtSeconds - second.detectedAtSeconds);
    return entries.indexOf(silentEntries[0]);
  }

  private addEntry(detection: Detection, { timeSeconds, epochMs }: ListUpdate): void {
    const index = this.findFreeIndex();
    if (index < 0) return;
    this.entries[index] = {
      resonance: {
        id: this.nextId++,
        frequencyHz: detection.frequencyHz,
        heightDb: convertPowerToDb(detection.heightRatio),
        occurrenceCount: 1,
        isSounding: true,
        onsetSeconds: timeSeconds,
        lastHeardEpochMs: epochMs,
        harmonic: null,
      },
      latestDetection: detection,
      detectedAtSeconds: timeSeconds,
      frequencyWeight: detection.heightRatio,
    };
  }

  /** A resonance that other sound masks is not detected, but stays active while its power lasts. */
  private updateSoundingEntries({ timeSeconds, epochMs, getRecentPower }: ListUpdate): void {
    const soundingEntries = this.entries.filter(({ resonance }) => resonance.isSounding);
    const frequenciesHz = soundingEntries.map(({ resonance }) => resonance.frequencyHz);
    for (const { resonance, latestDetection, detectedAtSeconds } of soundingEntries) {
      const { kind, frequencyHz, releasePower } = latestDetection;
      const isHeld = kind === 'mode' && timeSeconds - detectedAtSeconds < MODE_HOLD_SECONDS;
      resonance.isSounding = isHeld || getRecentPower(frequencyHz) >= releasePower;
      resonance.lastHeardEpochMs = epochMs;
      resonance.harmonic ??= findHarmonic(resonance.frequencyHz, frequenciesHz);
    }
  }
}
