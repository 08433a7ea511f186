import { quoteConversion } from '@sycee/domain/api/convert';
import { setAssetPaused } from '@sycee/domain/api/custody-console';
import { listTransactions } from '@sycee/domain/api/ledger';
import { SECOND } from '@sycee/domain/time';
import { afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { createSwapClient, type SwapClient } from '../../../dev/swaps/swap-client';
import { outcomeOf } from '../../../dev/world/outcome';
import { testWorld } from '../../../dev/world/test-world';
import { updateUser } from '../auth/users';

const world = testWorld({ env: { ROLE: 'api' } });
const { customer, openReserves, setPolicy, setPrice } = conversionDesk(world);

beforeAll(async () => {
  await openReserves({ eth: '100', btc: '0.03', USD: '100000' });
  await setPrice('eth', '2000');
  await setPrice('btc', '50000');
});
afterEach(async () => expect(await world.mismatches()).toEqual([]));

const createClient = async (usdt = '1000') => createSwapClient(world, await customer({ usdt }));
const readBalances = async ({ user }: SwapClient) => ({
  usdt: await user.balance('usdt'),
  eth: await user.balance('eth'),
});

test('debits and credits exactly the quoted amounts', async () => {
  const client = await createClient();
  const quote = await client.quoteCustodial('usdt', 'eth', '400');
  expect(quote).toMatchObject({ rate: '0.0005', fee: '0.001', amountOut: '0.199' });
  await client.acceptQuote(quote);
  expect(await readBalances(client)).toEqual({ usdt: '600', eth: '0.199' });
});

test('adds a row to Activity', async () => {
  const client = await createClient();
  const { id } = await client.acceptQuote(await client.quoteCustodial('usdt', 'eth', '400'));
  expect((await client.user.call(listTransactions)).items).toMatchObject([
    { type: 'swap', reference: id, amount: '400', counter: { symbol: 'ETH', amount: '0.199' } },
  ]);
});

test('uses the less favourable of two price sources', async () => {
  await setPrice('bnb', '499', '500');
  const client = await createClient();
  expect((await client.quoteCustodial('usdt', 'bnb', '100')).rate).toBe('0.002');
  expect((await client.quoteCustodial('bnb', 'usdt', '1')).rate).toBe('499');
});

test('a quote sent concurrently to two servers executes once', async () => {
  const secondServer = await world.addServer();
  const client = await createClient();
  const quote = await client.quoteCustodial('usdt', 'eth', '400');
  const servers = [world, secondServer, world, secondServer];
  const replies = await Promise.all(servers.map((server) => client.acceptQuote(quote, server)));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect(await readBalances(client)).toEqual({ usdt: '600', eth: '0.199' });
});

test('a repeat after expiry gets the first reply', async () => {
  const client = await createClient();
  const quote = await client.quoteCustodial('usdt', 'eth', '400');
  const firstReply = await client.acceptQuote(quote);
  world.clock.advance(31 * SECOND);
  expect(await client.acceptQuote(quote)).toEqual(firstReply);
});

test('refuses an expired quote', async () => {
  const client = await createClient();
  const quote = await client.quoteCustodial('usdt', 'eth', '400');
  world.clock.advance(31 * SECOND);
  expect(await outcomeOf(client.acceptQuote(quote))).toBe('swap_quote_expired');
});

test('refuses another user’s quote', async () => {
  const [owner, otherUser] = [await createClient(), await createClient()];
  const quote = await owner.quoteCustodial('usdt', 'eth', '400');
  expect(await outcomeOf(otherUser.acceptQuote(quote))).toBe('quote_unknown');
});

test('refuses a conversion’s quote id', async () => {
  const client = await createClient();
  const quote = await client.quoteCustodial('usdt', 'eth', '400');
  const body = { asset: 'usdt', amount: '400', fiat: 'USD' };
  const { quoteId } = await client.user.call(quoteConversion, { body });
  expect(await outcomeOf(client.acceptQuote({ ...quote, quoteId }))).toBe('quote_unknown');
});

test.each([
  ['usdt', 'usdt', '10', 'swap_same_token'],
  ['usdt', 'eth', '0.5', 'swap_below_minimum'],
  ['usdt', 'doge', '10', 'asset_unknown'],
])('refuses to quote %s to %s for %s with %s', async (from, to, amount, expectedCode) => {
  const client = await createClient();
  expect(await outcomeOf(client.quoteCustodial(from, to, amount))).toBe(expectedCode);
});

test('concurrent quotes cannot overdraw the balance', async () => {
  const client = await createClient();
  const quotes = [
    await client.quoteCustodial('usdt', 'eth', '800'),
    await client.quoteCustodial('usdt', 'eth', '800'),
  ];
  const outcomes = await Promise.all(quotes.map((quote) => outcomeOf(client.acceptQuote(quote))));
  expect(outcomes.sort()).toEqual(['accepted', 'insufficient_funds']);
});

test('a quote names a reserve shortfall beforehand', async () => {
  const client = await createClient('2000');
  const { obstacle } = await client.quoteCustodial('usdt', 'btc', '2000');
  expect(obstacle?.code).toBe('convert_reserves_short');
});

test('shares the daily limit with conversions', async () => {
  const user = await customer({ usdt: '20000' });
  await user.accept(await user.quote({ amount: '9000' }));
  const client = await createSwapClient(world, user);
  const { obstacle } = await client.quoteCustodial('usdt', 'eth', '1001');
  expect(obstacle).toMatchObject({ code: 'swap_limit_reached', details: { left: '1000' } });
});

test('counts towards the position cap of the output asset', async () => {
  await setPolicy({ positionCap: 500_00 });
  onTestFinished(() => setPolicy({}));
  await openReserves({ dai: '5000' });
  const client = await createSwapClient(world, await customer({ usdc: '400', ltc: '2' }));
  await client.acceptQuote(await client.quoteCustodial('usdc', 'dai', '400'));
  const { obstacle } = await client.quoteCustodial('ltc', 'dai', '2');
  expect(obstacle).toMatchObject({ code: 'convert_position_capped', details: { symbol: 'DAI' } });
});

test('refuses a frozen account', async () => {
  const client = await createClient();
  const quote = await client.quoteCustodial('usdt', 'eth', '400');
  await updateUser(world.ctx, client.user.id, { frozen: true });
  expect(await outcomeOf(client.acceptQuote(quote))).toBe('account_frozen');
});

test('pausing an asset stops an open quote', async () => {
  const operator = await world.signUp({ role: 'operator' });
  const client = await createClient();
  const quote = await client.quoteCustodial('usdt', 'btc', '400');
  await operator.call(setAssetPaused, { params: { id: 'btc' }, body: { paused: true } });
  expect(await outcomeOf(client.acceptQuote(quote))).toBe('asset_paused');
});
