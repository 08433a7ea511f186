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
import { estimateTextWidth } from '@/theme/text-width';
import { textSizes } from '@/theme/typography';

const SPARK_HEIGHT = 26;
const MIN_SPARK_WIDTH = 24;
const MAX_SPARK_WIDTH = 64;
const MIN_PRICE_WIDTH = 96;
/** The margins, the logo and the coin's name. */
const ROW_START_WIDTH = 192;

function Sparkline({ prices, tone, width }: { prices: number[]; tone: Tone; width: number }) {
  const stroke = useColors()[tone];
  if (prices.length < 2) return null;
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
  const { width, fontScale } = useWindowDimensions();
  const row = {
    card: true,
    title: symbol,
    subtitle: name,
    leading: <CoinLogo asset={tokenId} symbol={symbol} />,
    onPress: () => go('Coin', { id: tokenId }),
  };
  if (!quote) return <ListRow {...row} note={t('priceUnknown')} />;

  const price = formatPrice(quote.price, quote.fiat);
  const tone = toneOfChange(quote.change24h ?? 0);
  const change = quote.change24h === null ? '–' : formatChange(quote.change24h);
  const note = quote.stale ? t('stale') : change;
  const noteTone = quote.stale ? 'warn' : tone;
  const priceWidth = Math.max(MIN_PRICE_WIDTH, estimateTextWidth(price, textSizes.body.fontSize));
  const freeWidth = width - (ROW_START_WIDTH + priceWidth) * fontScale;
  if (freeWidth < MIN_SPARK_WIDTH) {
    return <ListRow {...row} value={price} note={note} noteTone={noteTone} />;
  }

  const figures = (
    <View className="flex-row items-center gap-1">
      <Sparkline prices={sparkline} tone={tone} width={Math.min(MAX_SPARK_WIDTH, freeWidth)} />
      <View className="items-end" style={{ minWidth: MIN_PRICE_WIDTH }}>
        <Text weight="semibold">{price}</Text>
        <Text size="label" tone={noteTone}>
          {note}
        </Text>
      </View>
    </View>
  );
  return <ListRow {...row} trailing={figures} />;
});
