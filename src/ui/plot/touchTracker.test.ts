import { expect, test } from 'vitest';

import { TouchTracker } from './touchTracker';

const AREA = { x: 0, y: 0, width: 400, height: 400 };

function trackGesture(startPoints, endPoints) {
  const createTouches = (points) => points.map(([x, y], id) => ({ id, x, y }));
  const tracker = new TouchTracker();
  tracker.startTracking(createTouches(startPoints));
  return tracker.trackMovement(createTouches(endPoints), AREA);
}

test('a horizontal pinch zooms only the horizontal axis', () => {
  const { x, y } = trackGesture(
    [
      [150, 200],
      [250, 205],
    ],
    [
      [100, 198],
      [300, 209],
    ],
  );
  expect([x.zoom, y.zoom]).toEqual([2, 1]);
});

test('a vertical pinch zooms only the vertical axis', () => {
  const { x, y } = trackGesture(
    [
      [200, 100],
      [205, 300],
    ],
    [
      [202, 150],
      [200, 250],
    ],
  );
  expect([x.zoom, y.zoom]).toEqual([1, 0.5]);
});

test('a drag keeps the touched value under the finger', () => {
  expect(trackGesture([[100, 300]], [[200, 100]])).toEqual({
    x: { from: 0.25, to: 0.5, zoom: 1 },
    y: { from: 0.25, to: 0.75, zoom: 1 },
  });
});

test('the jitter of a tap moves nothing', () => {
  expect(trackGesture([[100, 100]], [[104, 97]])).toBeNull();
});
