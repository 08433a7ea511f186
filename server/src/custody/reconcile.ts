import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from '@sycee/domain/group-by';
import { sum, toDecimal } from '@sycee/domain/money/units';
import { SECOND } from '@sycee/domain/time';
import { sql } from 'kysely';
import type { Network } from '../assets/networks';
import { custodyChains } from '../assets/settings';
import { scanStateOf } from '../chains/scan-state';
import { transact } from '../db/transact';
import { outsideAccount } from '../ledger/accounts';
import { readBalances } from '../ledger/balances';
import { checkHolds } from '../ledger/reconcile';
import type { Context } from '../runtime/context';
import type { Finding } from '../runtime/feature';
import { eachInTurn } from './each-in-turn';
import { ADDRESSES_READ, type Holdings, measure, readShares } from './holdings';
import { clearIncidentAmounts, raiseIncident } from './incidents';
import { countItems } from './items';
import { PAYOUT_HOLD } from './payout-steps';
import { GAS_HOLD } from './sends/queries';
import { openTreasury, type Treasury } from './treasury';

const SCANNER_WAIT_SECONDS = 15;

async function bookedNetworks({ ctx, chain, networks }: Treasury): Promise<Network[]> {
  const accounts = networks.listed.map(({ asset }) => outsideAccount(chain.key, asset.id));
  const balances = await readBalances(ctx, accounts);
  return networks.listed.filter((_, index) => balances[index] !== 0n);
}

/**
 * A block that the scanner has not read can hide change, or the gas of a move from the cold
 * address. So what seems missing counts only if it still does once the scanner has passed.
 */
async function measureSurely(treasury: Treasury, network: Network, mostRead?: number) {
  const { ctx, chain, node } = treasury;
  const first = await measure(treasury, network, mostRead);
  if (first.missing === 0n || first.isCurrent) return first;
  const { height } = await node.head();
  for (let waited = 0; ((await scanStateOf(ctx, chain.key))?.height ?? 0) < height; waited += 1) {
    if (waited === SCANNER_WAIT_SECONDS)
      throw new Error('It holds less, and the scanner is behind');
    await sleep(SECOND);
  }
  const second = await measure(treasury, network, mostRead);
  return second.missing <= first.missing ? second : first;
}

/** The scheduled check of one chain. A shortfall stops that asset's withdrawals. */
export async function auditChain(treasury: Treasury): Promise<void> {
  const { ctx } = treasury;
  const chain = treasury.chain.key;
  await eachInTurn(await bookedNetworks(treasury), async (network) => {
    const asset = network.asset.id;
    const key = `shortfall:${chain}:${asset}`;
    const startedAt = ctx.clock.now();
    const { missing } = await measureSurely(treasury, network, ADDRESSES_READ);
    // What other incidents account for, or an operator booked meanwhile, is not counted again.
    const known = await ctx.db
      .selectFrom('custodyIncidents')
      .select('amount')
      .where((where) => where.and({ chain, asset }))
      .where(sql<boolean>`coalesce(closed_at >= ${startedAt}, key <> ${key})`)
      .execute();
    const amount = missing - sum(known.map((incident) => incident.amount));
    if (amount <= 0n) return clearIncidentAmounts(ctx, 'key', [key]);
    return transact(ctx, (tx) =>
      raiseIncident(tx, { key, kind: 'shortfall', chain, asset, amount }),
    );
  });
}

interface Reading {
  network: Network;
  holdings: Holdings | Error;
}

function describe({ network: { chain, asset }, holdings }: Reading): string {
  if (holdings instanceof Error) return `${chain.name} was not checked (${holdings.message})`;
  const text = (amount: bigint) => toDecimal(amount, asset.decimals);
  const { booked, held, missing } = holdings;
  const counted = `${chain.name} holds ${text(sum(Object.values(held)))} of ${text(booked)} booked`;
  return missing > 0n ? `${counted}, and ${text(missing)} is missing` : counted;
}

const isSound = ({ holdings }: Reading) => !(holdings instanceof Error) && holdings.missing === 0n;

async function checkChains(ctx: Context): Promise<Finding[]> {
  const byChain = custodyChains(ctx).map(async (chain) => {
    const treasury = await openTreasury(ctx, chain);
    const readings: Reading[] = [];
    for (const network of await bookedNetworks(treasury)) {
      const holdings = await measureSurely(treasury, network).catch((error: Error) => error);
      readings.push({ network, holdings });
    }
    return readings;
  });
  const byAsset = groupBy((await Promise.all(byChain)).flat(), ({ network }) => network.asset.id);
  return (await readShares(ctx)).flatMap(({ asset: id, owed, reserve, fees }) => {
    const readings = byAsset.get(id) ?? [];
    const asset = readings[0]?.network.asset;
    if (!asset) return [];
    const ok = readings.every(isSound);
    const [users, own] = [owed, reserve + fees].map((amount) => toDecimal(amount, asset.decimals));
    const chains = readings.map(describe).join('; ');
    return { ok, text: `${id}: users are owed ${users}, the operator has ${own}; ${chains}` };
  });
}

export async function reconcileCustody(ctx: Context): Promise<Finding[]> {
  const payouts = sql`
    select id, part.asset, part.amount from custody_payouts as payout,
      lateral (values (payout.asset, payout.amount), (fee_asset, fee)) as part (asset, amount)
    where status in ('review', 'queued', 'sent')`;
  const coins = Object.fromEntries(ctx.chains.known.map(({ key, coin }) => [key, coin.asset]));
  const gas = sql`
    select id, ${JSON.stringify(coins)}::jsonb ->> chain as asset, gas_held as amount
    from custody_sends where not settled`;
  return [
    ...(await checkHolds(ctx, PAYOUT_HOLD, payouts)),
    ...(await checkHolds(ctx, GAS_HOLD, gas)),
    ...(await checkChains(ctx)),
    ...(await countItems(ctx)),
  ];
}
