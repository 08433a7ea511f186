import { groupBy } from '@sycee/domain/group-by';
import { least, sum } from '@sycee/domain/money/units';
import { findVerified } from '@sycee/domain/tokens/verified';
import { type Network, toLedgerUnits } from '../../assets/networks';
import { nodeOf } from '../../chains/chain-nodes';
import type { Context } from '../../runtime/context';
import { isHouse } from '../addresses';
import type { DepositRow } from '../tables';
import type { Treasury } from '../treasury';

/** How much each address gained over one block. A node that has pruned that state tells nothing. */
async function gainsIn(ctx: Context, network: Network, addresses: string[], height: number) {
  const node = nodeOf(ctx, network.chain.key, 'evm');
  const holdings = addresses.map((address) => ({ address, contract: network.contract }));
  const at = (block: number) => node.balances(holdings, block).catch(() => []);
  const [before, after] = await Promise.all([at(height - 1), at(height)]);
  return addresses.map((_, index) => {
    const [from, to] = [before[index] ?? null, after[index] ?? null];
    return from === null || to === null ? null : toLedgerUnits(network, to - from);
  });
}

async function sweptIn(ctx: Context, { chain }: Network, height: number): Promise<Set<string>> {
  const sends = await ctx.db
    .selectFrom('custodySends')
    .select('effect')
    .where('chain', '=', chain.key)
    .where('height', '=', height)
    .execute();
  return new Set(
    sends.flatMap(({ effect }) => effect?.changes ?? []).map(({ address }) => address),
  );
}

/**
 * An unverified contract's log is only its word. This gives, by deposit, what arrived where that
 * is less: a token that logs the whole amount and keeps a fee, or an item never handed over.
 */
export async function shortDeliveries(
  { ctx, rail }: Treasury,
  network: Network,
  rows: DepositRow[],
) {
  const delivered = new Map<string, bigint>();
  if (network.chain.family !== 'evm' || !network.contract) return delivered;
  if (network.itemId !== undefined) {
    for (const { id, address } of rows) {
      const [held] = await rail.balances(network, [address]);
      if (held === 0n) delivered.set(id, 0n);
    }
    return delivered;
  }
  if (findVerified(network.chain.key, network.contract)) return delivered;
  for (const [height, inBlock] of groupBy(rows, (row) => row.height ?? 0)) {
    const swept = await sweptIn(ctx, network, height);
    const measurable = inBlock.filter((row) => !isHouse(row) && !swept.has(row.address));
    const byAddress = groupBy(measurable, ({ address }) => address);
    const gains = await gainsIn(ctx, network, [...byAddress.keys()], height);
    for (const [index, deposits] of [...byAddress.values()].entries()) {
      let left = gains[index] ?? 0n;
      // No gain at all is a node that ignores the height asked for, not a fee.
      if (left <= 0n || left >= sum(deposits.map(({ amount }) => amount))) continue;
      for (const { id, amount } of deposits) {
        delivered.set(id, least(amount, left));
        left -= least(amount, left);
      }
    }
  }
  return delivered;
}
