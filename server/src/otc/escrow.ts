import { toDecimal } from '@sycee/domain/money/units';
import { hasLatePayment } from '@sycee/domain/otc/late-payment';
import { allocateFee } from '@sycee/domain/otc/pricing';
import { sql } from 'kysely';
import { requireAsset } from '../assets/listed-assets';
import { getUser } from '../auth/users';
import { newId } from '../db/ids';
import { feeAccount, holdAccount, userAccount } from '../ledger/accounts';
import { updateActivity } from '../ledger/activity';
import { type Move, post } from '../ledger/book';
import { checkHolds } from '../ledger/reconcile';
import type { Context, Tx } from '../runtime/context';
import { toTradedAsset } from './advert-records';
import type { OrderRow } from './tables';

const HOLD_PURPOSE = 'otc';

const getEscrowAccount = (order: OrderRow, asset: string) =>
  holdAccount(HOLD_PURPOSE, order.id, asset);

function buildEscrowMoves(order: OrderRow): Move[] {
  const { sellerFee } = allocateFee(order.advertSide, order.fee);
  const buildMove = (asset: string, amount: bigint): Move => ({
    from: userAccount(order.sellerId, asset),
    to: getEscrowAccount(order, asset),
    amount,
  });
  return [buildMove(order.asset, order.cryptoAmount), buildMove(order.feeAsset, sellerFee)];
}

async function buildActivityFields(tx: Tx, order: OrderRow, counterpartyId: string, fee: bigint) {
  const counterparty = await getUser(tx, counterpartyId);
  return {
    type: 'otc',
    asset: toTradedAsset(order),
    fee: { asset: await requireAsset(tx, order.feeAsset), amount: fee },
    toRef: counterparty.publicId,
    partyName: counterparty.displayName,
    reference: order.id,
  } as const;
}

/** Moves the seller's crypto into escrow. The seller's Activity row has the order's id. */
export async function lockEscrow(tx: Tx, order: OrderRow): Promise<void> {
  const { sellerFee } = allocateFee(order.advertSide, order.fee);
  await post(tx, {
    kind: 'otc.escrow',
    reference: order.id,
    moves: buildEscrowMoves(order),
    activity: [
      {
        ...(await buildActivityFields(tx, order, order.buyerId, sellerFee)),
        id: order.id,
        userId: order.sellerId,
        direction: 'out',
        status: 'pending',
        amount: order.cryptoAmount,
      },
    ],
  });
}

/** After a timeout the escrow is empty, so the same posting refills it from the seller's balance. */
export async function releaseEscrow(tx: Tx, order: OrderRow): Promise<void> {
  const { asset, feeAsset, buyerId } = order;
  const { buyerFee, sellerFee } = allocateFee(order.advertSide, order.fee);
  const amount = order.cryptoAmount - buyerFee;
  await post(tx, {
    kind: 'otc.release',
    reference: order.id,
    moves: [
      ...(hasLatePayment(order) ? buildEscrowMoves(order) : []),
      { from: getEscrowAccount(order, asset), to: userAccount(buyerId, asset), amount },
      { from: getEscrowAccount(order, feeAsset), to: feeAccount(feeAsset), amount: order.fee },
    ],
    activity: [
      {
        ...(await buildActivityFields(tx, order, order.sellerId, buyerFee)),
        id: newId(),
        userId: buyerId,
        direction: 'in',
        amount,
      },
    ],
  });
  const fee = toDecimal(sellerFee, (await requireAsset(tx, feeAsset)).decimals);
  await updateActivity(tx, [order.id], { status: 'confirmed', fee });
}

/** Returns the whole escrow, fee included, to the seller. */
export async function refundEscrow(tx: Tx, order: OrderRow): Promise<void> {
  const moves = buildEscrowMoves(order).map((move) => ({ ...move, from: move.to, to: move.from }));
  await post(tx, { kind: 'otc.refund', reference: order.id, moves });
  await updateActivity(tx, [order.id], { status: 'failed', fee: '0' });
}

export const reconcileEscrows = (ctx: Context) =>
  checkHolds(
    ctx,
    HOLD_PURPOSE,
    sql`select id, asset, crypto_amount as amount from otc_orders where closed_at is null
      union all
      select id, fee_asset, fee from otc_orders where closed_at is null and advert_side = 'sell'`,
  );
