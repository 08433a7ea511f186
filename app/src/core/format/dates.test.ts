import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { dateFormats } from './dates';

beforeAll(() => void vi.setSystemTime(new Date(2027, 0, 9, 0, 5)));
afterAll(() => void vi.useRealTimers());

test('a timestamp of today is only the time', () => {
  expect(dateFormats('en').formatTimestamp(new Date(2027, 0, 9, 0, 1))).toBe('00:01');
});

test('a timestamp before midnight has both the day and the time', () => {
  expect(dateFormats('en').formatTimestamp(new Date(2027, 0, 8, 23, 54))).toBe('8 Jan 23:54');
});
