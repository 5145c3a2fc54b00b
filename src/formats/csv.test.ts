import { expect, test } from 'vitest';

import { runInSlices } from '../stores/timeSlices';
import { encodeCsv } from './csv';

async function encodeColumn(cells) {
  const table = { columns: ['value'], rowCount: cells.length, getRow: (index) => [cells[index]] };
  return Buffer.from(await runInSlices(encodeCsv(table))).toString();
}

test.each([0, 1, 200, 201, 16385])('%i rows are each written once, in order', async (length) => {
  const cells = Array.from({ length }, (_, index) => String(index));
  expect(await encodeColumn(cells)).toBe(['value', ...cells, ''].join('\r\n'));
});

test.each([
  ['-20.05', '-20.05'],
  ['왼쪽', '왼쪽'],
  ['a,"b"', '"a,""b"""'],
  ['=1+1', `"'=1+1"`],
  ['-1+1', `"'-1+1"`],
])('the cell %s is written as %s', async (cell, expected) => {
  expect(await encodeColumn([cell])).toBe(`value\r\n${expected}\r\n`);
});
