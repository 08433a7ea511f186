import type { ChainState, Holding, Portfolio } from '@sycee/domain/api/wallets';
import { toDecimal } from '@sycee/domain/money/units';
import { coinToken } from '@sycee/domain/tokens/verified';
import { sql } from 'kysely';
import { coinBalance } from '../coins/balances';
import type { Context } from '../runtime/context';
import { toToken } from '../tokens/catalogue';
import type { TokenRow } from '../tokens/tables';
import { coinKeysOf } from './accounts';
import { type Freshness, freshen } from './freshen';
import type { Wallet } from './tables';

type StoredHolding = TokenRow & {
  balance: bigint | null;
  hidden: boolean | null;
  added: boolean | null;
};

async function storedHoldings({ db }: Context, wallet: Wallet): Promise<StoredHolding[]> {
  const { rows } = await sql<StoredHolding>`
    select id, chain, contract, symbol, name, decimals, asset, spam, balance, hidden, added
    from (select token_id, balance from wallet_holdings where wallet_id = ${wallet.id} and balance > 0) held
    full join (select * from wallet_token_choices where user_id = ${wallet.userId}) chosen using (token_id)
    join tokens on id = token_id and checked
    order by asset is null, id`.execute(db);
  return rows;
}

const toHolding = (row: StoredHolding): Holding => ({
  token: toToken(row),
  amount: toDecimal(row.balance ?? 0n, row.decimals),
  pending: '0',
  hidden: row.hidden ?? false,
  spam: row.spam && row.hidden !== false,
});

async function describeChain(
  ctx: Context,
  wallet: Wallet,
  freshness: Freshness,
  stored: StoredHolding[],
) {
  const { node, watch, updatedAt, outOfDate } = freshness;
  const rows = stored.filter(({ chain }) => chain === watch.chain);
  const state: ChainState = {
    chain: watch.chain,
    updatedAt: updatedAt?.toISOString() ?? null,
    outOfDate,
    historyFrom: watch.historyFrom?.toISOString() ?? null,
    searching: watch.searchesLeft > 0,
  };
  const coinKeys = coinKeysOf(wallet, watch.chain);
  if (node.family !== 'utxo' || coinKeys.length === 0) {
    return {
      state,
      holdings: rows.filter(({ balance, added }) => balance || added).map(toHolding),
    };
  }
  const { confirmed, pending, scanning } = await coinBalance(ctx, coinKeys);
  const token = coinToken(node.chain);
  const holding: Holding = {
    token,
    amount: toDecimal(confirmed + pending, token.decimals),
    pending: toDecimal(pending, token.decimals),
    hidden: rows.some(({ hidden }) => hidden),
    spam: false,
  };
  return {
    state: { ...state, searching: scanning },
    holdings: confirmed + pending > 0n ? [holding] : [],
  };
}

export async function readPortfolio(
  ctx: Context,
  wallet: Wallet,
  refresh: boolean,
): Promise<Portfolio> {
  const freshness = await freshen(ctx, wallet, refresh ? 'all' : 'old');
  const stored = await storedHoldings(ctx, wallet);
  const chains = await Promise.all(
    freshness.map((each) => describeChain(ctx, wallet, each, stored)),
  );
  return {
    chains: chains.map(({ state }) => state),
    holdings: chains.flatMap(({ holdings }) => holdings),
  };
}
