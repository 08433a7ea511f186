import { listConversions } from '@sycee/domain/api/convert';
import { SyceeError } from '@sycee/domain/errors';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { conversionDesk } from '../../../dev/prices/conversion-desk';
import type { ServerProcess } from '../../../dev/world/spawn-server';
import { testWorld } from '../../../dev/world/test-world';
import { denominationsOf } from '../assets/listed-assets';
import { feeAccount, reserveAccount, userAccount } from '../ledger/accounts';
import { readBalances } from '../ledger/balances';

const world = testWorld({ env: { ROLE: 'api' } });
const { customer, setPolicy, openReserves } = conversionDesk(world);
const unthrottled = { quotesPerMinute: 1e6 };
let second: ServerProcess;

beforeAll(async () => {
  await openReserves({ USD: '1000000', JPY: '100000000', KWD: '1000000' });
  await openReserves({ trx: '10000000', btc: '100', eth: '1000' });
  second = await world.spawnServer();
});
beforeEach(() => setPolicy(unthrottled));
afterAll(async () => expect(await world.mismatches()).toEqual([]));

type Customer = Awaited<ReturnType<typeof customer>>;
type Order = [Customer, Parameters<Customer['quote']>[0]];

const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));
const eitherServer = (index: number) => (index % 2 ? second : world);

/** Quotes all, then converts all at once over both processes, and counts the outcomes. */
async function race(orders: Order[]) {
  const quoted = await Promise.all(
    orders.map(async ([user, request]) => ({ user, quote: await user.quote(request) })),
  );
  const outcomes = await Promise.all(
    quoted.map(({ user, quote }, index) =>
      user.accept(quote, eitherServer(index)).then(
        () => 'converted',
        (error) => error.code,
      ),
    ),
  );
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

test('one quote sent 50 times at once to two processes converts once', async () => {
  const user = await customer({ usdt: '1000' });
  const quote = await user.quote({ amount: '10' });
  const answers = await Promise.all(times(50, (index) => user.accept(quote, eitherServer(index))));
  expect(new Set(answers.map(({ transactionId }) => transactionId)).size).toBe(1);
  expect([await user.balance('usdt'), await user.balance('USD')]).toEqual(['990', '9.95']);
});

test('parallel conversions cannot overdraw a balance', async () => {
  const user = await customer({ usdt: '35' });
  expect(await race(times(20, () => [user, { amount: '10' }]))).toEqual({
    converted: 3,
    insufficient_funds: 17,
  });
});

test('nor pass the daily limit, even when the two processes share no account', async () => {
  const user = await customer({ usdt: '50000', dai: '50000' });
  const pairOf = (index: number) => (index % 2 ? { asset: 'dai', fiat: 'KWD' } : {});
  expect(await race(times(30, (index) => [user, { amount: '1000', ...pairOf(index) }]))).toEqual({
    converted: 10,
    convert_limit_reached: 20,
  });
});

test('nor the reserves', async () => {
  await openReserves({ EUR: '460' });
  const users = await Promise.all(times(12, () => customer({ usdt: '100' })));
  expect(await race(users.map((user) => [user, { amount: '100', fiat: 'EUR' }]))).toEqual({
    converted: 5,
    convert_reserves_short: 7,
  });
  expect(await readBalances(world.ctx, [reserveAccount('EUR')])).toEqual([0n]);
});

test('nor the cap on the house’s position, which the other direction frees', async () => {
  await setPolicy({ ...unthrottled, positionCap: 400_00 });
  const users = await Promise.all(times(10, () => customer({ usdc: '200' })));
  const sales = users.map((user): Order => [user, { asset: 'usdc', amount: '100' }]);
  expect(await race(sales)).toEqual({ converted: 4, convert_position_capped: 6 });
  const buyer = await customer({ USD: '101' });
  await buyer.accept(await buyer.quote({ asset: 'usdc', amount: '100', side: 'buy' }));
  expect(await race(sales)).toEqual({ converted: 1, convert_position_capped: 9 });
});

test('every unit is conserved across 0, 2 and 3-decimal cash and 6, 8 and 18-decimal coins', async () => {
  const plenty = '1000000000';
  const holdings = { trx: plenty, btc: plenty, eth: plenty, JPY: plenty, USD: plenty, KWD: plenty };
  const user = await customer(holdings);
  const denominations = await denominationsOf(world.ctx);
  const decimalsOf = (id: string) => denominations.get(id)?.decimals ?? 0;
  const aboutTenDollars = {
    trx: '80',
    btc: '0.0002',
    eth: '0.003',
    JPY: '1500',
    USD: '10',
    KWD: '3',
  };
  const orders = fc.record({
    asset: fc.constantFrom('trx', 'btc', 'eth'),
    fiat: fc.constantFrom('JPY', 'USD', 'KWD'),
    side: fc.constantFrom('sell', 'buy'),
    amountIn: fc.constantFrom('asset', 'fiat'),
  });
  const sizes = fc.bigInt(10n ** 18n, 5n * 10n ** 18n);
  await fc.assert(
    fc.asyncProperty(orders, sizes, async (order, size) => {
      const typed = order[order.amountIn];
      const units = (parseAmount(aboutTenDollars[typed], decimalsOf(typed)) * size) / 10n ** 18n;
      const [from, to] =
        order.side === 'sell' ? [order.asset, order.fiat] : [order.fiat, order.asset];
      const accounts = [from, to].flatMap((id) => [
        userAccount(user.id, id),
        feeAccount(id),
        reserveAccount(id),
      ]);
      const before = await readBalances(world.ctx, accounts);
      const quote = await user.quote({ ...order, amount: toDecimal(units, decimalsOf(typed)) });
      await user.accept(quote);
      const after = await readBalances(world.ctx, accounts);

      const pay = parseAmount(quote.pay, decimalsOf(from));
      const receive = parseAmount(quote.receive, decimalsOf(to));
      const feeIn = (id: string) =>
        id === order.fiat ? parseAmount(quote.fee, decimalsOf(id)) : 0n;
      expect(typed === from ? pay : receive).toBe(units);
      expect(after.map((balance, index) => balance - (before[index] ?? 0n))).toEqual([
        ...[-pay, feeIn(from), pay - feeIn(from)],
        ...[receive, feeIn(to), -receive - feeIn(to)],
      ]);
    }),
    { seed: 4217, numRuns: 120 },
  );
});

test('a process killed halfway converts each quote once, on the retry or before it', async () => {
  const user = await customer({ usdt: '1000' });
  const quotes = await Promise.all(times(60, () => user.quote({ amount: '10' })));
  const attempts = quotes.map((quote) => user.accept(quote, second).catch((error) => error));
  await Promise.race(attempts);
  await second.kill();
  expect((await Promise.all(attempts)).filter((answer) => answer instanceof SyceeError)).toEqual(
    [],
  );

  await Promise.all(quotes.map((quote) => user.accept(quote)));
  expect([await user.balance('usdt'), await user.balance('USD')]).toEqual(['400', '597']);
  expect((await user.call(listConversions, { query: { limit: 200 } })).items).toHaveLength(60);
});
