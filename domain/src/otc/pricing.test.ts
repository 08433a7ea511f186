import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orRefusal, SyceeError } from '../errors';
import { currencyOf } from '../money/currency';
import { parseAmount } from '../money/parse-amount';
import { pow10, RATE_DECIMALS, toDecimal } from '../money/units';
import { parseAdvertAmounts } from './advert-amounts';
import { parseFeePercent } from './fee-rate';
import {
  type AdvertPricing,
  calculateCoveredFiat,
  calculateFee,
  calculateItemFee,
  convertFiatToCrypto,
  FEE_RATE_ONE,
  priceOrder,
} from './pricing';

const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 1000 };
const USDT = { decimals: 18, precision: 6 };
const parseUsdt = (text: string) => parseAmount(text, USDT.decimals);
const parsePrice = (text: string) => parseAmount(text, RATE_DECIMALS);
const EURO_ADVERT = {
  ...USDT,
  fiat: 'EUR',
  price: parsePrice('0.9215'),
  minFiat: 50_00n,
  maxFiat: 5000_00n,
};

test.each([
  ['sell', '100', 'fiat', '108.518719', 100_00n],
  ['buy', '100', 'fiat', '108.51872', 100_00n],
  ['sell', '101', 'asset', '101', 93_08n],
  ['buy', '101', 'asset', '101', 93_07n],
] as const)('a %s advert prices %s of the %s', (side, text, unit, crypto, fiatAmount) => {
  const expected = { cryptoAmount: parseUsdt(crypto), fiatAmount };
  expect(priceOrder({ ...EURO_ADVERT, side }, text, unit)).toEqual(expected);
});

test.each(['49.99', '5000.01'])('an order for %s is outside limits of 50 to 5000', (text) => {
  expect(() => priceOrder({ ...EURO_ADVERT, side: 'sell' }, text, 'fiat')).toThrow(
    'An order must be between 50 and 5000 EUR.',
  );
});

test('the fee on 1000 USDT at 0.1% is 1 USDT', () => {
  expect(calculateFee(USDT, parseUsdt('1000'), parseFeePercent('0.1'))).toBe(parseUsdt('1'));
});

test('the fee on an NFT sold for 460 EUR is 0.5 USDT when USDT costs 0.92 EUR', () => {
  const feeAsset = { ...USDT, fiat: 'EUR', price: parsePrice('0.92') };
  expect(calculateItemFee(feeAsset, 460_00n, parseFeePercent('0.1'))).toBe(parseUsdt('0.5'));
});

test.each([
  [{ price: '0' }, 'amount_zero', 'price'],
  [{ price: '9'.repeat(16) }, 'amount_too_large', 'price'],
  [{ minFiat: '2,500' }, 'amount_ambiguous', 'minFiat'],
  [{ maxFiat: '5' }, 'otc_limits_reversed', 'maxFiat'],
  [{ price: '100000000' }, 'otc_amount_too_small', 'minFiat'],
])('an advert with %o is refused as %s on %s', (overrides, code, field) => {
  const draft = { asset: 'usdt', fiat: 'EUR', price: '1', minFiat: '10', maxFiat: '100' };
  const result = orRefusal(() =>
    parseAdvertAmounts({ ...draft, side: 'sell', ...overrides }, USDT),
  );
  expect(result).toMatchObject({ code, details: { field } });
});

const pricingArbitrary: fc.Arbitrary<AdvertPricing> = fc
  .record({
    scale: fc.constantFrom(USDT, { decimals: 8, precision: 8 }, { decimals: 0, precision: 0 }),
    side: fc.constantFrom('buy', 'sell'),
    fiat: fc.constantFrom('JPY', 'EUR', 'KWD'),
    mantissa: fc.bigInt(1n, 99_999_999n),
    exponent: fc.integer({ min: 8, max: 18 }),
  })
  .map(({ scale, side, fiat, mantissa, exponent }) => {
    return { ...scale, side, fiat, price: mantissa * pow10(exponent) };
  });
const amountArbitrary = fc.bigInt(1n, pow10(12));
const feeRateArbitrary = fc.bigInt(0n, parseFeePercent('5'));
const getStep = ({ decimals, precision }: AdvertPricing) => pow10(decimals - precision);

test('rounding favours the advertiser by less than one step of the derived amount', () => {
  const unitArbitrary = fc.constantFrom('fiat', 'asset');
  const property = fc.property(
    pricingArbitrary,
    amountArbitrary,
    unitArbitrary,
    (pricing, units, unit) => {
      const fiatDecimals = currencyOf(pricing.fiat).decimals;
      const text = toDecimal(units, unit === 'fiat' ? fiatDecimals : pricing.precision);
      const advert = { ...pricing, minFiat: 1n, maxFiat: pow10(40) };
      const amounts = orRefusal(() => priceOrder(advert, text, unit));
      fc.pre(!(amounts instanceof SyceeError));

      // Values are compared at a common scale, where no division is needed.
      const fiatUnitValue = pow10(pricing.decimals + RATE_DECIMALS);
      const cryptoUnitValue = pricing.price * pow10(fiatDecimals);
      const fiatExcess =
        amounts.fiatAmount * fiatUnitValue - amounts.cryptoAmount * cryptoUnitValue;
      const advertiserGain = pricing.side === 'sell' ? fiatExcess : -fiatExcess;
      expect(advertiserGain).toBeGreaterThanOrEqual(0n);
      expect(advertiserGain).toBeLessThan(
        unit === 'fiat' ? getStep(pricing) * cryptoUnitValue : fiatUnitValue,
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the fee is the largest whole step that does not exceed the rate', () => {
  const property = fc.property(
    pricingArbitrary,
    amountArbitrary,
    feeRateArbitrary,
    (pricing, stepCount, feeRate) => {
      const step = getStep(pricing);
      const amount = stepCount * step;
      const fee = calculateFee(pricing, amount, feeRate);
      expect(fee % step).toBe(0n);
      expect(fee * FEE_RATE_ONE).toBeLessThanOrEqual(amount * feeRate);
      expect((fee + step) * FEE_RATE_ONE).toBeGreaterThan(amount * feeRate);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('an order for the covered maximum fits the balance, fee included', () => {
  const property = fc.property(
    pricingArbitrary,
    fc.bigInt(0n, pow10(24)),
    feeRateArbitrary,
    (anySide, balance, feeRate) => {
      const pricing = { ...anySide, side: 'sell' } as const;
      const amount = convertFiatToCrypto(pricing, calculateCoveredFiat(pricing, balance, feeRate));
      expect(amount + calculateFee(pricing, amount, feeRate)).toBeLessThanOrEqual(balance);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});
