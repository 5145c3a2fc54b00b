import { expect, test } from 'vitest';

import { loadNodeGraphics } from '../../test/stand-ins/nodeGraphics';
import { runEngine } from '../../test/support/measure';
import { renderPixels } from '../../test/support/pixels';
import { createSine } from '../../test/support/signals';
import { drawSpectrum } from './drawSpectrum';
import { getPlotArea } from './scene';

const graphics = await loadNodeGraphics();
const SIZE = { width: 320, height: 530 };
const area = getPlotArea({ x: 0, y: 0, ...SIZE });

/** The level at which the topmost accent-colored pixel at `hz` is drawn. */
function findDrawnLevelDb(curve, hz) {
  const scene = {
    frequencyAxis: { scale: 'log', min: 20, max: 20000 },
    levelAxis: { scale: 'lin', min: -100, max: 0 },
    bands: null,
    traces: [{ id: 'live', label: 'Live', color: 'accent', style: 'live', curve }],
    cursorHz: null,
  };
  const getPixel = renderPixels(graphics, SIZE, (painter, bounds) =>
    drawSpectrum(painter, bounds, scene),
  );
  const x = area.x + (area.width * Math.log10(hz / 20)) / 3;
  let y = area.y;
  while (getPixel(x, y)[1] < 120) y++;
  return (-100 * (y - area.y)) / area.height;
}

test('a 10 kHz spike at 32,768 points keeps its height in a 320 pt plot', () => {
  const engine = runEngine(createSine({ hz: 10000 }), {
    mode: 'fft',
    fftSize: 32768,
    window: 'flattop',
  });
  expect(findDrawnLevelDb(engine.getCurve('averaged'), 10000)).toBeWithin(-20, 0.3);
});

test('a bar is drawn at the frequency and level of its tone', () => {
  const engine = runEngine(createSine({ hz: 250, levelDbfs: -12 }));
  expect(findDrawnLevelDb(engine.getCurve('averaged'), 250)).toBeWithin(-12, 0.3);
});
