import { sql } from 'kysely';
import type { ChainNetworks } from '../../assets/networks';
import type { ChainTransaction } from '../../chains/chain-node';
import { newId } from '../../db/ids';
import type { Tx } from '../../runtime/context';
import { COLD, ownersOf } from '../addresses';
import { raiseIncident } from '../incidents';
import { markSent } from '../payout-steps';
import type { Effect, Send } from '../tables';
import { outflowsOf } from './effect';
import { unminedSends } from './queries';

export interface Spend {
  transaction: ChainTransaction;
  effect: Effect;
  height: number;
}

type Payment = Pick<Send, 'recipient' | 'asset' | 'amount'>;

function pays(networks: ChainNetworks, { transaction, effect }: Spend, payment: Payment): boolean {
  const outflows = outflowsOf(networks, effect);
  const reaches = transaction.transfers.some(({ to }) => to === payment.recipient);
  return reaches && outflows.size === 1 && outflows.get(payment.asset) === payment.amount;
}

async function report(tx: Tx, networks: ChainNetworks, spend: Spend, isExplained: boolean) {
  const { transaction, effect } = spend;
  const facts = { kind: 'unknown_spend', chain: networks.chain.key, txHash: effect.hash } as const;
  const addresses = effect.changes.map(({ address }) => address);
  const outflows = isExplained ? [] : [...outflowsOf(networks, effect)];
  for (const [asset, amount] of outflows) {
    const [largest] = transaction.transfers
      .filter((each) => !addresses.includes(each.to) && networks.carrying(each)?.asset.id === asset)
      .sort((a, b) => Number(b.amount - a.amount));
    const key = `${effect.hash}:${asset}`;
    await raiseIncident(tx, { ...facts, key, asset, amount, address: largest?.to });
  }
  if (outflows.length > 0) return;

  // The cold key is the operator's to use, as when the hot wallet is refilled.
  const owners = await ownersOf(tx, networks.chain, addresses);
  const debit = effect.changes.find(
    ({ address, amount }) => BigInt(amount) <= 0n && owners.get(address)?.purpose !== COLD,
  );
  if (!debit) return;
  const called = transaction.target && networks.carrying({ contract: transaction.target });
  const asset = called ? called.asset.id : debit.asset;
  await raiseIncident(tx, { ...facts, key: `unknown:${facts.chain}:${asset}`, asset });
}

/**
 * Takes in a spend that the database does not know, as after a restore, and pauses its asset. If
 * it pays a withdrawal that is still open, it becomes that withdrawal's send. Returns the send's id.
 */
export async function adoptSpend(tx: Tx, networks: ChainNetworks, spend: Spend): Promise<string> {
  const chain = networks.chain.key;
  const { hash, sender, consumes, transfers } = spend.transaction;
  const isPaid = (payment: Payment) => pays(networks, spend, payment);

  const rivals = await unminedSends(tx, chain)
    .selectAll()
    .where('kind', '=', 'payout')
    .where(sql<boolean>`consumes && ${consumes}`)
    .execute();
  const unsent = await tx.db
    .selectFrom('custodyPayouts')
    .select(['id as payoutId', 'recipient', 'asset', 'amount'])
    .where('chain', '=', chain)
    .where('status', 'in', ['review', 'queued'])
    .where('recipient', '=', sql<string>`any(${transfers.map(({ to }) => to)})`)
    .orderBy('id')
    .forUpdate()
    .execute();
  const bumped = rivals.find(isPaid);
  const payout = bumped ? undefined : unsent.find(isPaid);

  const sendId = bumped?.id ?? newId();
  if (!bumped) {
    const purpose = payout
      ? ({ kind: 'payout', ...payout } as const)
      : ({ kind: 'found', asset: networks.coin.asset.id, amount: 0n } as const);
    await tx.db
      .insertInto('custodySends')
      .values({ ...purpose, id: sendId, chain, sender, consumes, gasHeld: 0n })
      .execute();
  }
  await tx.db
    .insertInto('custodyAttempts')
    .values({ chain, hash, sendId, createdAt: tx.clock.now() })
    .execute();
  if (payout) await markSent(tx, payout.payoutId, ['review', 'queued'], hash);
  await report(tx, networks, spend, Boolean(bumped ?? payout));
  return sendId;
}
