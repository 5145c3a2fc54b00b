import { expect, test } from 'vitest';

import { loadNodeGraphics } from '../../../test/stand-ins/nodeGraphics';
import { renderPixels } from '../../../test/support/pixels';
import { EMPTY_READINGS } from '../../measurement/readings';
import { drawExportPicture, PICTURE_SIZES } from './drawExportPicture';

const graphics = await loadNodeGraphics();
const CONTENT = {
  drawing: () => {},
  legend: [],
  readings: EMPTY_READINGS,
  unit: 'dB SPL',
  isEstimated: false,
  isClipped: false,
  weighting: 'Z',
  modeLabel: '1/3 oct',
  inputName: 'UMIK-1',
  date: new Date(2027, 0, 7, 14, 2, 33),
};

function renderPicture(size, changes) {
  return renderPixels(graphics, size, (painter, bounds) =>
    drawExportPicture(painter, bounds, { ...CONTENT, ...changes }),
  );
}

/** The number of pixel columns in which two portrait pictures differ. */
function countChangedColumns(firstChanges, secondChanges) {
  const size = PICTURE_SIZES.portrait;
  const getFirstPixel = renderPicture(size, firstChanges);
  const getSecondPixel = renderPicture(size, secondChanges);
  const changedColumns = new Set();
  for (let x = 0; x < size.width; x++) {
    for (let y = 0; y < size.height; y++) {
      if (getFirstPixel(x, y)[0] !== getSecondPixel(x, y)[0]) changedColumns.add(x);
    }
  }
  return changedColumns.size;
}

test.each([
  [90.1, 90.8],
  [91.4, 98.4],
  [11.4, 111.4],
])('from %d to %d dB, only one digit changes and nothing moves', (firstDb, secondDb) => {
  const changedCount = countChangedColumns(
    { readings: { ...EMPTY_READINGS, levelDb: firstDb } },
    { readings: { ...EMPTY_READINGS, levelDb: secondDb } },
  );
  expect(changedCount).toBeGreaterThan(0);
  // A digit is less than 0.7 em wide, and the level is set in 42 pt.
  expect(changedCount).toBeLessThan(0.7 * 42);
});

test.each([
  { unit: 'dBFS rel.' },
  { isEstimated: true },
  { isClipped: true },
  { weighting: 'A' },
  { modeLabel: 'FFT 1024' },
  { inputName: 'UMIK-2' },
  { date: new Date(2027, 0, 7, 14, 2, 34) },
  { legend: [{ id: 'live', label: 'Live', color: 'accent', style: 'live' }] },
])('the picture shows %j', (changes) => {
  expect(countChangedColumns({}, changes)).toBeGreaterThan(0);
});

test.each(['portrait', 'landscape'])(
  'in %s, 50 legend entries leave 40% of the height to the view',
  (orientation) => {
    const size = PICTURE_SIZES[orientation];
    const legend = Array(50).fill({ label: 'After the first EQ', color: '#FFB347', style: 'line' });
    let viewHeight = 0;
    renderPicture(size, { legend, drawing: (_, bounds) => (viewHeight = bounds.height) });
    expect(viewHeight).toBeGreaterThan(0.4 * size.height);
  },
);
