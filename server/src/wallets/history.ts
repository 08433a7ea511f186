import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { requestError } from '@sycee/domain/api/request-errors';
import type { listWalletTransactions, WalletTransaction } from '@sycee/domain/api/wallets';
import { chainByKey } from '@sycee/domain/chains/chains';
import { toDecimal } from '@sycee/domain/money/units';
import { splitTokenId } from '@sycee/domain/tokens/token';
import { type InferResult, sql } from 'kysely';
import { z } from 'zod';
import { confirmationsOf, scanStates } from '../chains/scan-state';
import type { ScanState } from '../chains/tables';
import { isAny } from '../db/is-any';
import { toPage } from '../db/paging';
import type { Context } from '../runtime/context';
import { toToken } from '../tokens/catalogue';
import { freshen } from './freshen';
import { applyLabels } from './labels';
import type { Wallet } from './tables';

const MAX_RECIPIENTS = 500;

// Any contract can announce that the user paid somebody, so a stranger's token is not believed.
const isSpam = sql<boolean>`(origin = 'bait' or (
  origin = 'other' and coalesce(standing, 'found') = 'found' and hidden is not false
  and (direction = 'out' or tokens.spam is true)))`;

const rowsOf = ({ db, chains }: Context, wallet: Wallet) =>
  db
    .selectFrom('walletHistory as entry')
    .leftJoin('tokens', 'tokens.id', 'entry.tokenId')
    .leftJoin('walletTokenChoices as choice', (join) =>
      join.onRef('choice.tokenId', '=', 'entry.tokenId').on('choice.userId', '=', wallet.userId),
    )
    .leftJoinLateral(
      (outer) =>
        outer
          .selectFrom('walletAttempts')
          .select(['walletAttempts.hash', 'walletAttempts.fee', 'signed', 'action'])
          .whereRef('historyId', '=', 'entry.id')
          .where('entry.status', '=', 'pending')
          .orderBy('walletAttempts.seq', 'desc')
          .limit(1)
          .as('newest'),
      (join) => join.onTrue(),
    )
    .selectAll('entry')
    .select(['symbol', 'name', 'decimals', 'asset', isSpam.as('spam')])
    .select(['signed', 'action', 'newest.hash as newestHash', 'newest.fee as newestFee'])
    .where('walletId', '=', wallet.id)
    .where(
      isAny(
        'entry.chain',
        chains.known.map(({ key }) => key),
      ),
    )
    // Without decimals from the chain, an amount would be a guess.
    .where(sql<boolean>`(checked or kind = 'item')`);

type Row = InferResult<ReturnType<typeof rowsOf>>[number];

function toTransaction(ctx: Context, scans: Map<string, ScanState>, row: Row): WalletTransaction {
  const { id, direction, status, kind, failure, spam, tokenId, height, signed, missingNonce } = row;
  const chain = chainByKey(row.chain, ctx.chains.known);
  const scan = scans.get(chain.key);
  const facts = kind === 'item' ? undefined : row;
  const token = toToken({
    id: tokenId,
    ...splitTokenId(tokenId),
    symbol: facts?.symbol ?? 'NFT',
    name: facts?.name ?? 'NFT',
    decimals: facts?.decimals ?? 0,
    asset: facts?.asset ?? null,
  });
  const txHash = row.newestHash ?? row.hash;
  return {
    id,
    type: direction === 'in' ? 'receive' : 'send',
    direction,
    status,
    failure,
    kind,
    spam,
    token,
    tokenId,
    symbol: token.symbol,
    itemId: row.itemId?.toString() ?? null,
    amount: toDecimal(row.amount, token.decimals),
    fee: toDecimal(row.newestFee ?? row.fee, chain.coin.decimals),
    feeTokenId: chain.coin.asset,
    feeSymbol: chain.coin.symbol,
    counter: null,
    toRef: row.party,
    partyName: null,
    chain: chain.key,
    txHash,
    explorerUrl: chain.explorer.transaction + txHash,
    confirmations:
      scan && height !== null && height > scan.finalHeight
        ? confirmationsOf(chain, scan, height)
        : null,
    reference: null,
    createdAt: row.createdAt.toISOString(),
    pending: signed
      ? {
          signed,
          missingNonce,
          replaceable: chain.family !== 'tron',
          cancelling: row.action === 'cancel',
        }
      : null,
  };
}

const cursorSchema = z.string().regex(/^\d{1,14}-\d{1,15}$/);
type Filter = ParsedInputOf<typeof listWalletTransactions>['query'];

export async function readWalletHistory(ctx: Context, wallet: Wallet, filter: Filter) {
  const { limit, cursor, chain, tokenId, spam } = filter;
  let query = rowsOf(ctx, wallet)
    .orderBy('createdAt', 'desc')
    .orderBy('entry.seq', 'desc')
    .limit(limit + 1);
  if (chain) query = query.where('entry.chain', '=', chain);
  if (tokenId) query = query.where('entry.tokenId', '=', tokenId);
  if (spam === 'hide') query = query.where(sql<boolean>`not ${isSpam}`);
  if (cursor) {
    if (!cursorSchema.safeParse(cursor).success)
      throw requestError('invalid_request', { reason: 'cursor' });
    const [time, seq] = cursor.split('-');
    query = query.where(
      sql<boolean>`(created_at, entry.seq) < (${new Date(Number(time))}, ${seq})`,
    );
  } else {
    // This also identifies tokens that have just arrived.
    await freshen(ctx, wallet, 'changed');
  }
  const [rows, scans] = await Promise.all([query.execute(), scanStates(ctx)]);
  const page = toPage(
    rows,
    limit,
    ({ createdAt, seq }) => `${createdAt.getTime()}-${seq}`,
    (row) => toTransaction(ctx, scans, row),
  );
  return { ...page, items: await applyLabels(ctx, wallet.userId, page.items) };
}

export async function readWalletTransaction(ctx: Context, wallet: Wallet, id: string) {
  const row = await rowsOf(ctx, wallet).where('entry.id', '=', id).executeTakeFirst();
  if (!row) throw requestError('not_found');
  return toTransaction(ctx, await scanStates(ctx), row);
}

/** The newest pending or mined payment to `address` from any of the user's accounts. */
export const findSendTo = ({ db }: Context, userId: string, chain: string, address: string) =>
  db
    .selectFrom('walletHistory')
    .innerJoin('wallets', 'wallets.id', 'walletId')
    .select(['walletHistory.id', 'accountId', 'hash', 'height'])
    .where((where) => where.and({ userId, chain, party: address, origin: 'paid' }))
    .where('status', '<>', 'failed')
    .orderBy('seq', 'desc')
    .executeTakeFirst();

export async function readRecipients(ctx: Context, wallet: Wallet, chainKey: string) {
  const chain = chainByKey(chainKey, ctx.chains.known);
  const sharing =
    chain.family === 'evm' ? ctx.chains.known.filter(({ family }) => family === 'evm') : [chain];
  const rows = await ctx.db
    .selectFrom('walletHistory')
    .select(({ fn }) => ['party', fn.max('createdAt').as('lastPaidAt')])
    .where('walletId', '=', wallet.id)
    .where(
      'chain',
      'in',
      sharing.map(({ key }) => key),
    )
    .where('origin', '=', 'paid')
    // An address that the user cancelled a payment to is not one to offer again.
    .where('status', '<>', 'failed')
    .groupBy('party')
    .orderBy('lastPaidAt', 'desc')
    .limit(MAX_RECIPIENTS)
    .execute();
  return rows.flatMap(({ party, lastPaidAt }) =>
    party ? [{ address: party, lastPaidAt: lastPaidAt.toISOString() }] : [],
  );
}
