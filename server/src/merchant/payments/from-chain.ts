import { merchantError } from '@sycee/domain/api/merchant-errors';
import { sql } from 'kysely';
import { requireAsset } from '../../assets/listed-assets';
import type { Deposit, DepositReceiver } from '../../custody/hooks';
import { isAny } from '../../db/is-any';
import { userAccount } from '../../ledger/accounts';
import { openBook } from '../../ledger/book';
import type { Tx } from '../../runtime/context';
import { buildBulkInsert } from '../bulk-insert';
import { notifyOwners } from '../orders/events';
import { ORDER_ADDRESS_PURPOSE } from '../orders/networks';
import { getLockedOrder, lockOrders, requireOrder } from '../orders/queries';
import { requireAmountDue } from './from-balance';
import { buildMerchantActivity, type IncomingPayment, recordPayments, toSeenRow } from './record';
import { listSettlementAccounts, lockSettlementTallies } from './settlement';

/** What `orders.pending` must equal. */
export const pendingSum = sql<bigint>`(
  select coalesce(sum(payment.amount), 0) from merchant_payments as payment
  where order_id = orders.id and payment.status = 'seen' and payment.asset = orders.asset
    and seen_at < expires_at)`;

const toIncomingPayment = (deposit: Deposit): IncomingPayment => ({
  ...deposit,
  orderId: deposit.ownerId,
  // A withdrawal to an order's address settles in the ledger and touches no chain.
  chain: deposit.txHash ? deposit.chain : null,
});

const getOrderIds = (deposits: Deposit[]) => deposits.map(({ ownerId }) => ownerId);

async function refreshPending(tx: Tx, deposits: Deposit[]): Promise<void> {
  await tx.db
    .updateTable('merchantOrders as orders')
    .set({ pending: pendingSum })
    .where(isAny('orders.id', getOrderIds(deposits)))
    .execute();
}

async function trackUnconfirmed(tx: Tx, deposits: Deposit[], status: 'seen' | 'dropped') {
  const orders = await lockOrders(tx, getOrderIds(deposits));
  const rows = deposits.map((deposit) => ({
    ...toSeenRow(getLockedOrder(orders, deposit.ownerId), toIncomingPayment(deposit)),
    status,
  }));
  await sql`${buildBulkInsert('merchant_payments', rows)}
    on conflict (id) do update set status = excluded.status`.execute(tx.db);
  await refreshPending(tx, deposits);
  notifyOwners(tx, orders.values());
}

export const orderDepositReceiver: DepositReceiver = {
  purpose: ORDER_ADDRESS_PURPOSE,
  seen: (tx, deposits) => trackUnconfirmed(tx, deposits, 'seen'),
  dropped: (tx, deposits) => trackUnconfirmed(tx, deposits, 'dropped'),
  getBeneficiaryId: async (ctx, orderId) => (await requireOrder(ctx, orderId)).ownerId,

  async final(tx, deposits) {
    const orders = await lockOrders(tx, getOrderIds(deposits));
    await lockSettlementTallies(tx, orders);
    // House accounts sort before the accounts that custody locks next to post the deposits.
    const houseAccounts = listSettlementAccounts(orders).filter(({ kind }) => kind === 'house');
    await openBook(tx, houseAccounts);
    return deposits.map((deposit) => {
      const order = getLockedOrder(orders, deposit.ownerId);
      return {
        to: userAccount(order.ownerId, deposit.asset.id),
        activity: [buildMerchantActivity(order, toIncomingPayment(deposit))],
      };
    });
  },

  async posted(tx, deposits) {
    const depositIds = deposits.map(({ id }) => id);
    // `recordPayments` stores the credited rows under the same ids.
    await tx.db
      .deleteFrom('merchantPayments')
      .where(isAny('id', depositIds))
      .where('status', '=', 'seen')
      .execute();
    await refreshPending(tx, deposits);
    const orders = await lockOrders(tx, getOrderIds(deposits));
    await recordPayments(tx, orders, deposits.map(toIncomingPayment));
  },

  async payee(ctx, { ownerId, asset }) {
    const order = await requireOrder(ctx, ownerId);
    if (asset.id !== order.asset) {
      const { symbol } = await requireAsset(ctx, order.asset);
      throw merchantError('payment_wrong_asset', { symbol });
    }
    requireAmountDue(order, ctx.clock.now());
    return order.storeName;
  },
};
