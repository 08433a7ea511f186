import { Card, Detail } from '@/components/Card';
import { dealLines } from '@/core/convert/describe-deal';
import { formatFiat, formatPrice } from '@/core/format/numbers';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';
import type { ConvertModel } from '../hooks/use-convert';

/** The quote's figures; before there is one, the market's price and the terms, in as many lines. */
export function QuoteDetails({ model }: { model: ConvertModel }) {
  const t = useWords(convertWords);
  const { draft, terms, price } = model;
  const { quote } = model.locked;
  const fiat = draft.fiat.id;
  const cash = (amount: string | undefined) => (amount ? formatFiat(amount, fiat) : '–');
  const market = price && `1 ${draft.asset.symbol} ≈ ${formatPrice(price, fiat)}`;
  const lines = quote
    ? dealLines(quote, t)
    : [
        { label: t('rate'), value: market || t('priceUnknown') },
        { label: t('minimum'), value: cash(terms?.minimum) },
        { label: t('fee'), value: terms ? `${terms.feePercent}%` : '–' },
      ];
  return (
    <Card>
      {lines.map((line) => (
        <Detail key={line.label} {...line} />
      ))}
      <Detail
        label={t('limitLeft')}
        value={cash(quote && !quote.obstacle ? quote.limitLeft : terms?.limitLeft)}
      />
    </Card>
  );
}
