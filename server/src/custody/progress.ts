import { sql } from 'kysely';
import type { Network } from '../assets/networks';
import type { Context } from '../runtime/context';
import { coldAddressesOf } from './addresses';
import type { AddressOwner } from './hooks';

/** The owner's deposits on `network` that wait for confirmations or for review, oldest first. */
export const listUncreditedDeposits = (
  { db }: Context,
  { purpose, ownerId }: AddressOwner,
  network: { chain: string; asset: string },
) =>
  db
    .selectFrom('custodyDeposits')
    .select(['status', 'amount', 'txHash', 'height'])
    .where((where) => where.and({ purpose, ownerId, ...network }))
    .where('status', 'in', ['seen', 'review'])
    .orderBy('seq')
    .execute();

/** Undefined for a payout that settled in the ledger. `height` is null until it is in a block. */
export const readPayoutProgress = ({ db }: Context, payoutId: string) =>
  db
    .selectFrom('custodyPayouts as payout')
    .leftJoin('custodySends as send', 'send.payoutId', 'payout.id')
    .select(['payout.status', 'send.height'])
    .where('payout.id', '=', payoutId)
    .executeTakeFirst();

/** The booked funds on `network` that the server can sign for, less its open payouts. */
export async function readLiquidity(ctx: Context, { chain, asset }: Network): Promise<bigint> {
  const coldAddresses = await coldAddressesOf(ctx, chain);
  const { rows } = await sql<{ liquidity: bigint }>`select
    (select coalesce(sum(amount), 0) from custody_pockets
      where chain = ${chain.key} and asset = ${asset.id} and amount > 0
        and address <> all(${coldAddresses}))
    - (select coalesce(sum(amount), 0) from custody_payouts
      where chain = ${chain.key} and asset = ${asset.id}
        and status in ('review', 'queued', 'sent')) as liquidity`.execute(ctx.db);
  return rows[0]?.liquidity ?? 0n;
}
