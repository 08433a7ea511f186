import type { AssetBooks, ChainHoldings } from '@sycee/domain/api/custody-console';
import { ledgerError } from '@sycee/domain/api/ledger';
import { toDecimal } from '@sycee/domain/money/units';
import { SECOND } from '@sycee/domain/time';
import { type NotNull, sql } from 'kysely';
import { assetCache } from '../../assets/listed-assets';
import { type Network, networksOf } from '../../assets/networks';
import { within } from '../../chains/within';
import { outsideAccount } from '../../ledger/accounts';
import { readBalance } from '../../ledger/balances';
import type { Context } from '../../runtime/context';
import { ADDRESSES_READ, measure, readShares } from '../holdings';
import { readHalts } from '../incidents';
import { coldAddressOf } from '../settings';
import { openTreasury } from '../treasury';

const NODE_WAIT_MS = 8 * SECOND;

export const readStalls = ({ db }: Context) =>
  db
    .selectFrom('custodyPayouts')
    .select(['asset', 'chain', 'stall as cause'])
    .select([sql<number>`count(*)`.as('count'), sql<bigint>`sum(amount)`.as('amount')])
    .where('status', 'in', ['queued', 'sent'])
    .where('stall', 'is not', null)
    .groupBy(['asset', 'chain', 'stall'])
    .$narrowType<{ cause: NotNull }>()
    .execute();

export const countOf = (groups: { count: number }[]) =>
  groups.reduce((total, { count }) => total + count, 0);

export async function readAssetBooks(ctx: Context): Promise<AssetBooks[]> {
  const [{ assets }, shares, isHalted, stalls] = await Promise.all([
    assetCache.get(ctx),
    readShares(ctx),
    readHalts(ctx),
    readStalls(ctx),
  ]);
  return assets.map((asset) => {
    const { owed = 0n, reserve = 0n, fees = 0n } = shares.find((of) => of.asset === asset.id) ?? {};
    return {
      ...asset,
      owed: toDecimal(owed, asset.decimals),
      reserve: toDecimal(reserve, asset.decimals),
      fees: toDecimal(fees, asset.decimals),
      halted: isHalted(asset.id),
      stalled: countOf(stalls.filter((stall) => stall.asset === asset.id)),
    };
  });
}

async function readChainHoldings(ctx: Context, network: Network): Promise<ChainHoldings> {
  const { asset, chain } = network;
  const text = (amount: bigint) => toDecimal(amount, asset.decimals);
  const treasury = await openTreasury(ctx, chain);
  const measuring = measure(treasury, network, ADDRESSES_READ).catch(() => undefined);
  const { held, missing = 0n, isCurrent } = (await within(NODE_WAIT_MS, measuring)) ?? {};
  const stalls = await readStalls(ctx);
  return {
    chain: chain.key,
    hotAddress: treasury.hot,
    coldAddress: coldAddressOf(ctx, chain),
    booked: text(-(await readBalance(ctx, outsideAccount(chain.key, asset.id)))),
    held: held ? { hot: text(held.hot), cold: text(held.cold), unswept: text(held.unswept) } : null,
    missing: text(isCurrent ? missing : 0n),
    stalled: stalls
      .filter((stall) => stall.asset === asset.id && stall.chain === chain.key)
      .map((stall) => ({ ...stall, amount: text(stall.amount) })),
  };
}

export async function readAssetHoldings(ctx: Context, id: string) {
  const books = (await readAssetBooks(ctx)).find((each) => each.id === id);
  const listing = (await assetCache.get(ctx)).listings.find(({ asset }) => asset.id === id);
  if (!books || !listing) throw ledgerError('asset_unknown');
  const { minDeposit, hotCap, flatFee } = listing.limits;
  const networks = (await networksOf(ctx)).filter(({ asset }) => asset.id === id);
  return {
    ...books,
    limits: {
      minDeposit: toDecimal(minDeposit, books.decimals),
      hotCap: hotCap === null ? null : toDecimal(hotCap, books.decimals),
      flatFee: toDecimal(flatFee, books.decimals),
    },
    chains: await Promise.all(networks.map((network) => readChainHoldings(ctx, network))),
  };
}
