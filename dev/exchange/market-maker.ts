import { randomInt } from 'node:crypto';
import {
  cancelExchangeOrder,
  type ExchangePair,
  getOrderBook,
  listExchangeOrders,
  placeExchangeOrder,
} from '@sycee/domain/api/exchange';
import { getOppositeSide, type OrderSide, orderSideSchema } from '@sycee/domain/exchange/order';
import { calculateGuardPrice, calculateTotal, parsePairRules } from '@sycee/domain/exchange/pair';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { pow10, RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import type { TestUser } from '../world/test-user';

const QUOTES_PER_SIDE = 8;

/** Sizes and prices for `pair` around its market price. Undefined while it has none. */
async function createPricer(user: TestUser, pair: ExchangePair) {
  const rules = parsePairRules(pair);
  const book = await user.call(getOrderBook, { params: { pairId: pair.id } });
  if (!book.marketPrice) return undefined;
  const marketPrice = parseAmount(book.marketPrice, RATE_DECIMALS);
  const lotTotal = calculateTotal(rules, rules.lotSize, marketPrice);
  return {
    /** The amount that is worth `wholeQuoteUnits`, rounded down to a lot. */
    getAmount(wholeQuoteUnits: number): string {
      const lotCount = (BigInt(wholeQuoteUnits) * pow10(pair.quote.decimals)) / lotTotal;
      return toDecimal(lotCount * rules.lotSize, pair.base.decimals);
    },
    /** Below the market price for a buy, above it for a sell. */
    getPassivePrice: (side: OrderSide, distanceBps: number) =>
      toDecimal(
        calculateGuardPrice(rules, getOppositeSide(side), marketPrice, distanceBps),
        RATE_DECIMALS,
      ),
  };
}

/** Cancels the maker's oldest order in `pair` and refills both sides to `QUOTES_PER_SIDE`. */
export async function refreshQuotes(maker: TestUser, pair: ExchangePair): Promise<void> {
  const pricer = await createPricer(maker, pair);
  if (!pricer) return;
  const { items: openOrders } = await maker.call(listExchangeOrders, {
    query: { pairId: pair.id, state: 'open' },
  });
  const oldest = openOrders.pop();
  if (oldest) await maker.call(cancelExchangeOrder, { params: { id: oldest.id } });
  const bodies = orderSideSchema.options.flatMap((side) => {
    const missingCount = QUOTES_PER_SIDE - openOrders.filter((order) => order.side === side).length;
    return Array.from({ length: missingCount }, () => ({
      pairId: pair.id,
      side,
      kind: 'limit' as const,
      amount: pricer.getAmount(randomInt(150, 1200)),
      price: pricer.getPassivePrice(side, randomInt(2, 40)),
    }));
  });
  await Promise.all(bodies.map((body) => maker.call(placeExchangeOrder, { body })));
}

/** A small market order. It sells whenever it can, so the taker's inventory stays near zero. */
export async function placeRandomTrade(taker: TestUser, pair: ExchangePair): Promise<void> {
  const pricer = await createPricer(taker, pair);
  if (!pricer) return;
  const amount = pricer.getAmount(randomInt(5, 90));
  const side = Number(await taker.balance(pair.base.id)) >= Number(amount) ? 'sell' : 'buy';
  await taker.call(placeExchangeOrder, { body: { pairId: pair.id, side, kind: 'market', amount } });
}
