import { MINUTE } from '@sycee/domain/time';
import { z } from 'zod';
import type { Device } from '@/device/device';
import { vaultError } from './errors';
import { createTurns } from './in-turn';
import { keychainItem } from './keychain-item';

const MAX_WRONG = 5;
const LOCKOUT_MS = 5 * MINUTE;

const attemptsSchema = z.object({
  version: z.literal(1),
  wrong: z.number(),
  /** Time still to be served, not a date: moving the phone's clock must change nothing. */
  lockoutMs: z.number(),
});

export function createPinAttempts(device: Device) {
  const item = keychainItem(device.keychain, 'pin-attempts', attemptsSchema);
  const inTurn = createTurns();
  let wrong = 0;
  let lockedUntil = Number.NEGATIVE_INFINITY;

  const lockoutMs = () => Math.max(0, lockedUntil - device.monotonicMs());

  function remember(count: number, toServe: number) {
    wrong = count;
    lockedUntil = device.monotonicMs() + toServe;
  }

  async function save(count: number, toServe: number) {
    await item.write({ version: 1, wrong: count, lockoutMs: toServe });
  }

  async function clear() {
    await save(0, 0);
    remember(0, 0);
  }

  return {
    lockoutMs,

    load: () =>
      inTurn(async () => {
        const stored = await item.read();
        remember(stored?.wrong ?? 0, stored?.lockoutMs ?? 0);
      }),

    /** Stores the try as wrong before checking it, so that killing the app gains no free guess. */
    attempt: <Value>(check: () => Promise<Value | null>) =>
      inTurn(async () => {
        if (lockoutMs() > 0) throw vaultError('pin_locked');
        const left = MAX_WRONG - wrong - 1;
        const [count, toServe] = left > 0 ? [wrong + 1, 0] : [0, LOCKOUT_MS];
        await save(count, toServe);
        const value = await check();
        if (value !== null) return clear().then(() => value);
        remember(count, toServe);
        if (left === 0) throw vaultError('pin_locked');
        throw vaultError(left === 1 ? 'pin_last_try' : 'pin_wrong', { left });
      }),

    /** Stores the time served so far, so that a restart does not begin the five minutes again. */
    checkpoint: () => inTurn(() => save(wrong, lockoutMs())),

    clear: () => inTurn(clear),
  };
}
