import type { AxisTransform, PlotTransform } from '../../render/axis';
import type { Point, Rect } from '../../render/geometry';

/** Movement along an axis below which a touch leaves that axis alone. */
export const TOUCH_SLOP = 10;
/** Fingers that are closer than this along an axis do not zoom it. */
const MIN_PINCH_DISTANCE = 40;

export interface Touch extends Point {
  id: number;
}

/** Position inside `area` as fractions of the axes, with y upward. */
export function getAreaFractions(area: Rect, point: Point): Point {
  return { x: (point.x - area.x) / area.width, y: 1 - (point.y - area.y) / area.height };
}

function getCenter(touches: readonly Touch[]): Point {
  const last = touches[touches.length - 1];
  return { x: (touches[0].x + last.x) / 2, y: (touches[0].y + last.y) / 2 };
}

function getPinchDistance(touches: readonly Touch[], axis: keyof Point): number {
  return Math.max(
    MIN_PINCH_DISTANCE,
    Math.abs(touches[0][axis] - touches[touches.length - 1][axis]),
  );
}

/** Turns one or two moving fingers into a pan and an independent zoom for each axis. */
export class TouchTracker {
  private startTouches: readonly Touch[] = [];
  private previousTouches: readonly Touch[] = [];
  private isAxisMoving = { x: false, y: false };

  get hasMoved(): boolean {
    return this.isAxisMoving.x || this.isAxisMoving.y;
  }

  /** Call when a finger goes down. */
  startTracking(allTouches: readonly Touch[]): void {
    if (allTouches.length === 1) this.isAxisMoving = { x: false, y: false };
    this.startTouches = this.previousTouches = selectTouches(allTouches);
  }

  /** The transform since the previous call, or null when there is none. */
  trackMovement(allTouches: readonly Touch[], area: Rect): PlotTransform | null {
    const previous = this.previousTouches;
    const current = selectTouches(allTouches);
    this.previousTouches = current;
    const hasSameFingers =
      current.length === previous.length &&
      current.every(({ id }, index) => id === previous[index].id);
    if (!hasSameFingers) this.startTouches = current;
    if (!hasSameFingers || current.length === 0) return null;

    const from = getAreaFractions(area, getCenter(previous));
    const to = getAreaFractions(area, getCenter(current));
    const trackAxis = (axis: keyof Point): AxisTransform => {
      this.isAxisMoving[axis] ||= current.some(
        (touch, index) => Math.abs(touch[axis] - this.startTouches[index][axis]) > TOUCH_SLOP,
      );
      if (!this.isAxisMoving[axis]) return { from: 0, to: 0, zoom: 1 };
      return {
        from: from[axis],
        to: to[axis],
        zoom: getPinchDistance(current, axis) / getPinchDistance(previous, axis),
      };
    };
    const transform = { x: trackAxis('x'), y: trackAxis('y') };
    return this.hasMoved ? transform : null;
  }
}

function selectTouches(allTouches: readonly Touch[]): Touch[] {
  return [...allTouches].sort((first, second) => first.id - second.id).slice(0, 2);
}
