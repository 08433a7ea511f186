import type { Language } from '@sycee/domain/errors';
import { currencyOf, isCurrency } from '@sycee/domain/money/currency';

const MAX_PLACES = 8;
const MINUS = '−';

const grouped = (whole: string) => whole.replace(/\B(?=(\d{3})+$)/g, ',');

function split(decimal: string) {
  const [whole = '0', fraction = ''] = decimal.replace('-', '').split('.');
  return { sign: /^-.*[1-9]/.test(decimal) ? MINUS : '', whole, fraction };
}

const joined = (whole: string, fraction: string) => grouped(whole) + (fraction && `.${fraction}`);

// `toFixed` turns to exponents from 10^21.
const fixed = (value: number, places: number) =>
  Math.abs(value) < 1e21 ? value.toFixed(places) : BigInt(value).toString();

/** Every digit, for reviews and receipts. */
export function formatExact(decimal: string): string {
  const { sign, whole, fraction } = split(decimal);
  return sign + joined(whole, fraction);
}

/** For lists. It cuts and never rounds up, so it never shows more than there is. */
export function formatAmount(decimal: string): string {
  const { sign, whole, fraction } = split(decimal);
  const places = whole === '0' ? MAX_PLACES : Math.max(2, 7 - whole.length);
  const shown = fraction.slice(0, places).replace(/0+$/, '');
  if (whole === '0' && !shown && /[1-9]/.test(fraction)) return `<0.${'1'.padStart(places, '0')}`;
  return sign + joined(whole, shown);
}

const signs = new Map<string, string>();

/** `$`, `€`, `CN¥`, or the code and a space: never one sign for two currencies. */
export function currencySign(currency: string): string {
  const sign =
    signs.get(currency) ??
    new Intl.NumberFormat(currency === 'JPY' ? 'en-GB' : 'en-US', { style: 'currency', currency })
      .format(0)
      .replace(/[\d.]+/, '');
  signs.set(currency, sign);
  return sign;
}

/**
 * Text is an exact amount and keeps every digit. A number is a valuation and is rounded, but a
 * positive one never to zero: it reads `<$0.01`.
 */
export function formatFiat(value: string | number, currency: string): string {
  const { decimals } = currencyOf(currency);
  const decimal = typeof value === 'string' ? value : fixed(value, decimals);
  if (Number(value) > 0 && Number(decimal) === 0)
    return `<${formatFiat(10 ** -decimals, currency)}`;
  const { sign, whole, fraction } = split(decimal);
  return sign + currencySign(currency) + joined(whole, fraction.padEnd(decimals, '0'));
}

/** A price keeps at least four significant digits, however small it is. */
export function formatPrice(value: string | number, currency: string): string {
  const price = Number(value);
  const significant = price === 0 ? 0 : 3 - Math.floor(Math.log10(Math.abs(price)));
  const places = Math.max(currencyOf(currency).decimals, Math.min(significant, 20));
  const text = fixed(price, places);
  return formatFiat(Math.abs(price) < 1 ? text : text.replace(/(\.\d*?)0+$/, '$1'), currency);
}

/** `€457.70` for cash, `1,250 USDT` for anything else. */
export const formatMoney = (
  amount: string,
  { tokenId, symbol }: { tokenId: string; symbol: string },
  format = formatAmount,
) => (isCurrency(tokenId) ? formatFiat(amount, tokenId) : `${format(amount)} ${symbol}`);

/** `+2.41%`, from 2.41. */
export function formatChange(percent: number): string {
  const size = Math.abs(percent).toFixed(2);
  return `${size === '0.00' ? '' : percent > 0 ? '+' : MINUS}${size}%`;
}

/** `+$91.80 (0.76%)`, or the percentage alone when `value` is under the currency's minor unit. */
export function formatFiatChange(value: number, percent: number, currency: string): string {
  if (Math.abs(value) < 10 ** -currencyOf(currency).decimals) return formatChange(percent);
  return `${value > 0 ? '+' : ''}${formatFiat(value, currency)} (${Math.abs(percent).toFixed(2)}%)`;
}

export const toneOfChange = (percent: number) =>
  Math.abs(percent) < 0.005 ? 'muted' : percent > 0 ? 'up' : 'down';

const MAGNITUDES: Record<Language, [size: number, name: string][]> = {
  en: [
    [1e12, 'T'],
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'K'],
  ],
  zh: [
    [1e12, '万亿'],
    [1e8, '亿'],
    [1e4, '万'],
  ],
};

/** `$1.27T`. Hermes on iOS has no compact notation. */
export function formatCompactFiat(value: number, currency: string, language: Language): string {
  const rounded = Number(value.toPrecision(3));
  const magnitude = MAGNITUDES[language].find(([size]) => rounded >= size);
  if (!magnitude) return formatFiat(value, currency);
  return `${currencySign(currency)}${rounded / magnitude[0]}${magnitude[1]}`;
}
