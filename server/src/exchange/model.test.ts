import type { OrderRequest } from '@sycee/domain/api/exchange';
import { SyceeError } from '@sycee/domain/errors';
import { pow10, toDecimal } from '@sycee/domain/money/units';
import { DAY, HOUR } from '@sycee/domain/time';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { createExchangeTrader, TEST_PAIR_ID } from '../../../dev/exchange/exchange-trader';
import { createReferenceBook } from '../../../dev/exchange/reference-book';
import { testWorld } from '../../../dev/world/test-world';
import { isAny } from '../db/is-any';
import { transact, writeTogether } from '../db/transact';
import { feeAccount, userAccount } from '../ledger/accounts';
import { readBalance } from '../ledger/balances';
import { cancelOrder } from './close-orders';
import { executeOrders, type Submission } from './execute-orders';
import { prepareSubmission } from './place-order';

const world = testWorld({ env: { ROLE: 'api' } });

const TRADER_COUNT = 6;
const STEP_COUNT = 60;
const MARKET_TICKS = 300_000;
const GUARD_TICKS = { buy: 309_000, sell: 291_000 };
const LEDGER_UNITS_PER_LOT = pow10(14);
const LEDGER_UNITS_PER_QUOTE_UNIT = pow10(8);

const orderArbitrary = fc.record({
  traderIndex: fc.nat(TRADER_COUNT - 1),
  side: fc.constantFrom('buy', 'sell'),
  kind: fc.constantFrom('limit', 'limit', 'limit', 'limit', 'market'),
  lots: fc.oneof(
    { weight: 9, arbitrary: fc.integer({ min: 4, max: 30 }) },
    { weight: 1, arbitrary: fc.integer({ min: 100, max: 500 }) },
  ),
  // Few levels, so that time priority matters. Negative values cross the market price.
  levelsFromMarket: fc.integer({ min: -2, max: 5 }),
  lifetimeHours: fc.integer({ min: 1, max: 6 }),
});
const stepArbitrary = fc.record({
  batch: fc.array(orderArbitrary, { minLength: 1, maxLength: 30, size: 'max' }),
  cancelIndexes: fc.array(fc.nat(), { maxLength: 2 }),
  // Six hours expire every order, so that some batches meet an empty book.
  elapsedHours: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 1, 1, 6),
});
type RandomOrder = typeof orderArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Runs one seeded stream through the server's engine and through the reference model. */
async function runStream(seed: number) {
  const { ctx } = world;
  const model = createReferenceBook(10, 20);
  const traders = await Promise.all(
    Array.from({ length: TRADER_COUNT }, async () => ({
      id: (await createExchangeTrader(world, { eth: '0.08', usdt: '240' })).id,
      account: { base: 800, quote: 240e10 },
    })),
  );
  const openingFees = await readBalance(ctx, feeAccount('usdt'));
  const outcomes = { actual: [] as string[], expected: [] as string[] };
  let hour = 0;

  async function placeBatch(batch: RandomOrder[]) {
    const submissions: Submission[] = [];
    for (const { traderIndex, side, kind, lots, levelsFromMarket, lifetimeHours } of batch) {
      const { id: userId, account } = traders[traderIndex];
      const limitTicks = MARKET_TICKS + (side === 'buy' ? -2001 : 2001) * levelsFromMarket;
      const request: OrderRequest = {
        pairId: TEST_PAIR_ID,
        side,
        kind,
        amount: toDecimal(BigInt(lots), 4),
        price: kind === 'limit' ? toDecimal(BigInt(limitTicks), 2) : undefined,
        lifetimeSeconds: lifetimeHours * 3600,
        farPriceConfirmed: false,
      };
      const submission = await prepareSubmission(ctx, userId, request);
      submissions.push(submission);
      const ticks = kind === 'limit' ? limitTicks : GUARD_TICKS[side];
      const { id } = submission.order;
      outcomes.expected.push(
        model.placeOrder({
          id,
          account,
          side,
          kind,
          lots,
          ticks,
          expiryHour: hour + lifetimeHours,
        }),
      );
    }
    await transact(ctx, async (tx) => {
      const decisions = await executeOrders(tx, submissions);
      await writeTogether(tx, decisions.writes);
      for (const outcome of decisions.outcomes) {
        outcomes.actual.push(outcome instanceof SyceeError ? outcome.code : outcome.status);
      }
    });
  }

  async function cancelResting(index: number) {
    const resting = model.listResting();
    const order = resting[index % resting.length];
    if (!order) return;
    model.closeOrders('cancelled', (other) => other === order);
    await cancelOrder(ctx, traders.find(({ account }) => account === order.account).id, order.id);
  }

  async function advanceClock(hours: number) {
    hour += hours;
    model.closeOrders('expired', ({ expiryHour }) => expiryHour <= hour);
    world.clock.advance(hours * HOUR);
    await world.runLoop('exchange.sweep');
  }

  for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
    await placeBatch(step.batch);
    for (const index of step.cancelIndexes) await cancelResting(index);
    if (step.elapsedHours > 0) await advanceClock(step.elapsedHours);
  }
  const mismatches = await world.mismatches();
  await advanceClock(DAY / HOUR);

  const orders = await ctx.db
    .selectFrom('exchangeOrders')
    .select(['id', 'status', 'filled'])
    .where(
      isAny(
        'userId',
        traders.map(({ id }) => id),
      ),
    )
    .orderBy('seq')
    .execute();
  const balances = await Promise.all(
    traders.map(async ({ id }) => ({
      eth: await readBalance(ctx, userAccount(id, 'eth')),
      usdt: await readBalance(ctx, userAccount(id, 'usdt')),
    })),
  );
  const fees = (await readBalance(ctx, feeAccount('usdt'))) - openingFees;
  return { model, traders, outcomes, mismatches, orders, balances, fees };
}

beforeAll(async () => {
  world.rates.set('eth', '3000');
  await world.runLoop('prices');
});

describe.each([1, 2, 3])('random order stream %i', (seed) => {
  let run: Awaited<ReturnType<typeof runStream>>;
  beforeAll(async () => {
    run = await runStream(seed);
  });

  test('covers every outcome of placing an order', () => {
    expect([...new Set(run.outcomes.expected)].sort()).toEqual([
      'cancelled',
      'filled',
      'insufficient_funds',
      'no_liquidity',
      'open',
      'partial',
      'self_trade',
    ]);
  });

  test('answers each order as the model does', () => {
    expect(run.outcomes.actual).toEqual(run.outcomes.expected);
  });

  test('leaves each order as the model does', () => {
    const expected = run.model.orders.map(({ id, status, filledLots }) => ({
      id,
      status,
      filled: BigInt(filledLots) * LEDGER_UNITS_PER_LOT,
    }));
    expect(run.orders).toEqual(expected);
  });

  test('leaves each balance as the model does', () => {
    const expected = run.traders.map(({ account }) => ({
      eth: BigInt(account.base) * LEDGER_UNITS_PER_LOT,
      usdt: BigInt(account.quote) * LEDGER_UNITS_PER_QUOTE_UNIT,
    }));
    expect(run.balances).toEqual(expected);
  });

  test('conserves every unit', () => {
    const eth = run.balances.reduce((total, balance) => total + balance.eth, 0n);
    const usdt = run.balances.reduce((total, balance) => total + balance.usdt, run.fees);
    expect([toDecimal(eth, 18), toDecimal(usdt, 18)]).toEqual(['0.48', '1440']);
  });

  test('reconciles while orders are open', () => {
    expect(run.mismatches).toEqual([]);
  });
});
