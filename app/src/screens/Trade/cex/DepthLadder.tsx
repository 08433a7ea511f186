import type { ExchangePair, OrderBook } from '@sycee/domain/api/exchange';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, useTint } from '@/components/Icon';
import { Text, type TextProps } from '@/components/Text';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { formatToStep } from '../amounts';

const VISIBLE_LEVEL_COUNT = 6;

export const TRADE_DIRECTIONS = {
  buy: { of: ArrowUp, tone: 'up' },
  sell: { of: ArrowDown, tone: 'down' },
} as const;

// The rows' height is fixed, so its text scales less than the rest of the screen.
const Cell = (props: TextProps) => (
  <Text size="caption" tabular numberOfLines={1} maxFontSizeMultiplier={1.15} {...props} />
);

interface LevelsProps {
  side: 'asks' | 'bids';
  book: OrderBook;
  listing: ExchangePair;
}

/** Best price nearest the middle. Each bar is the cumulative amount up to its level. */
function Levels({ side, book, listing }: LevelsProps) {
  const t = useWords(tradeWords);
  const isAsk = side === 'asks';
  const tone = isAsk ? 'down' : 'up';
  const tint = useTint(tone);
  const sumLevels = (levels: OrderBook['asks'], count: number) =>
    levels.slice(0, count).reduce((total, { amount }) => total + Number(amount), 0);
  const fullWidthAmount = Math.max(
    sumLevels(book.asks, VISIBLE_LEVEL_COUNT),
    sumLevels(book.bids, VISIBLE_LEVEL_COUNT),
  );
  const levels = book[side].slice(0, VISIBLE_LEVEL_COUNT);

  if (levels.length === 0) {
    return (
      <View className="h-[120px] items-center justify-center">
        <Cell tone="muted">{t(isAsk ? 'noAsks' : 'noBids')}</Cell>
      </View>
    );
  }
  return (
    <View
      role="list"
      aria-label={t(side)}
      className={`h-[120px] ${isAsk ? 'flex-col-reverse' : 'flex-col'}`}
    >
      {levels.map(({ price, amount }, index) => (
        <View
          key={price}
          role="listitem"
          accessible
          className="h-5 flex-row items-center justify-between gap-2"
        >
          <View
            className="absolute inset-y-px right-0 rounded-sm"
            style={[tint, { width: `${(sumLevels(levels, index + 1) / fullWidthAmount) * 100}%` }]}
          />
          <Cell tone={tone} weight="medium">
            {formatToStep(price, listing.tickSize)}
          </Cell>
          <Cell>{formatToStep(amount, listing.lotSize)}</Cell>
        </View>
      ))}
    </View>
  );
}

type DepthLadderProps = Partial<Omit<LevelsProps, 'side'>>;

/** As wide as its longest row, so that no figure is truncated. */
export const DepthLadder = memo(function DepthLadder({ book, listing }: DepthLadderProps) {
  const t = useWords(tradeWords);
  if (!book || !listing) {
    return (
      <View role="progressbar" aria-label={t('loading')} className="w-[40%] rounded-xl bg-well" />
    );
  }
  const [lastTrade] = book.trades;
  return (
    <View role="group" aria-label={t('orderBook')} className="min-w-[40%] grow">
      <View className="h-5 flex-row justify-between">
        <Cell tone="muted">{t('price')}</Cell>
        <Cell tone="muted">{t('quantity')}</Cell>
      </View>
      <Levels side="asks" book={book} listing={listing} />
      <View role="group" aria-label={t('lastPrice')} className="h-9 flex-row items-center gap-1">
        <Cell
          size="body"
          weight="semibold"
          tone={lastTrade ? TRADE_DIRECTIONS[lastTrade.takerSide].tone : 'muted'}
        >
          {lastTrade ? formatToStep(lastTrade.price, listing.tickSize) : '—'}
        </Cell>
        {lastTrade && <Icon {...TRADE_DIRECTIONS[lastTrade.takerSide]} size={16} />}
      </View>
      <Levels side="bids" book={book} listing={listing} />
    </View>
  );
});
