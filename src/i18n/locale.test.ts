import { expect, test } from 'vitest';

import { getCatalogue } from './catalogue';
import { createLocale } from './locale';
import { parseTypedNumber } from './parseNumber';

function listPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{\w+}}/g) ?? []).sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, listPlaceholders(child)]),
  );
}

test.each(['de', 'fr', 'ko', 'pt'])(
  'the %s catalogue has the placeholders of the English one',
  (language) => {
    expect(listPlaceholders(getCatalogue(language))).toEqual(listPlaceholders(getCatalogue('en')));
  },
);

test.each([
  [['pt-BR'], 'pt'],
  [['it-IT', 'fr-CH'], 'fr'],
  [['ja-JP'], 'en'],
])('the system languages %j select %s', (languageTags, expected) => {
  expect(createLocale('system', languageTags).language).toBe(expected);
});

test.each([
  ['de', -20.04, '−20,0'],
  ['en', 12345.67, '12345.7'],
  ['en', -0.04, '0.0'],
])('in %s, %f is formatted as %s', (language, value, expected) => {
  expect(createLocale(language).formatNumber(value, 1)).toBe(expected);
});

test.each([
  ['−0,66', -0.66],
  [' -.5 ', -0.5],
  ['+94', 94],
  ['', null],
  ['1,000.5', null],
  ['1e3', null],
])('the typed text "%s" is parsed as %s', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});
