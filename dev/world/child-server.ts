import { startServer } from '../../server/src/server';
import { fixedRates } from '../prices/fixed-rates';
import { localParts, movableClock } from './local-parts';

const clock = movableClock(Number(process.env.CLOCK_AHEAD_MS));
const { url } = await startServer(localParts(process.env, { clock, rates: fixedRates() }));
process.on('disconnect', () => process.exit());
process.send?.(url);
