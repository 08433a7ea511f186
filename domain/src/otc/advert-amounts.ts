import type { AdvertDraft } from '../api/otc';
import { orRefusal, SyceeError } from '../errors';
import { currencyOf } from '../money/currency';
import { itemOf } from '../money/item-asset';
import { amountError, parsePositiveAmount } from '../money/parse-amount';
import { pow10, RATE_DECIMALS } from '../money/units';
import { otcError } from './errors';
import { type AssetScale, convertFiatToCrypto, type FiatLimits } from './pricing';

const PRICE_DECIMALS = 10;
const MAX_WHOLE_DIGITS = 15;

type AmountField = 'price' | 'minFiat' | 'maxFiat';
type Draft = Pick<AdvertDraft, 'side' | 'asset' | 'fiat' | AmountField>;

export interface AdvertAmounts extends FiatLimits {
  price: bigint;
  /** The crypto amount of an order for `minFiat`. */
  minAmount: bigint;
}

const tagWithField = ({ refusal, status }: SyceeError, field: AmountField) =>
  new SyceeError({ ...refusal, details: { ...refusal.details, field } }, status);

function parseField(draft: Draft, field: AmountField, decimals: number): bigint {
  const units = orRefusal(() => parsePositiveAmount(draft[field], decimals));
  if (units instanceof SyceeError) throw tagWithField(units, field);
  if (units >= pow10(MAX_WHOLE_DIGITS + decimals)) {
    throw tagWithField(amountError('amount_too_large'), field);
  }
  return units;
}

/** An NFT sells whole, so both limits equal its price. */
function parseItemAmounts(draft: Draft): AdvertAmounts {
  if (draft.side !== 'sell') throw otcError('otc_item_sell_only');
  const { decimals } = currencyOf(draft.fiat);
  const fiatAmount = parseField(draft, 'price', decimals);
  const price = fiatAmount * pow10(RATE_DECIMALS - decimals);
  return { price, minFiat: fiatAmount, maxFiat: fiatAmount, minAmount: 1n };
}

/** Validates an advert's price and limits. An error names its input in `details.field`. */
export function parseAdvertAmounts(draft: Draft, scale: AssetScale): AdvertAmounts {
  if (itemOf(draft.asset)) return parseItemAmounts(draft);
  const { side, fiat } = draft;
  const price = parseField(draft, 'price', PRICE_DECIMALS) * pow10(RATE_DECIMALS - PRICE_DECIMALS);
  const minFiat = parseField(draft, 'minFiat', currencyOf(fiat).decimals);
  const maxFiat = parseField(draft, 'maxFiat', currencyOf(fiat).decimals);
  if (maxFiat < minFiat) throw tagWithField(otcError('otc_limits_reversed'), 'maxFiat');
  const minAmount = convertFiatToCrypto({ ...scale, side, fiat, price }, minFiat);
  if (minAmount === 0n) throw tagWithField(otcError('otc_amount_too_small'), 'minFiat');
  return { price, minFiat, maxFiat, minAmount };
}
