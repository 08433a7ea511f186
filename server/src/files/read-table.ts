import { isUtf8 } from 'node:buffer';
import { fileError } from '@sycee/domain/api/files';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import Papa from 'papaparse';

// A tab comes first so that a file of one column keeps the commas in its values.
const SEPARATORS = ['\t', ';', ',', '|'];
const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_CHARACTERS = 64 * 1024;

export interface TableShape<Column extends string> {
  /** The headings of each column. Case, spaces and punctuation in a heading do not matter. */
  columns: Record<Column, string[]>;
  /** Each entry is a column that must be there, or several of which one must. */
  required: NoInfer<Column | Column[]>[];
  maxRows: number;
}

export interface TableRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  line: number;
  /** Trimmed, on one line, and empty where the file has no such column. */
  cells: Record<Column, string>;
}

const tidy = (cell = '') =>
  cell
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
const headingKey = (text = '') =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
// Rules and code fences drawn across a sheet count as empty, like rows of bare separators.
const isFilled = (cell: string) => /[^\s\p{C},;|`=_*-]/u.test(cell);

/** The row and separator that show the most known headings, whatever titles stand above. */
function findHeader(text: string, headings: string[]) {
  const known = new Set(headings.map(headingKey));
  const top = text.slice(0, HEADER_SEARCH_CHARACTERS);
  return SEPARATORS.flatMap((delimiter) =>
    Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: HEADER_SEARCH_ROWS }).data.map(
      (cells, index) => {
        const score = cells.filter((cell) => known.has(headingKey(cell))).length;
        return { delimiter, cells, index, score };
      },
    ),
  ).sort((a, b) => b.score - a.score || a.index - b.index || b.cells.length - a.cells.length)[0];
}

function placeColumns<Column extends string>(header: string[], shape: TableShape<Column>) {
  const places = new Map<string, number>();
  for (const [column, headings] of Object.entries<string[]>(shape.columns)) {
    const keys = headings.map(headingKey);
    const [first, second] = header.filter((cell) => keys.includes(headingKey(cell)));
    if (second)
      throw fileError('table_column_repeated', { first: tidy(first), second: tidy(second) });
    places.set(column, first ? header.indexOf(first) : -1);
  }
  for (const choice of shape.required) {
    const columns: Column[] = Array.isArray(choice) ? choice : [choice];
    if (columns.every((column) => places.get(column) === -1)) {
      const names = columns.map((column) => `"${shape.columns[column][0]}"`).join(' / ');
      throw fileError('table_column_missing', { names });
    }
  }
  return [...places];
}

/** Reads a CSV file as spreadsheets save it. What it cannot read for certain, it refuses by line. */
export function readTable<Column extends string>(
  file: Uint8Array,
  shape: TableShape<Column>,
): TableRow<Column>[] {
  if (!isUtf8(file)) throw fileError('table_not_text');
  const text = new TextDecoder().decode(file).replace(/\r\n?/g, '\n').trimEnd();
  const header = findHeader(text, Object.values<string[]>(shape.columns).flat());
  if (!header) throw fileError('table_empty');
  const places = placeColumns(header.cells, shape);
  const named = header.cells.findLastIndex(isFilled) + 1;
  const headerText = header.cells.join();

  const rows: TableRow<Column>[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors }) {
      line += 1;
      if (line > 2 * shape.maxRows + HEADER_SEARCH_ROWS && data.length === 1) {
        throw fileError('table_too_long', { max: shape.maxRows });
      }
      if (line <= header.index + 1 || !data.some(isFilled) || data.join() === headerText) return;
      if (errors.length > 0) throw fileError('table_quote_unclosed', { line });
      if (data.length > header.cells.length || data.slice(named).some(isFilled)) {
        throw fileError('table_row_too_wide', { line, separator: header.delimiter });
      }
      if (rows.length === shape.maxRows) throw fileError('table_too_long', { max: shape.maxRows });
      const cells = Object.fromEntries(places.map(([column, at]) => [column, tidy(data[at])]));
      rows.push({ line, cells: cells as Record<Column, string> });
    },
  });
  if (rows.length === 0) throw fileError('table_empty');
  return rows;
}

/** Parses one cell. A refusal comes back with the line and the value in front of its reason. */
export function readCell<Column extends string, Value>(
  { line, cells }: TableRow<Column>,
  column: NoInfer<Column>,
  parse: (text: string) => Value,
): Value {
  const outcome = orRefusal(() => parse(cells[column]));
  if (!(outcome instanceof SyceeError)) return outcome;
  throw fileError('table_value_invalid', {
    line,
    value: cells[column].slice(0, 80),
    cause: outcome.code,
    reason: outcome.messageIn('en'),
    reasonZh: outcome.messageIn('zh'),
  });
}
