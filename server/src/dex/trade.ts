import { hasDex } from '@sycee/domain/dex/contracts';
import { dexError } from '@sycee/domain/dex/errors';
import { splitTokenId, type Token } from '@sycee/domain/tokens/token';
import { nodeOf, nodesOf } from '../chains/chain-nodes';
import type { EvmNode } from '../chains/evm/evm-node';
import { limitNodeUse } from '../chains/limit-node-use';
import type { Context } from '../runtime/context';
import { requireToken } from '../tokens/catalogue';
import { requireWallet } from '../wallets/accounts';
import { pendingSends } from '../wallets/pending-sends';
import type { Wallet } from '../wallets/tables';
import { buildAllowanceRead, buildBalanceRead, readFeeFacts } from './chain-reads';

export interface Trade {
  wallet: Wallet;
  node: EvmNode;
  from: Token;
  to: Token;
}

export const listDexNodes = (ctx: Context) =>
  nodesOf(ctx, 'evm').filter(({ chain }) => hasDex(chain));

/** Resolves the ids in `request`, and counts it against the user's node rate limit. */
export async function requireTrade(
  ctx: Context,
  userId: string,
  request: { accountId: string; from: string; to: string },
): Promise<Trade> {
  await limitNodeUse(ctx, userId);
  const wallet = await requireWallet(ctx, userId, request.accountId);
  const fromId = splitTokenId(request.from);
  const toId = splitTokenId(request.to);
  if (fromId.chain !== toId.chain) throw dexError('dex_pair_invalid');
  const { chain } = nodeOf(ctx, fromId.chain);
  if (!hasDex(chain)) throw dexError('dex_not_on_chain', { chain: chain.name });
  const from = await requireToken(ctx, chain.key, fromId.contract);
  const to = await requireToken(ctx, chain.key, toId.contract);
  if (from.id === to.id) throw dexError('dex_pair_invalid');
  return { wallet, node: nodeOf(ctx, chain.key, 'evm'), from, to };
}

/** Reads gas prices, and the balance and allowance of `contract` (null for the native coin). */
export async function readFunds(
  ctx: Context,
  { wallet, node }: Trade,
  contract: string | null,
  spender: string,
) {
  const owner = wallet.keys.evm;
  const reads = contract
    ? [buildBalanceRead(contract, owner), buildAllowanceRead(contract, owner, spender)]
    : [];
  const [pending, facts, [balance, allowance]] = await Promise.all([
    pendingSends(ctx, wallet.id, node.chain.key),
    readFeeFacts(node, owner),
    node.read(reads),
  ]);
  return {
    facts,
    balance: contract ? String(balance?.[0] ?? 0) : facts.balance,
    allowance: pending.length > 0 ? null : String(allowance?.[0] ?? 0),
  };
}
