import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;
// A spreadsheet that splits on semicolons starts a new cell after one, even inside quotes.
const FORMULA_START = /(^|;)(?=[ "]*[=+\-@＝＋－＠])/g;
// Without it Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

function asText(cell: string): string {
  if (NEGATIVE_NUMBER.test(cell)) return cell;
  return cell.replace(/[\s\p{Cc}]+/gu, ' ').replace(FORMULA_START, "$1'");
}

/** A CSV file in which no cell can run as a formula. */
export function writeTable(headings: string[], rows: string[][]): Buffer {
  const table = [headings, ...rows].map((row) => row.map(asText));
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse(table)}\r\n`);
}

/** Marks a reply as a CSV download. `name` is the server's own, never a user's text. */
export const asCsvDownload = (reply: FastifyReply, name: string): void =>
  void reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`);
