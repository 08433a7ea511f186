import { FormField } from '@/components/fields';
import { PriceWarning } from '@/components/otc/PriceWarning';
import { formatPrice } from '@/core/format/numbers';
import { getAdvertiserRole } from '@/core/otc/format';
import { useMarketPrice } from '@/core/otc/use-market-price';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import type { AdvertForm } from '../hooks/use-advert-form';

const LIMIT_FIELDS = ['minFiat', 'maxFiat'] as const;

export function PriceFields({ form }: { form: AdvertForm }) {
  const t = useWords(otcWords);
  const { control, side, assetId, asset, isNft, fiat, price } = form;
  const marketPrice = useMarketPrice(assetId, fiat);
  return (
    <>
      <FormField
        control={control}
        name="price"
        label={isNft ? t('price') : t('pricePerUnit', { symbol: asset?.symbol ?? '' })}
        hint={marketPrice ? t('marketPrice', { price: formatPrice(marketPrice, fiat) }) : undefined}
        inputMode="decimal"
        trailing={fiat}
      />
      {price ? (
        <PriceWarning
          asset={assetId}
          fiat={fiat}
          price={price}
          userRole={getAdvertiserRole(side)}
        />
      ) : null}
      {!isNft &&
        LIMIT_FIELDS.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(name)}
            inputMode="decimal"
            trailing={fiat}
          />
        ))}
    </>
  );
}
