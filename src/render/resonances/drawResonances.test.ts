import { expect, test } from 'vitest';

import { loadNodeGraphics } from '../../../test/stand-ins/nodeGraphics';
import { renderPixels } from '../../../test/support/pixels';
import { getPlotArea } from '../scene';
import { drawResonances } from './drawResonances';

const graphics = await loadNodeGraphics();
const SIZE = { width: 340, height: 230 };
const area = getPlotArea({ x: 0, y: 0, ...SIZE });

/** The columns that are amber at 55% of the plot's height, on an axis from 20 Hz to 20 kHz. */
function findMarkerColumns(frequencyHz) {
  const scene = {
    frequencyAxis: { scale: 'log', min: 20, max: 20000 },
    levelAxis: { scale: 'lin', min: -100, max: 0 },
    bands: null,
    traces: [],
    cursorHz: null,
    markers: [{ frequencyHz, isSounding: true }],
  };
  const getPixel = renderPixels(graphics, SIZE, (painter, bounds) =>
    drawResonances(painter, bounds, scene),
  );
  return Array.from({ length: SIZE.width }, (_, x) => x).filter((x) => {
    const [red, , blue] = getPixel(x, area.y + 0.55 * area.height);
    return red > blue + 50;
  });
}

test('a marker is drawn at its frequency', () => {
  const expectedX = area.x + (2 / 3) * area.width;
  expect(findMarkerColumns(2000)).toEqual([expectedX - 1, expectedX]);
});

test('a marker outside the view is not drawn over the level axis', () => {
  expect(findMarkerColumns(15)).toEqual([]);
});
