import { convertError } from '@sycee/domain/api/convert';
import { sql } from 'kysely';
import { requireActiveAsset } from '../assets/listed-assets';
import { newReference } from '../db/ids';
import type { Write } from '../db/transact';
import { onceBatched } from '../http/once-batched';
import { accountsOf, openBook } from '../ledger/book';
import { requireEnabledCurrency } from '../prices/currencies';
import type { Context } from '../runtime/context';
import { type Customer, obstacleTo, type Plan, planOf, tallyChanges, tallyKeys } from './admit';
import { convertPolicy } from './policy';
import { fromQuoteId } from './quote-id';
import type { DealRecord } from './tables';
import { addToTally, lockTallies, storeTallies } from './tallies';
import { addVolumes } from './volumes';

function insertConversions(plans: Plan[], now: Date): Write {
  const column = (name: keyof DealRecord) => plans.map(({ deal }) => deal[name]);
  return sql`
    insert into conversions
    select *, ${now}::timestamptz from unnest(
      ${plans.map(({ user }) => user.id)}::uuid[], ${column('id')}::uuid[],
      ${plans.map(newReference)}::text[], ${column('side')}::text[], ${column('asset')}::text[],
      ${column('fiat')}::text[], ${column('rate')}::numeric[],
      ${column('feeBasisPoints')}::smallint[], ${column('assetAmount')}::numeric[],
      ${column('fiatAmount')}::numeric[], ${column('fee')}::numeric[],
      ${column('usdCents')}::numeric[])`;
}

const commitConversion = onceBatched(async (tx, plans: Plan[]) => {
  const policy = await convertPolicy.read(tx);
  const tallies = await lockTallies(tx, plans.flatMap(tallyKeys));
  const book = await openBook(
    tx,
    plans.flatMap(({ posting }) => accountsOf(posting)),
  );
  const accepted: Plan[] = [];
  const outcomes = plans.map((plan) => {
    const obstacle = obstacleTo(plan, { policy, tallies, balanceOf: book.balanceOf });
    if (obstacle) return obstacle;
    book.post(plan.posting);
    for (const [key, change] of tallyChanges(plan)) addToTally(tallies, key, change);
    accepted.push(plan);
    return { transactionId: plan.deal.id };
  });
  const now = tx.clock.now();
  const writes = [
    ...book.writes(),
    storeTallies(tallies),
    insertConversions(accepted, now),
    addVolumes(
      accepted.map(({ deal }) => deal),
      now,
    ),
  ];
  return { outcomes, writes };
});

export async function executeQuote(ctx: Context, user: Customer, quoteId: string) {
  const { deal, expiresAt } = fromQuoteId(ctx, user.id, quoteId);
  // The quote is its own idempotency key, in a namespace that no user's key can reach.
  const claim = { key: `quote:${deal.id}`, fingerprint: '' };
  return commitConversion(ctx, claim, async () => {
    if (ctx.clock.now() >= expiresAt) throw convertError('quote_expired');
    if (deal.side === 'sell') await requireEnabledCurrency(ctx, deal.fiat);
    return planOf(user, await requireActiveAsset(ctx, deal.asset), deal);
  });
}
