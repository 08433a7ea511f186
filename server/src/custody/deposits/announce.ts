import { groupBy } from '@sycee/domain/group-by';
import { sql } from 'kysely';
import type { ChainNetworks } from '../../assets/networks';
import { confirmationsOf } from '../../chains/scan-state';
import type { ScanPosition } from '../../chains/watcher';
import { transact } from '../../db/transact';
import { type Activity, recordActivity, updateActivity } from '../../ledger/activity';
import type { Context, Tx } from '../../runtime/context';
import { USER } from '../addresses';
import { type Deposit, receiverOf } from '../hooks';
import type { DepositRow } from '../tables';

/** On a chain that needs thousands of confirmations, Activity moves in this many steps. */
const PROGRESS_STEPS = 100;

export const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

export const updateDeposits = ({ db }: Context, rows: { id: string }[]) =>
  db.updateTable('custodyDeposits').where('id', '=', sql<string>`any(${idsOf(rows)})`);

export const toDeposit = (networks: ChainNetworks, row: DepositRow): Deposit => ({
  ...row,
  asset: networks.of(row.asset).asset,
  payer: null,
});

/** Keeps users' Activity in step. Dust gets no row until it is credited, so it cannot plant one. */
export async function showDeposits(
  tx: Tx,
  networks: ChainNetworks,
  deposits: DepositRow[],
  status: NonNullable<Activity['status']>,
): Promise<void> {
  const rows = deposits.filter(({ purpose }) => purpose === USER);
  const confirmations =
    status === 'pending' ? { seen: 0, needed: networks.chain.confirmations } : null;
  const listed = rows.filter(({ shown }) => shown !== null);
  if (listed.length > 0) await updateActivity(tx, idsOf(listed), { status, confirmations });

  const deservesRow = ({ amount, asset }: DepositRow) =>
    status === 'confirmed' || (status === 'pending' && amount >= networks.of(asset).minDeposit);
  const fresh = rows.filter((row) => row.shown === null && deservesRow(row));
  await recordActivity(
    tx,
    fresh.map(({ id, ownerId, asset, amount, chain, txHash, sender }) => ({
      id,
      userId: ownerId,
      type: 'receive',
      direction: 'in',
      asset: networks.of(asset).asset,
      amount,
      status,
      confirmations,
      chain,
      txHash,
      toRef: sender,
    })),
  );
  const shown = [...listed, ...fresh];
  if (shown.length > 0) await updateDeposits(tx, shown).set({ shown: 0 }).execute();
}

/** Tells each address's owner that deposits have appeared, or are gone. */
export async function announce(
  tx: Tx,
  networks: ChainNetworks,
  rows: DepositRow[],
  event: 'seen' | 'dropped',
): Promise<void> {
  const oldestFirst = rows.toSorted((a, b) => a.seq - b.seq);
  await showDeposits(tx, networks, oldestFirst, event === 'seen' ? 'pending' : 'failed');
  for (const [purpose, group] of groupBy(oldestFirst, (row) => row.purpose)) {
    const deposits = group.map((row) => toDeposit(networks, row));
    await receiverOf(tx, purpose)[event]?.(tx, deposits);
  }
}

export const showConfirmations = (ctx: Context, { chain }: ChainNetworks, position: ScanPosition) =>
  transact(ctx, async (tx) => {
    const rows = await tx.db
      .selectFrom('custodyDeposits')
      .select(['id', 'height', 'shown'])
      .where('chain', '=', chain.key)
      .where('status', '=', 'seen')
      .where('height', 'is not', null)
      .where('shown', 'is not', null)
      .$narrowType<{ height: number; shown: number }>()
      .forUpdate()
      .skipLocked()
      .execute();
    for (const [height, group] of groupBy(rows, (row) => row.height)) {
      const confirmations = confirmationsOf(chain, position, height);
      const { seen, needed } = confirmations;
      const behind = group.filter(({ shown }) => Math.abs(seen - shown) >= needed / PROGRESS_STEPS);
      if (behind.length === 0) continue;
      await updateDeposits(tx, behind).set({ shown: seen }).execute();
      await updateActivity(tx, idsOf(behind), { confirmations });
    }
  });
