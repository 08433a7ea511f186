import type { UtxoChain } from '@sycee/domain/chains/chain';
import type { Coin, FundedPayment } from '@sycee/domain/utxo/fund-payment';
import { signPayment } from '@sycee/domain/utxo/sign';
import { sql } from 'kysely';
import type { ChainBlock } from '../../chains/chain-node';
import type { Context, Tx } from '../../runtime/context';
import { signingKeysOf } from '../addresses';
import type { AddressOwner } from '../hooks';
import type { Signed } from './rail';

// The ledger counts bitcoin and litecoin in their own base units, so nothing here is rescaled.

export interface CoinRow {
  outpoint: string;
  address: string;
  value: bigint;
}

export function toCoin(row: CoinRow): Coin & CoinRow {
  const [hash = '', vout] = row.outpoint.split(':');
  return { ...row, hash, vout: Number(vout), script: 'wpkh' };
}

export const coinsOn = ({ db }: Context, { key }: UtxoChain) =>
  db
    .selectFrom('custodyCoins as coin')
    .select(['coin.outpoint', 'coin.address', 'coin.value'])
    .where('coin.chain', '=', key);

/** Unspent, mature, and claimed by no send. */
export const freeCoins = (ctx: Context, chain: UtxoChain) =>
  coinsOn(ctx, chain)
    .where('coin.spentHeight', 'is', null)
    .where(sql<boolean>`coin.outpoint not in (
      select unnest(consumes) from custody_sends where chain = ${chain.key} and not settled)`)
    .where(sql<boolean>`(coin.maturity = 0 or coin.height + coin.maturity - 1
      <= (select height from chain_scans where chain = ${chain.key}))`)
    .orderBy('coin.value', 'desc');

export async function signCoins(
  ctx: Context,
  payment: FundedPayment<Coin & CoinRow>,
): Promise<Signed> {
  const { chain, inputs, amount, fee } = payment;
  const addresses = inputs.map(({ address }) => address);
  const keyOf = await signingKeysOf(ctx, chain, addresses);
  return { ...signPayment(payment, ({ address }) => keyOf(address)), amount, fee, maxFee: fee };
}

/** Notes the coins that blocks give custody, and returns those of its coins that they spend. */
export async function trackCoins(
  tx: Tx,
  { key }: UtxoChain,
  blocks: ChainBlock[],
  owners: Map<string, AddressOwner>,
): Promise<CoinRow[]> {
  const mined = blocks.flatMap(({ height, transactions }) =>
    transactions.map((transaction) => ({ ...transaction, height })),
  );
  const made = mined.flatMap(({ hash, transfers, height, maturity = 0 }) =>
    transfers
      .filter(({ to }) => owners.has(to))
      .map(({ position, to, amount }) => {
        const outpoint = `${hash}:${position}`;
        return { outpoint, address: to, value: String(amount), height, maturity };
      }),
  );
  await sql`
    insert into custody_coins (outpoint, address, value, height, maturity, chain)
    select *, ${key} from json_to_recordset(${JSON.stringify(made)})
      as made (outpoint text, address text, value numeric, height bigint, maturity integer)
    on conflict (outpoint, chain) do update set height = excluded.height`.execute(tx.db);

  const spent = mined.flatMap(({ consumes, height }) =>
    consumes.map((outpoint) => ({ outpoint, height })),
  );
  const { rows } = await sql<CoinRow>`
    update custody_coins as coin set spent_height = spent.height
    from json_to_recordset(${JSON.stringify(spent)}) as spent (outpoint text, height bigint)
    where coin.chain = ${key} and coin.outpoint = spent.outpoint
    returning coin.outpoint, address, value`.execute(tx.db);
  return rows;
}

export async function rollBackCoins({ db }: Tx, { key }: UtxoChain, height: number) {
  const coins = db.updateTable('custodyCoins').where('chain', '=', key);
  await coins.set({ height: null }).where('height', '>', height).execute();
  await coins.set({ spentHeight: null }).where('spentHeight', '>', height).execute();
}
