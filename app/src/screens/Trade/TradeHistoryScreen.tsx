import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { View } from 'react-native';
import { Segmented } from '@/components/choices';
import { Screen } from '@/components/Screen';
import { tradeWords } from '@/locales/trade';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { CexOrderHistory } from './cex/CexOrderHistory';
import { DexOrderHistory } from './dex/DexOrderHistory';
import { VENUE_NAMES } from './venue';

export function TradeHistoryScreen({ params }: ScreenProps<'TradeHistory'>) {
  const t = useWords(tradeWords);
  const { back } = useNavigator();
  const [venue, setVenue] = useState(params.venue);
  const options = VENUE_NAMES.map((value) => ({ value, label: t(value) }));
  const empty = {
    icon: History,
    text: t('noHistory'),
    action: { label: t('trade'), onPress: back },
  };
  return (
    <Screen title={t('history')} scroll={false}>
      <View className="px-5 pb-3">
        <Segmented options={options} value={venue} onChange={setVenue} />
      </View>
      {venue === 'cex' ? <CexOrderHistory empty={empty} /> : <DexOrderHistory empty={empty} />}
    </Screen>
  );
}
