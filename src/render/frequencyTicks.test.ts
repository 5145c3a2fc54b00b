import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createBands } from '../measurement/bands/bandGrid';
import { createFrequencyTicks } from './frequencyTicks';

const thirds = createBands('oct3', 'centered', 48000);
const FULL_AXIS = { scale: 'log', min: 17.8, max: 22400 };

function listTicks(options) {
  const ticks = createFrequencyTicks({
    formatLabel: String,
    measureLabel: (label) => 6 * label.length,
    ...options,
  });
  return ticks.sort((first, second) => first.position - second.position);
}

test('labels never collide, at any zoom or width', () => {
  const views = fc.record({
    scale: fc.constantFrom('log', 'lin'),
    min: fc.integer({ min: 18, max: 20000 }),
    ratio: fc.double({ min: 1.06, max: 1200, noNaN: true }),
    width: fc.integer({ min: 200, max: 1800 }),
    bands: fc.constantFrom(null, thirds, createBands('oct6', 'iec', 48000)),
  });
  const property = fc.property(views, ({ scale, min, ratio, width, bands }) => {
    const ticks = listTicks({
      axis: { scale, min, max: Math.min(22400, min * ratio) },
      width,
      bands,
    });
    expect(ticks.length).toBeGreaterThan(0);
    ticks
      .slice(1)
      .forEach((tick, index) => expect(tick.labelStart).toBeGreaterThan(ticks[index].labelEnd));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('every band is labelled once there is room', () => {
  const labels = listTicks({ axis: FULL_AXIS, width: 1200, bands: thirds }).map((tick) =>
    Number(tick.label),
  );
  expect(labels).toEqual(thirds.map((band) => band.nominalHz));
});
