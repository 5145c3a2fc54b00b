import { expect, test } from 'vitest';

import { loadNodeGraphics } from '../../../test/stand-ins/nodeGraphics';
import { renderPixels } from '../../../test/support/pixels';
import { createLocale } from '../../i18n/locale';
import { reduceHistory } from '../../measurement/levelMonitor/historyColumns';
import { LevelHistory } from '../../measurement/levelMonitor/levelHistory';
import { getPlotArea } from '../scene';
import { drawHistory } from './drawHistory';
import { describeHistory } from './scene';

const graphics = await loadNodeGraphics();
const SIZE = { width: 340, height: 330 };
const area = getPlotArea({ x: 0, y: 0, ...SIZE });

/** 200 s at 90 dB, a pause of 200 s and 200 s at 96 dB, on an axis from 80 to 110 dB. */
function createScene() {
  const history = new LevelHistory(120);
  for (let second = 0; second < 200; second++)
    history.addRow([second, 0, 1000, -30, 0, 0, 0, false]);
  for (let second = 400; second < 600; second++)
    history.addRow([second, 0, 1000, -24, 0, 0, 0, false]);
  return { ...reduceHistory(history, 600, 900), limitDb: 100, unit: 'dB SPL' };
}

function readPixel(second, levelDb) {
  const getPixel = renderPixels(graphics, SIZE, (painter, bounds) =>
    drawHistory(painter, bounds, createScene()),
  );
  return getPixel(
    area.x + (area.width * second) / 600,
    area.y + (area.height * (110 - levelDb)) / 30,
  );
}

test('a pause is drawn as a gap', () => {
  const background = readPixel(290, 107);
  expect(readPixel(290, 82)).toEqual(background);
  expect(readPixel(190, 82)).not.toEqual(background);
  expect(readPixel(410, 82)).not.toEqual(background);
});

test('the limit is drawn in the alert color at its level', () => {
  expect(readPixel(8, 100)).toEqual([0xff, 0x5c, 0x5c]);
});

test('the summary names the range of the rolling LAeq, the gaps and the limit', () => {
  // 10·log10((10^9 + 10^9.6) / 2) = 93.96
  expect(describeHistory(createScene(), createLocale('en'))).toBe(
    'Level history of the last 10 min. Rolling LAeq from 90.0 to 94.0 dB SPL, gaps: 1. Limit 100.0 dB.',
  );
});
