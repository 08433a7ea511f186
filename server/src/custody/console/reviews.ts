import type { Review } from '@sycee/domain/api/custody-console';
import { type Decision, operatorError } from '@sycee/domain/api/operator';
import { toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { denominationOf, networksOn, requireCustodyChain } from '../../assets/networks';
import { getUser } from '../../auth/users';
import { toPage } from '../../db/paging';
import { transact } from '../../db/transact';
import { wakeLoop } from '../../jobs/loops';
import { summariesOf } from '../../operator/accounts';
import { audit } from '../../operator/audit';
import { refuseOwnCase, requireNoteToReject } from '../../operator/cases';
import { USD_DECIMALS, usdValue } from '../../prices/sound-prices';
import type { Context, Tx } from '../../runtime/context';
import { announce, updateDeposits } from '../deposits/announce';
import { creditDeposits } from '../deposits/credit';
import { receiverOf } from '../hooks';
import { sendLoopName } from '../loop-names';
import { refund } from '../payout-steps';
import { refuseRefundAfterRestore } from '../withdrawals';

type Case = Pick<Review, 'id' | 'kind' | 'asset' | 'chain' | 'address' | 'reason' | 'hits'> & {
  userId: string;
  amount: bigint;
  createdAt: Date;
};

export const casesInReview = ({ db }: Context) =>
  db.selectFrom(
    sql<Case>`(
      select id, 'withdrawal' as kind, user_id, asset, chain, amount, recipient as address,
        review_reason as reason, hits, created_at
      from custody_payouts where status = 'review'
      union all
      select id, 'deposit', beneficiary_id, asset, chain, amount, sender, 'screening', hits, seen_at
      from custody_deposits where status = 'review')`.as('cases'),
  );

export async function readReviews(
  ctx: Context,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  const cases = await casesInReview(ctx)
    .selectAll()
    .$if(cursor !== undefined, (query) => query.where('id', '>', cursor ?? ''))
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const userIds = cases.map(({ userId }) => userId);
  const summaryOf = await summariesOf(ctx, userIds);
  const reviews: Review[] = [];
  for (const { amount, ...each } of cases) {
    const asset = await denominationOf(ctx, each.asset);
    const cents = await usdValue(ctx, { asset, amount });
    reviews.push({
      ...each,
      account: summaryOf(each.userId),
      symbol: asset.symbol,
      amount: toDecimal(amount, asset.decimals),
      usdValue: cents === undefined ? null : toDecimal(cents, USD_DECIMALS),
      createdAt: each.createdAt.toISOString(),
    });
  }
  return toPage(
    reviews,
    limit,
    ({ id }) => id,
    (review) => review,
  );
}

async function decideWithdrawal(tx: Tx, found: Case, { decision, note }: Decision) {
  if (decision === 'reject') {
    await refuseRefundAfterRestore(tx, found.asset);
    return refund(tx, found.id, ['review'], 'rejected', note);
  }
  wakeLoop(tx, sendLoopName(found.chain));
  const queued = await tx.db
    .updateTable('custodyPayouts')
    .set({ status: 'queued' })
    .where((where) => where.and({ id: found.id, status: 'review' }))
    .executeTakeFirst();
  return queued.numUpdatedRows > 0n;
}

async function decideDeposit(tx: Tx, found: Case, { decision }: Decision) {
  const rows = await updateDeposits(tx, [found])
    .set({ status: decision === 'approve' ? 'credited' : 'refused' })
    .where('status', '=', 'review')
    .returningAll()
    .execute();
  const networks = await networksOn(tx, requireCustodyChain(tx, found.chain));
  if (decision === 'approve') {
    await creditDeposits(tx, networks, networks.of(found.asset), rows);
  } else {
    await announce(tx, networks, rows, 'dropped');
    for (const row of rows) await receiverOf(tx, row.purpose).rejected?.(tx, row);
  }
  return rows.length > 0;
}

export const decideReview = (ctx: Context, operator: { id: string }, id: string, body: Decision) =>
  transact(ctx, async (tx) => {
    requireNoteToReject(body);
    const found = await casesInReview(tx).selectAll().where('id', '=', id).executeTakeFirst();
    if (!found) throw operatorError('already_decided');
    refuseOwnCase(operator, found.userId);
    const decide = found.kind === 'withdrawal' ? decideWithdrawal : decideDeposit;
    if (!(await decide(tx, found, body))) throw operatorError('already_decided');
    const { symbol, decimals } = await denominationOf(tx, found.asset);
    const { chain, address } = found;
    await audit(tx, {
      operatorId: operator.id,
      action: `${found.kind}.${body.decision}`,
      subject: (await getUser(tx, found.userId)).publicId,
      note: body.note,
      details: { amount: `${toDecimal(found.amount, decimals)} ${symbol}`, chain, address },
    });
  });
