import type { AdvertBase, AdvertDraft, TradedAsset } from '@sycee/domain/api/otc';
import { currencyOf } from '@sycee/domain/money/currency';
import { RATE_DECIMALS, toDecimal } from '@sycee/domain/money/units';
import type { Context } from '../runtime/context';
import { seal, unseal } from '../runtime/secrets';
import type { AdvertRow, AssetColumns } from './tables';

type Payments = AdvertDraft['payments'];

const getSealPurpose = (advertId: string) => `otc-advert-payments/1:${advertId}`;

export const sealPayments = (ctx: Context, advertId: string, payments: Payments) =>
  seal(ctx, getSealPurpose(advertId), JSON.stringify(payments));

export const unsealPayments = (ctx: Context, advert: AdvertRow): Payments =>
  JSON.parse(unseal(ctx, getSealPurpose(advert.id), advert.sealedPayments).toString());

export function toTradedAsset({ asset, symbol, decimals, precision }: AssetColumns): TradedAsset {
  return { id: asset, symbol, decimals, precision };
}

export function toAdvertBase(advert: AdvertRow): AdvertBase {
  const { id, version, side, fiat, paymentMethods, terms } = advert;
  const fiatDecimals = currencyOf(fiat).decimals;
  return {
    id,
    version,
    side,
    asset: toTradedAsset(advert),
    fiat,
    price: toDecimal(advert.price, RATE_DECIMALS),
    minFiat: toDecimal(advert.minFiat, fiatDecimals),
    maxFiat: toDecimal(advert.maxFiat, fiatDecimals),
    paymentMethods,
    terms,
  };
}
