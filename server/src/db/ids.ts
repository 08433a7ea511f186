import { randomInt, randomUUID } from 'node:crypto';

/** A version 7 UUID. It starts with the time, so new rows land on the same few index pages. */
export function newId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

const UNMISTAKABLE = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
const group = () =>
  Array.from({ length: 4 }, () => UNMISTAKABLE[randomInt(UNMISTAKABLE.length)]).join('');

/** What people read out or type into a bank form: `SY-7K2M-94QD`. */
export const newReference = () => `SY-${group()}-${group()}`;
