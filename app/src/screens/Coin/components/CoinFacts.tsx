import type { ChartPoint, Market } from '@sycee/domain/api/prices';
import { Card, Detail } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatCompactFiat, formatPrice } from '@/core/format/numbers';
import { useSettings } from '@/core/services-context';
import { marketWords } from '@/locales/markets';
import { useLanguage, useWords } from '@/locales/use-words';

export function CoinFacts({ coin, points = [] }: { coin: Market; points?: readonly ChartPoint[] }) {
  const t = useWords(marketWords);
  const language = useLanguage();
  const fiat = useSettings((settings) => settings.fiat);
  const { marketCap, volume, quote } = coin;
  const prices = points.map(({ price }) => price);
  const extreme = (pick: (...values: number[]) => number) =>
    prices.length > 0 ? formatPrice(pick(...prices), fiat) : '–';
  const compact = (fact: { value: number } | null) =>
    fact && formatCompactFiat(fact.value, fiat, language);
  const venues = volume?.covers.map((venue) => t(`${venue}Venue`)).join(t('and'));
  const notes = [
    marketCap && t(`${marketCap.supplyFrom}Supply`),
    venues && t('volumeCovers', { venues }),
  ];
  return (
    <>
      <Card>
        <Detail label={t('marketCap')} value={compact(marketCap) ?? t('unknown')} />
        <Detail label={t('volume')} value={compact(volume) ?? t(quote ? 'notTraded' : 'unknown')} />
        <Detail label={t('high')} value={extreme(Math.max)} />
        <Detail label={t('low')} value={extreme(Math.min)} />
      </Card>
      <Text size="caption" tone="muted" className="px-1">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}
