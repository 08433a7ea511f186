import type { AdvertBase } from '@sycee/domain/api/otc';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatFiat } from '@/core/format/numbers';
import { formatLimits } from '@/core/otc/format';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import { Badge } from '../Notice';
import { NftImage } from '../nft/NftImage';
import { Text } from '../Text';

/** An advert's price, limits and payment methods, with `trailing` beside the price. */
export function AdvertSummary({ advert, trailing }: { advert: AdvertBase; trailing?: ReactNode }) {
  const t = useWords(otcWords);
  const { item, nft, name } = useTradedAsset(advert.asset);
  return (
    <>
      <View className="flex-row items-center gap-3">
        {item && <NftImage nft={nft} size={56} />}
        <View className="min-w-0 flex-1">
          <Text size={item ? 'button' : 'heading'}>{formatFiat(advert.price, advert.fiat)}</Text>
          <Text size="label" tone="muted" numberOfLines={2}>
            {item ? name : formatLimits(advert)}
          </Text>
        </View>
        {trailing}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {advert.paymentMethods.map((method) => (
          <Badge key={method} label={t(method)} />
        ))}
      </View>
    </>
  );
}
