import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { groupBy } from '@sycee/domain/group-by';
import { divide, greatest, sum } from '@sycee/domain/money/units';
import { MAX_COINS } from '@sycee/domain/utxo/facts';
import { fundPayment } from '@sycee/domain/utxo/fund-payment';
import {
  outpointName,
  outpointsOf,
  readTransaction,
  virtualSizeOf,
} from '@sycee/domain/utxo/raw-transaction';
import { dustLimit, ENVELOPE_WEIGHT, inputWeight, outputWeight } from '@sycee/domain/utxo/sizes';
import { sql } from 'kysely';
import type { ChainNetworks } from '../../assets/networks';
import type { UtxoNode } from '../../chains/utxo/utxo-node';
import type { Context } from '../../runtime/context';
import { hotAddressOf } from '../addresses';
import { unminedSends } from '../sends/queries';
import { type CoinRow, coinsOn, freeCoins, signCoins, toCoin } from './coins';
import type { Rail } from './rail';

/** Core relays no more than 25 unconfirmed transactions that build on each other. */
const MAX_UNCONFIRMED = 20;
const QUOTED_INPUTS = 2;

const total = (coins: CoinRow[]) => sum(coins.map(({ value }) => value));
const priced = (virtualBytes: number, rate: number) =>
  divide(BigInt(Math.ceil(virtualBytes)) * BigInt(rate), 1000n, 'up');

export function utxoRail(ctx: Context, { coin }: ChainNetworks, node: UtxoNode): Rail {
  const { chain } = node;
  if (coin.asset.decimals !== coin.decimals) throw new Error(`${coin.asset.id} has another scale`);
  const hot = hotAddressOf(ctx, chain);
  const marketRate = async () => (await node.feeRates()).fast;

  const unminedAttempts = () =>
    unminedSends(ctx, chain.key)
      .innerJoin('custodyAttempts', 'sendId', 'custodySends.id')
      .select(['hash', 'signed', 'gasHeld'])
      .execute();

  /** Final coins, and those that custody's own sends made and nobody else can take back. */
  async function hotCoins(unconfirmed: boolean) {
    const rows = await freeCoins(ctx, chain)
      .where('coin.address', '=', hot)
      .where(sql<boolean>`(
        coin.height <= (select final_height from chain_scans where chain = ${chain.key})
        or (coin.height is not null and coin.send_id is not null)
        or (${unconfirmed} and coin.send_id in ${unminedSends(ctx, chain.key).select('id')}))`)
      .execute();
    return rows.map(toCoin);
  }
  const spendableCoins = async () => hotCoins((await unminedAttempts()).length < MAX_UNCONFIRMED);

  /** What a transaction pays too little: alone, or together with its unmined ancestors. */
  async function underpaid(signed: string, paid: bigint, rate: number): Promise<bigint> {
    const unmined = new Map((await unminedAttempts()).map((attempt) => [attempt.hash, attempt]));
    const family = [{ signed, paid }];
    const short: bigint[] = [];
    for (const member of family) {
      const transaction = readTransaction(member.signed);
      short.push(priced(virtualSizeOf(transaction), rate) - member.paid);
      for (const { hash } of outpointsOf(transaction)) {
        const parent = unmined.get(hash);
        if (parent?.signed) family.push({ signed: parent.signed, paid: parent.gasHeld });
        unmined.delete(hash);
      }
    }
    return greatest(short[0] ?? 0n, sum(short));
  }

  /** In the database, or only at the node, as after a restore. */
  async function hasChild(signed: string): Promise<boolean> {
    const { hash, transfers } = node.decode(signed);
    const output = transfers.find(({ to }) => to === hot);
    if (!output) return false;
    const change = { hash, vout: Number(output.position) };
    const child = await unminedSends(ctx, chain.key)
      .select('id')
      .where(sql<boolean>`${outpointName(change)} = any(consumes)`)
      .executeTakeFirst();
    if (child) return true;
    const [isUnspent] = await node.areUnspent([change], { mempool: true });
    return !isUnspent && (await node.mempoolTransactions([hash])).length > 0;
  }

  return {
    blindMs: 0,
    minimum: (_network, to) => dustLimit(to, chain),
    spendable: async () => total((await spendableCoins()).slice(0, MAX_COINS)),

    async estimate({ to }) {
      const outputs = outputWeight(to, chain) + outputWeight(hot, chain);
      const weight = ENVELOPE_WEIGHT + QUOTED_INPUTS * inputWeight({ script: 'wpkh' }) + outputs;
      const fee = priced(weight / 4, await marketRate());
      return { fee, maxFee: fee };
    },

    async balances(_network, addresses) {
      const rows = await coinsOn(ctx, chain)
        .where('coin.address', '=', sql<string>`any(${addresses})`)
        .where('coin.spentHeight', 'is', null)
        .execute();
      const unspent = await node.areUnspent(rows.map(toCoin), { mempool: false });
      const held = groupBy(
        rows.filter((_, index) => unspent[index]),
        ({ address }) => address,
      );
      return addresses.map((address) => total(held.get(address) ?? []));
    },

    async sign({ to, amount }) {
      const order = { chain, to, amount, changeTo: hot, feeRate: await marketRate() };
      const mined = await hotCoins(false);
      // On mined coins alone it waits for no other transaction.
      const alone = orRefusal(() => fundPayment({ ...order, coins: mined }));
      if (!(alone instanceof SyceeError)) return signCoins(ctx, alone);
      return signCoins(ctx, fundPayment({ ...order, coins: await spendableCoins() }));
    },

    async outbid(send, signed) {
      // Replacing a parent would void its children, so the last of a line pays for all of it.
      if (await hasChild(signed)) return null;
      const short = await underpaid(signed, send.gasHeld, await marketRate());
      if (short <= 0n || !send.recipient) return null;

      const spent = await coinsOn(ctx, chain)
        .where('coin.outpoint', '=', sql<string>`any(${send.consumes})`)
        .execute();
      const size = BigInt(virtualSizeOf(readTransaction(signed)));
      const payment = fundPayment({
        chain,
        // No coin is added: a conflict over any one coin must rule out every attempt.
        coins: [],
        to: send.recipient,
        amount: send.kind === 'sweep' ? 'max' : send.amount,
        changeTo: hot,
        feeRate: Number(divide((send.gasHeld + short) * 1000n, size, 'up')),
        replaces: { signed, coins: spent.map(toCoin) },
      });
      return signCoins(ctx, payment);
    },

    async isQuiet() {
      const mined = await freeCoins(ctx, chain)
        .where('coin.address', '=', hot)
        .where('coin.height', 'is not', null)
        .execute();
      const coins = [...mined.map(toCoin), ...(await hotCoins(true))];
      return (await node.areUnspent(coins, { mempool: true })).every(Boolean);
    },
  };
}
