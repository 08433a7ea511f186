import type { ChartPoint, ChartRange, Market } from '@sycee/domain/api/prices';
import { View } from 'react-native';
import { CoinLogo } from '@/components/CoinLogo';
import { sizeToFit, Text } from '@/components/Text';
import { formatFiat, formatPrice, toneOfChange } from '@/core/format/numbers';
import { useSettings } from '@/core/services-context';
import { marketWords } from '@/locales/markets';
import { useDates, useWords } from '@/locales/use-words';

const SIGNS = { up: '+', down: '−', muted: '' };

function Move({ from, to, fiat }: { from: number; to: number; fiat: string }) {
  const percent = (to / from - 1) * 100;
  const tone = toneOfChange(percent);
  const difference = tone === 'muted' ? 0 : Math.abs(to - from);
  const size = difference < 1 ? formatPrice(difference, fiat) : formatFiat(difference, fiat);
  return (
    <Text size="label" tone={tone}>
      {`${SIGNS[tone]}${size} (${Math.abs(percent).toFixed(2)}%)`}
    </Text>
  );
}

interface PriceHeadlineProps {
  coin: Market;
  range: ChartRange;
  points?: readonly ChartPoint[];
  touched?: number;
}

export function PriceHeadline({ coin, range, points = [], touched }: PriceHeadlineProps) {
  const t = useWords(marketWords);
  const dates = useDates();
  const fiat = useSettings((settings) => settings.fiat);
  const { quote } = coin;
  const point = touched === undefined ? undefined : points[touched];
  const price = point?.price ?? quote?.price;
  // The day's move is the one that the list shows, whichever point the chart begins with.
  const dayAgo = quote && quote.change24h !== null && quote.price / (1 + quote.change24h / 100);
  const opening = (range === '24h' && dayAgo) || points[0]?.price;
  const figure = price === undefined ? t('priceUnknown') : formatPrice(price, fiat);
  return (
    <View className="min-h-[60px] flex-row items-center gap-3">
      <CoinLogo asset={coin.tokenId} symbol={coin.symbol} size={52} />
      <View role="group" aria-label={coin.symbol} className="min-w-0 flex-1">
        <Text size={sizeToFit(`${figure}   `)}>{figure}</Text>
        <Text size="label" tone="muted">
          {price && opening ? <Move from={opening} to={price} fiat={fiat} /> : ' '}
        </Text>
      </View>
      {point && (
        <Text size="caption" tone="muted" tabular className="absolute right-0 -bottom-4">
          {dates.dateTime(point.time)}
        </Text>
      )}
    </View>
  );
}
