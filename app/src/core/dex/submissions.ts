import {
  type DexOrder,
  placeDexOrder,
  quoteDex,
  registerDexTrade,
  requestDexCancel,
} from '@sycee/domain/api/dex';
import {
  ORDER_SALT_BYTES,
  type PreparedLimitOrder,
  planOrderFunding,
  signLimitOrder,
} from '@sycee/domain/dex/limit-order';
import {
  type MarketTrade,
  planMarketTrade,
  serializeMarketTrade,
} from '@sycee/domain/dex/market-trade';
import type { TradeSide } from '@sycee/domain/dex/pairs';
import { type PricedSteps, planSteps } from '@sycee/domain/dex/steps';
import type { EvmPlan } from '@sycee/domain/evm/plan';
import { signEvm } from '@sycee/domain/evm/sign';
import type { PrivateKeyAt } from '@sycee/domain/keys/account-keys';
import type { Account } from '../accounts/use-accounts';
import type { Services } from '../services';
import { broadcast, type SignedSend } from '../wallet/broadcast';
import { fetchAccountFacts } from './account-facts';

export interface SigningContext {
  services: Services;
  account: Account;
  privateKeyAt: PrivateKeyAt;
  /** The text that the user confirmed at the PIN prompt. */
  summary: string;
}

/** Sends bytes that are already signed. It is idempotent, so it can be retried after a lost reply. */
export type Submit = () => Promise<DexOrder>;

const signPlans = ({ account, privateKeyAt, summary }: SigningContext, plans: EvmPlan[]) =>
  plans.map(
    (plan): SignedSend => ({
      ...signEvm(plan, privateKeyAt),
      accountId: account.id,
      chain: plan.chain.key,
      summary,
    }),
  );

/** Removes each accepted transaction from `queue`, so a retry resumes at the one that failed. */
async function broadcastQueue(services: Services, queue: SignedSend[]): Promise<void> {
  for (const send of [...queue]) {
    await broadcast(services, send);
    queue.shift();
  }
}

export async function signMarketTrade(
  context: SigningContext,
  trade: MarketTrade,
  side: TradeSide | null,
): Promise<Submit> {
  const { services, account } = context;
  const terms = { accountId: account.id, ...serializeMarketTrade(trade) };
  const [quote, facts] = await Promise.all([
    services.api.call(quoteDex, {
      body: { accountId: account.id, from: terms.from, to: terms.to, amount: terms.pay },
    }),
    fetchAccountFacts(services, account, trade.chain.key),
  ]);
  const plans = planMarketTrade(trade, { quote, facts, nowMs: services.api.serverNow() });
  const queue = signPlans(context, plans);
  const body = { ...terms, side, txHash: queue.at(-1)?.hash ?? '' };
  return async () => {
    // Registered first, so the swap is tracked even if the app closes right after the broadcast.
    const order = await services.api.call(registerDexTrade, { body });
    await broadcastQueue(services, queue);
    return order;
  };
}

export async function signOrderPlacement(
  context: SigningContext,
  prepared: PreparedLimitOrder,
  side: TradeSide,
): Promise<Submit> {
  const { services, account } = context;
  const { order } = prepared;
  const facts = await fetchAccountFacts(services, account, order.chain.key);
  const queue = signPlans(context, planOrderFunding(prepared, facts));
  const salt = services.device.crypto.randomBytes(ORDER_SALT_BYTES);
  const body = {
    ...signLimitOrder(order, salt, context.privateKeyAt),
    accountId: account.id,
    side,
  };
  return async () => {
    await broadcastQueue(services, queue);
    return services.api.call(placeDexOrder, { body });
  };
}

export async function signCancellation(
  context: SigningContext,
  { sender, steps }: PricedSteps,
  orderId: string,
): Promise<Submit> {
  const { services, account } = context;
  const facts = await fetchAccountFacts(services, account, sender.chain.key);
  const queue = signPlans(context, planSteps(sender, steps, facts));
  // Rejects if the order has closed in the meantime, before any gas is spent.
  const order = await services.api.call(requestDexCancel, { params: { id: orderId } });
  return async () => {
    await broadcastQueue(services, queue);
    return order;
  };
}
