import Papa from 'papaparse';

/** Without it, a spreadsheet misreads accented names. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would run as a formula, or read as a date, as it does the score "2 - 1". */
const NOT_READ_AS_TEXT = /^\s*[=+\-@]|^[\t\r]|^\s*\d+\s*[-/:]\s*\d+\s*$/;

export type Cell = string | number;

export function toCsv(fields: string[], data: Cell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { escapeFormulae: NOT_READ_AS_TEXT })}\r\n`;
}
