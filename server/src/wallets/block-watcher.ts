import { findLookAlike } from '@sycee/domain/addresses/look-alike';
import type { Chain } from '@sycee/domain/chains/chain';
import { sql } from 'kysely';
import type { ChainBlock } from '../chains/chain-node';
import { addressesIn, type ChainWatcher } from '../chains/watcher';
import { isAny } from '../db/is-any';
import type { Tx } from '../runtime/context';
import { walletsAt } from './accounts';
import {
  CANCELLED,
  insertRows,
  rowsOfTransaction,
  type Send,
  sendsByAttempt,
  timeSeen,
  updateRow,
} from './history-rows';
import { markChanged, noteTokens } from './holdings';
import { type HistoryRow, SENT } from './tables';

/** One group of rows for each wallet in each transaction. */
async function rowsInBlocks(tx: Tx, chain: Chain, blocks: ChainBlock[]): Promise<HistoryRow[][]> {
  const addresses = addressesIn(blocks);
  const watchers = new Map<string, string[]>();
  for (const { owner, id } of addresses.length > 0 ? await walletsAt(tx, addresses) : []) {
    watchers.set(owner, [...(watchers.get(owner) ?? []), id]);
  }
  if (watchers.size === 0) return [];
  return blocks.flatMap((block) => {
    const seen = { height: block.height, createdAt: timeSeen(tx, block.time) };
    return block.transactions.flatMap((transaction) =>
      addressesIn([{ ...block, transactions: [transaction] }]).flatMap((address) =>
        (watchers.get(address) ?? []).map((walletId) =>
          rowsOfTransaction(chain, transaction, address, { walletId, ...seen }),
        ),
      ),
    );
  });
}

/** Completes the row that the send has had since it was signed. Returns the rows still to add. */
async function settleSend(tx: Tx, send: Send, mined: HistoryRow, others: HistoryRow[]) {
  const { hash, height, fee, status, failure } = mined;
  const outcome = { hash, height, fee, status, failure };
  if (send.action === 'cancel') {
    await updateRow(tx, send.id, { ...outcome, ...CANCELLED });
    return others;
  }
  if (send.kind === 'call') {
    const { kind, tokenId, itemId, amount, party } = mined;
    await updateRow(tx, send.id, { ...outcome, kind, tokenId, itemId, amount, party });
    return others;
  }
  // A token may split one transfer in several, to take a fee, or return false and make none.
  const isPartOfSend = (row: HistoryRow) => row.direction === 'out' && row.tokenId === send.tokenId;
  const moved = [mined, ...others].some(isPartOfSend);
  await updateRow(
    tx,
    send.id,
    moved ? outcome : { ...outcome, status: 'failed', failure: 'reverted' },
  );
  return others.filter((row) => !isPartOfSend(row));
}

/** A pending send is over when another app uses its nonce. */
const failOutrun = ({ db }: Tx, { walletId, chain, nonce, height }: HistoryRow) =>
  db
    .updateTable('walletHistory')
    .set({ status: 'failed', failure: 'replaced', height })
    .where((row) => row.and({ walletId, chain, nonce, status: 'pending' }))
    .execute();

async function markLookAlikes({ db }: Tx, rows: HistoryRow[]): Promise<HistoryRow[]> {
  const paid = await db
    .selectFrom('walletHistory')
    .select(['walletId', sql<string[]>`array_agg(distinct party)`.as('parties')])
    .where(isAny('walletId', [...new Set(rows.map(({ walletId }) => walletId))]))
    .where('origin', '=', 'paid')
    .where('party', 'is not', null)
    .groupBy('walletId')
    .execute();
  const paidBy = new Map(paid.map(({ walletId, parties }) => [walletId, parties]));
  const imitates = ({ origin, party, walletId }: HistoryRow) =>
    origin === 'other' && party && findLookAlike(party, paidBy.get(walletId) ?? []);
  return rows.map((row) => (imitates(row) ? { ...row, origin: 'bait' } : row));
}

/** Safe to repeat for a block. */
export async function recordBlocks(tx: Tx, chain: Chain, blocks: ChainBlock[]): Promise<void> {
  if (chain.family === 'utxo') return;
  const groups = await rowsInBlocks(tx, chain, blocks);
  if (groups.length === 0) return;
  const all = groups.flat();
  const sendOf = await sendsByAttempt(
    tx,
    chain,
    all.map(({ hash }) => hash),
  );
  const fresh: HistoryRow[][] = [];
  for (const rows of groups) {
    const [first, ...others] = rows;
    const own = first?.position === SENT ? first : undefined;
    const send = own && sendOf(own);
    fresh.push(own && send ? await settleSend(tx, send, own, others) : rows);
    if (own && own.nonce !== null) await failOutrun(tx, own);
  }
  await insertRows(tx, await markLookAlikes(tx, fresh.flat()));
  await markChanged(
    tx,
    chain.key,
    all.map(({ walletId }) => walletId),
  );
  await noteTokens(
    tx,
    chain.key,
    all.filter(({ kind, amount }) => kind === 'transfer' && amount > 0n),
  );
}

export const blockWatcher: ChainWatcher = {
  onBlocks: recordBlocks,
  // A send whose bytes are stored is pending again and will be resent. The rest never happened.
  async onRollback(tx, chain, { height }) {
    if (chain.family === 'utxo') return;
    const undone = sql`chain = ${chain.key} and height > ${height}`;
    const isStored = sql`exists (select from wallet_attempts where history_id = id)`;
    const { rows } = await sql<{ walletId: string }>`
      with revived as (
        update wallet_history set status = 'pending', failure = null, height = null
        where ${undone} and ${isStored} returning wallet_id
      ), removed as (
        delete from wallet_history where ${undone} and not ${isStored} returning wallet_id
      )
      select wallet_id from revived union select wallet_id from removed`.execute(tx.db);
    await markChanged(
      tx,
      chain.key,
      rows.map(({ walletId }) => walletId),
    );
  },
};
