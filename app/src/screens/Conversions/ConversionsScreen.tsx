import { listConversions } from '@sycee/domain/api/convert';
import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import { IconButton } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { usePages } from '@/core/api/hooks';
import { amountOf } from '@/core/convert/describe-deal';
import { formatAmount } from '@/core/format/numbers';
import { convertWords } from '@/locales/convert';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

export function ConversionsScreen() {
  const t = useWords(convertWords);
  const dates = useDates();
  const { go, back } = useNavigator();
  return (
    <Screen
      title={t('history')}
      scroll={false}
      actions={
        <IconButton icon={FileText} label={t('statement')} onPress={() => go('Statement')} />
      }
    >
      <List
        from={usePages(listConversions, { query: {} })}
        keyOf={({ id }) => id}
        empty={{
          icon: History,
          text: t('noHistory'),
          action: { label: t('convert'), onPress: back },
        }}
        row={(deal) => (
          <ListRow
            card
            leading={<CoinLogo asset={deal.asset} symbol={deal.symbol} size={36} />}
            title={t(deal.side, { symbol: deal.symbol })}
            subtitle={dates.brief(deal.createdAt)}
            value={
              deal.side === 'sell' ? `+${amountOf(deal, 'receive')}` : `−${amountOf(deal, 'pay')}`
            }
            valueTone={deal.side === 'sell' ? 'up' : 'ink'}
            note={`${formatAmount(deal.side === 'sell' ? deal.pay : deal.receive)} ${deal.symbol}`}
            onPress={() => go('ConversionReceipt', { id: deal.id })}
          />
        )}
      />
    </Screen>
  );
}
