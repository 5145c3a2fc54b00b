import type { KeyboardEvent, WheelEvent } from 'react';

import type { AxisTransform, PlotTransform } from '../../render/axis';
import type { Rect } from '../../render/geometry';
import type { PlotHandlers } from './plotHandlers';
import { getAreaFractions } from './touchTracker';

const ZOOM_PER_WHEEL_PIXEL = 0.002;
const UNCHANGED: AxisTransform = { from: 0.5, to: 0.5, zoom: 1 };
const KEY_TRANSFORMS: Partial<Record<string, PlotTransform>> = {
  ArrowLeft: { x: { ...UNCHANGED, to: 0.6 }, y: UNCHANGED },
  ArrowRight: { x: { ...UNCHANGED, to: 0.4 }, y: UNCHANGED },
  ArrowUp: { x: UNCHANGED, y: { ...UNCHANGED, to: 0.4 } },
  ArrowDown: { x: UNCHANGED, y: { ...UNCHANGED, to: 0.6 } },
  '+': { x: { ...UNCHANGED, zoom: 1.5 }, y: UNCHANGED },
  '-': { x: { ...UNCHANGED, zoom: 1 / 1.5 }, y: UNCHANGED },
  PageUp: { x: UNCHANGED, y: { ...UNCHANGED, zoom: 1.5 } },
  PageDown: { x: UNCHANGED, y: { ...UNCHANGED, zoom: 1 / 1.5 } },
};

interface DesktopInputProps {
  onWheel(event: WheelEvent): void;
  onKeyDown(event: KeyboardEvent): void;
}

/** Wheel and keyboard equivalents of the gestures. A phone never sends these events. */
export function createDesktopInputProps(area: Rect, handlers: PlotHandlers): DesktopInputProps {
  return {
    /** Zooms the horizontal axis, or the vertical one with Shift or over its labels. */
    onWheel(event) {
      const { left, top } = event.currentTarget.getBoundingClientRect();
      const { x, y } = getAreaFractions(area, { x: event.clientX - left, y: event.clientY - top });
      const zoom = Math.exp(-ZOOM_PER_WHEEL_PIXEL * (event.deltaY || event.deltaX));
      const isVertical = event.shiftKey || x < 0;
      handlers.onTransform({
        x: isVertical ? UNCHANGED : { from: x, to: x, zoom },
        y: isVertical ? { from: y, to: y, zoom } : UNCHANGED,
      });
    },
    onKeyDown(event) {
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      const transform = KEY_TRANSFORMS[event.key];
      if (transform) handlers.onTransform(transform);
      else if (event.key === 'Enter') handlers.onTap?.({ x: 0.5, y: 0.5 });
      else if (event.key === 'f') handlers.onDoubleTap?.();
      else return;
      event.preventDefault();
    },
  };
}
