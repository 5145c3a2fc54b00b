/** Slightly above 30 frames a second, so that a late refresh does not bring the rate below it. */
const MIN_FRAME_INTERVAL_MS = 1000 / 32;

/** Returns a MobX scheduler that runs its task on a display refresh, 32 times a second at most. */
export function createFrameScheduler(): (task: () => void) => void {
  let dueTimeMs = 0;
  return function scheduleTask(task) {
    requestAnimationFrame((timeMs) => {
      if (timeMs < dueTimeMs) return scheduleTask(task);
      // Advancing from the due time keeps the mean rate, although refreshes do not fall on it.
      dueTimeMs = Math.max(dueTimeMs + MIN_FRAME_INTERVAL_MS, timeMs);
      task();
    });
  };
}
