import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { clampValue } from '../../dsp/range';
import type { Rect } from '../../render/geometry';
import type { PlotHandlers } from './plotHandlers';
import { getAreaFractions, TOUCH_SLOP, TouchTracker } from './touchTracker';

const DOUBLE_TAP_DELAY_MS = 280;

/** Pinch, drag, tap and double tap. They run on the JS thread, where the stores live. */
export function createPlotGesture(area: Rect, handlers: PlotHandlers): ComposedGesture {
  const tracker = new TouchTracker();
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onTouchesDown(({ allTouches }) => tracker.startTracking(allTouches))
    .onTouchesMove(({ allTouches }) => {
      const transform = tracker.trackMovement(allTouches, area);
      if (transform) handlers.onTransform(transform);
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(3 * TOUCH_SLOP)
    .onStart(() => {
      if (!tracker.hasMoved) handlers.onDoubleTap?.();
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onStart((point) => {
      const { x, y } = getAreaFractions(area, point);
      if (!tracker.hasMoved) handlers.onTap?.({ x: clampValue(x, 0, 1), y: clampValue(y, 0, 1) });
    });
  return Gesture.Simultaneous(drag, Gesture.Exclusive(doubleTap, tap));
}
