import { NFT_MARKET } from '@sycee/domain/api/otc';
import { pow10 } from '@sycee/domain/money/units';
import { FEE_RATE_ONE, ITEM_FEE_ASSET } from '@sycee/domain/otc/pricing';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Context } from '../runtime/context';
import { quoteItemFee, readFeeRate } from './fees';
import type { AdvertRow } from './tables';

/** The NFT fee is linear, so SQL scales the fee on this many minor units to each advert's price. */
const REFERENCE_FIAT_AMOUNT = pow10(18);

const selectBalance = (asset: Expression<unknown> | string) => sql<bigint>`coalesce((
  select balance from ledger_accounts
  where id = 'user/' || otc_adverts.advertiser_id || '/' || ${asset}), 0)`;

/** In a query on `otc_adverts`: the advertiser's spendable balance of the advertised asset. */
export const ADVERTISER_BALANCE = selectBalance(sql`otc_adverts.asset`);

/**
 * A condition on `otc_adverts` rows of one `market` and `fiat`: the advertiser can escrow the
 * smallest order and its fee. A buy advert escrows the taker's funds, so it always passes.
 */
export async function buildCoverageCondition(
  ctx: Context,
  { market, fiat }: Pick<AdvertRow, 'market' | 'fiat'>,
): Promise<RawBuilder<boolean>> {
  const feeRate = await readFeeRate(ctx);
  if (market !== NFT_MARKET) {
    return sql`(side = 'buy'
      or ${ADVERTISER_BALANCE} * ${FEE_RATE_ONE} >= min_amount * ${FEE_RATE_ONE + feeRate})`;
  }
  const fee = await quoteItemFee(ctx, { fiat, fiatAmount: REFERENCE_FIAT_AMOUNT, feeRate });
  if (fee === undefined) return sql`false`;
  return sql`(${ADVERTISER_BALANCE} > 0
    and ${selectBalance(ITEM_FEE_ASSET)} * ${REFERENCE_FIAT_AMOUNT} >= min_fiat * ${fee})`;
}
