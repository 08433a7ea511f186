import { chartRangeSchema } from '@sycee/domain/api/prices';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/choices';
import { Freshness } from '@/components/Freshness';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { Tap } from '@/components/Tap';
import { useFavourites } from '@/core/prices/use-favourites';
import { marketWords } from '@/locales/markets';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { useColors } from '@/theme/ThemeProvider';
import { CoinFacts } from './components/CoinFacts';
import { PriceChart } from './components/PriceChart';
import { PriceHeadline } from './components/PriceHeadline';
import { useCoin } from './hooks/use-coin';

function FavouriteButton({ id }: { id: string }) {
  const t = useWords(marketWords);
  const { ink, gold, warn } = useColors();
  const { favourites, toggle } = useFavourites();
  const starred = favourites.includes(id);
  return (
    <Tap
      aria-label={t(starred ? 'removeFavourite' : 'addFavourite')}
      onPress={() => toggle(id)}
      className="h-11 w-11 items-center justify-center"
    >
      <Star size={22} color={starred ? warn : ink} fill={starred ? gold : 'none'} />
    </Tap>
  );
}

export function CoinScreen({ params: { id } }: ScreenProps<'Coin'>) {
  const t = useWords(marketWords);
  const { go, has } = useNavigator();
  const { market, chart, range, setRange, touched, setTouched, convertSide } = useCoin(id);
  const tradable = has('Trade');
  const footer = (convertSide || tradable) && (
    <View className="flex-row gap-3">
      {convertSide && (
        <Button
          label={t('convert')}
          kind={tradable ? 'secondary' : 'primary'}
          className="flex-1"
          onPress={() => go('Convert', { asset: id, side: convertSide })}
        />
      )}
      {tradable && (
        <Button label={t('trade')} className="flex-1" onPress={() => go('Trade', { asset: id })} />
      )}
    </View>
  );
  return (
    <Screen title={market.data?.name ?? ''} actions={<FavouriteButton id={id} />} footer={footer}>
      <Loaded from={market}>
        {(coin) => (
          <>
            <Freshness pricesAsOf={coin.quote ? Date.parse(coin.quote.fetchedAt) : undefined} />
            <PriceHeadline coin={coin} range={range} points={chart.data} touched={touched} />
            <PriceChart from={chart} touched={touched} onTouch={setTouched} />
            <Segmented
              options={chartRangeSchema.options.map((value) => ({ value, label: t(value) }))}
              value={range}
              onChange={setRange}
            />
            <CoinFacts coin={coin} points={chart.data} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
