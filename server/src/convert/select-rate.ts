import type { Side } from '@sycee/domain/convert/deal';
import { crossRate, quotedRate } from '@sycee/domain/convert/rates';
import type { SoundPrice } from '../prices/judge';

/**
 * The rate of `base` in `quote` for a user on `side`. Where sound sources differ one may be
 * lagging, so the user gets the less favourable.
 */
export const selectRate = (side: Side, base: SoundPrice, quote: SoundPrice): bigint =>
  side === 'sell'
    ? quotedRate(crossRate(base.low, quote.high), 'down')
    : quotedRate(crossRate(base.high, quote.low), 'up');
