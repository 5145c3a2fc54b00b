import { HISTORY_SECONDS, LevelHistory } from '../../measurement/levelMonitor/levelHistory';
import {
  getConditionsKey,
  type LevelConditions,
  type LevelRow,
} from '../../measurement/levelMonitor/levelRow';
import { LogClock } from '../../measurement/levelMonitor/logClock';
import { RowRecorder } from '../../measurement/levelMonitor/rowRecorder';
import { getLogStartTimeMs, type LogChunk } from '../../storage/levelLogFormat';
import type { LogIndex, LogStorage } from './logStorage';

/** Bounds the cost of a save, which rewrites the newest chunk. */
const MAX_CHUNK_ROWS = 300;

interface ActiveLogOptions {
  storage: Pick<LogStorage, 'saveChunk'>;
  index: LogIndex;
  /** The last stored row of a log that is continued. */
  lastRow?: LevelRow;
  conditions: LevelConditions;
}

/** The log that is being recorded. It passes each row to a history and to the newest chunk. */
export class ActiveLog {
  readonly id: string;
  readonly recorder: RowRecorder;
  private readonly storage: ActiveLogOptions['storage'];
  private readonly clock: LogClock;
  private readonly historiesByConditions = new Map<string, LevelHistory>();
  private conditions: LevelConditions;
  private chunkNumber: number;
  private chunkRows: LevelRow[] = [];
  private totalMeasuredMs = 0;
  /** The second after that of the newest row. */
  private rowsEndSecond: number;

  constructor({ storage, index, lastRow, conditions }: ActiveLogOptions) {
    this.id = index.id;
    this.storage = storage;
    this.conditions = conditions;
    // A stored chunk is never rewritten: it may be damaged or from a newer version.
    this.chunkNumber = Math.max(0, ...index.chunkNumbers);
    this.clock = lastRow ? createClockAfter(lastRow) : new LogClock(0, getLogStartTimeMs(index.id));
    this.rowsEndSecond = this.clock.second;
    this.clock.synchronize();
    this.recorder = new RowRecorder(this.clock, (row) => this.appendRow(row));
  }

  /** The exclusive end of the rolling window. */
  get endSecond(): number {
    return Math.max(this.clock.second, this.rowsEndSecond);
  }

  /** True after a pause that is longer than the history. */
  get isExpired(): boolean {
    return this.clock.second - this.rowsEndSecond > HISTORY_SECONDS;
  }

  findHistory(conditions: LevelConditions): LevelHistory | undefined {
    return this.historiesByConditions.get(getConditionsKey(conditions));
  }

  /** Completes the current row and chunk under the previous conditions. */
  setConditions(conditions: LevelConditions): void {
    if (getConditionsKey(conditions) === getConditionsKey(this.conditions)) return;
    this.recorder.finishRow();
    this.finishChunk();
    this.conditions = conditions;
  }

  /** Adds a stored chunk to the histories. Call it in the chunks' order, before recording. */
  restoreChunk({ conditions, rows, totalMeasuredMs }: LogChunk): void {
    const history = this.openHistory(conditions);
    for (const row of rows) history.addRow(row);
    this.totalMeasuredMs = totalMeasuredMs;
  }

  private openHistory(conditions: LevelConditions): LevelHistory {
    const history = this.findHistory(conditions) ?? new LevelHistory(conditions.sensitivityDb);
    this.historiesByConditions.set(getConditionsKey(conditions), history);
    return history;
  }

  private appendRow(row: LevelRow): void {
    const [second, , measuredMs] = row;
    const isAfterGap = second > this.rowsEndSecond;
    if (isAfterGap || this.chunkRows.length === 0) this.startChunk(second);
    this.openHistory(this.conditions).addRow(row);
    this.rowsEndSecond = second + 1;
    this.totalMeasuredMs += measuredMs;
    this.chunkRows = [...this.chunkRows, row];
    const { conditions, totalMeasuredMs, chunkRows: rows } = this;
    this.storage.saveChunk(this.id, this.chunkNumber, { conditions, totalMeasuredMs, rows });
    if (rows.length === MAX_CHUNK_ROWS) this.finishChunk();
  }

  /**
   * Numbers the chunk by its `firstSecond`. A counter would overwrite the chunks that another
   * browser tab has added to the log during a gap.
   */
  private startChunk(firstSecond: number): void {
    this.chunkNumber = Math.max(this.chunkNumber, firstSecond) + 1;
    this.chunkRows = [];
  }

  private finishChunk(): void {
    this.chunkRows = [];
  }
}

function createClockAfter([second, timeMs]: LevelRow): LogClock {
  return new LogClock(second + 1, timeMs + 1000);
}
