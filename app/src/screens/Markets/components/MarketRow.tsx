import type { Market } from '@sycee/domain/api/prices';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CoinLogo } from '@/components/CoinLogo';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatChange, formatPrice, toneOfChange } from '@/core/format/numbers';
import { plot } from '@/core/prices/plot';
import { marketWords } from '@/locales/markets';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { Tone } from '@/theme/palette';
import { useColors } from '@/theme/ThemeProvider';

const SPARK_HEIGHT = 26;
const WIDTH_FOR_TEXT = 288;

/** It takes what room the text leaves, which on a small phone with large text is none. */
function Sparkline({ prices, tone }: { prices: number[]; tone: Tone }) {
  const stroke = useColors()[tone];
  const window = useWindowDimensions();
  const width = Math.min(64, window.width - WIDTH_FOR_TEXT * window.fontScale);
  if (prices.length < 2 || width < 24) return null;
  const points = prices.map((price, time) => ({ price, time }));
  const { line } = plot(points, { width, height: SPARK_HEIGHT, margin: 2 });
  return (
    <Svg width={width} height={SPARK_HEIGHT}>
      <Path d={line} fill="none" stroke={stroke} strokeWidth={1.6} strokeLinejoin="round" />
    </Svg>
  );
}

export const MarketRow = memo(function MarketRow({ market }: { market: Market }) {
  const { tokenId, symbol, name, quote, sparkline } = market;
  const t = useWords(marketWords);
  const { go } = useNavigator();
  const tone = toneOfChange(quote?.change24h ?? 0);
  const figures = quote ? (
    <View className="flex-row items-center gap-1">
      <Sparkline prices={sparkline} tone={tone} />
      <View className="min-w-[96px] items-end">
        <Text weight="semibold">{formatPrice(quote.price, quote.fiat)}</Text>
        {quote.stale ? (
          <Text size="label" tone="warn">
            {t('stale')}
          </Text>
        ) : (
          <Text size="label" tone={tone}>
            {quote.change24h === null ? '–' : formatChange(quote.change24h)}
          </Text>
        )}
      </View>
    </View>
  ) : undefined;
  return (
    <ListRow
      card
      title={symbol}
      subtitle={name}
      leading={<CoinLogo asset={tokenId} symbol={symbol} />}
      note={quote ? undefined : t('priceUnknown')}
      trailing={figures}
      onPress={() => go('Coin', { id: tokenId })}
    />
  );
});
