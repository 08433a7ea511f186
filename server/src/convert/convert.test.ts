import * as api from '@sycee/domain/api/convert';
import { getTransaction } from '@sycee/domain/api/ledger';
import { getMarkets } from '@sycee/domain/api/prices';
import { DAY, SECOND } from '@sycee/domain/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import { testWorld } from '../../../dev/world/test-world';
import { assetCache } from '../assets/listed-assets';
import { updateUser } from '../auth/users';

const world = testWorld({ env: { ROLE: 'api' } });
const { customer, setPolicy, setPrice, openReserves } = conversionDesk(world);

beforeAll(() => openReserves({ USD: '1000000', EUR: '1000000', JPY: '1000000', eth: '100' }));
beforeEach(async () => {
  await setPolicy({});
  await setPrice('eth', '3000');
});
afterAll(async () => expect(await world.mismatches()).toEqual([]));

test('credits exactly what was quoted, and the receipt keeps it when the price falls', async () => {
  const user = await customer({ eth: '2' });
  const quote = await user.quote({ asset: 'ETH', amount: '1', fiat: 'usd' });
  const deal = { rate: '3000', value: '3000', fee: '15', pay: '1', receive: '2985' };
  expect(quote).toMatchObject({ ...deal, limitLeft: '7000', obstacle: null });

  await setPrice('eth', '2000');
  await setPolicy({ feeBasisPoints: 200 });
  const params = { id: (await user.accept(quote)).transactionId };
  expect([await user.balance('eth'), await user.balance('USD')]).toEqual(['1', '2985']);
  expect(await user.call(api.getConversion, { params })).toMatchObject({
    ...deal,
    feePercent: '0.5',
  });
  expect(await user.call(getTransaction, { params })).toMatchObject({
    type: 'convert',
    amount: '1',
    fee: '15',
    counter: { tokenId: 'USD', amount: '2985' },
  });

  await setPrice('eth', '2000');
  const markets = await world.call(getMarkets, { query: {} });
  expect(markets.find(({ tokenId }) => tokenId === 'eth')?.volume).toEqual({
    value: 2000,
    covers: ['convert'],
  });
});

test('10 USDT at 151.237 yen with no fee is 1512 yen', async () => {
  await setPolicy({ feeBasisPoints: 0 });
  const user = await customer({ usdt: '10' });
  const quote = await user.quote({ amount: '10', fiat: 'JPY' });
  expect(quote).toMatchObject({ rate: '151.237', fee: '0', receive: '1512' });
  await user.accept(quote);
  expect(await user.balance('JPY')).toBe('1512');
});

test('Max sells every unit, and all of the cash converts back to less', async () => {
  const user = await customer({ eth: '1.999999999999999999' });
  await user.accept(await user.quote({ asset: 'eth', amount: '1.999999999999999999' }));
  expect([await user.balance('eth'), await user.balance('USD')]).toEqual(['0', '5969.99']);
  await updateUser(world.ctx, user.id, { kycStatus: 'approved' });
  await user.accept(
    await user.quote({ asset: 'eth', side: 'buy', amountIn: 'fiat', amount: '5969.99' }),
  );
  expect([await user.balance('eth'), await user.balance('USD')]).toEqual(['1.98009333', '0']);

  const first = await user.call(api.listConversions, { query: { limit: 1 } });
  const second = await user.call(api.listConversions, { query: { cursor: first.next ?? '' } });
  expect([...first.items, ...second.items].map(({ side }) => side)).toEqual(['buy', 'sell']);
});

test('where sound sources differ, each side gets the less favourable', async () => {
  await setPrice('eth', '2990', '3000', '3015', '9000');
  const user = await customer({});
  expect((await user.quote({ asset: 'eth', amount: '1' })).rate).toBe('2990');
  expect((await user.quote({ asset: 'eth', amount: '1', side: 'buy' })).rate).toBe('3015');
  await setPrice('eth', '3000', '3100');
  await expect(user.quote({ asset: 'eth', amount: '1' })).rejects.toMatchObject({
    code: 'price_unavailable',
  });
});

test('a quote is refused after 30 seconds, but a retry of a used one never is', async () => {
  const user = await customer({ usdt: '20' });
  const [used, late] = [await user.quote({ amount: '10' }), await user.quote({ amount: '10' })];
  const answer = await user.accept(used);
  world.clock.advance(31 * SECOND);
  await expect(user.accept(late)).rejects.toMatchObject({ code: 'quote_expired' });
  expect(await user.accept(used)).toEqual(answer);
  expect(await user.balance('usdt')).toBe('10');
});

test('a quote and its receipt are their owner’s alone', async () => {
  const [owner, other] = [await customer({ usdt: '10' }), await customer({ usdt: '10' })];
  const quote = await owner.quote({ amount: '10' });
  await expect(other.accept(quote)).rejects.toMatchObject({ code: 'quote_unknown' });
  for (const quoteId of ['', 'nonsense', quote.quoteId.slice(0, -4)]) {
    await expect(owner.accept({ quoteId })).rejects.toMatchObject({ code: 'quote_unknown' });
  }
  const params = { id: (await owner.accept(quote)).transactionId };
  await expect(other.call(api.getConversion, { params })).rejects.toMatchObject({ status: 404 });
  expect(await other.balance('usdt')).toBe('10');
});

test.each([
  [{ amount: '0' }, 'amount_zero'],
  [{ amount: '2,500' }, 'amount_ambiguous'],
  [{ amount: '0.99' }, 'convert_below_minimum'],
  [{ amount: '1500.5', amountIn: 'fiat', fiat: 'JPY' }, 'amount_not_whole'],
  [{ amount: '10', fiat: 'GBP' }, 'currency_off'],
  [{ amount: '10', fiat: 'ABC' }, 'invalid_request'],
  [{ amount: '10', asset: 'sol' }, 'asset_unknown'],
] as const)('refuses to quote %o as %s', async (request, code) => {
  await expect((await customer({})).quote(request)).rejects.toMatchObject({ code });
});

test('a quote says beforehand why it would be refused', async () => {
  const user = await customer({ usdt: '20000', USD: '100' });
  for (const [request, code] of [
    [{ amount: '20001' }, 'insufficient_funds'],
    [{ amount: '9'.repeat(55) }, 'insufficient_funds'],
    [{ amount: '10001' }, 'convert_limit_reached'],
    [{ amount: '50', side: 'buy', asset: 'dai' }, 'convert_reserves_short'],
  ] as const) {
    const quote = await user.quote(request);
    expect(quote.obstacle?.code).toBe(code);
    await expect(user.accept(quote)).rejects.toMatchObject({ code });
  }
  expect([await user.balance('usdt'), await user.balance('USD')]).toEqual(['20000', '100']);
});

test('all that is left of the limit can be used; KYC raises it and a new day renews it', async () => {
  const user = await customer({ usdt: '20000' });
  const terms = () => user.call(api.getConvertTerms, { query: { fiat: 'EUR' } });
  await user.accept(await user.quote({ amount: '4000' }));
  expect(await terms()).toEqual({
    feePercent: '0.5',
    minimum: '0.92',
    limitLeft: '5520',
    verifiedLimit: '92000',
  });
  await user.accept(await user.quote({ amount: '6000', fiat: 'EUR' }));
  expect((await terms()).limitLeft).toBe('0');
  await updateUser(world.ctx, user.id, { kycStatus: 'approved' });
  expect(await terms()).toMatchObject({ limitLeft: '82800', verifiedLimit: null });
  world.clock.advance(DAY);
  await user.accept(await user.quote({ amount: '1000' }));
  expect((await terms()).limitLeft).toBe('91080');
});

test('limits how fast one user can ask for quotes', async () => {
  await setPolicy({ quotesPerMinute: 2 });
  const user = await customer({});
  await user.quote({ amount: '5' });
  await user.quote({ amount: '5' });
  await expect(user.quote({ amount: '5' })).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a pause or a freeze stops a quote that is already out', async () => {
  const user = await customer({ usdc: '10', usdt: '10' });
  const paused = await user.quote({ asset: 'usdc', amount: '10' });
  await world.ctx.db.updateTable('assets').set({ paused: true }).where('id', '=', 'usdc').execute();
  assetCache.invalidate(world.ctx);
  await expect(user.accept(paused)).rejects.toMatchObject({ code: 'asset_paused' });
  const frozen = await user.quote({ amount: '10' });
  await updateUser(world.ctx, user.id, { frozen: true });
  await expect(user.accept(frozen)).rejects.toMatchObject({ code: 'account_frozen' });
});

test('the operator opens a currency, funds it, sees what is owed and closes it', async () => {
  const [operator, user] = [
    await world.signUp({ role: 'operator' }),
    await customer({ usdt: '200' }),
  ];
  const turn = (enabled: boolean) =>
    operator.call(api.setCurrency, { params: { code: 'KWD' }, body: { enabled } });
  const record = (movement: 'add' | 'remove' | 'takeFees', amount: string, by = operator) =>
    by.call(
      api.recordCashReserve,
      { body: { fiat: 'KWD', movement, amount } },
      { idempotencyKey: movement },
    );
  await turn(true);
  await expect(record('add', '100', user)).rejects.toMatchObject({ status: 403 });
  await Promise.all([record('add', '100'), record('add', '100')]);
  await user.accept(await user.quote({ amount: '100', fiat: 'KWD' }));
  await expect(record('remove', '70')).rejects.toMatchObject({ code: 'cash_reserve_overdrawn' });
  await record('takeFees', '0.1');
  await turn(false);
  expect(await operator.call(api.getCashReserves)).toContainEqual({
    fiat: 'KWD',
    enabled: false,
    priced: true,
    owed: '30.447',
    reserve: '69.4',
    fees: '0.053',
    bank: '99.9',
  });

  await expect(user.quote({ amount: '100', fiat: 'KWD' })).rejects.toMatchObject({
    code: 'currency_off',
  });
  await user.accept(
    await user.quote({ side: 'buy', amountIn: 'fiat', amount: '30.447', fiat: 'KWD' }),
  );
  expect(await user.balance('KWD')).toBe('0');
});
