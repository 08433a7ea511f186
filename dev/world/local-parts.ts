import { connectChains } from '../../server/src/chains/connect-chains';
import { createPool, databaseSettings } from '../../server/src/db/pool';
import { smtpMailer } from '../../server/src/mail/mailer';
import type { Clock, ServerParts } from '../../server/src/runtime/context';
import { createLog } from '../../server/src/runtime/log';
import type { Env } from '../../server/src/runtime/settings';

export interface MovableClock extends Clock {
  aheadMs: number;
  advance(ms: number): void;
}

/** Runs with real time, and can be put forward so that tests need not wait for a deadline. */
export function movableClock(aheadMs = 0): MovableClock {
  const clock: MovableClock = {
    aheadMs,
    now: () => new Date(Date.now() + clock.aheadMs),
    advance(ms) {
      clock.aheadMs += ms;
    },
  };
  return clock;
}

export const localParts = (
  env: Env,
  standIns: Pick<ServerParts, 'clock' | 'rates'> & Partial<ServerParts>,
): ServerParts => ({
  env,
  log: createLog(env),
  pool: createPool(databaseSettings(env)),
  mailer: smtpMailer(env),
  chains: connectChains(env),
  ...standIns,
});
