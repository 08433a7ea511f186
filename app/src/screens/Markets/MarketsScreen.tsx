import SearchX from 'lucide-react-native/icons/search-x';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { Chips } from '@/components/choices';
import { Freshness } from '@/components/Freshness';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { TabScreen } from '@/components/Screen';
import { marketWords } from '@/locales/markets';
import { useWords } from '@/locales/use-words';
import { MarketRow } from './components/MarketRow';
import { FILTERS, useMarketList } from './hooks/use-market-list';

export function MarketsScreen() {
  const t = useWords(marketWords);
  const { markets, search, setSearch, filter, setFilter } = useMarketList();
  const action =
    filter === 'all' ? undefined : { label: t('showAll'), onPress: () => setFilter('all') };
  return (
    <TabScreen title={t('markets')} scroll={false}>
      <View className="gap-2 px-5 pb-2">
        <Freshness pricesAsOf={markets.asOf} />
        <SearchField placeholder={t('searchCoins')} value={search} onChangeText={setSearch} />
        <Chips
          options={FILTERS.map((value) => ({ value, label: t(value) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <List
        from={markets}
        keyOf={({ tokenId }) => tokenId}
        row={(market) => <MarketRow market={market} />}
        empty={
          filter === 'favourites' && !search
            ? { icon: Star, text: t('noFavourites'), action }
            : { icon: SearchX, text: t('noMatches'), action }
        }
      />
    </TabScreen>
  );
}
