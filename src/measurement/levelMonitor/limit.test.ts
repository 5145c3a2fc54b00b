import { expect, test } from 'vitest';

import { compareWithLimit } from './limit';

test.each([
  [96.9, false, 'within', 3.1],
  [97, false, 'near', 3],
  [100.04, false, 'near', 0],
  [100.06, false, 'over', -0.1],
  [90, true, 'uncertain', 10],
  [103, true, 'over', -3],
])('%f dB (clipped: %s) against a limit of 100 is "%s"', (laeqDb, isClipped, state, headroomDb) => {
  expect(compareWithLimit({ laeqDb, isClipped }, 100)).toEqual({ state, headroomDb });
});
