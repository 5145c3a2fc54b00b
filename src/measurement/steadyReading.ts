import { convertPowerToDb } from '../dsp/decibels';
import type { MeterInterval } from './meter/intervalQueue';
import { MeterTotals } from './meter/meterTotals';
import { PEAK_C_INDEX } from './meter/weightingFilter';
import type { Weighting } from './settings';
import { WEIGHTING_INDEX } from './weighting';

const READING_SECONDS = 3;
const SEGMENT_COUNT = 12;
const MIN_LEVEL_DBFS = -90;
/** Largest spread of the segments' levels. Random pink noise spreads by about 1.2 dB. */
const MAX_SPREAD_DB = { calibrator: 0.5, meter: 2 };
/** A sine has 3 dB. The steady hiss under a calibrator that is switched off has over 10 dB. */
const MAX_TONE_CREST_FACTOR_DB = 5;
/** C is 0.0 dB at both calibrator frequencies, 250 Hz and 1 kHz, and rejects handling rumble. */
const CALIBRATOR_WEIGHTING: Weighting = 'C';

/** The known sound pressure level that a reading is matched to. */
export type KnownLevel =
  | { source: 'calibrator'; levelDb: number }
  | { source: 'meter'; levelDb: number; weighting: Weighting };

export type ReadingFailure = 'clipped' | 'tooQuiet' | 'unsteady' | 'noTone';
export type ReadingResult = { levelDbfs: number } | { failure: ReadingFailure };

/** The mean level of 3 s of meter intervals: after the response correction, before the sensitivity. */
export class SteadyReading {
  private readonly totals = new MeterTotals();
  private readonly segment = new MeterTotals();
  private readonly segmentLevelsDb: number[] = [];
  private readonly source: KnownLevel['source'];
  private readonly weightingIndex: number;
  private readonly segmentSamples: number;
  private peakPower = 0;

  constructor(knownLevel: KnownLevel, sampleRateHz: number) {
    const weighting = knownLevel.source === 'meter' ? knownLevel.weighting : CALIBRATOR_WEIGHTING;
    this.source = knownLevel.source;
    this.weightingIndex = WEIGHTING_INDEX[weighting];
    this.segmentSamples = (READING_SECONDS * sampleRateHz) / SEGMENT_COUNT;
  }

  /** 0 to 1, in steps of one segment. */
  get progress(): number {
    return this.segmentLevelsDb.length / SEGMENT_COUNT;
  }

  /** Null until the reading is complete or has failed. */
  addInterval(interval: MeterInterval): ReadingResult | null {
    if (interval.isClipped) return { failure: 'clipped' };
    this.totals.addInterval(interval);
    this.segment.addInterval(interval);
    this.peakPower = Math.max(this.peakPower, interval.powers[PEAK_C_INDEX]);
    if (this.segment.sampleCount < this.segmentSamples) return null;
    this.segmentLevelsDb.push(convertPowerToDb(this.segment.getMeanPower(this.weightingIndex)));
    this.segment.reset();
    return this.progress < 1 ? null : this.evaluateSegments();
  }

  private evaluateSegments(): ReadingResult {
    const levelDbfs = convertPowerToDb(this.totals.getMeanPower(this.weightingIndex));
    const spreadDb = Math.max(...this.segmentLevelsDb) - Math.min(...this.segmentLevelsDb);
    const isTone = convertPowerToDb(this.peakPower) - levelDbfs <= MAX_TONE_CREST_FACTOR_DB;
    if (levelDbfs < MIN_LEVEL_DBFS) return { failure: 'tooQuiet' };
    if (spreadDb > MAX_SPREAD_DB[this.source]) return { failure: 'unsteady' };
    if (this.source === 'calibrator' && !isTone) return { failure: 'noTone' };
    return { levelDbfs };
  }
}
