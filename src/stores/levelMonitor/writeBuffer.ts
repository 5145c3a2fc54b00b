import { TaskQueue } from '../../platform/taskQueue';

const FLUSH_DELAY_MS = 5000;

/** Delays writes by FLUSH_DELAY_MS at most, and retries a failed one until it succeeds. */
export class WriteBuffer {
  private readonly onFailure: (error: unknown) => void;
  private readonly queue = new TaskQueue();
  private readonly pendingWrites = new Map<string, () => Promise<void>>();
  private isFlushScheduled = false;
  private isFailing = false;

  /** `onFailure` is called for the first of consecutive failures. */
  constructor(onFailure: (error: unknown) => void) {
    this.onFailure = onFailure;
  }

  /** Replaces any pending write of `key`. */
  scheduleWrite(key: string, write: () => Promise<void>): void {
    this.pendingWrites.set(key, write);
    this.scheduleFlush();
  }

  /** Resolves once no write of `key` is pending or in progress. */
  cancelWrite(key: string): Promise<void> {
    return this.queue.enqueueTask(async () => void this.pendingWrites.delete(key));
  }

  /** Never rejects. */
  flushWrites(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      try {
        for (const [key, write] of [...this.pendingWrites]) {
          await write();
          if (this.pendingWrites.get(key) === write) this.pendingWrites.delete(key);
        }
        this.isFailing = false;
      } catch (error) {
        if (!this.isFailing) this.onFailure(error);
        this.isFailing = true;
        this.scheduleFlush();
      }
    });
  }

  private scheduleFlush(): void {
    if (this.isFlushScheduled) return;
    this.isFlushScheduled = true;
    setTimeout(() => {
      this.isFlushScheduled = false;
      void this.flushWrites();
    }, FLUSH_DELAY_MS);
  }
}
