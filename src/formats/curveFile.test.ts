import fc from 'fast-check';
import { expect, test } from 'vitest';

import { completeTask } from '../dsp/slicedTask';
import { parseCurveFile } from './curveFile';
import { FileFormatError } from './fileProblem';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const parseContents = (contents) => completeTask(parseCurveFile(Buffer.from(contents)));
const parsePoints = (contents) => parseContents(contents).rows.map(({ hz, db }) => [hz, db]);

test.each([
  ['aligned columns', '   31.5    -1.5\n 1250\t\t 2'],
  ['a comma and a space', '31.5, -1.5, 10\n1250, 2, 20'],
  ['decimal commas before a comma and a space', '31,5, -1,5\n1250, 2'],
  ['a phase after bare commas', '31.5,-1.5,10\n1250,2,20'],
  ['empty outer columns', ';31,5;-1,5;;\n;1250;2;;'],
  ['whole lines in quotes', '"31.5\t-1.5"\n"1250\t2"'],
  ['exponents and typographic signs', '3.15E+01 −1.5\n1.25e3 +2'],
  ['full-width digits', '３１．５ －１．５\n1250 2'],
  ['commas as thousands separators', '31.5,-1.5\n"1,250",2'],
  ['dots as thousands separators', '31,5;-1,5\n1.250;2'],
  ['spaces as thousands separators', '31,5;-1,5\n1\u202f250,0;2'],
  ['apostrophes as thousands separators', "31.5;-1.5\n1'250.0;2"],
  ['rows that are commented out', '*20 9\n;25\t9\n31.5 -1.5 ; bass\n# 40 9\n1250 2'],
  ['titles that start with a number', '90 degrees\n1000Hz -36\n2024-01-02\n31.5 -1.5\n1250 2'],
])('reads %s', (_, text) => {
  expect(parsePoints(text)).toEqual([
    [31.5, -1.5],
    [1250, 2],
  ]);
});

test.each([['10.054 0.5'], ['10,054;0,5']])('reads three decimals in "%s" as decimals', (text) => {
  expect(parsePoints(text)).toEqual([[10.054, 0.5]]);
});

test('returns the line numbers and the metadata', () => {
  expect(parseContents('Title\r\n\r\n20 1 45\r\nEnd')).toEqual({
    rows: [{ hz: 20, db: 1, lineNumber: 3 }],
    metadataLines: ['Title', 'End'],
    hasPhaseColumn: true,
  });
});

test.each([
  ['a photo', [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10], { cause: 'notText' }],
  ['a web page', '<!DOCTYPE html>\n<pre>\n20 1', { cause: 'markup' }],
  ['more than 2 MB', ' '.repeat(2 * 1024 * 1024 + 1), { cause: 'tooLarge' }],
  ['decimal commas between commas', 'Hz,dB\n20,-1,5', { cause: 'ambiguousComma', lineNumber: 2 }],
  [
    'a separator with two meanings',
    '500 1\n1.000 2',
    { cause: 'ambiguousGrouping', lineNumber: 2 },
  ],
  ['an empty level column', '20,5;\n50,0;', { cause: 'malformedRow', lineNumber: 1 }],
  ['an empty level before a phase', '20\t1\t9\n50\t\t8', { cause: 'malformedRow', lineNumber: 2 }],
  ['a frequency with a suffix', '500 1\n1k 2', { cause: 'malformedRow', lineNumber: 2 }],
  ['a level in parentheses', '20\t(1.5)\n50\t1', { cause: 'malformedRow', lineNumber: 1 }],
])('refuses %s', (_, contents, problem) => {
  expect(() => parseContents(contents)).toThrow(new FileFormatError(problem));
});

test('every delimiter, decimal mark, quoting, line end and encoding gives the same points', () => {
  const point = fc.tuple(
    fc.integer({ min: 1000, max: 30_000_000 }).map((value) => value / 1000),
    fc.integer({ min: -40_000, max: 140_000 }).map((value) => value / 1000),
  );
  const style = fc.record({
    delimiter: fc.constantFrom('\t', ' ', '   ', ',', ', ', ';'),
    decimalMark: fc.constantFrom('.', ','),
    isQuoted: fc.boolean(),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    encoding: fc.constantFrom('utf8', 'utf16le'),
  });
  const property = fc.property(fc.array(point), style, (points, options) => {
    const { delimiter, decimalMark, isQuoted, lineEnd, encoding } = options;
    const quote = isQuoted || delimiter === decimalMark ? '"' : '';
    const formatCell = (value) => quote + value.toFixed(3).replace('.', decimalMark) + quote;
    const text = points.map((cells) => cells.map(formatCell).join(delimiter)).join(lineEnd);
    expect(parsePoints(Buffer.from(`\ufeff${text}`, encoding))).toEqual(points);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('arbitrary input gives numbers or a FileFormatError', () => {
  const numericText = fc.string({
    unit: fc.constantFrom(...'0123456789.,;-e" \t\n'),
    size: 'medium',
  });
  const property = fc.property(fc.oneof(fc.uint8Array(), numericText), (contents) => {
    try {
      return parsePoints(contents).flat().every(Number.isFinite);
    } catch (error) {
      return error instanceof FileFormatError;
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
