import type { AdvertBase } from '@sycee/domain/api/otc';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatFiat } from '@/core/format/numbers';
import { formatLimits } from '@/core/otc/format';
import { useTradedAsset } from '@/core/otc/use-traded-asset';
import { otcWords } from '@/locales/otc';
import { useWords } from '@/locales/use-words';
import { estimateTextWidth } from '@/theme/text-width';
import { textSizes } from '@/theme/typography';
import { Badge } from '../Notice';
import { NftImage } from '../nft/NftImage';
import { Text } from '../Text';

const MAX_HEADING_PRICE_LENGTH = 10;
const MAX_PRICE_WIDTH = 240;

/** An advert's price, limits and payment methods, with `trailing` beside the price. */
export function AdvertSummary({ advert, trailing }: { advert: AdvertBase; trailing?: ReactNode }) {
  const t = useWords(otcWords);
  const { item, nft, name } = useTradedAsset(advert.asset);
  const price = formatFiat(advert.price, advert.fiat);
  const size = item || price.length > MAX_HEADING_PRICE_LENGTH ? 'button' : 'heading';
  // `trailing` wraps to its own line before the price does.
  const minWidth = Math.min(MAX_PRICE_WIDTH, estimateTextWidth(price, textSizes[size].fontSize));
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        {item && <NftImage nft={nft} size={56} />}
        <View className="flex-1" style={{ minWidth }}>
          <Text size={size}>{price}</Text>
          <Text size="label" tone="muted" numberOfLines={item ? 2 : undefined}>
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
