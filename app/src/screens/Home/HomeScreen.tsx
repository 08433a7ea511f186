import Coins from 'lucide-react-native/icons/coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { Button } from '@/components/Button';
import { SideToggle, UnderlinedTabs } from '@/components/choices';
import { FeatureSlot } from '@/components/FeatureSlot';
import { Freshness } from '@/components/Freshness';
import { List } from '@/components/List';
import { TabScreen } from '@/components/Screen';
import { ActivityRow } from '@/components/wallet/ActivityRow';
import { ChainPicker } from '@/components/wallet/ChainPicker';
import type { AnyTransaction } from '@/core/wallet/use-activity';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { useNavigator } from '@/navigation/use-navigator';
import { AccountButton, HeaderActions } from './components/AccountHeader';
import { CashRow, ConvertRow } from './components/CashRow';
import { ChainNotices, HistoryStart } from './components/ChainNotices';
import { HoldingRow } from './components/HoldingRow';
import { HomeActions } from './components/HomeActions';
import { TotalBalance } from './components/TotalBalance';
import { useHome } from './hooks/use-home';
import type { Valued } from './valuation';

export function HomeScreen() {
  const t = useWords(walletWords);
  const { go } = useNavigator();
  const home = useHome();
  const { side, view, tokens, activity } = home;
  const views = (['tokens', 'activity'] as const).map((value) => ({ value, label: t(value) }));

  const header = (
    <>
      <Freshness pricesAsOf={home.pricesAsOf} />
      <FeatureSlot name="HomeNotice" />
      <SideToggle value={side} onChange={home.setSide} />
      <TotalBalance total={home.total} />
      <HomeActions />
      {side === 'custodial' ? <CashRow cash={home.cash} /> : <ConvertRow />}
      <UnderlinedTabs
        options={views}
        value={view}
        onChange={home.setView}
        trailing={
          <ChainPicker orAll chains={home.chains} value={home.chain} onChange={home.setChain} />
        }
      />
      <ChainNotices states={home.chainStates} />
    </>
  );
  const hiddenToggle = home.hiddenCount > 0 && (
    <Button
      small
      kind="plain"
      label={t(home.showsHidden ? 'hideHidden' : 'showHidden', { count: home.hiddenCount })}
      onPress={home.toggleHidden}
    />
  );

  return (
    <TabScreen title={<AccountButton side={side} />} actions={<HeaderActions />} scroll={false}>
      <List<Valued | AnyTransaction>
        from={{ ...(view === 'tokens' ? tokens : activity), refetch: home.refresh }}
        header={header}
        keyOf={(item) => ('position' in item ? item.position.tokenId : item.id)}
        row={(item, index) =>
          'position' in item ? (
            <HoldingRow side={side} valued={item} states={home.chainStates} />
          ) : (
            <ActivityRow transaction={item} previous={activity.data?.[index - 1]} />
          )
        }
        empty={
          view === 'tokens'
            ? {
                icon: Coins,
                text: t('noAssets'),
                action: { label: t('receive'), onPress: () => go('Receive') },
              }
            : { icon: ReceiptText, text: t('noActivity') }
        }
        footer={view === 'tokens' ? hiddenToggle : <HistoryStart states={home.chainStates} />}
      />
    </TabScreen>
  );
}
