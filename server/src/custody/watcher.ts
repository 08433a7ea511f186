import type { Chain } from '@sycee/domain/chains/chain';
import { sql } from 'kysely';
import { networksOn } from '../assets/networks';
import { custodyChains } from '../assets/settings';
import type { ChainBlock, ChainTransaction } from '../chains/chain-node';
import { addressesIn, type ChainWatcher } from '../chains/watcher';
import { transact } from '../db/transact';
import { wakeLoop } from '../jobs/loops';
import type { Context, Tx } from '../runtime/context';
import { isHouse, ownersOf } from './addresses';
import { arrivalsIn, dropReplaced, noticeDeposits, rollBackDeposits } from './deposits/notice';
import { sendLoopName, settleLoopName } from './loop-names';
import { rollBackCoins, trackCoins } from './rails/coins';
import { accountEffect, coinEffect } from './sends/effect';
import { expireSends, observeSpend, orphanSends, rollBackSends } from './sends/observe';

// The scanner's transaction only notes what blocks hold. Money is booked by the settle loop, so a
// feature that fails to take a deposit does not stop the chain from being read.

const hasCustody = (ctx: Context, { key }: Chain) =>
  custodyChains(ctx).some((chain) => chain.key === key);

async function readBlocks(tx: Tx, chain: Chain, blocks: ChainBlock[]): Promise<void> {
  const networks = await networksOn(tx, chain);
  const owners = await ownersOf(tx, chain, addressesIn(blocks));
  const spent = chain.family === 'utxo' ? await trackCoins(tx, chain, blocks, owners) : [];
  const coins = new Map(spent.map((coin) => [coin.outpoint, coin]));

  const mined = blocks.flatMap(({ height, transactions }) =>
    transactions.map((transaction) => {
      const inputs = transaction.consumes.flatMap((outpoint) => coins.get(outpoint) ?? []);
      const effect =
        chain.family === 'utxo'
          ? coinEffect(networks, owners, transaction, inputs)
          : accountEffect(networks, owners, transaction);
      const arrivals = inputs.length > 0 ? [] : arrivalsIn(networks, owners, transaction, height);
      return { transaction, height, effect, arrivals };
    }),
  );
  const arrivals = mined.flatMap((each) => each.arrivals);
  await noticeDeposits(tx, networks, arrivals);
  for (const { transaction, height, effect } of mined) {
    if (effect) await observeSpend(tx, networks, { transaction, height, effect });
  }
  if (chain.family === 'tron') await expireSends(tx, chain.key, blocks);
  if (chain.family === 'utxo') {
    const transactions = mined.map(({ transaction }) => transaction);
    await dropReplaced(tx, networks, transactions);
    await orphanSends(tx, chain.key);
  }
}

export const chainWatcher: ChainWatcher = {
  async onBlocks(tx, chain, blocks) {
    if (hasCustody(tx, chain)) await readBlocks(tx, chain, blocks);
  },

  async onAdvance(tx, chain) {
    if (!hasCustody(tx, chain)) return;
    const { key } = chain;
    const { rows } = await sql<{ receiving: boolean; sending: boolean }>`select
      exists (select from custody_deposits where chain = ${key} and status = 'seen') as receiving,
      exists (select from custody_sends where chain = ${key} and not settled)
        or exists (select from custody_payouts where chain = ${key} and status = 'queued')
        as sending`.execute(tx.db);
    if (rows[0]?.receiving || rows[0]?.sending) wakeLoop(tx, settleLoopName(key));
    if (rows[0]?.sending) wakeLoop(tx, sendLoopName(key));
  },

  async onRollback(tx, chain, { height }) {
    if (!hasCustody(tx, chain)) return;
    await rollBackDeposits(tx, await networksOn(tx, chain), height);
    await rollBackSends(tx, chain.key, height);
    if (chain.family === 'utxo') await rollBackCoins(tx, chain, height);
    wakeLoop(tx, sendLoopName(chain.key));
  },
};

/** Shows a deposit of coins before its first block. */
export async function watchMempool(ctx: Context, chain: Chain, transactions: ChainTransaction[]) {
  if (!hasCustody(ctx, chain)) return;
  const networks = await networksOn(ctx, chain);
  const recipients = transactions.flatMap(({ transfers }) => transfers.map(({ to }) => to));
  const owners = await ownersOf(ctx, chain, recipients);
  const arrivals = transactions
    .flatMap((transaction) => arrivalsIn(networks, owners, transaction, null))
    .filter((arrival) => !isHouse(arrival));
  await transact(ctx, async (tx) => {
    await dropReplaced(tx, networks, transactions);
    await noticeDeposits(tx, networks, arrivals);
  });
}
