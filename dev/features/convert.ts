import {
  convert,
  quoteConversion,
  recordCashReserve,
  setCurrency,
} from '@sycee/domain/api/convert';
import type { DevFeature } from './dev-feature';

const RESERVES = {
  USD: '1000000',
  EUR: '1000000',
  GBP: '500000',
  JPY: '100000000',
  CNY: '5000000',
  HKD: '5000000',
  KWD: '100000',
};

const FIRST_SALES = [
  { asset: 'usdt', amount: '250', fiat: 'USD' },
  { asset: 'eth', amount: '0.05', fiat: 'EUR' },
];

export const convertDev: DevFeature = {
  async seed(_world, { operator, holder, trader }) {
    for (const [fiat, amount] of Object.entries(RESERVES)) {
      await operator.call(setCurrency, { params: { code: fiat }, body: { enabled: true } });
      await operator.call(recordCashReserve, {
        body: { fiat, amount, movement: 'add', note: 'Opening balance' },
      });
    }
    for (const user of [holder, trader]) {
      for (const body of FIRST_SALES) {
        const { quoteId, obstacle } = await user.call(quoteConversion, { body });
        // They have coins to sell only where custody was seeded too.
        if (!obstacle) await user.call(convert, { body: { quoteId } });
      }
    }
  },
};
