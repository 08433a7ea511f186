import { randomInt } from 'node:crypto';
import { getExchangeTerms, placeExchangeOrder } from '@sycee/domain/api/exchange';
import { SECOND } from '@sycee/domain/time';
import { depositAll, type Payment } from '../custody/faucet';
import { placeRandomTrade, refreshQuotes } from '../exchange/market-maker';
import type { World } from '../world/world';
import type { DevFeature } from './dev-feature';

const TICK_INTERVAL_MS = SECOND;
const SEED_TRADES_PER_PAIR = 5;
const QUOTE_CHAIN = 'ethereum';
const INVENTORY: Record<string, [amount: string, chain: string]> = {
  btc: ['0.4', 'bitcoin'],
  eth: ['8', 'ethereum'],
  bnb: ['40', 'bsc'],
  ltc: ['280', 'litecoin'],
  trx: ['190000', 'tron'],
  usdc: ['25000', 'base'],
  dai: ['25000', 'base'],
};

const runsChain = (world: World, key: string | undefined) =>
  world.chains.some(({ chain }) => chain.key === key);

/** The two sample accounts, and the pairs whose inventory the running chains can deposit. */
async function openDesk(world: World) {
  const { pairs } = await world.call(getExchangeTerms);
  return {
    maker: await world.signUp({ email: 'maker@sycee.test', displayName: 'Pearl River Markets' }),
    taker: await world.signUp({ email: 'taker@sycee.test', displayName: 'Bund Trading' }),
    pairs: pairs.filter(({ base }) => runsChain(world, INVENTORY[base.id]?.[1])),
  };
}

export const exchangeDev: DevFeature = {
  async seed(world, { holder }) {
    if (!runsChain(world, QUOTE_CHAIN)) return;
    const { maker, taker, pairs } = await openDesk(world);
    const inventory = Object.entries(INVENTORY)
      .filter(([, [, chain]]) => runsChain(world, chain))
      .map(([asset, [amount, chain]]): Payment => [maker, asset, amount, chain]);
    await depositAll(world, [
      ...inventory,
      [maker, 'usdt', '120000', QUOTE_CHAIN],
      [taker, 'usdt', '50000', QUOTE_CHAIN],
      [holder, 'usdt', '220', QUOTE_CHAIN],
    ]);
    await Promise.all(
      pairs.map(async (pair) => {
        await refreshQuotes(maker, pair);
        for (let count = 0; count < SEED_TRADES_PER_PAIR; count += 1)
          await placeRandomTrade(taker, pair);
      }),
    );
    const buyEth = { pairId: 'eth-usdt', side: 'buy' } as const;
    await holder.call(placeExchangeOrder, { body: { ...buyEth, kind: 'market', amount: '0.02' } });
    await holder.call(placeExchangeOrder, {
      body: { ...buyEth, kind: 'limit', amount: '0.05', price: '2950' },
    });
  },

  animate(world) {
    const desk = openDesk(world);
    let isRunning = false;
    const timer = setInterval(async () => {
      if (isRunning) return;
      isRunning = true;
      try {
        const { maker, taker, pairs } = await desk;
        const pair = pairs[randomInt(pairs.length)];
        if (!pair) return;
        await refreshQuotes(maker, pair);
        await placeRandomTrade(taker, pair);
      } catch (error) {
        world.ctx.log.warn({ err: error }, 'market maker tick failed');
      } finally {
        isRunning = false;
      }
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
