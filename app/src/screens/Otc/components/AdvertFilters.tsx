import { getAssets } from '@sycee/domain/api/ledger';
import { NFT_MARKET, type PaymentMethod, paymentMethodSchema } from '@sycee/domain/api/otc';
import type { AdvertSide } from '@sycee/domain/otc/pricing';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip, Segmented } from '@/components/choices';
import { Freshness } from '@/components/Freshness';
import { IconDisc } from '@/components/Icon';
import { AssetPicker, FiatPicker } from '@/components/otc/pickers';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { useApi } from '@/core/api/hooks';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';

export interface AdvertFilter {
  side: AdvertSide;
  asset: string;
  fiat: string;
  paymentMethod?: PaymentMethod;
}

interface AdvertFiltersProps {
  filter: AdvertFilter;
  onChange(change: Partial<AdvertFilter>): void;
}

const CHIP_ROW_STYLE = { gap: 8, paddingHorizontal: 20 };
const ANY_PAYMENT = 'anyPayment';
const PAYMENT_OPTIONS = [ANY_PAYMENT, ...paymentMethodSchema.options] as const;

export function AdvertFilters({ filter, onChange }: AdvertFiltersProps) {
  const t = useWords(otcWords);
  const { data: assets } = useApi(getAssets, undefined, { keep: true });
  const [openPicker, setOpenPicker] = useState<'asset' | 'fiat' | 'payment'>();
  const closePicker = () => setOpenPicker(undefined);
  const symbol = assets?.find(({ id }) => id === filter.asset)?.symbol;
  const payment = filter.paymentMethod ?? ANY_PAYMENT;
  // `side` is the advertiser's, so the Buy tab lists sell adverts.
  const sideOptions = [
    { value: 'sell', label: t('buy') },
    { value: 'buy', label: t('sell') },
  ] as const;
  const nftOption = {
    id: NFT_MARKET,
    title: t('nfts'),
    subtitle: t('nftsSubtitle'),
    leading: <IconDisc of={ImageIcon} />,
  };

  return (
    <View className="gap-2 pb-2">
      <View className="gap-2 px-5">
        <Freshness />
        <Segmented
          options={sideOptions}
          value={filter.side}
          onChange={(side) => onChange({ side })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CHIP_ROW_STYLE}
      >
        <Chip
          picks={t('crypto')}
          label={symbol ?? filter.asset.toUpperCase()}
          onPress={() => setOpenPicker('asset')}
        />
        <Chip picks={t('currency')} label={filter.fiat} onPress={() => setOpenPicker('fiat')} />
        <Chip
          picks={t('paymentMethod')}
          label={t(payment)}
          onPress={() => setOpenPicker('payment')}
        />
      </ScrollView>
      {openPicker === 'asset' && (
        <AssetPicker
          nftOptions={[nftOption]}
          selected={filter.asset}
          onPick={(asset) => onChange({ asset })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'fiat' && (
        <FiatPicker
          selected={filter.fiat}
          onPick={(fiat) => onChange({ fiat })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'payment' && (
        <PickerSheet
          title={t('paymentMethod')}
          options={PAYMENT_OPTIONS.map((id) => ({ id, title: t(id) }))}
          selected={payment}
          onPick={(id) => onChange({ paymentMethod: id === ANY_PAYMENT ? undefined : id })}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
