import { expect, test } from 'vitest';

import { FramePacer } from './framePacer';

const DURATION_SECONDS = 20;

/** Blocks of 512 samples arrive `burstSize` at a time, and each frame takes `drawingMs`. */
function measureFrameRate({ burstSize, drawingMs }) {
  const blockMs = 512 / 48;
  const pacer = new FramePacer();
  let nowMs = 0;
  let frameCount = 0;
  for (let blockCount = 1; blockCount * blockMs <= 1000 * DURATION_SECONDS; blockCount++) {
    const clipSeconds = (blockCount * blockMs) / 1000;
    nowMs = Math.max(nowMs, Math.ceil(blockCount / burstSize) * burstSize * blockMs);
    if (!pacer.isFrameDue(clipSeconds, nowMs)) continue;
    pacer.reportFrame(clipSeconds, nowMs, nowMs + drawingMs);
    nowMs += drawingMs;
    frameCount++;
  }
  return frameCount / DURATION_SECONDS;
}

test.each([1, 2, 8])('blocks that arrive %i at a time give 20 frames a second', (burstSize) => {
  expect(measureFrameRate({ burstSize, drawingMs: 15 })).toBeWithin(20, 0.1);
});

test('frames of 100 ms take half of the thread', () => {
  expect(measureFrameRate({ burstSize: 2, drawingMs: 100 })).toBeWithin(5, 0.11);
});

test('a backlog of 2 s gives at most 5 frames', () => {
  expect(measureFrameRate({ burstSize: 188, drawingMs: 15 })).toBeLessThanOrEqual(5 / 2);
});
