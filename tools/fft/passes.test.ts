import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { generateKernelSource, KERNEL_PATH } from './passes';

test('the committed FFT kernel is what the generator writes', () => {
  expect(readFileSync(KERNEL_PATH, 'utf8')).toBe(generateKernelSource());
});
