import { expect, test } from 'vitest';

import { createFileName } from './fileName';

test.each([
  ['Before EQ', 'Before-EQ_2027-01-08_14-02-33.csv'],
  ['../a:b', 'a-b_2027-01-08_14-02-33.csv'],
  ['Tür 왼쪽\u202e', 'Tür-왼쪽_2027-01-08_14-02-33.csv'],
  ['Tu\u0308r', 'T\u00fcr_2027-01-08_14-02-33.csv'],
  ['...', '2027-01-08_14-02-33.csv'],
])('the subject "%s" gives %s', (subject, expected) => {
  expect(createFileName(subject, new Date(2027, 0, 8, 14, 2, 33), 'csv')).toBe(expected);
});
