import { convert, quoteConversion, recordCashReserve } from '@sycee/domain/api/convert';
import { conversionDesk } from '../../../dev/prices/conversion-desk';

const UNLIMITED = 1e14;

export async function createConversionWorkload({ world, cluster, model }) {
  await conversionDesk(world).setPolicy({
    dailyLimit: { none: UNLIMITED, pending: 0, rejected: 0, approved: UNLIMITED },
    positionCap: UNLIMITED,
    quotesPerMinute: 1e9,
  });
  const operator = await world.signUp({ role: 'operator' });
  await operator.call(recordCashReserve, {
    body: { fiat: 'USD', movement: 'add', amount: '10000000', note: 'Opening balance' },
  });

  return {
    weight: 150,
    async runOperation({ user, amount, variant }) {
      const side = variant < 700 ? 'sell' : 'buy';
      const quote = await cluster.callEndpoint(user, quoteConversion, {
        body: { asset: 'usdt', fiat: 'USD', amount, side },
      });
      await cluster.callEndpoint(user, convert, { body: { quoteId: quote.quoteId } });
      model.recordDebit(user, side === 'sell' ? 'usdt' : 'USD', quote.pay);
      model.recordCredit(user, side === 'sell' ? 'USD' : 'usdt', quote.receive);
    },
  };
}
