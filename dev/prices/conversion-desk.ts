import { convert, type QuoteRequest, quoteConversion } from '@sycee/domain/api/convert';
import { type ConvertPolicy, convertPolicySchema } from '@sycee/domain/convert/policy';
import { isCurrency } from '@sycee/domain/money/currency';
import { convertPolicy } from '../../server/src/convert/policy';
import { currencyPolicy } from '../../server/src/prices/currencies';
import type { World } from '../world/world';

type Holdings = Record<string, string>;

/** Shorthand for tests and benchmarks of conversion. */
export const conversionDesk = (world: World) => ({
  /** The defaults, with these changes. */
  setPolicy: (changes: Partial<ConvertPolicy>) =>
    convertPolicy.write(world.ctx, null, convertPolicySchema.parse(changes)),

  async setPrice(id: string, ...usd: string[]) {
    world.rates.set(id, ...usd);
    await world.runLoop('prices');
  },

  /** Funds the house, and turns on the currencies among these. */
  async openReserves(reserves: Holdings) {
    const { enabled } = await currencyPolicy.read(world.ctx);
    const codes = new Set([...enabled, ...Object.keys(reserves).filter(isCurrency)]);
    await currencyPolicy.write(world.ctx, null, { enabled: [...codes] });
    for (const [id, amount] of Object.entries(reserves)) await world.credit('reserve', id, amount);
  },

  async customer(holdings: Holdings) {
    const user = await world.signUp();
    for (const [id, amount] of Object.entries(holdings)) await world.credit(user, id, amount);
    return {
      ...user,
      /** USDT for dollars, unless the request says otherwise. */
      quote: (request: Partial<QuoteRequest> & { amount: string }) =>
        user.call(quoteConversion, { body: { asset: 'usdt', fiat: 'USD', ...request } }),
      accept: ({ quoteId }: { quoteId: string }, via?: { url: string }) =>
        user.call(convert, { body: { quoteId } }, { via }),
    };
  },
});
