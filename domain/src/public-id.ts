import { defineErrors } from './errors';
import { toHalfWidth } from './text';

export const publicIdError = defineErrors({
  user_id_invalid: { en: 'A Sycee ID has ten digits.', zh: '元宝 ID 为十位数字。' },
  user_id_mistyped: {
    en: 'This Sycee ID has a wrong digit. Check it.',
    zh: '该元宝 ID 有误，请核对。',
  },
  user_unknown: { status: 404, en: 'Nobody has this Sycee ID.', zh: '该元宝 ID 不存在。' },
});

// Damm's quasigroup catches every wrong digit and every swap of neighbours.
const DAMM = [
  '0317598642',
  '7092154863',
  '4206871359',
  '1750983426',
  '6123045978',
  '3674209581',
  '5869720134',
  '8945362017',
  '9438617205',
  '2581436790',
];

const checkDigit = (digits: string) =>
  [...digits].reduce((row, digit) => Number(DAMM[row]?.[Number(digit)]), 0);

export const withCheckDigit = (nineDigits: string) => `${nineDigits}${checkDigit(nineDigits)}`;

export function parsePublicId(text: string): string {
  const digits = toHalfWidth(text).replace(/^\s*id:?|[\s-]/gi, '');
  if (!/^\d{10}$/.test(digits)) throw publicIdError('user_id_invalid');
  if (checkDigit(digits) !== 0) throw publicIdError('user_id_mistyped');
  return digits;
}

export const groupPublicId = (id: string) => `${id.slice(0, 4)} ${id.slice(4, 8)} ${id.slice(8)}`;

const USER_LINK = 'sycee://user/';

/** What a user's QR code holds. */
export const userLink = (id: string) => USER_LINK + id;
export const publicIdOfLink = (text: string) =>
  text.toLowerCase().startsWith(USER_LINK) ? text.slice(USER_LINK.length) : undefined;
