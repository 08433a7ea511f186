import { SyceeError } from '@sycee/domain/errors';
import { least } from '@sycee/domain/money/units';
import { HOUR, MINUTE } from '@sycee/domain/time';
import { MAX_COINS } from '@sycee/domain/utxo/facts';
import { fundPayment } from '@sycee/domain/utxo/fund-payment';
import { sql } from 'kysely';
import type { Network } from '../../assets/networks';
import type { UtxoNode } from '../../chains/utxo/utxo-node';
import { wakeLoop } from '../../jobs/loops';
import { reserveAccount } from '../../ledger/accounts';
import { readBalance } from '../../ledger/balances';
import { fromNow } from '../../runtime/context';
import { readHalts } from '../incidents';
import { sendLoopName } from '../loop-names';
import { gasInAsset } from '../payout-fee';
import { freeCoins, signCoins, toCoin } from '../rails/coins';
import { custodySettings } from '../settings';
import type { Treasury } from '../treasury';
import type { Outbox } from './outbox';
import { wouldRevert } from './pay-out';
import { unminedSends } from './queries';
import { ensureGas } from './top-up';

/** Few, so that a withdrawal never waits long for its turn. */
const SWEEPS_PER_TURN = 4;
/** Leaves room in the node's pool for withdrawals. */
const MAX_UNMINED = 12;
const NEEDED_PERCENT = 50n;

interface Pocket {
  address: string;
  asset: string;
  amount: bigint;
}

/** A token with no price is worth it from the minimum deposit up. */
export async function isWorthGas(
  treasury: Treasury,
  network: Network,
  amount: bigint,
  fee: bigint,
): Promise<boolean> {
  const { ctx, chain } = treasury;
  const cost = await gasInAsset(treasury, network, fee);
  if (cost === undefined) return amount >= network.minDeposit;
  if (cost * 100n <= amount * BigInt(custodySettings(ctx.env).CUSTODY_SWEEP_PERCENT)) return true;
  const waiting = await ctx.db
    .selectFrom('custodyPayouts')
    .select('id')
    .where((where) => where.and({ status: 'queued', chain: chain.key, asset: network.asset.id }))
    .where('stall', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return waiting !== undefined && cost * 100n <= amount * NEEDED_PERCENT;
}

/** Moves only what has been credited. Resolves to whether it was worth the gas. */
async function sweepAccount(outbox: Outbox, pocket: Pocket): Promise<boolean> {
  const { networks, rail, hot } = outbox;
  const { address: from, asset } = pocket;
  const network = networks.of(asset);
  const route = { network, from, to: hot };
  const amount = least(pocket.amount, await rail.spendable(network, from));
  if (amount === 0n) return false;
  const cost = await rail.estimate(route);
  if (!(await isWorthGas(outbox, network, amount, cost.fee))) return false;
  if (network.contract && !(await ensureGas(outbox, from, cost))) return true;
  const attempt = await rail.sign({ ...route, amount, lessFee: !network.contract });
  await outbox.send({ kind: 'sweep', sender: from, recipient: hot, asset }, attempt);
  return true;
}

const COIN_TX_HASH = sql`split_part(coin.outpoint collate "default", ':', 1)`;

const IS_CREDITED_DEPOSIT = sql`exists (
  select from custody_deposits
  where chain = coin.chain and tx_hash = ${COIN_TX_HASH}
    and position = split_part(coin.outpoint collate "default", ':', 2)
    and status = 'credited' and height is not null and purpose not in ('hot', 'cold'))`;

/** The output of a settled payout that reached a deposit address. */
const IS_INTERNAL_PAYOUT = sql`exists (
  select from custody_attempts as attempt
    join custody_sends as send on send.id = attempt.send_id
    join custody_addresses as owner on owner.address = send.recipient
  where attempt.chain = coin.chain and attempt.hash = ${COIN_TX_HASH}
    and send.recipient = coin.address and kind = 'payout' and settled and send.height is not null
    and purpose not in ('hot', 'cold'))`;

/** Gathers the credited coins of many addresses into one. */
async function sweepCoins(outbox: Outbox, node: UtxoNode): Promise<boolean> {
  const { ctx, networks, hot } = outbox;
  const { chain } = node;
  const rows = await freeCoins(ctx, chain)
    .where(sql<boolean>`(${IS_CREDITED_DEPOSIT} or ${IS_INTERNAL_PAYOUT})`)
    .limit(MAX_COINS)
    .execute();
  const feeRate = (await node.feeRates()).normal;
  const coins = rows.map(toCoin);
  const payment = fundPayment({ chain, coins, to: hot, amount: 'max', changeTo: hot, feeRate });
  if (!(await isWorthGas(outbox, networks.coin, payment.amount, payment.fee))) return false;
  const purpose = { kind: 'sweep', sender: null, recipient: hot, asset: chain.coin.asset } as const;
  await outbox.send(purpose, await signCoins(ctx, payment));
  return true;
}

/** The fullest pocket that is due and that no send is busy with. */
function nextPocket({ ctx, chain }: Outbox, assets: string[]): Promise<Pocket | undefined> {
  return ctx.db
    .selectFrom('custodyPockets as pocket')
    .select(['address', 'asset', 'amount'])
    .where('chain', '=', chain.key)
    .where('asset', '=', sql<string>`any(${assets})`)
    .where(sql<boolean>`amount > 0`)
    .where('sweepAt', '<=', ctx.clock.now())
    .where(sql<boolean>`(address, asset) not in (
      select busy.address, asset.id
      from custody_sends as send, unnest(${assets}::text[]) as asset (id),
        lateral (
          select send.sender union select send.recipient
          union select address from custody_coins
            where outpoint = any(send.consumes) and chain = send.chain) as busy (address)
      where send.chain = ${chain.key} and not settled and busy.address is not null
        and (height is null or asset.id in (send.asset, ${chain.coin.asset})))`)
    .orderBy('amount', 'desc')
    .limit(1)
    .executeTakeFirst();
}

async function sweep(outbox: Outbox, pocket: Pocket): Promise<void> {
  const { ctx, chain, node } = outbox;
  // What holds for this pocket holds for every smaller one, so dust costs no calls to the node.
  const postpone = (ms: number) =>
    ctx.db
      .updateTable('custodyPockets')
      .set({ sweepAt: fromNow(ctx, ms) })
      .where((where) => where.and({ chain: chain.key, asset: pocket.asset }))
      .where(sql<boolean>`amount > 0 and amount <= ${pocket.amount}`)
      .where('sweepAt', '<=', ctx.clock.now());
  try {
    const wasWorthIt = await (node.family === 'utxo'
      ? sweepCoins(outbox, node)
      : sweepAccount(outbox, pocket));
    if (!wasWorthIt) await postpone(HOUR).execute();
  } catch (error) {
    const isOwnFault = wouldRevert(error) || !(error instanceof SyceeError);
    const later = postpone(wouldRevert(error) ? HOUR : MINUTE);
    await (isOwnFault ? later.where('address', '=', pocket.address) : later).execute();
    ctx.log.warn({ err: error, chain: chain.key, address: pocket.address }, 'sweep postponed');
  }
}

/** Whether a payout awaits its first signing attempt. Sweeping yields the send loop to it. */
async function hasNewPayout({ ctx, chain }: Outbox): Promise<boolean> {
  const payout = await ctx.db
    .selectFrom('custodyPayouts')
    .select('id')
    .where((where) => where.and({ status: 'queued', chain: chain.key }))
    .where('stall', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return payout !== undefined;
}

/** Nothing is swept while an incident is open, since the hot wallet may be what is leaking. */
export async function sweepDue(outbox: Outbox): Promise<void> {
  const { ctx, chain, networks } = outbox;
  const isHalted = await readHalts(ctx);
  const assets = networks.listed.map(({ asset }) => asset.id).filter((id) => !isHalted(id));
  for (let swept = 0; swept < SWEEPS_PER_TURN; swept += 1) {
    const pocket = await nextPocket(outbox, assets);
    if (!pocket || (await readBalance(ctx, reserveAccount(chain.coin.asset))) === 0n) return;
    if ((await unminedSends(ctx, chain.key).select('id').execute()).length >= MAX_UNMINED) return;
    await sweep(outbox, pocket);
    if (await hasNewPayout(outbox)) break;
  }
  wakeLoop(ctx, sendLoopName(chain.key));
}
