import type { UtxoChain } from '@sycee/domain/chains/chain';
import { sum } from '@sycee/domain/money/units';
import type { CoinMovement } from '../coins/hooks';
import type { Tx } from '../runtime/context';
import { announce, type WalletName, walletsAt } from './accounts';
import { bareRow, CANCELLED, type Send, sendsByAttempt, timeSeen, updateRow } from './history-rows';
import { markChanged } from './holdings';
import type { HistoryRow } from './tables';

const keysIn = (parts: { keyIds: number[] }[]) => parts.flatMap(({ keyIds }) => keyIds.map(String));
const total = (parts: { amount: bigint }[]) => sum(parts.map(({ amount }) => amount));

/** A transaction is one row: what left the wallet, change aside, or else what came into it. */
function rowOfMovement(
  tx: Tx,
  chain: UtxoChain,
  movement: CoinMovement,
  walletId: string,
  keys: string[],
): HistoryRow {
  const { hash, state, height, time, fee, replacedBy, spent, outputs } = movement;
  const isOwn = (part: { keyIds: number[] }) => keysIn([part]).some((key) => keys.includes(key));
  const row: HistoryRow = {
    ...bareRow(chain, hash, { walletId, height, createdAt: timeSeen(tx, time) }),
    kind: 'transfer',
    ...(state === 'dropped' && { status: 'failed', failure: replacedBy ? 'replaced' : 'dropped' }),
  };
  if (!spent.some(isOwn)) {
    const party = spent[0]?.address ?? null;
    return {
      ...row,
      position: 'in',
      direction: 'in',
      origin: 'other',
      party,
      amount: total(outputs.filter(isOwn)),
    };
  }
  const toOthers = outputs.filter((output) => !isOwn(output));
  const paid = toOthers.length > 0 ? toOthers : outputs.filter(({ change }) => !change);
  const origin = toOthers.length > 0 ? 'paid' : 'signed';
  return { ...row, origin, amount: total(paid), party: paid[0]?.address ?? null, fee: fee ?? 0n };
}

async function updateSend(
  tx: Tx,
  send: Send,
  { hash, status, failure, height, amount, fee }: HistoryRow,
) {
  const { seq } = await tx.db
    .updateTable('walletAttempts')
    .set({ fee })
    .where((row) => row.and({ historyId: send.id, hash }))
    .returning('seq')
    .executeTakeFirstOrThrow();
  // An earlier version is pending again when the node refused what came after it.
  if (status === 'pending') {
    await tx.db
      .deleteFrom('walletAttempts')
      .where('historyId', '=', send.id)
      .where('seq', '>', seq)
      .execute();
  }
  const meaning = send.action !== 'cancel' ? { amount } : status === 'confirmed' && CANCELLED;
  await updateRow(tx, send.id, { hash, status, failure, height, fee, ...meaning });
}

async function recordRow(tx: Tx, chain: UtxoChain, row: HistoryRow, replacedBy: string | null) {
  const { walletId, hash, status, failure, height, amount } = row;
  const sendOf = await sendsByAttempt(tx, chain, [hash]);
  const send = sendOf(row);
  // Live versions are recorded first, so the row has already moved on from one that lost.
  if (send && status === 'failed' && send.liveHash !== hash) return;
  if (send) return updateSend(tx, send, row);

  const same = { walletId, chain: chain.key, position: row.position };
  const successor =
    replacedBy &&
    (await tx.db
      .selectFrom('walletHistory')
      .select('id')
      .where((other) => other.and({ ...same, hash: replacedBy }))
      .executeTakeFirst());
  // A payer who only raises the fee has not made a payment fail.
  const write = successor
    ? tx.db.deleteFrom('walletHistory').where((other) => other.and({ ...same, hash }))
    : tx.db
        .insertInto('walletHistory')
        .values(row)
        .onConflict((conflict) =>
          conflict
            .columns(['walletId', 'hash', 'chain', 'position'])
            .doUpdateSet({ status, failure, height, amount }),
        );
  await write.execute();
}

export async function announceCoinsScanned(tx: Tx, chain: UtxoChain, keyIds: number[]) {
  const watchers = await walletsAt(tx, keyIds.map(String));
  await markChanged(
    tx,
    chain.key,
    watchers.map(({ id }) => id),
  );
}

export async function recordCoinMovements(
  tx: Tx,
  chain: UtxoChain,
  movements: CoinMovement[],
): Promise<void> {
  const changed = new Map<string, WalletName>();
  const isDropped = ({ state }: CoinMovement) => Number(state === 'dropped');
  for (const movement of movements.toSorted((a, b) => isDropped(a) - isDropped(b))) {
    const watchers = await walletsAt(tx, keysIn([...movement.spent, ...movement.outputs]));
    for (const [id, wallet] of new Map(watchers.map((watcher) => [watcher.id, watcher]))) {
      const keys = watchers.filter((watcher) => watcher.id === id).map(({ owner }) => owner);
      await recordRow(tx, chain, rowOfMovement(tx, chain, movement, id, keys), movement.replacedBy);
      changed.set(id, wallet);
    }
  }
  for (const wallet of changed.values()) announce(tx, wallet, chain.key);
}
