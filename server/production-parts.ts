import dotenv from 'dotenv';
import { connectChains } from './src/chains/connect-chains';
import { createPool, databaseSettings } from './src/db/pool';
import { smtpMailer } from './src/mail/mailer';
import { liveRates } from './src/prices/live-rates';
import type { ServerParts } from './src/runtime/context';
import { createLog } from './src/runtime/log';

export function productionParts(): ServerParts {
  dotenv.config({ quiet: true });
  const { env } = process;
  return {
    env,
    log: createLog(env),
    pool: createPool(databaseSettings(env)),
    mailer: smtpMailer(env),
    clock: { now: () => new Date() },
    chains: connectChains(env),
    rates: liveRates(),
  };
}
