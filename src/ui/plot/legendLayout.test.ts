import { expect, test } from 'vitest';

import { countFittingLabels, MIN_LONG_ENTRY_WIDTH } from './legendLayout';

const LONG_LABELS = Array(3).fill('Driver seat, windows closed');

test('long labels all fit when each has its minimum width', () => {
  expect(countFittingLabels(LONG_LABELS, 3 * MIN_LONG_ENTRY_WIDTH)).toBe(3);
});

test('an overflowing legend keeps 44 points free for its button', () => {
  expect(countFittingLabels(LONG_LABELS, 2 * MIN_LONG_ENTRY_WIDTH + 44)).toBe(2);
  expect(countFittingLabels(LONG_LABELS, 2 * MIN_LONG_ENTRY_WIDTH + 43)).toBe(1);
});
