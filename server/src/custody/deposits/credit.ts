import { groupBy } from '@sycee/domain/group-by';
import { ITEM_PREFIX } from '@sycee/domain/money/item-asset';
import { sum, toDecimal } from '@sycee/domain/money/units';
import { sql } from 'kysely';
import { screenAddresses } from '../../aml/screen';
import { type ChainNetworks, confirmDecimals, type Network } from '../../assets/networks';
import { transact } from '../../db/transact';
import { wakeLoop } from '../../jobs/loops';
import { type Account, outsideAccount } from '../../ledger/accounts';
import { updateActivity } from '../../ledger/activity';
import { post } from '../../ledger/book';
import type { Context, Tx } from '../../runtime/context';
import { isHouse, USER } from '../addresses';
import { eachInTurn } from '../each-in-turn';
import { type Deposit, receiverOf } from '../hooks';
import { sendLoopName, settleLoopName } from '../loop-names';
import { changePockets } from '../pockets';
import type { DepositRow } from '../tables';
import type { Treasury } from '../treasury';
import { idsOf, showDeposits, toDeposit, updateDeposits } from './announce';
import { shortDeliveries } from './delivered';
import { completeInputAddresses } from './input-addresses';
import { dropDeposits } from './notice';

const DEPOSITS_AT_ONCE = 2000;
/** Each item is a batch of its own, and anyone can send thousands, so they come last and few at a time. */
const BATCHES_AT_ONCE = 30;

/** Posts deposits of one purpose to wherever its feature says. */
export async function deliver(tx: Tx, purpose: string, from: Account, deposits: Deposit[]) {
  const receiver = receiverOf(tx, purpose);
  const credits = await receiver.final(tx, deposits);
  const postings = deposits.map(({ id, amount }, index) => {
    const credit = credits[index];
    if (!credit) throw new Error(`The receiver for ${purpose} left out deposit ${id}`);
    const moves = [{ from, to: credit.to, amount }];
    return { kind: 'custody.deposit', reference: id, moves, activity: credit.activity };
  });
  await post(tx, ...postings);
  await receiver.posted?.(tx, deposits);
}

/** The rows are locked, final and not yet credited. */
export async function creditDeposits(
  tx: Tx,
  networks: ChainNetworks,
  { asset, itemId }: Network,
  rows: DepositRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const chain = networks.chain.key;
  await updateDeposits(tx, rows)
    .set({ status: 'credited', consumes: [], inputAddresses: [] })
    .execute();
  // An item stays where it arrived until it is withdrawn, so spam costs no gas.
  const changes = rows.map((row) => ({ ...row, sweep: !isHouse(row) && itemId === undefined }));
  await changePockets(tx, chain, changes);
  await showDeposits(tx, networks, rows, 'confirmed');
  for (const [purpose, group] of groupBy(rows, (row) => row.purpose)) {
    const deposits = group.map((row) => toDeposit(networks, row));
    await deliver(tx, purpose, outsideAccount(chain, asset.id), deposits);
  }
  wakeLoop(tx, sendLoopName(chain));
}

const listPayers = ({ sender, inputAddresses }: DepositRow) => (sender ? [sender] : inputAddresses);

/** Moves the deposits that have a listed payer to review, and returns the others. */
async function holdScreened(tx: Tx, purpose: string, rows: DepositRow[]): Promise<DepositRow[]> {
  const { getBeneficiaryId } = receiverOf(tx, purpose);
  if (!getBeneficiaryId) return rows;
  const hitsByAddress = await screenAddresses(tx, [...new Set(rows.flatMap(listPayers))]);
  const findListedPayer = (row: DepositRow) =>
    listPayers(row).find((address) => hitsByAddress.has(address));
  for (const row of rows) {
    const sender = findListedPayer(row);
    if (!sender) continue;
    const hits = JSON.stringify(hitsByAddress.get(sender));
    const beneficiaryId = await getBeneficiaryId(tx, row.ownerId);
    await updateDeposits(tx, [row])
      .set({ status: 'review', sender, hits, beneficiaryId })
      .execute();
  }
  return rows.filter((row) => !findListedPayer(row));
}

/** Small deposits wait, and are credited with the one that brings their sum to the minimum. */
async function reachMinimum(tx: Tx, network: Network, rows: DepositRow[]): Promise<DepositRow[]> {
  const waiting = await tx.db
    .selectFrom('custodyDeposits')
    .selectAll()
    .where('ownerId', '=', sql<string>`any(${rows.map(({ ownerId }) => ownerId)})`)
    .where('status', '=', 'small')
    .where('chain', '=', network.chain.key)
    .where('asset', '=', network.asset.id)
    .forUpdate()
    .execute();
  const groups = [...groupBy([...waiting, ...rows], ({ ownerId }) => ownerId).values()];
  const isEnough = (group: DepositRow[]) =>
    sum(group.map(({ amount }) => amount)) >= network.minDeposit;
  const small = groups
    .filter((group) => !isEnough(group))
    .flatMap((group) => group.filter(({ status }) => status === 'seen'));
  if (small.length > 0) await updateDeposits(tx, small).set({ status: 'small' }).execute();
  return groups.filter(isEnough).flat();
}

const finalDeposits = ({ db }: Context, chain: string, finalHeight: number) =>
  db
    .selectFrom('custodyDeposits')
    .selectAll()
    .where('chain', '=', chain)
    .where('status', '=', 'seen')
    .where('height', '<=', finalHeight)
    .orderBy(sql`starts_with(asset, ${ITEM_PREFIX})`)
    .orderBy('seq');

export async function creditFinalDeposits(treasury: Treasury, finalHeight: number): Promise<void> {
  const { ctx, networks } = treasury;
  const chain = networks.chain.key;
  const due = await finalDeposits(ctx, chain, finalHeight).limit(DEPOSITS_AT_ONCE).execute();

  async function creditBatch(batch: [DepositRow, ...DepositRow[]]) {
    const [{ asset, purpose }] = batch;
    const network = networks.of(asset);
    await confirmDecimals(ctx, network);
    const delivered = await shortDeliveries(treasury, network, batch);
    await completeInputAddresses(treasury, batch);
    await transact(ctx, async (tx) => {
      const locked = await finalDeposits(tx, chain, finalHeight)
        .where('id', '=', sql<string>`any(${idsOf(batch)})`)
        .forUpdate()
        .execute();
      const rows = locked.map((row) => ({ ...row, amount: delivered.get(row.id) ?? row.amount }));
      const empty = locked.filter(({ id }) => delivered.get(id) === 0n);
      await dropDeposits(tx, networks, empty);
      let ready = rows.filter(({ amount }) => amount > 0n);
      for (const row of ready.filter(({ amount, logged }) => amount < logged)) {
        await updateDeposits(tx, [row]).set({ amount: row.amount }).execute();
        const amount = toDecimal(row.amount, network.asset.decimals);
        await updateActivity(tx, [row.id], { amount });
      }
      ready = await holdScreened(tx, purpose, ready);
      if (purpose === USER) ready = await reachMinimum(tx, network, ready);
      await creditDeposits(tx, networks, network, ready);
    });
  }

  const batches = [...groupBy(due, ({ asset, purpose }) => `${purpose} ${asset}`).values()];
  await eachInTurn(batches.splice(0, BATCHES_AT_ONCE), creditBatch);
  if (batches.length > 0 || due.length === DEPOSITS_AT_ONCE) wakeLoop(ctx, settleLoopName(chain));
}
