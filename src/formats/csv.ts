import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import Papa from 'papaparse';

import type { SlicedTask } from '../dsp/slicedTask';

export const CSV_MIME_TYPE = 'text/csv';

const ROWS_PER_SLICE = 200;
const LINE_END = '\r\n';
/** A cell that a spreadsheet would evaluate as a formula. A negative number is not one. */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

export interface CsvTable {
  columns: readonly string[];
  rowCount: number;
  getRow(rowIndex: number): readonly string[];
}

function formatRows(rows: (readonly string[])[]): string {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_PATTERN }) + LINE_END;
}

/** Encodes `table` as comma-separated UTF-8 with a header row. */
export function* encodeCsv({ columns, rowCount, getRow }: CsvTable): SlicedTask<Uint8Array> {
  const parts = [formatRows([columns])];
  for (let startIndex = 0; startIndex < rowCount; startIndex += ROWS_PER_SLICE) {
    const length = Math.min(ROWS_PER_SLICE, rowCount - startIndex);
    parts.push(formatRows(Array.from({ length }, (_, offset) => getRow(startIndex + offset))));
    yield (startIndex + length) / rowCount;
  }
  return utf8fromStringLoose(parts.join(''));
}
