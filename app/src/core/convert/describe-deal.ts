import type { DealView } from '@sycee/domain/api/convert';
import { legsOf } from '@sycee/domain/convert/deal';
import type { convertWords } from '@/locales/convert';
import type { Translate } from '@/locales/use-words';
import { formatExact, formatFiat, formatMoney, formatPrice } from '../format/numbers';

type Words = Translate<keyof typeof convertWords.en>;

/** What a deal's `pay` or `receive` is counted in. */
export const unitOf = (deal: DealView, end: 'pay' | 'receive') =>
  legsOf(deal.side)[end] === 'asset'
    ? { tokenId: deal.asset, symbol: deal.symbol }
    : { tokenId: deal.fiat, symbol: deal.fiat };

export const amountOf = (deal: DealView, end: 'pay' | 'receive') =>
  formatMoney(deal[end], unitOf(deal, end), formatExact);

/** Every digit of the rate, padded as prices are where it is short. */
export function rateOf({ rate, fiat }: DealView): string {
  const [exact, padded] = [formatFiat(rate, fiat), formatPrice(rate, fiat)];
  return padded.length > exact.length ? padded : exact;
}

/** The lines that a quote and its receipt share. */
export function dealLines(deal: DealView, t: Words) {
  const fee = `${deal.side === 'sell' ? '−' : '+'}${formatFiat(deal.fee, deal.fiat)}`;
  return [
    { label: t('rate'), value: `1 ${deal.symbol} = ${rateOf(deal)}` },
    { label: t('value'), value: formatFiat(deal.value, deal.fiat) },
    { label: t('feeAt', { percent: deal.feePercent }), value: deal.fee === '0' ? t('free') : fee },
  ];
}
