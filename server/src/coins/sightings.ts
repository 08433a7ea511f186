import type { UtxoChain } from '@sycee/domain/chains/chain';
import type { ChainBlock, ChainTransaction } from '../chains/chain-node';
import { isAny } from '../db/is-any';
import type { Tx } from '../runtime/context';
import { dropTransactions, hashesOf, spendersOf } from './transactions';
import { placesOf, watchBeyond } from './watching';

/** A transaction met in a block, in the mempool (no height) or on its way out. */
export interface Sighting extends ChainTransaction {
  height: number | null;
  time: Date;
  sentHere?: true;
}

// PostgreSQL takes 65,535 parameters in one statement.
const ROWS_PER_INSERT = 2000;

export const sightingsIn = (blocks: ChainBlock[]): Sighting[] =>
  blocks.flatMap(({ height, time, transactions }) =>
    transactions.map((transaction) => ({ ...transaction, height, time })),
  );

async function inChunks<Row>(
  rows: Row[],
  insert: (rows: Row[]) => { execute(): Promise<unknown> },
) {
  for (let from = 0; from < rows.length; from += ROWS_PER_INSERT) {
    await insert(rows.slice(from, from + ROWS_PER_INSERT)).execute();
  }
}

/** The watched addresses among those paid. Each use moves the gap, which can bring in more. */
async function markUsed(tx: Tx, paid: string[]): Promise<Set<string>> {
  const places = await placesOf(tx, paid);
  const firstUses = places.filter(({ used }) => !used);
  if (firstUses.length === 0) return new Set(places.map(({ address }) => address));
  await tx.db
    .updateTable('coinAddresses')
    .set({ used: true })
    .where(
      isAny(
        'address',
        firstUses.map(({ address }) => address),
      ),
    )
    .execute();
  for (const place of firstUses) await watchBeyond(tx, place, place);
  return markUsed(tx, paid);
}

const coinsMadeBy = (sightings: Sighting[], watched: Set<string>) =>
  sightings.flatMap(({ hash, transfers }) =>
    transfers
      .filter(({ to }) => watched.has(to))
      .map(({ position, to, amount }) => ({
        hash,
        outpoint: `${hash}:${position}`,
        vout: Number(position),
        address: to,
        value: amount,
      })),
  );

async function store({ db }: Tx, chain: string, sightings: Sighting[], watched: Set<string>) {
  const transactions = sightings.map(
    ({ hash, raw = '', maturity = 0, height, time, sentHere }) => ({
      chain,
      hash,
      raw,
      maturity,
      height,
      time,
      state: height === null ? ('pending' as const) : ('mined' as const),
      sentHere: sentHere ?? false,
      relayed: !sentHere,
    }),
  );
  await inChunks(transactions, (rows) =>
    db
      .insertInto('coinTransactions')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['chain', 'hash']).doUpdateSet(({ ref, or }) => ({
          state: ref('excluded.state'),
          height: ref('excluded.height'),
          maturity: ref('excluded.maturity'),
          replacedBy: null,
          relayed: ref('excluded.relayed'),
          sentHere: or([
            ref('coinTransactions.sentHere'),
            ref('excluded.sentHere'),
          ]).$castTo<boolean>(),
        })),
      ),
  );

  const inputs = sightings.flatMap(({ hash, consumes }) =>
    consumes.map((outpoint) => ({ chain, hash, outpoint })),
  );
  await inChunks(inputs, (rows) =>
    db
      .insertInto('coinInputs')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing()),
  );

  const coins = coinsMadeBy(sightings, watched).map((coin) => ({ ...coin, chain }));
  await inChunks(coins, (rows) =>
    db
      .insertInto('coins')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing()),
  );
}

/**
 * Keeps the sightings that touch watched keys and drops what any of them conflicts with. Gives the
 * hashes of both. The caller holds `lockCoins`.
 */
export async function recordSightings(
  tx: Tx,
  chain: UtxoChain,
  sightings: Sighting[],
): Promise<string[]> {
  const watched = await markUsed(
    tx,
    sightings.flatMap(({ transfers }) => transfers.map(({ to }) => to)),
  );
  const outpoints = sightings.flatMap(({ consumes }) => consumes);
  const spenders = new Map(
    (await spendersOf(tx, chain, outpoints)).map((input) => [input.outpoint, input]),
  );
  const coins = await tx.db
    .selectFrom('coins')
    .select('outpoint')
    .where('chain', '=', chain.key)
    .where(isAny('outpoint', outpoints))
    .execute();
  const ownCoins = new Set(
    [...coins, ...coinsMadeBy(sightings, watched)].map(({ outpoint }) => outpoint),
  );

  const kept: Sighting[] = [];
  const dropped: string[] = [];
  for (const sighting of sightings) {
    const { hash, height, consumes, transfers } = sighting;
    const rivals = consumes
      .flatMap((outpoint) => spenders.get(outpoint) ?? [])
      .filter((rival) => rival.hash !== hash);
    // The mempool was read before the block that settled the matter.
    if (height === null && rivals.some(({ state }) => state === 'mined')) continue;
    if (rivals.length > 0)
      dropped.push(...(await dropTransactions(tx, chain, hashesOf(rivals), hash)));
    const spendsOurs = consumes.some((outpoint) => ownCoins.has(outpoint));
    if (spendsOurs || transfers.some(({ to }) => watched.has(to))) kept.push(sighting);
  }
  await store(tx, chain.key, kept, watched);
  return [...dropped, ...hashesOf(kept)];
}
