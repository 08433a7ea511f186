import { rateError } from '@sycee/domain/api/rates';
import { amountError, parseAmount } from '@sycee/domain/money/parse-amount';
import { RATE_DECIMALS, rescale } from '@sycee/domain/money/units';
import { toHalfWidth } from '@sycee/domain/text';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

// Room for all that a spreadsheet writes of a computed cell.
const READ_DECIMALS = 40;
const EITHER_WAY = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const EXPONENT = /^(\d(?:[.,]\d+)?)e([+-]?[0-2]?\d)$/i;

const bare = (text: string) =>
  toHalfWidth(text)
    .replace(/^(US\$|USD|\$)|(US\$|USD|\$)$/i, '')
    .trim();

/** The mark that a number uses for its fraction, if it shows that beyond doubt. */
function decimalMarkOf(text: string): string | undefined {
  const mark = /([.,])\d+(e[+-]?\d+)?$/i.exec(text)?.[1];
  const repeated = mark && text.indexOf(mark) !== text.lastIndexOf(mark);
  return repeated || EITHER_WAY.test(text) ? undefined : mark;
}

/** One file has one decimal mark, so its other numbers tell what `151,237` or `64.213` means. */
export function rateParserFor(numbers: string[]) {
  const marks = new Set(numbers.flatMap((text) => decimalMarkOf(bare(text)) ?? []));

  function settle(text: string): string {
    const [, head, mark, tail] = EITHER_WAY.exec(text) ?? [];
    if (!mark || marks.size === 0) return text;
    const [whole, fraction] = [`${head}${tail}`, `${head}.${tail}0`];
    if (marks.size > 1) throw amountError('amount_ambiguous', { text, whole, fraction });
    return marks.has(mark) ? fraction : whole;
  }

  return (cell: string): bigint => {
    const text = bare(cell);
    const [, mantissa, exponent = '0'] = EXPONENT.exec(text) ?? [];
    const units = parseAmount(mantissa?.replace(',', '.') ?? settle(text), READ_DECIMALS);
    const rate = rescale(units, READ_DECIMALS - Number(exponent), RATE_DECIMALS, 'down');
    if (rate === 0n) throw amountError('amount_zero');
    return rate;
  };
}

const DATE_FORMS = ['yyyy M d', 'd M yyyy', 'M d yyyy', 'd MMMM yyyy', 'MMMM d yyyy'];
const TIME =
  /[T ]+(\d{1,2}:\d{2})(:\d{2})?(?:\.\d+)? ?([ap]m)? ?(?:Z|UTC|GMT|([+-]\d{2}):?(\d{2})?)?$/i;

/** In UTC unless it names an offset. A date with no time lasts to the end of that day. */
export function parseExpiry(cell: string): Date {
  const text = toHalfWidth(cell).slice(0, 80);
  const [clock = '', minutes, seconds = ':00', half, offset = '+00', offsetMinutes = '00'] =
    TIME.exec(text) ?? [];
  const date = text
    .slice(0, text.length - clock.length)
    .replace(/[-/.,年月日\s]+/g, ' ')
    .trim();
  const time = `${minutes ? minutes + seconds : '23:59:59'}${half ?? ''} ${offset}:${offsetMinutes}`;
  const timeForm = half ? 'h:mm:ssa XXX' : 'H:mm:ss XXX';
  const readings = DATE_FORMS.map((form) => parse(`${date} ${time}`, `${form} ${timeForm}`, 0))
    .filter((reading) => isValid(reading) && reading.getUTCFullYear() >= 1000)
    .map((reading) => reading.getTime());
  const [only, another] = new Set(readings);
  if (only === undefined) throw rateError('rate_expiry_unreadable');
  if (another !== undefined) throw rateError('rate_expiry_ambiguous');
  return new Date(only);
}
