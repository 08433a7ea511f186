import { View } from 'react-native';
import { Badge } from '@/components/Notice';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import { formatQuoteFigure } from '../amounts';
import { findBetterVenue } from '../route/plan-route';
import { type PanelProps, VENUE_NAMES, type Venue, type VenueName } from '../venue';

const WALLET_SIDES = { cex: 'custodial', dex: 'selfCustody' } as const;
/** A longer figure would break between digits in a half-width card. */
const MAX_INLINE_FIGURE_LENGTH = 18;

type VenueCardsProps = Omit<PanelProps<Venue>, 'venue'> & { venues: Record<VenueName, Venue> };

/** The venue selector. Each card shows the order's total after fees, or the price without one. */
export function VenueCards({ pair, draft, venues, onChange }: VenueCardsProps) {
  const t = useWords(tradeWords);
  const betterVenue = findBetterVenue(draft.side, venues);
  const isComparing = VENUE_NAMES.some((name) => venues[name].netTotal !== undefined);
  function formatFigure(name: VenueName): string {
    const figure = isComparing ? venues[name].netTotal : venues[name].marketPrice;
    return figure ? formatQuoteFigure(figure, pair.quote) : '—';
  }
  const isStacked = VENUE_NAMES.some(
    (name) => formatFigure(name).length > MAX_INLINE_FIGURE_LENGTH,
  );
  return (
    <View role="tablist" className={`gap-2 ${isStacked ? 'flex-col' : 'flex-row'}`}>
      {VENUE_NAMES.map((name) => {
        const { isOffered, netTotal } = venues[name];
        const caption = netTotal ? t(`${draft.side}AfterFees`) : t(WALLET_SIDES[name]);
        const isSelected = name === draft.venue;
        return (
          <Tap
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange({ venue: name })}
            className={`${isStacked ? 'w-full' : 'min-w-0 flex-1'} rounded-2xl border-2 bg-card px-3 py-2 ${isSelected ? 'border-accent' : 'border-edge'}`}
          >
            <View className="min-h-6 flex-row flex-wrap items-center justify-between gap-1">
              <Text weight="semibold" tone={isSelected ? 'accent' : 'ink'}>
                {t(name)}
              </Text>
              {name === betterVenue && <Badge label={t('best')} tone="up" />}
            </View>
            <Text size="caption" tone="muted">
              {isOffered === false ? t('notOffered') : caption}
            </Text>
            <Text size="label" weight="semibold" tabular>
              {formatFigure(name)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
