import type { PendingDeposit } from '@sycee/domain/api/custody';
import { chainByKey } from '@sycee/domain/chains/chains';
import { toDecimal } from '@sycee/domain/money/units';
import { denominationOf } from '../../assets/networks';
import { confirmationsOf, scanStates } from '../../chains/scan-state';
import type { Context } from '../../runtime/context';
import { USER } from '../addresses';

const MOST_SHOWN = 100;
const WAITS_FOR = { seen: 'confirmations', small: 'minimum', review: 'review' } as const;

export async function readPendingDeposits(ctx: Context, userId: string): Promise<PendingDeposit[]> {
  const rows = await ctx.db
    .selectFrom('custodyDeposits')
    .selectAll()
    .where('purpose', '=', USER)
    .where('ownerId', '=', userId)
    .where('status', 'in', ['seen', 'small', 'review'])
    .$narrowType<{ status: keyof typeof WAITS_FOR }>()
    .orderBy('seq', 'desc')
    .limit(MOST_SHOWN)
    .execute();
  const positions = await scanStates(ctx);
  const pending: PendingDeposit[] = [];
  for (const row of rows) {
    const { symbol, decimals } = await denominationOf(ctx, row.asset);
    const chain = chainByKey(row.chain, ctx.chains.known);
    const position = positions.get(row.chain);
    pending.push({
      ...row,
      symbol,
      amount: toDecimal(row.amount, decimals),
      waitsFor: WAITS_FOR[row.status],
      confirmations:
        position && row.height !== null
          ? confirmationsOf(chain, position, row.height)
          : { seen: 0, needed: chain.confirmations },
      createdAt: row.seenAt.toISOString(),
    });
  }
  return pending;
}
