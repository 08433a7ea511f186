import { ledgerUpdated, type Transaction } from '@sycee/domain/api/ledger';
import type { Denomination } from '@sycee/domain/money/asset';
import { toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import type { Write } from '../db/transact';
import { push } from '../realtime/push';
import type { Context } from '../runtime/context';

export interface Money {
  asset: Denomination;
  amount: bigint;
}

type Details = Pick<
  Transaction,
  'status' | 'toRef' | 'partyName' | 'chain' | 'txHash' | 'confirmations' | 'reference'
>;

/** A row of one user's Activity. An exchange is `out` in what was given, with a `counter`. */
export interface Activity extends Money, Pick<Transaction, 'type' | 'direction'>, Partial<Details> {
  /** From `newId()`. */
  id: string;
  userId: string;
  fee?: Money;
  counter?: Money;
}

const formatMoney = ({ asset, amount }: Money) => ({
  tokenId: asset.id,
  symbol: asset.symbol,
  amount: toDecimal(amount, asset.decimals),
});

// The fields are listed because an object spread with overrides was a tenth of a transfer's CPU.
function toRow(activity: Activity) {
  const { asset, amount, fee } = activity;
  return {
    id: activity.id,
    userId: activity.userId,
    type: activity.type,
    direction: activity.direction,
    status: activity.status,
    tokenId: asset.id,
    symbol: asset.symbol,
    amount: toDecimal(amount, asset.decimals),
    fee: fee && toDecimal(fee.amount, fee.asset.decimals),
    feeTokenId: fee?.asset.id,
    feeSymbol: fee?.asset.symbol,
    counter: activity.counter && formatMoney(activity.counter),
    toRef: activity.toRef,
    partyName: activity.partyName,
    chain: activity.chain,
    txHash: activity.txHash,
    confirmations: activity.confirmations,
    reference: activity.reference,
  };
}

export function insertActivity(activities: Activity[], now: Date): Write {
  const rows = activities.map(toRow);
  return sql`
    insert into transactions (
      id, user_id, type, direction, status, token_id, symbol, amount, fee, fee_token_id, fee_symbol,
      counter, to_ref, party_name, chain, tx_hash, confirmations, reference, created_at)
    select id, "userId", type, direction, coalesce(status, 'confirmed'), "tokenId", symbol, amount,
      coalesce(fee, '0'), coalesce("feeTokenId", "tokenId"), coalesce("feeSymbol", symbol),
      counter, "toRef", "partyName", chain, "txHash", confirmations, reference, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(rows)}) as activity (
      id uuid, "userId" uuid, type text, direction text, status text, "tokenId" text, symbol text,
      amount text, fee text, "feeTokenId" text, "feeSymbol" text, counter jsonb, "toRef" text,
      "partyName" text, chain text, "txHash" text, confirmations jsonb, reference text)`;
}

/** For a row that moves nothing yet, such as a deposit that still needs confirmations. */
export async function recordActivity(ctx: Context, activities: Activity[]): Promise<void> {
  if (activities.length === 0) return;
  await insertActivity(activities, ctx.clock.now()).execute(ctx.db);
  push(
    ctx,
    activities.map(({ userId }) => userId),
    ledgerUpdated,
    {},
  );
}

export async function updateActivity(
  ctx: Context,
  ids: string[],
  changes: Partial<Details & Pick<Transaction, 'amount' | 'fee'>>,
): Promise<void> {
  const rows = await ctx.db
    .updateTable('transactions')
    .set(changes)
    .where('id', '=', sql<string>`any(${ids})`)
    .returning('userId')
    .execute();
  push(
    ctx,
    rows.map(({ userId }) => userId),
    ledgerUpdated,
    {},
  );
}
