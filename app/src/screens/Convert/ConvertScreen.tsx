import { currencyOf } from '@sycee/domain/money/currency';
import Banknote from 'lucide-react-native/icons/banknote';
import { Screen } from '@/components/Screen';
import { EmptyState, Loaded } from '@/components/states';
import type { Draft } from '@/core/convert/draft';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';
import type { Routes, ScreenProps } from '@/navigation/routes';
import { ConvertForm, type ConvertFormProps } from './components/ConvertForm';
import { type Offer, useOffer } from './hooks/use-offer';

function firstDraft(offer: Offer, preset: Routes['Convert'] = {}): Draft | undefined {
  const { assets, currencies, balanceOf } = offer;
  const { side = 'sell', amount: text = '' } = preset;
  const asset = assets.find(({ id }) => id === preset.asset) ?? assets[0];
  const currency =
    currencies.find(({ code }) => code === preset.fiat) ??
    currencies.find(({ code, enabled }) => (side === 'buy' ? balanceOf(code) !== '0' : enabled)) ??
    currencies[0];
  return (
    asset && currency && { side, asset, fiat: currencyOf(currency.code), amountIn: 'asset', text }
  );
}

export function ConvertScreen({
  params,
  ...guide
}: ScreenProps<'Convert'> & Pick<ConvertFormProps, 'notice' | 'onConverted'>) {
  const t = useWords(convertWords);
  const offer = useOffer();
  const draft = offer.data && firstDraft(offer.data, params);
  if (offer.data && draft) return <ConvertForm offer={offer.data} initial={draft} {...guide} />;
  return (
    <Screen title={t('convert')}>
      <Loaded from={offer}>
        {() => <EmptyState icon={Banknote} text={t('nothingOffered')} />}
      </Loaded>
    </Screen>
  );
}
