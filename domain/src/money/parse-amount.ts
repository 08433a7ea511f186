import { defineErrors } from '../errors';
import { toHalfWidth } from '../text';

export const amountError = defineErrors({
  amount_empty: { en: 'Enter an amount.', zh: '请输入金额。' },
  amount_invalid: { en: 'Enter the amount as a number, like 12.5.', zh: '请输入数字，例如 12.5。' },
  amount_ambiguous: {
    en: '{{text}} can be read two ways. Type {{whole}} or {{fraction}}.',
    zh: '{{text}} 有两种读法，请输入 {{whole}} 或 {{fraction}}。',
  },
  amount_too_precise: {
    en: 'Use at most {{decimals}} decimal places.',
    zh: '最多 {{decimals}} 位小数。',
  },
  amount_not_whole: { en: 'Use a whole number.', zh: '请输入整数。' },
  amount_too_large: { en: 'This amount is too large.', zh: '金额过大。' },
  amount_zero: { en: 'The amount must be more than 0.', zh: '金额必须大于 0。' },
});

const MAX_UNITS = BigInt(`0x${'f'.repeat(64)}`);
const MAX_LENGTH = 400;
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
// Thousands, or India's lakhs, then a fraction behind a different mark.
const GROUPED = /^([1-9]\d{0,2}([ ,.'])(?:(?:\d{3}\2)*|(?:\d{2},)+)\d{3})(?:(?!\2)[.,](\d*))?$/;

function splitDigits(text: string): [whole: string, fraction: string] {
  if (AMBIGUOUS.test(text)) {
    const fraction = text.replace(',', '.').replace(/\.?0+$/, '');
    throw amountError('amount_ambiguous', { text, whole: text.replace(',', ''), fraction });
  }
  const plain = PLAIN.exec(text);
  if (plain && /\d/.test(text)) return [plain[1] ?? '', plain[2] ?? ''];
  const grouped = GROUPED.exec(text);
  if (!grouped?.[1]) throw amountError('amount_invalid');
  return [grouped[1].replace(/\D/g, ''), grouped[3] ?? ''];
}

/** Reads an amount as people type it, into base units. It never rounds and never guesses. */
export function parseAmount(text: string, decimals: number): bigint {
  if (text.length > MAX_LENGTH) throw amountError('amount_too_large');
  const tidy = toHalfWidth(text).trim().replace(/\s/g, ' ').replace(/’/g, "'");
  if (tidy === '') throw amountError('amount_empty');
  const [whole, typedFraction] = splitDigits(tidy);
  const fraction = typedFraction.replace(/0+$/, '');
  if (fraction.length > decimals) {
    throw amountError(decimals === 0 ? 'amount_not_whole' : 'amount_too_precise', { decimals });
  }
  const units = BigInt(`0${whole}${fraction.padEnd(decimals, '0')}`);
  if (units > MAX_UNITS) throw amountError('amount_too_large');
  return units;
}

export function parsePositiveAmount(text: string, decimals: number): bigint {
  const units = parseAmount(text, decimals);
  if (units === 0n) throw amountError('amount_zero');
  return units;
}
