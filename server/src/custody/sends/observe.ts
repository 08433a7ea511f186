import { sql } from 'kysely';
import type { ChainNetworks } from '../../assets/networks';
import type { ChainBlock } from '../../chains/chain-node';
import type { Tx } from '../../runtime/context';
import { clearIncidentAmounts, raiseIncident } from '../incidents';
import { adoptSpend, type Spend } from './unknown-spend';

const unmined = ({ db }: Tx, chain: string) =>
  db.updateTable('custodySends').where('chain', '=', chain).where('height', 'is', null);

/** Notes which send a mined transaction was, and which others it has made impossible. */
export async function observeSpend(tx: Tx, networks: ChainNetworks, spend: Spend): Promise<void> {
  const chain = networks.chain.key;
  const { transaction, effect, height } = spend;
  const attempt = await tx.db
    .selectFrom('custodyAttempts')
    .select('sendId')
    .where('chain', '=', chain)
    .where('hash', '=', effect.hash)
    .executeTakeFirst();
  const sendId = attempt?.sendId ?? (await adoptSpend(tx, networks, spend));
  await tx.db
    .updateTable('custodySends')
    .set({ height, effect: JSON.stringify(effect) })
    .where('id', '=', sendId)
    .execute();
  await unmined(tx, chain)
    .set({ height })
    .where(sql<boolean>`consumes && ${transaction.consumes}`)
    .execute();
}

/** No block after one that is past a TRON transaction's expiry can hold it. */
export async function expireSends(tx: Tx, chain: string, blocks: ChainBlock[]): Promise<void> {
  const newest = blocks.at(-1);
  if (!newest) return;
  await unmined(tx, chain)
    .set({ height: newest.height })
    .where('expiresAt', '<', newest.time)
    .execute();
}

/** A send that spends the change of a transaction that lost can never confirm either. */
export async function orphanSends(tx: Tx, chain: string): Promise<void> {
  const { numAffectedRows } = await sql`
    update custody_sends as child set height = parent.height
    from custody_coins as coin join custody_sends as parent on parent.id = coin.send_id
    where coin.chain = ${chain} and coin.height is null and parent.height is not null
      and child.chain = ${chain} and child.height is null
      and coin.outpoint = any(child.consumes)`.execute(tx.db);
  if (numAffectedRows) await orphanSends(tx, chain);
}

export async function rollBackSends(tx: Tx, chain: string, height: number): Promise<void> {
  const forgotten = await tx.db
    .deleteFrom('custodySends')
    .where('chain', '=', chain)
    .where('height', '>', height)
    .where('kind', '=', 'found')
    .where('settled', '=', false)
    .returning('effect')
    .execute();
  const hashes = forgotten.flatMap(({ effect }) => effect?.hash ?? []);
  await clearIncidentAmounts(tx, 'txHash', hashes);

  const undone = await tx.db
    .updateTable('custodySends')
    .set({ height: null, effect: sql`case when settled then effect end`, resendAt: tx.clock.now() })
    .where('chain', '=', chain)
    .where('height', '>', height)
    .returningAll()
    .execute();
  for (const { id, settled, asset, effect, recipient } of undone) {
    if (!settled) continue;
    const facts = { chain, asset, txHash: effect?.hash, address: recipient };
    await raiseIncident(tx, { key: id, kind: 'reorganised', ...facts });
  }
}
