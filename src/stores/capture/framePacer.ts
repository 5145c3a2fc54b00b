import { CLIP_FRAMES_PER_SECOND } from './clipLimits';

/** The share of the JavaScript thread that video frames may take. */
const MAX_DRAWING_LOAD = 0.5;
/** Shorter than a frame, so that the rate limit does not act on an input that is on time. */
const MIN_FRAME_INTERVAL_MS = 800 / CLIP_FRAMES_PER_SECOND;
/** An input with large buffers delivers this much audio at once, and still gets every frame. */
const MAX_BURST_MS = 100;

/**
 * Decides when a frame is drawn. Frames are due by the clip's time and rate-limited by the wall
 * clock, so that a backlog of audio or a slow device drops frames instead of samples.
 */
export class FramePacer {
  private nextFrameSeconds = 0;
  private earliestFrameMs = -Infinity;

  isFrameDue(clipSeconds: number, nowMs: number): boolean {
    return clipSeconds >= this.nextFrameSeconds && nowMs >= this.earliestFrameMs;
  }

  /** Reports a frame that occupied the thread from `startMs` to `endMs`. */
  reportFrame(clipSeconds: number, startMs: number, endMs: number): void {
    const frameIndex = Math.round(clipSeconds * CLIP_FRAMES_PER_SECOND);
    const intervalMs = Math.max(MIN_FRAME_INTERVAL_MS, (endMs - startMs) / MAX_DRAWING_LOAD);
    this.nextFrameSeconds = (frameIndex + 1) / CLIP_FRAMES_PER_SECOND;
    this.earliestFrameMs = Math.max(this.earliestFrameMs, startMs - MAX_BURST_MS) + intervalMs;
  }
}
