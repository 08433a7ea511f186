import { chainByKey } from '@sycee/domain/chains/chains';
import { groupBy } from '@sycee/domain/group-by';
import { greatest, least, sum } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import type { Network } from '../assets/networks';
import { scanStateOf } from '../chains/scan-state';
import { outsideAccount } from '../ledger/accounts';
import { readBalance, readTotals } from '../ledger/balances';
import type { Context } from '../runtime/context';
import { coldAddressesOf } from './addresses';
import { openSends, sendsOn } from './sends/queries';
import type { Send } from './tables';
import type { Treasury } from './treasury';

/** By the scheduled check and the console. `npm run reconcile` reads every address. */
export const ADDRESSES_READ = 500;

/** By asset, what users are owed and what is the operator's. Gas that is set aside is the reserve's. */
export async function readShares(ctx: Context) {
  const gas = await ctx.db
    .selectFrom('custodySends')
    .select(['chain', 'gasHeld'])
    .where(sql<boolean>`not settled`)
    .execute();
  const byCoin = groupBy(gas, ({ chain }) => chainByKey(chain, ctx.chains.known).coin.asset);
  return (await readTotals(ctx)).map((total) => {
    const aside = sum((byCoin.get(total.asset) ?? []).map(({ gasHeld }) => gasHeld));
    const held = least(aside, total.owed);
    return { ...total, owed: total.owed - held, reserve: total.reserve + held };
  });
}

export interface Holdings {
  /** What the ledger says is on this chain. */
  booked: bigint;
  held: { hot: bigint; cold: bigint; unswept: bigint };
  /** What is not there, and is not explained by a send on its way. */
  missing: bigint;
  /** The scanner had read every block that the node had. */
  isCurrent: boolean;
}

/** For a `found` send, only credits to custody addresses count. Its outflow is a shortfall. */
function getAmountInTransit({ kind, effect, ...send }: Send, asset: string): bigint {
  if (kind !== 'found') return send.asset === asset ? send.amount : 0n;
  const changes = effect?.changes.filter((change) => change.asset === asset) ?? [];
  return sum(changes.map(({ amount }) => greatest(0n, BigInt(amount))));
}

/** Starts counting the sends that are unbooked at any time from now until the count is asked for. */
async function watchSends({ ctx, chain }: Treasury, { asset, contract }: Network) {
  const { last } = await ctx.db
    .selectFrom('custodySends')
    .select(({ fn }) => fn.max('seq').as('last'))
    .executeTakeFirstOrThrow();
  const open = (await openSends(ctx, chain.key).select('id').execute()).map(({ id }) => id);
  return async (): Promise<bigint> => {
    const sends = await sendsOn(ctx, chain.key)
      .selectAll()
      .where(sql<boolean>`(not settled or seq > ${last ?? 0} or id = any(${open}))`)
      .execute();
    return sum(
      sends.flatMap((send) => [
        getAmountInTransit(send, asset.id),
        contract ? 0n : greatest(send.gasHeld, BigInt(send.effect?.fee ?? 0)),
      ]),
    );
  };
}

/**
 * Asks the node what custody holds of one asset. Only the `mostRead` fullest deposit addresses
 * are read; for the dust on the others the books are believed.
 */
export async function measure(
  treasury: Treasury,
  network: Network,
  mostRead = Number.POSITIVE_INFINITY,
): Promise<Holdings> {
  const { ctx, chain, node, rail, hot } = treasury;
  const asset = network.asset.id;
  const scan = await scanStateOf(ctx, chain.key);
  const onItsWay = await watchSends(treasury, network);
  const booked = -(await readBalance(ctx, outsideAccount(chain.key, asset)));
  const colds = await coldAddressesOf(ctx, chain);
  const pockets = await ctx.db
    .selectFrom('custodyPockets')
    .select(['address', 'amount'])
    .where((where) => where.and({ chain: chain.key, asset }))
    .where(sql<boolean>`amount > 0`)
    .where('address', 'not in', [hot, ...colds])
    .orderBy('amount', 'desc')
    .execute();

  const read = async (addresses: string[]) =>
    (await rail.balances(network, addresses)).map((balance) => {
      if (balance === null) throw new Error(`The ${asset} contract gives no balances`);
      return balance;
    });
  // In the direction that money flows, so what moves meanwhile counts twice rather than not at all.
  const found = await read(pockets.slice(0, mostRead).map(({ address }) => address));
  const held = {
    // A deposit that is not credited yet must not make up for what is missing elsewhere.
    unswept: sum(pockets.map(({ amount }, index) => least(amount, found[index] ?? amount))),
    hot: sum(await read([hot])),
    cold: sum(await read(colds)),
  };
  const { height } = await node.head();
  if (height < (scan?.finalHeight ?? 0)) throw new Error('The node is behind the scanner');
  const missing = greatest(0n, booked - sum(Object.values(held)) - (await onItsWay()));
  return { booked, held, missing, isCurrent: height <= (scan?.height ?? -1) };
}
