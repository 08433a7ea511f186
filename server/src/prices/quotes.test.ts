import { getChart, getCurrencies, getMarkets, getQuotes } from '@sycee/domain/api/prices';
import * as rates from '@sycee/domain/api/rates';
import { RATE_ONE } from '@sycee/domain/convert/rates';
import { DAY, HOUR, MINUTE } from '@sycee/domain/time';
import { beforeAll, expect, test, vi } from 'vitest';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { seedHistory } from '../../../dev/prices/sample-history';
import type { TestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { convertFeature } from '../convert/feature';
import { soundPrice, usdValue } from './sound-prices';

const world = testWorld({ env: { ROLE: 'api' } });
const { setPrice } = conversionDesk(world);
let operator: TestUser;
beforeAll(async () => {
  operator = await world.signUp({ role: 'operator' });
});

const quoteOf = async (id: string, fiat = 'USD') =>
  (await world.call(getQuotes, { query: { fiat } })).find(({ tokenId }) => tokenId === id);
const marketOf = async (id: string) =>
  (await world.call(getMarkets, { query: {} })).find(({ tokenId }) => tokenId === id);
const setRate = (entry: rates.RateEntry, options = {}) =>
  operator.call(rates.setRates, { body: { rates: [entry], hours: 1, ...options } });
async function pass(ms: number) {
  world.clock.advance(ms);
  await world.runLoop('prices');
}

test('prices coins and cash in the currency asked for, and nothing in one with no rate', async () => {
  const quotes = await world.call(getQuotes, { query: { fiat: 'eur' } });
  const prices = Object.fromEntries(quotes.map(({ tokenId, price }) => [tokenId, price]));
  expect(prices).toMatchObject({ usdt: 0.92, eth: 2870.86, weth: 2870.86, USD: 0.92, EUR: 1 });
  expect(await quoteOf('shib')).toMatchObject({ price: 0.00001234, change24h: null, stale: false });
  expect(await world.call(getQuotes, { query: { fiat: 'MXN' } })).toEqual([]);
});

test('a bridged copy is shown at its original’s price, but is never converted at it', async () => {
  expect((await quoteOf('usdc-bridged'))?.price).toBe(1);
  expect(await soundPrice(world.ctx, 'usdc-bridged', 'USD')).toBeUndefined();
  const asset = { id: 'weth', symbol: 'WETH', decimals: 18 };
  expect(await usdValue(world.ctx, { asset, amount: RATE_ONE })).toBe(3120_50n);
});

test('each chart spans its range and ends at the current price', async () => {
  await seedHistory(world.ctx);
  for (const [range, days] of [
    ['24h', 1],
    ['7d', 7],
    ['30d', 30],
  ] as const) {
    const line = await world.call(getChart, { params: { id: 'btc' }, query: { range } });
    const times = line.map(({ time }) => time);
    expect(times).toEqual(times.toSorted((a, b) => a - b));
    expect((Math.max(...times) - Math.min(...times)) / DAY).toBeCloseTo(days, 0);
    expect(line.length).toBeGreaterThan(140);
    expect(line.length).toBeLessThan(190);
    expect(line.at(-1)?.price).toBe(64213);
  }
  expect((await marketOf('btc'))?.sparkline).toHaveLength(25);
});

test('the day’s change and the chart follow the currency’s own move too', async () => {
  world.rates.set('EUR', '1');
  await setPrice('eth', '2000');
  await pass(HOUR);
  world.rates.set('EUR', '1.25');
  world.rates.set('eth', '2200');
  await pass(DAY);
  expect((await quoteOf('eth'))?.change24h).toBe(10);
  expect((await quoteOf('eth', 'EUR'))?.change24h).toBe(-12);
  const query = { fiat: 'EUR', range: '7d' } as const;
  const line = await world.call(getChart, { params: { id: 'eth' }, query });
  expect([...new Set(line.map(({ price }) => price))].slice(-2)).toEqual([2000, 1760]);
});

test('a price whose sources fail is shown as stale, then as unknown', async () => {
  await setPrice('ltc', '80', '90');
  expect(await soundPrice(world.ctx, 'ltc', 'USD')).toBeUndefined();
  await pass(11 * MINUTE);
  expect(await quoteOf('ltc')).toMatchObject({ price: 85.71, stale: true });
  await pass(DAY);
  expect(await marketOf('ltc')).toMatchObject({ quote: null, marketCap: null });
});

test('a venue’s trades price a coin for showing only, and never beat a sound price', async () => {
  const lastTrade = { price: 70n * RATE_ONE, quote: 'usdt', at: world.ctx.clock.now() };
  const trading = vi.spyOn(convertFeature, 'trading').mockResolvedValue([
    { venue: 'exchange', asset: 'ltc', volume: 2_00000000n, lastTrade },
    { venue: 'exchange', asset: 'btc', volume: 1n, lastTrade },
  ]);
  await pass(MINUTE);
  expect(await marketOf('ltc')).toMatchObject({
    quote: { price: 70 },
    volume: { value: 140, covers: ['exchange'] },
  });
  expect(await soundPrice(world.ctx, 'ltc', 'USD')).toBeUndefined();
  expect((await quoteOf('btc'))?.price).toBe(64213);
  trading.mockRestore();
});

test('a market cap comes from the chain’s supply or the operator’s, and is otherwise unknown', async () => {
  const setSupply = (supply: string | null) =>
    operator.call(rates.setSupply, { params: { id: 'uni' }, body: { supply } });
  expect((await marketOf('uni'))?.marketCap).toBeNull();
  await setSupply('100');
  await world.runLoop('prices.supplies');
  expect((await marketOf('uni'))?.marketCap).toEqual({ value: 942, supplyFrom: 'operator' });
  await setSupply(null);
  expect((await marketOf('uni'))?.marketCap).toEqual({ value: 9.42e9, supplyFrom: 'chain' });
});

test('an operator’s rate prices a currency until it expires or is withdrawn', async () => {
  const peso = { id: 'mxn', rate: '19,5', unit: 'perUsd' } as const;
  await setRate(peso);
  expect(await soundPrice(world.ctx, 'usdt', 'MXN')).toBe((195n * RATE_ONE) / 10n);
  expect(await world.call(getCurrencies)).toContainEqual(
    expect.objectContaining({ code: 'MXN', enabled: false }),
  );
  world.clock.advance(HOUR);
  expect(await soundPrice(world.ctx, 'usdt', 'MXN')).toBeUndefined();
  await expect(setRate({ ...peso, unit: 'usd' })).rejects.toMatchObject({
    code: 'rate_needs_confirming',
  });
  await setRate(peso);
  await operator.call(rates.removeRate, { params: { id: 'MXN' } });
  expect(await soundPrice(world.ctx, 'usdt', 'MXN')).toBeUndefined();
});

test('a rate far from the last needs confirming, and cannot outvote a feed', async () => {
  const slip = { id: 'BTC', rate: '6421.3', unit: 'usd' } as const;
  await expect(setRate(slip)).rejects.toMatchObject({ details: { moves: 'BTC -90.0%' } });
  expect(await soundPrice(world.ctx, 'btc', 'USD')).toBe(64213n * RATE_ONE);

  await setRate(slip, { confirmed: true });
  const status = (await operator.call(rates.getRates)).find(({ id }) => id === 'btc');
  expect(status?.usd).toBeNull();
  expect(status?.sources.map(({ verdict }) => verdict)).toEqual(['disagrees', 'disagrees']);
  const audited = world.ctx.db.selectFrom('auditLog').select(['action', 'subject', 'operatorId']);
  expect(await audited.execute()).toContainEqual({
    action: 'rate.set',
    subject: 'BTC',
    operatorId: operator.id,
  });
});

test('an uploaded file is set whole or not at all, and by operators only', async () => {
  const upload = (text: string, by = operator) =>
    by.call(rates.readRateFile, { body: Buffer.from(text) });
  const apply = async (text: string) =>
    operator.call(rates.setRates, { body: { rates: await upload(text), hours: 24 } });
  await expect(upload('x', await world.signUp())).rejects.toMatchObject({ status: 403 });
  await expect(apply('code,per usd,expires\nSEK,10.2,\nNOK,10.5,2020-01-31')).rejects.toMatchObject(
    {
      code: 'rate_expiry_out_of_range',
    },
  );
  expect(await quoteOf('SEK')).toBeUndefined();
  await apply('code,per usd\nSEK,10.2\nNOK,10.5');
  expect((await quoteOf('usdt', 'NOK'))?.price).toBe(10.5);
});
