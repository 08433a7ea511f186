import { ledgerError } from '@sycee/domain/api/ledger';
import type { StorefrontPayment } from '@sycee/domain/api/merchant-checkout';
import { merchantError } from '@sycee/domain/api/merchant-errors';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { getAmountDue } from '@sycee/domain/merchant/order';
import { parsePositiveAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { MINUTE } from '@sycee/domain/time';
import type { Party } from '../../auth/parties';
import { newId } from '../../db/ids';
import { writeTogether } from '../../db/transact';
import { type Claim, once } from '../../http/idempotency';
import { onceBatched } from '../../http/once-batched';
import { limitRate } from '../../http/rate-limit';
import { userAccount } from '../../ledger/accounts';
import { openBook, type Posting } from '../../ledger/book';
import type { Context, Tx } from '../../runtime/context';
import { loadAssetLookup } from '../asset-lookup';
import { buildOrder } from '../orders/create';
import { getLockedOrder, lockOrders, type Order } from '../orders/queries';
import { merchantSettings } from '../settings';
import { requireActiveStore } from '../stores';
import { buildMerchantActivity, type IncomingPayment, recordPayments } from './record';
import { listSettlementAccounts, lockSettlementTallies } from './settlement';

export const BALANCE_PAYMENT_KIND = 'merchant.payment';

interface PaymentRequest {
  orderId: string;
  payer: Party;
  amount: string;
}

/** Throws unless the order can take a payment at `now`. */
export function requireAmountDue(order: Order, now: Date): bigint {
  const due = getAmountDue(order);
  if (order.status !== 'expired' && due === 0n) throw merchantError('payment_order_paid');
  if (order.status === 'expired' || now >= order.expiresAt) {
    throw merchantError('payment_order_expired');
  }
  if (order.isOwnerFrozen) throw merchantError('store_unavailable');
  return due;
}

function buildPosting(order: Order, payer: Party, payment: IncomingPayment): Posting {
  const { id, asset, amount } = payment;
  return {
    kind: BALANCE_PAYMENT_KIND,
    reference: id,
    moves: [
      { from: userAccount(payer.id, asset.id), to: userAccount(order.ownerId, asset.id), amount },
    ],
    activity: [
      {
        id,
        userId: payer.id,
        type: 'merchant',
        direction: 'out',
        asset,
        amount,
        partyName: order.storeName,
        reference: order.id,
      },
      buildMerchantActivity(order, payment),
    ],
  };
}

/** Accepts or refuses each request on its own, and returns the outcomes in order. */
async function payOrders(tx: Tx, requests: PaymentRequest[]) {
  const orderIds = requests.map(({ orderId }) => orderId);
  const orders = await lockOrders(tx, orderIds);
  await lockSettlementTallies(tx, orders);
  const accounts = requests.flatMap(({ orderId, payer }) => {
    const order = orders.get(orderId);
    return order ? [payer.id, order.ownerId].map((id) => userAccount(id, order.asset)) : [];
  });
  // Settlement's accounts are locked in the same statement, to keep the ledger's lock order.
  const book = await openBook(tx, [...accounts, ...listSettlementAccounts(orders)]);
  const getAsset = await loadAssetLookup(tx);
  const now = tx.clock.now();
  const payments: IncomingPayment[] = [];
  const receivedByOrder = new Map<string, bigint>();

  function acceptRequest({ orderId, payer, ...request }: PaymentRequest) {
    const order = getLockedOrder(orders, orderId);
    if (order.ownerId === payer.id) throw merchantError('payment_to_own_store');
    const asset = getAsset(order.asset);
    if (asset.paused) throw ledgerError('asset_paused', { symbol: asset.symbol });
    const amount = parsePositiveAmount(request.amount, asset.decimals);
    const received = receivedByOrder.get(orderId) ?? order.received;
    const due = requireAmountDue({ ...order, received }, now);
    if (amount > due) {
      const details = { due: toDecimal(due, asset.decimals), symbol: asset.symbol };
      throw merchantError('payment_above_due', details);
    }
    const origin = { payer, chain: null, txHash: null, sender: null, inputAddresses: [] };
    const payment = { ...origin, id: newId(), orderId, asset, amount, seenAt: now };
    book.post(buildPosting(order, payer, payment));
    payments.push(payment);
    receivedByOrder.set(orderId, received + amount);
    return { transactionId: payment.id, orderId };
  }

  const outcomes = requests.map((request) => orRefusal(() => acceptRequest(request)));
  await writeTogether(tx, book.writes());
  await recordPayments(tx, orders, payments);
  return outcomes;
}

const commitPayment = onceBatched(async (tx, requests: PaymentRequest[]) => ({
  outcomes: await payOrders(tx, requests),
  writes: [],
}));

/** Payments are free and each sends a webhook, so dust could otherwise flood a store. */
function limitPaymentRate(ctx: Context, payer: Party) {
  const max = merchantSettings(ctx.env).MERCHANT_PAYMENTS_PER_MINUTE;
  return limitRate(ctx, { key: `merchant-payments:${payer.id}`, max, perMs: MINUTE });
}

export const payOrder = (ctx: Context, claim: Claim, request: PaymentRequest) =>
  commitPayment(ctx, claim, async () => {
    await limitPaymentRate(ctx, request.payer);
    return { ...request, orderId: request.orderId.toLowerCase() };
  });

/** The order and its payment share one transaction, so a retry can never create a second order. */
export async function payStorefront(
  ctx: Context,
  claim: Claim,
  { storeId, payer, ...request }: StorefrontPayment & { storeId: string; payer: Party },
) {
  await limitPaymentRate(ctx, payer);
  return once(ctx, claim, async (tx) => {
    const store = await requireActiveStore(tx, storeId);
    const order = await buildOrder(tx, store, { ...request, fromStorefront: true });
    await tx.db.insertInto('merchantOrders').values(order).execute();
    const [outcome] = await payOrders(tx, [{ orderId: order.id, payer, amount: request.amount }]);
    if (!outcome) throw new Error(`payOrders returned no outcome for order ${order.id}`);
    if (outcome instanceof SyceeError) throw outcome;
    return outcome;
  });
}
