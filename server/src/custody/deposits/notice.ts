import { DAY } from '@sycee/domain/time';
import { deriveInputAddresses } from '@sycee/domain/utxo/input-addresses';
import { sql } from 'kysely';
import { type ChainNetworks, toLedgerUnits } from '../../assets/networks';
import type { ChainTransaction } from '../../chains/chain-node';
import { newId } from '../../db/ids';
import { fromNow, type Tx } from '../../runtime/context';
import { takes } from '../addresses';
import { type AddressOwner, receiverOf } from '../hooks';
import { clearIncidentAmounts, raiseIncident } from '../incidents';
import type { DepositRow } from '../tables';
import { announce, idsOf, updateDeposits } from './announce';

/** Core's `-mempoolexpiry`. */
const MEMPOOL_LIFETIME = 14 * DAY;

type Arrival = ReturnType<typeof arrivalsIn>[number];

/** What a transaction brings from outside to custody's addresses, in assets that it takes. */
export function arrivalsIn(
  networks: ChainNetworks,
  owners: Map<string, AddressOwner>,
  { hash, transfers, consumes, raw }: ChainTransaction,
  height: number | null,
) {
  const { chain } = networks;
  const arrivals = transfers.flatMap((transfer) => {
    const owner = owners.get(transfer.to);
    const isInternal = transfer.from !== null && owners.has(transfer.from);
    const network = owner && !isInternal && transfer.amount > 0n && networks.carrying(transfer);
    if (!network || !takes(owner, network)) return [];
    return {
      ...owner,
      id: newId(),
      txHash: hash,
      position: transfer.position,
      address: transfer.to,
      asset: network.asset.id,
      amount: String(toLedgerUnits(network, transfer.amount)),
      sender: transfer.from,
      consumes: height === null ? consumes : [],
      height,
    };
  });
  if (arrivals.length === 0) return [];
  const inputAddresses = chain.family === 'utxo' && raw ? deriveInputAddresses(raw, chain) : [];
  return arrivals.map((arrival) => ({ ...arrival, inputAddresses }));
}

/** A deposit keeps its one row through the mempool, blocks and reorganisations. */
export async function noticeDeposits(tx: Tx, networks: ChainNetworks, arrivals: Arrival[]) {
  if (arrivals.length === 0) return;
  // The outer select still sees the table as it was, which tells what each row's status had been.
  const { rows } = await sql<DepositRow & { was: DepositRow['status'] | null }>`
    with noticed as (
      insert into custody_deposits as old (
        id, tx_hash, position, address, purpose, owner_id, asset, amount, sender, consumes, height,
        input_addresses, logged, chain, status, seen_at)
      select *, amount, ${networks.chain.key}, 'seen', ${tx.clock.now()}::timestamptz
      from json_to_recordset(${JSON.stringify(arrivals)}) as arrival (
        id uuid, "txHash" text, position text, address text, purpose text, "ownerId" text,
        asset text, amount numeric, sender text, consumes text[], height bigint,
        "inputAddresses" text[])
      on conflict on constraint one_credit do update set
        height = coalesce(excluded.height, old.height),
        status = case old.status when 'dropped' then 'seen' else old.status end
      returning *)
    select noticed.*, (select status from custody_deposits where id = noticed.id) as was
    from noticed`.execute(tx.db);

  const appeared = rows.filter(({ was }) => was === null || was === 'dropped');
  await announce(tx, networks, appeared, 'seen');
  const minedAgain = rows.filter(({ was, height }) => was === 'credited' && height !== null);
  if (minedAgain.length > 0) await clearIncidentAmounts(tx, 'key', idsOf(minedAgain));
}

/** Drops unmined deposits whose coins these transactions spend, and those that nodes have forgotten. */
export async function dropReplaced(
  tx: Tx,
  networks: ChainNetworks,
  transactions: ChainTransaction[],
): Promise<void> {
  const unmined = await tx.db
    .selectFrom('custodyDeposits')
    .selectAll()
    .where('chain', '=', networks.chain.key)
    .where('status', '=', 'seen')
    .where('height', 'is', null)
    .forUpdate()
    .execute();
  if (unmined.length === 0) return;
  const spenders = new Map(
    transactions.flatMap(({ hash, consumes }) => consumes.map((coin) => [coin, hash])),
  );
  const gone = unmined.filter(
    ({ consumes, txHash, seenAt }) =>
      seenAt < fromNow(tx, -MEMPOOL_LIFETIME) ||
      consumes.some((coin) => (spenders.get(coin) ?? txHash) !== txHash),
  );
  await dropDeposits(tx, networks, gone);
}

export async function dropDeposits(tx: Tx, networks: ChainNetworks, rows: DepositRow[]) {
  if (rows.length === 0) return;
  await updateDeposits(tx, rows).set({ status: 'dropped' }).execute();
  await announce(tx, networks, rows, 'dropped');
}

/** A credit is never taken back by itself: an operator decides who bears it. */
export async function rollBackDeposits(tx: Tx, networks: ChainNetworks, height: number) {
  const rows = await tx.db
    .updateTable('custodyDeposits')
    .set({ height: null })
    .where('chain', '=', networks.chain.key)
    .where('height', '>', height)
    .returningAll()
    .execute();
  const uncredited = rows.filter(({ status }) => ['seen', 'small', 'review'].includes(status));
  await dropDeposits(tx, networks, uncredited);
  for (const { id, status, purpose, ownerId, chain, asset, amount, txHash, address } of rows) {
    if (status !== 'credited') continue;
    const userId = await receiverOf(tx, purpose).getBeneficiaryId?.(tx, ownerId);
    const facts = { chain, asset, amount, txHash, address, userId };
    await raiseIncident(tx, { key: id, kind: 'reorganised', ...facts });
  }
}
