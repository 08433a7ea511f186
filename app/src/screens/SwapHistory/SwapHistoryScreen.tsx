import History from 'lucide-react-native/icons/history';
import { CoinLogo } from '@/components/CoinLogo';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { formatTokenAmount, STATUS_TONES } from '@/components/swap/use-swap-text';
import { formatAmount } from '@/core/format/numbers';
import { useChainName } from '@/core/wallet/use-chains';
import { swapWords } from '@/locales/swap';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { type HistoryEntry, useSwapHistory } from './use-swap-history';

function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const t = useWords(swapWords);
  const dates = useDates();
  const getChainName = useChainName();
  const { go } = useNavigator();
  const { from, to, statusKey } = entry;
  const isCompleted = statusKey === 'completed';

  function describeChains(): string {
    if (!from.chain || !to.chain) return t('custodial');
    if (from.chain === to.chain) return getChainName(from.chain);
    return t('chains', { from: getChainName(from.chain), to: getChainName(to.chain) });
  }

  return (
    <ListRow
      card
      leading={
        <CoinLogo asset={to.asset} symbol={to.symbol} chain={to.chain ?? undefined} size={36} />
      }
      title={t('pair', { from: from.symbol, to: to.symbol })}
      subtitle={describeChains()}
      value={formatTokenAmount(entry.amountIn, from, formatAmount)}
      note={isCompleted ? dates.brief(entry.createdAt) : t(statusKey)}
      noteTone={isCompleted ? 'muted' : STATUS_TONES[statusKey]}
      onPress={() => go(...entry.destination)}
    />
  );
}

export function SwapHistoryScreen() {
  const t = useWords(swapWords);
  const { back } = useNavigator();
  return (
    <Screen title={t('history')} scroll={false}>
      <List
        from={useSwapHistory()}
        keyOf={({ id }) => id}
        empty={{ icon: History, text: t('noHistory'), action: { label: t('swap'), onPress: back } }}
        row={(entry) => <HistoryRow entry={entry} />}
      />
    </Screen>
  );
}
