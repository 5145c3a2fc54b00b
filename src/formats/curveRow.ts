import { parse } from 'papaparse';

export type DecimalMark = '.' | ',';

export interface RowCells {
  frequency: string;
  level: string;
  hasPhase: boolean;
  hasAdjacentTabs: boolean;
  /** True for a row such as `20,1,5`, where a delimiter could be a decimal comma. */
  hasAmbiguousComma: boolean;
}

/** In order of precedence: a bare comma delimits only when nothing else does. */
const DELIMITERS = ['\t', ';', '|', ', ', ' ', ','];
const PLAIN_NUMBER = /^[-+]?(\d+(\.\d*|,\d+)?|[.,]\d+)(e[-+]?0*\d{1,2})?$/i;
/** `20,5;` is 20.5 Hz with an empty level, not 5 dB at 20 Hz. */
const SINGLE_DECIMAL_CELL = /^(\d+,\d+;+|"\d+,\d+"[,;]*)$/;
/** Numbers with thousands separators, by their decimal mark. */
const GROUPED_NUMBERS = {
  '.': /^[1-9]\d{0,2}([,'’\s]\d{3})+(\.\d+)?$/,
  ',': /^[1-9]\d{0,2}([.'’\s]\d{3})+(,\d+)?$/,
};

/** Replaces typographic minus signs, and the full-width digits of East Asian keyboards. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(/[−–]/g, '-')
    .replace(/[\uff01-\uff5e]+/g, (match) => match.normalize('NFKC'));
}

/** Parses a number that has either decimal mark and no thousands separator. */
export function parsePlainNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

function parseGroupedNumber(text: string, decimalMark: DecimalMark): number {
  return parsePlainNumber(text.replace(decimalMark === '.' ? /[^\d.]/g : /[^\d,]/g, ''));
}

function isFrequencyCell(text: string): boolean {
  return (
    PLAIN_NUMBER.test(text) || GROUPED_NUMBERS['.'].test(text) || GROUPED_NUMBERS[','].test(text)
  );
}

/** `decimalMark` affects only cells such as `1.250` and `1,250`, which are valid either way. */
export function parseFrequency(text: string, decimalMark: DecimalMark): number {
  if (GROUPED_NUMBERS[decimalMark].test(text)) return parseGroupedNumber(text, decimalMark);
  if (PLAIN_NUMBER.test(text)) return parsePlainNumber(text);
  return parseGroupedNumber(text, decimalMark === '.' ? ',' : '.');
}

/** The trimmed, unquoted cells, from the first one that is not empty. */
function splitCells(line: string, delimiter: string): string[] {
  const text = delimiter === ' ' ? line.replace(/\s+/g, ' ') : line;
  // Setting up the CSV parser costs more than the rest of a row, and only quotes need it.
  const rawCells = text.includes('"')
    ? parse<string[]>(text, { delimiter, newline: '\n' }).data[0]
    : text.split(delimiter);
  const cells = rawCells.map((cell) => cell.trim());
  return cells.slice(cells.findIndex(Boolean));
}

/** Null unless `line` starts with two numbers. */
export function splitRow(line: string): RowCells | null {
  if (SINGLE_DECIMAL_CELL.test(line)) return null;
  // A spreadsheet that has read a whole line into one cell saves the line in quotes.
  const text = line.replace(/^"([^"]*)"[,;]*$/, '$1').replace(/[,;]$/, '');
  for (const delimiter of DELIMITERS) {
    if (delimiter !== ' ' && !text.includes(delimiter)) continue;
    const [frequency = '', level = '', phase = '', fourth = ''] = splitCells(text, delimiter);
    if (!isFrequencyCell(frequency) || !PLAIN_NUMBER.test(level)) continue;
    const hasPhase = PLAIN_NUMBER.test(phase);
    const hasFurtherDigits = hasPhase && (Number(phase) !== 0 || PLAIN_NUMBER.test(fourth));
    const hasAmbiguousComma = delimiter === ',' && hasFurtherDigits && !text.includes('"');
    return {
      frequency,
      level,
      hasPhase,
      hasAmbiguousComma,
      hasAdjacentTabs: text.includes('\t\t'),
    };
  }
  return null;
}
