import { expect, test } from 'vitest';
import {
  allocatePayment,
  CONFIRMATION_TIMEOUT_MS,
  getAmountDue,
  type OrderState,
  shouldExpire,
} from './order';

const deadline = new Date('2027-01-01T10:15:00.000Z');
const beforeDeadline = new Date('2027-01-01T10:14:59.999Z');
const order: OrderState = {
  status: 'awaiting',
  asset: 'usdt',
  amount: 50n,
  received: 0n,
  pending: 0n,
  expiresAt: deadline,
};
const payment = { asset: 'usdt', amount: 50n, seenAt: beforeDeadline };

test.each([
  ['the exact amount', {}, { applied: 50n, flag: null, status: 'paid' }],
  ['one unit less', { amount: 49n }, { applied: 49n, flag: null, status: 'underpaid' }],
  ['one unit more', { amount: 51n }, { applied: 50n, flag: 'excess', status: 'paid' }],
  ['at the deadline', { seenAt: deadline }, { applied: 0n, flag: 'late', status: 'awaiting' }],
  ['another asset', { asset: 'dai' }, { applied: 0n, flag: 'wrong_asset', status: 'awaiting' }],
])('allocates a payment: %s', (_name, changes, expected) => {
  expect(allocatePayment(order, { ...payment, ...changes })).toEqual(expected);
});

test('a payment seen before the deadline does not reopen an expired order', () => {
  expect(allocatePayment({ ...order, status: 'expired' }, payment)).toEqual({
    applied: 0n,
    flag: 'late',
    status: 'expired',
  });
});

test('all of a second payment to a paid order is excess', () => {
  expect(allocatePayment({ ...order, status: 'paid', received: 50n }, payment)).toEqual({
    applied: 0n,
    flag: 'excess',
    status: 'paid',
  });
});

test('pending payments reduce the amount due', () => {
  expect(getAmountDue({ ...order, received: 10n, pending: 15n })).toBe(25n);
});

test.each([
  [49n, true],
  [50n, false],
])('with %i of 50 pending, shouldExpire at the deadline is %s', (pending, expected) => {
  expect(shouldExpire({ ...order, pending }, deadline)).toBe(expected);
});

test.each([
  [CONFIRMATION_TIMEOUT_MS - 1, false],
  [CONFIRMATION_TIMEOUT_MS, true],
])('with all of it pending, shouldExpire %i ms after the deadline is %s', (overdueMs, expected) => {
  const now = new Date(deadline.getTime() + overdueMs);
  expect(shouldExpire({ ...order, pending: 50n }, now)).toBe(expected);
});

test('a paid order does not expire at the confirmation timeout', () => {
  const now = new Date(deadline.getTime() + CONFIRMATION_TIMEOUT_MS);
  expect(shouldExpire({ ...order, status: 'paid', received: 50n }, now)).toBe(false);
});
