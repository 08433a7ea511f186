import type { Chain } from '@sycee/domain/chains/chain';
import { MINUTE } from '@sycee/domain/time';
import { tokenIdOf } from '@sycee/domain/tokens/token';
import type { ChainTransaction, ChainTransfer } from '../chains/chain-node';
import { nonceOfSlot } from '../chains/evm/transfers';
import { newId } from '../db/ids';
import { isAny } from '../db/is-any';
import { type Context, fromNow, type Tx } from '../runtime/context';
import { type HistoryRow, SENT } from './tables';

const ROWS_PER_INSERT = 1000;

type Sighting = Pick<HistoryRow, 'walletId' | 'height' | 'createdAt'>;

/** Block times are coarse, so what is seen as it happens takes the server's time and keeps its order. */
export const timeSeen = (ctx: Context, blockTime: Date) =>
  blockTime < fromNow(ctx, -MINUTE) ? blockTime : ctx.clock.now();

/** The row of a transaction that moved nothing. */
export const bareRow = (chain: Chain, hash: string, sighting: Sighting): HistoryRow => ({
  ...sighting,
  id: newId(),
  chain: chain.key,
  hash,
  position: SENT,
  direction: 'out',
  kind: 'call',
  status: sighting.height === null ? 'pending' : 'confirmed',
  failure: null,
  tokenId: chain.key,
  itemId: null,
  amount: 0n,
  fee: 0n,
  party: null,
  origin: 'signed',
  nonce: null,
});

/** What an EVM or TRON transaction means to one address. If it signed, the `SENT` row comes first. */
export function rowsOfTransaction(
  chain: Chain,
  transaction: ChainTransaction,
  address: string,
  sighting: Sighting,
): HistoryRow[] {
  const { hash, sender, target, hasData, transfers, consumes, failed, fee = 0n } = transaction;
  const signed = sender === address;
  const toRow = (direction: 'in' | 'out', transfer: ChainTransfer): HistoryRow => {
    const { position, from, to, contract, amount, itemId = null } = transfer;
    const direct =
      direction === 'out' && (contract ? target === contract && to !== contract : !hasData);
    return {
      ...bareRow(chain, hash, sighting),
      position: `${direction}:${position}`,
      direction,
      kind: itemId === null ? 'transfer' : 'item',
      tokenId: tokenIdOf(chain.key, contract),
      itemId,
      amount,
      party: direction === 'in' ? from : to,
      origin: signed ? (direct ? 'paid' : 'signed') : amount === 0n ? 'bait' : 'other',
    };
  };
  const outgoing = transfers
    .filter(({ from }) => from === address)
    .map((each) => toRow('out', each));
  const incoming = transfers.filter(({ to }) => to === address).map((each) => toRow('in', each));
  if (!signed) return [...outgoing, ...incoming];

  const [main = { ...bareRow(chain, hash, sighting), party: target ?? null }, ...others] = outgoing;
  const nonce = chain.family === 'evm' && consumes[0] ? nonceOfSlot(consumes[0]) : null;
  const outcome = failed && ({ status: 'failed', failure: 'reverted' } as const);
  return [{ ...main, position: SENT, fee, nonce, ...outcome }, ...others, ...incoming];
}

export async function insertRows({ db }: Tx, rows: HistoryRow[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await db
      .insertInto('walletHistory')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export const updateRow = ({ db }: Context, id: string, change: Partial<HistoryRow>) =>
  db.updateTable('walletHistory').set(change).where('id', '=', id).execute();

/** Finds, by wallet and hash, the send through Sycee of which a transaction is one version. */
export async function sendsByAttempt({ db }: Context, chain: Chain, hashes: string[]) {
  const rows = await db
    .selectFrom('walletAttempts as attempt')
    .innerJoin('walletHistory', 'id', 'historyId')
    .select([
      'id',
      'walletId',
      'kind',
      'tokenId',
      'action',
      'attempt.hash',
      'walletHistory.hash as liveHash',
    ])
    .where(isAny('attempt.hash', hashes))
    .where('chain', '=', chain.key)
    .execute();
  const sends = new Map(rows.map((row) => [row.walletId + row.hash, row]));
  return ({ walletId, hash }: Pick<HistoryRow, 'walletId' | 'hash'>) => sends.get(walletId + hash);
}
export type Send = NonNullable<ReturnType<Awaited<ReturnType<typeof sendsByAttempt>>>>;

export const CANCELLED = { status: 'failed', failure: 'cancelled' } as const;
