import { custodyError } from '@sycee/domain/api/custody';
import { toDecimal } from '@sycee/domain/money/units';
import { type Network, wholeUnits } from '../assets/networks';
import type { Party } from '../auth/parties';
import { newId } from '../db/ids';
import { wakeLoop } from '../jobs/loops';
import type { Account } from '../ledger/accounts';
import { type Activity, type Money, recordActivity } from '../ledger/activity';
import { post } from '../ledger/book';
import type { Tx } from '../runtime/context';
import { deliver } from './deposits/credit';
import { type Destination, readDestination } from './destination';
import { watcherOf } from './hooks';
import { withdrawalLetter } from './letters';
import { assess } from './limits';
import { sendLoopName } from './loop-names';
import { holdingMoves, mailOwner } from './payout-steps';
import { openTreasury } from './treasury';

export interface PayoutOrder {
  /** Picks the `payoutWatchers` entry that hears of it, with this `reference`. */
  purpose: string;
  reference: string;
  /** For whom it is paid: they are screened, and it counts towards their day's total. */
  user: Party;
  from: Account;
  network: Network;
  to: string;
  /** In the ledger's units, and whole in the chain's. */
  amount: bigint;
  /** Taken on top of the amount. It stays in `from` when the payout settles inside. */
  fee?: Money;
  /** The EVM gas units that `fee` was priced for, which bound the gas at signing. */
  quotedGas?: number;
}

function activityOf(id: string, order: PayoutOrder, details: Partial<Activity>): Activity[] {
  const { user, from, network, amount } = order;
  const row = { id, userId: user.id, asset: network.asset, amount, direction: 'out' } as const;
  return from.kind === 'user' ? [{ ...row, type: 'send', ...details }] : [];
}

async function settleInside(
  tx: Tx,
  id: string,
  order: PayoutOrder,
  { address, payee }: Destination & { payee: object },
): Promise<void> {
  const { network, amount, user, reference } = order;
  const { name, ...owner } = payee;
  const origin = {
    txHash: null,
    sender: null,
    inputAddresses: [],
    payer: user,
    seenAt: tx.clock.now(),
  };
  const money = { chain: network.chain.key, asset: network.asset, amount };
  const deposit = { ...owner, ...origin, ...money, id: newId(), address };
  await deliver(tx, owner.purpose, order.from, [deposit]);
  const details = { type: 'internal', toRef: address, partyName: name } as const;
  await recordActivity(tx, activityOf(id, order, details));
  const news = { id, reference, status: 'paid', txHash: null, refundReason: null } as const;
  await watcherOf(tx, order.purpose)?.changed(tx, news);
}

/** Holds the money and queues it for the chain, or for review. One of our addresses is paid at once. */
export async function startPayout(tx: Tx, order: PayoutOrder): Promise<{ id: string }> {
  const { purpose, reference, user, network, amount } = order;
  const { asset, chain } = network;
  const id = newId();
  const { address, payee } = await readDestination(tx, network, order.to);
  if (payee) {
    await settleInside(tx, id, order, { address, payee });
    return { id };
  }

  if (wholeUnits(network, amount, 'down') !== amount) {
    throw new Error(`${chain.name} cannot carry ${amount} base units of ${asset.id}`);
  }
  const minimum = (await openTreasury(tx, chain)).rail.minimum(network, address);
  if (amount < minimum) {
    const min = toDecimal(minimum, asset.decimals);
    throw custodyError('withdrawal_too_small', { min, symbol: asset.symbol });
  }

  const fee = order.fee ?? { asset, amount: 0n };
  const assessment = await assess(tx, user.id, {
    purpose,
    chain: chain.key,
    asset,
    amount,
    to: address,
  });
  const payout = await tx.db
    .insertInto('custodyPayouts')
    .values({
      ...assessment,
      id,
      purpose,
      reference,
      userId: user.id,
      source: JSON.stringify(order.from),
      chain: chain.key,
      asset: asset.id,
      recipient: address,
      amount,
      feeAsset: fee.asset.id,
      fee: fee.amount,
      quotedGas: order.quotedGas,
      status: assessment.reviewReason ? 'review' : 'queued',
      createdAt: tx.clock.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const details = { status: 'pending', fee, chain: chain.key, toRef: address } as const;
  const activity = activityOf(id, order, { ...details, reference: id });
  await post(tx, { kind: 'custody.hold', reference: id, moves: holdingMoves(payout), activity });
  await mailOwner(tx, payout, withdrawalLetter);
  wakeLoop(tx, sendLoopName(chain.key));
  return { id };
}
