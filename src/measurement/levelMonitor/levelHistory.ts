import { convertDbToPower, convertPowerToDb } from '../../dsp/decibels';
import { applySensitivity, type LevelRow } from './levelRow';

export const WINDOW_MINUTES = [1, 5, 15, 30, 60] as const;
/** The longest chart plus the longest window, which the chart's first column looks back on. */
export const HISTORY_SECONDS = 3 * 3600;

/** A level is null when nothing but digital silence was measured. */
export interface WindowLevels {
  laeqDb: number | null;
  lceqDb: number | null;
  lafMaxDb: number | null;
  lcPeakDb: number | null;
  measuredSeconds: number;
  /** When true, the levels are lower bounds. */
  isClipped: boolean;
}

export const EMPTY_WINDOW_LEVELS: WindowLevels = {
  laeqDb: null,
  lceqDb: null,
  lafMaxDb: null,
  lcPeakDb: null,
  measuredSeconds: 0,
  isClipped: false,
};

/** The LAeq of the measured part of the seconds `[fromSecond, toSecond)`. */
type LaeqReader = (fromSecond: number, toSecond: number) => number | null;

/** A ring buffer of the latest HISTORY_SECONDS of rows that share their conditions. */
export class LevelHistory {
  /** The second of the first row that was added. */
  firstSecond = Infinity;
  private readonly sensitivityDb: number | null;
  /** The second that each slot holds. A slot that holds another second than expected is a gap. */
  private readonly seconds = new Float64Array(HISTORY_SECONDS).fill(-1);
  private readonly durationsMs = new Float32Array(HISTORY_SECONDS);
  private readonly energiesA = new Float32Array(HISTORY_SECONDS);
  private readonly energiesC = new Float32Array(HISTORY_SECONDS);
  private readonly maxPowers = new Float32Array(HISTORY_SECONDS);
  private readonly peakPowers = new Float32Array(HISTORY_SECONDS);
  private readonly clipFlags = new Uint8Array(HISTORY_SECONDS);

  constructor(sensitivityDb: number | null) {
    this.sensitivityDb = sensitivityDb;
  }

  /** Rows arrive in order. Two rows of one second, around a short pause, add up. */
  addRow(row: LevelRow): void {
    const [second, , measuredMs, laeqDbfs, lceqDbfs, lafMaxDbfs, lcPeakDbfs, isClipped] = row;
    const { seconds, durationsMs, energiesA, energiesC, maxPowers, peakPowers, clipFlags } = this;
    const slot = second % HISTORY_SECONDS;
    if (seconds[slot] !== second) {
      seconds[slot] = second;
      for (const values of [durationsMs, energiesA, energiesC, maxPowers, peakPowers, clipFlags]) {
        values[slot] = 0;
      }
    }
    durationsMs[slot] += measuredMs;
    energiesA[slot] += measuredMs * convertDbToPower(laeqDbfs);
    energiesC[slot] += measuredMs * convertDbToPower(lceqDbfs);
    maxPowers[slot] = Math.max(maxPowers[slot], convertDbToPower(lafMaxDbfs));
    peakPowers[slot] = Math.max(peakPowers[slot], convertDbToPower(lcPeakDbfs));
    if (isClipped) clipFlags[slot] = 1;
    this.firstSecond = Math.min(this.firstSecond, second);
  }

  /** The levels of the measured part of the `windowSeconds` before `endSecond`. */
  getWindowLevels(endSecond: number, windowSeconds: number): WindowLevels {
    const { seconds, durationsMs, energiesA, energiesC, maxPowers, peakPowers, clipFlags } = this;
    let measuredMs = 0;
    let energyA = 0;
    let energyC = 0;
    let maxPower = 0;
    let peakPower = 0;
    let isClipped = false;
    for (let second = Math.max(0, endSecond - windowSeconds); second < endSecond; second++) {
      const slot = second % HISTORY_SECONDS;
      if (seconds[slot] !== second) continue;
      measuredMs += durationsMs[slot];
      energyA += energiesA[slot];
      energyC += energiesC[slot];
      if (maxPowers[slot] > maxPower) maxPower = maxPowers[slot];
      if (peakPowers[slot] > peakPower) peakPower = peakPowers[slot];
      if (clipFlags[slot] === 1) isClipped = true;
    }
    if (measuredMs === 0) return EMPTY_WINDOW_LEVELS;
    return {
      laeqDb: this.convertToLevel(energyA / measuredMs),
      lceqDb: this.convertToLevel(energyC / measuredMs),
      lafMaxDb: this.convertToLevel(maxPower),
      lcPeakDb: this.convertToLevel(peakPower),
      measuredSeconds: measuredMs / 1000,
      isClipped,
    };
  }

  /** Reads any range inside `[startSecond, endSecond)` in constant time, from prefix sums. */
  createLaeqReader(startSecond: number, endSecond: number): LaeqReader {
    const { seconds, durationsMs, energiesA } = this;
    const energySums = new Float64Array(endSecond - startSecond + 1);
    const durationSumsMs = new Float64Array(energySums.length);
    let energySum = 0;
    let durationSumMs = 0;
    for (let second = Math.max(0, startSecond); second < endSecond; second++) {
      const slot = second % HISTORY_SECONDS;
      if (seconds[slot] === second) {
        energySum += energiesA[slot];
        durationSumMs += durationsMs[slot];
      }
      energySums[second - startSecond + 1] = energySum;
      durationSumsMs[second - startSecond + 1] = durationSumMs;
    }
    return (fromSecond, toSecond) => {
      const fromIndex = fromSecond - startSecond;
      const toIndex = toSecond - startSecond;
      const measuredMs = durationSumsMs[toIndex] - durationSumsMs[fromIndex];
      if (measuredMs === 0) return null;
      return this.convertToLevel((energySums[toIndex] - energySums[fromIndex]) / measuredMs);
    };
  }

  private convertToLevel(power: number): number | null {
    return applySensitivity(convertPowerToDb(power), this.sensitivityDb);
  }
}
