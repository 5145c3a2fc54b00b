import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import type { SlicedTask } from '../dsp/slicedTask';
import type { ResponsePoint } from '../measurement/responsePoints';
import {
  normalizeCharacters,
  parseFrequency,
  parsePlainNumber,
  splitRow,
  type DecimalMark,
  type RowCells,
} from './curveRow';
import { FileFormatError } from './fileProblem';

const MAX_FILE_BYTES = 2 * 1024 * 1024;
const PREFIX_BYTES = 1024;
/** Lines, rows or points between two yields of a task. */
export const ITEMS_PER_SLICE = 32;
/** Only this many characters of a line are examined, which bounds the duration of a slice. */
const MAX_LINE_LENGTH = 300;
/** Control characters, except whitespace and the end-of-file mark of DOS. */
const BINARY_CHARACTER = /[\x00-\x08\x0e-\x19]/;
const MARKUP_START = /^\s*<(!doctype|!--|html|head|body|\?xml|svg)/i;
/** Starts like two numbers, as `1k 0.5` and `100 (0.5)` do. */
const ROW_LIKE_START = /^"?\d+([.,]\d+)?(\s?k|\s?k?Hz)?["\s,;]+[-+(]*\.?\d/i;

export interface CurveRow extends ResponsePoint {
  lineNumber: number;
}

export interface CurveFile {
  /** In file order. Neither their order nor their range has been validated. */
  rows: CurveRow[];
  /** The other lines that are not blank. */
  metadataLines: string[];
  hasPhaseColumn: boolean;
}

interface SplitFile {
  textRows: { cells: RowCells; lineNumber: number }[];
  metadataLines: string[];
  /** The decimal marks of the cells that have only one interpretation. */
  decimalMarks: Set<DecimalMark>;
}

/** Throws a FileFormatError above the size limit. Call it before reading a file's bytes. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) throw new FileFormatError({ cause: 'tooLarge' });
}

function assertPlainText(text: string): void {
  if (BINARY_CHARACTER.test(text)) throw new FileFormatError({ cause: 'notText' });
  if (MARKUP_START.test(text)) throw new FileFormatError({ cause: 'markup' });
}

function addDecimalMarks(marks: Set<DecimalMark>, { frequency, level }: RowCells): void {
  const isFrequencyCertain = parseFrequency(frequency, '.') === parseFrequency(frequency, ',');
  for (const cell of isFrequencyCertain ? [frequency, level] : [level]) {
    const dotIndex = cell.lastIndexOf('.');
    const commaIndex = cell.lastIndexOf(',');
    if (dotIndex !== commaIndex) marks.add(dotIndex > commaIndex ? '.' : ',');
  }
}

/** Skipping a malformed row would change the curve. Above the data, a line with letters is a title. */
function isMalformedRow(line: string, isBelowData: boolean): boolean {
  return ROW_LIKE_START.test(line) && (isBelowData || !/[a-z]/i.test(line));
}

function* splitFile(text: string): SlicedTask<SplitFile> {
  const file: SplitFile = { textRows: [], metadataLines: [], decimalMarks: new Set() };
  // Two carriage returns come from CRLF text that was written in Windows text mode.
  const lineEnd = /\r{0,2}\n|\r/g;
  for (let offset = 0, lineNumber = 1; offset < text.length; lineNumber++) {
    if (lineNumber % ITEMS_PER_SLICE === 1) yield offset / text.length;
    const match = lineEnd.exec(text);
    const endOffset = Math.min(match?.index ?? text.length, offset + MAX_LINE_LENGTH);
    const line = normalizeCharacters(text.slice(offset, endOffset).trim());
    offset = match ? lineEnd.lastIndex : text.length;
    if (line === '') continue;
    assertPlainText(line);

    const cells = splitRow(line);
    if (cells) {
      file.textRows.push({ cells, lineNumber });
      addDecimalMarks(file.decimalMarks, cells);
    } else if (isMalformedRow(line, file.textRows.length > 0)) {
      throw new FileFormatError({ cause: 'malformedRow', lineNumber });
    } else {
      file.metadataLines.push(line);
    }
  }
  return file;
}

/** Reads rows of "Hz dB [phase]". Throws a FileFormatError where a value would be a guess. */
export function* parseCurveFile(bytes: Uint8Array): SlicedTask<CurveFile> {
  assertFileSize(bytes.length);
  // The start alone refuses a photo, without the cost of decoding all of it.
  assertPlainText(legacyHookDecode(bytes.subarray(0, PREFIX_BYTES)));
  const text = legacyHookDecode(bytes);
  const { textRows, metadataLines, decimalMarks } = yield* splitFile(text);

  const rows: CurveRow[] = [];
  let hasPhaseColumn = false;
  for (const { cells, lineNumber } of textRows) {
    if (rows.length % ITEMS_PER_SLICE === 0) yield 1;
    if (cells.hasAmbiguousComma && decimalMarks.size === 0) {
      throw new FileFormatError({ cause: 'ambiguousComma', lineNumber });
    }
    // Whitespace hides an empty level cell, whose phase would then be read as the level.
    if (hasPhaseColumn && !cells.hasPhase && cells.hasAdjacentTabs) {
      throw new FileFormatError({ cause: 'malformedRow', lineNumber });
    }
    const hzWithDot = parseFrequency(cells.frequency, '.');
    const hzWithComma = parseFrequency(cells.frequency, ',');
    if (hzWithDot !== hzWithComma && decimalMarks.size !== 1) {
      throw new FileFormatError({ cause: 'ambiguousGrouping', lineNumber });
    }
    const hz = decimalMarks.has(',') ? hzWithComma : hzWithDot;
    rows.push({ hz, db: parsePlainNumber(cells.level), lineNumber });
    hasPhaseColumn ||= cells.hasPhase;
  }
  return { rows, metadataLines, hasPhaseColumn };
}
