import type { DexOrder, OrderFacts, placeDexOrder } from '@sycee/domain/api/dex';
import type { ParsedInputOf } from '@sycee/domain/api/endpoint';
import { getErc20Address, ORDER_PROTOCOL } from '@sycee/domain/dex/contracts';
import { dexError } from '@sycee/domain/dex/errors';
import { MAX_ORDER_LIFETIME_MS } from '@sycee/domain/dex/limit-order';
import { hashOrder, verifyOrderSignature } from '@sycee/domain/dex/order-protocol';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { sum } from '@sycee/domain/money/units';
import { MINUTE } from '@sycee/domain/time';
import type { NotNull } from 'kysely';
import { type Context, fromNow } from '../runtime/context';
import { findFillerAddress } from './filler';
import { insertOrder, requireOrder, toDexOrder, updateOrder } from './orders';
import { readFunds, type Trade } from './trade';

const MAX_CLOCK_SKEW_MS = MINUTE;
const EIP712_DOMAIN = 'function eip712Domain() view returns (bytes1, string name, string version)';

async function requireSigningParameters(ctx: Context, { node, from, to }: Trade) {
  const { chain } = node;
  // An unverified token could pass the simulation and then revert, at the keeper's expense.
  if (!from.verified || !to.verified) throw dexError('dex_order_token_unverified');
  if (getErc20Address(chain, from) === getErc20Address(chain, to)) {
    throw dexError('dex_pair_invalid');
  }
  const filler = await findFillerAddress(ctx, chain.key);
  const [domain] = await node.read([{ to: ORDER_PROTOCOL, signature: EIP712_DOMAIN }]);
  if (!filler || !domain) throw dexError('dex_orders_disabled', { chain: chain.name });
  return { filler, domain: { name: String(domain.name), version: String(domain.version) } };
}

/** The account's open orders that spend the same maker asset as `trade`. */
async function listOpenOrders(ctx: Context, { node, wallet, from }: Trade) {
  const { chain } = node;
  const rows = await ctx.db
    .selectFrom('dexOrders')
    .select(['fromToken', 'toToken as to', 'pay', 'minimum', 'expiresAt', 'signing'])
    .where((row) => row.and({ userId: wallet.userId, maker: wallet.keys.evm, chain: chain.key }))
    .where((row) => row.and({ kind: 'limit', status: 'open', cancelRequested: false }))
    .$narrowType<{ signing: NotNull }>()
    .execute();
  const makerAsset = getErc20Address(chain, from);
  return rows.filter(({ fromToken }) => getErc20Address(chain, fromToken) === makerAsset);
}

export async function readOrderFacts(ctx: Context, trade: Trade): Promise<OrderFacts> {
  const [signingParameters, funds, openOrders] = await Promise.all([
    requireSigningParameters(ctx, trade),
    readFunds(ctx, trade, getErc20Address(trade.node.chain, trade.from), ORDER_PROTOCOL),
    listOpenOrders(ctx, trade),
  ]);
  return {
    ...signingParameters,
    ...funds,
    committed: String(sum(openOrders.map(({ pay }) => pay))),
    openOrders: openOrders.map(({ to, pay, minimum, expiresAt, signing }) => ({
      to,
      signing,
      pay: String(pay),
      minimum: String(minimum),
      expiresAt: expiresAt.toISOString(),
    })),
  };
}

export async function placeLimitOrder(
  ctx: Context,
  trade: Trade,
  body: ParsedInputOf<typeof placeDexOrder>['body'],
): Promise<DexOrder> {
  const { from, to, node, wallet } = trade;
  const { side, salt, signature } = body;
  const pay = parsePositiveAmount(body.pay, from.decimals);
  const minimum = parsePositiveAmount(body.minimum, to.decimals);
  const expiresAt = new Date(body.expiresAt);
  const maxExpiresAt = fromNow(ctx, MAX_ORDER_LIFETIME_MS + MAX_CLOCK_SKEW_MS);
  if (expiresAt <= ctx.clock.now() || expiresAt > maxExpiresAt) {
    throw dexError('dex_order_expiry_invalid');
  }

  const signing = { ...(await requireSigningParameters(ctx, trade)), salt, signature };
  const terms = { pay, minimum, expiresAt };
  const order = { ...terms, ...signing, chain: node.chain, from, to, maker: wallet.keys.evm };
  verifyOrderSignature(order, signature);
  const hash = hashOrder(order);
  return insertOrder(ctx, trade, {
    ...terms,
    kind: 'limit',
    side,
    hash,
    expected: minimum,
    signing,
  });
}

export async function requestCancel(ctx: Context, userId: string, id: string): Promise<DexOrder> {
  const order = await requireOrder(ctx, userId, id);
  if (order.kind !== 'limit' || order.status !== 'open') throw dexError('dex_order_closed');
  await updateOrder(ctx, order, { cancelRequested: true });
  return toDexOrder({ ...order, cancelRequested: true });
}
