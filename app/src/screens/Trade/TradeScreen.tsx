import { QUOTE_ASSET } from '@sycee/domain/exchange/pair';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import { useState } from 'react';
import { View } from 'react-native';
import { CoinLogo } from '@/components/CoinLogo';
import { Chip } from '@/components/choices';
import { Screen } from '@/components/Screen';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { EmptyState, Loaded } from '@/components/states';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { TradeForm } from './components/TradeForm';
import { useTradePairs } from './hooks/use-trade-pairs';
import { PendingRouteNotice } from './route/PendingRouteNotice';
import { formatPair } from './venue';

/** The quote asset itself is traded against this one. */
const STABLE_BASE_ID = 'usdc';
const DEFAULT_BASE_ID = 'btc';

export function TradeScreen({ params }: ScreenProps<'Trade'>) {
  const t = useWords(tradeWords);
  const assetId = params?.asset ?? DEFAULT_BASE_ID;
  const [baseId, setBaseId] = useState(assetId === QUOTE_ASSET.id ? STABLE_BASE_ID : assetId);
  const [isPickerOpen, setPickerOpen] = useState(false);
  const pairs = useTradePairs();
  const pair = pairs.data?.find(({ base }) => base.id === baseId);
  const openPicker = () => setPickerOpen(true);

  const options = pairs.data
    ?.filter(({ venues }) => venues.length > 0)
    .map((option) => ({
      id: option.base.id,
      title: formatPair(option),
      subtitle: option.venues.map((venue) => t(venue)).join(' · '),
      leading: <CoinLogo asset={option.base.id} symbol={option.base.symbol} size={40} />,
    }));

  return (
    <>
      {pair?.venues[0] ? (
        <TradeForm
          key={baseId}
          pair={pair}
          initialVenue={pair.venues[0]}
          notice={<PendingRouteNotice />}
          title={
            <View className="items-center">
              <Chip
                label={formatPair(pair)}
                picks={t('pair')}
                leading={<CoinLogo asset={baseId} symbol={pair.base.symbol} size={28} />}
                onPress={openPicker}
              />
            </View>
          }
        />
      ) : (
        <Screen title={t('trade')}>
          <Loaded from={pairs}>
            {() => (
              <EmptyState
                icon={ChartCandlestick}
                text={t('pairNotTraded', { symbol: pair?.base.symbol ?? baseId.toUpperCase() })}
                action={{ label: t('choosePair'), onPress: openPicker }}
              />
            )}
          </Loaded>
        </Screen>
      )}
      {isPickerOpen && (
        <PickerSheet
          title={t('choosePair')}
          options={options}
          selected={baseId}
          onPick={setBaseId}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
