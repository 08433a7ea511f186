import { getMarkets } from '@sycee/domain/api/prices';
import { getRates, setRates } from '@sycee/domain/api/rates';
import { HOUR, MINUTE } from '@sycee/domain/time';
import { beforeAll, expect, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { priceContracts } from '../../../dev/prices/price-contracts';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { fromNow } from '../runtime/context';
import { priceSettings, priceSources } from './chain/sources';
import { liveRates } from './live-rates';

const world = testWorld({
  chains: ['ethereum'],
  env: { ROLE: 'api', PRICE_POOL_MIN_DEPTH_USD: '1000' },
  parts: { rates: liveRates() },
});
const desk = conversionDesk(world);
const shipped = priceSources(priceSettings({}));

function onEthereum<Source extends { id: string; chain: string }>(sources: Source[], id: string) {
  const source = sources.find((each) => each.id === id && each.chain === 'ethereum');
  if (!source) throw new Error(`Nothing ships for ${id}`);
  return source;
}
const etherPool = onEthereum(shipped.pools, 'eth');

let contracts: Awaited<ReturnType<typeof priceContracts>>;
let user: Awaited<ReturnType<typeof desk.customer>>;
let operator: TestUser;

const setFeed = (id: string, usd: string, ageMs = 0) =>
  contracts.setFeed(onEthereum(shipped.feeds, id).address, usd, fromNow(world.ctx, -ageMs));

/** Time passes on the chain and on the server, which then reads its sources. */
async function pass(ms: number) {
  world.clock.advance(ms);
  const { provider } = localEvm(world.chain('ethereum'));
  await provider.send('evm_mine', [Math.floor(world.ctx.clock.now().getTime() / 1000)]);
  await world.runLoop('prices');
}

async function statusOf(id: string) {
  const status = (await operator.call(getRates)).find((each) => each.id === id);
  const verdicts = status?.sources.map(({ kind, verdict }) => [kind, verdict]) ?? [];
  return { usd: status?.usd, ...Object.fromEntries(verdicts) };
}

const etherRates = async () => [
  Number((await user.quote({ asset: 'eth', amount: '1' })).rate),
  Number((await user.quote({ asset: 'eth', amount: '1', side: 'buy' })).rate),
];

beforeAll(async () => {
  const local = localEvm(world.chain('ethereum'));
  [user, operator] = [await desk.customer({}), await world.signUp({ role: 'operator' })];
  contracts = await priceContracts(local);
  const funds = { weth: '400', usdc: '1000000', uni: '1000', link: '100000' };
  for (const [asset, amount] of Object.entries(funds)) {
    await local.pay(contracts.trader, asset, amount);
  }
  await contracts.openPool(etherPool, { fee: 500, price: 2990, size: 300_000 });
  await contracts.openPool(onEthereum(shipped.pools, 'link'), {
    fee: 3000,
    price: 0.004,
    size: 100,
  });
  await contracts.openPool(onEthereum(shipped.pools, 'uni'), { fee: 3000, price: 0.01, size: 1 });
  world.clock.advance(HOUR);
  await setFeed('eth', '3000');
  await setFeed('usdc', '1');
  await setFeed('uni', '9');
  await setFeed('EUR', '1.25', 20 * HOUR);
  await setFeed('btc', '64000', 2 * HOUR);
  await setFeed('bnb', '-1');
  await pass(0);
});

test('reads feeds and pools, and leaves out the stale, the thin and the senseless', async () => {
  expect(await statusOf('eth')).toMatchObject({ feed: 'used', pool: 'used' });
  expect(await etherRates()).toEqual([expect.closeTo(2990, 0), 3000]);
  expect((await user.quote({ asset: 'usdc', amount: '10', fiat: 'EUR' })).rate).toBe('0.8');
  expect(await statusOf('link')).toEqual({
    usd: expect.closeTo(12),
    feed: 'unreadable',
    pool: 'used',
  });
  expect(await statusOf('uni')).toEqual({ usd: 9, feed: 'used', pool: 'thin' });
  expect(await statusOf('bnb')).toEqual({ usd: null, feed: 'unreadable' });
  expect(await statusOf('btc')).toEqual({ usd: null, feed: 'stale' });
  await expect(user.quote({ asset: 'btc', amount: '1' })).rejects.toMatchObject({
    code: 'price_unavailable',
  });
});

test('one swap that doubles the pool’s price for five minutes moves no rate', async () => {
  const before = await etherRates();
  await contracts.pushPool(etherPool, 6000);
  await pass(5 * MINUTE);
  expect(await etherRates()).toEqual(before);
  await contracts.pushPool(etherPool, 2990);
  await pass(3 * MINUTE);
  expect(await etherRates()).toEqual(before);
});

test('a pool held off price stops conversions, until a third source outvotes it', async () => {
  await contracts.pushPool(etherPool, 4000);
  await pass(30 * MINUTE);
  await expect(etherRates()).rejects.toMatchObject({ code: 'price_unavailable' });
  await operator.call(setRates, {
    body: { rates: [{ id: 'eth', rate: '3005', unit: 'usd' }], hours: 1, confirmed: true },
  });
  expect(await statusOf('eth')).toMatchObject({
    feed: 'used',
    operator: 'used',
    pool: 'disagrees',
  });
  expect(await etherRates()).toEqual([3000, 3005]);
});

test('a market cap uses the supply on the chain', async () => {
  await world.runLoop('prices.supplies');
  const { provider } = localEvm(world.chain('ethereum'));
  const supply = await provider.call({
    to: onEthereum(shipped.pools, 'uni').token,
    data: '0x18160ddd',
  });
  const markets = await world.call(getMarkets, { query: {} });
  const cap = markets.find(({ tokenId }) => tokenId === 'uni')?.marketCap;
  expect(Number(cap?.value) / (Number(supply) / 1e18)).toBeCloseTo(9);
});

test('a chain that stops making blocks, or a node that is gone, prices nothing', async () => {
  world.clock.advance(4 * MINUTE);
  await world.runLoop('prices');
  expect(await statusOf('usdc')).toEqual({ usd: null, feed: 'stale' });
  await world.chain('ethereum').stop();
  await world.runLoop('prices');
  expect(await statusOf('usdc')).toEqual({ usd: null, feed: 'unreadable' });
});
