import { listExchangeOrders } from '@sycee/domain/api/exchange';
import type { OrderStatus } from '@sycee/domain/exchange/order';
import History from 'lucide-react-native/icons/history';
import { CoinLogo } from '@/components/CoinLogo';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { usePages } from '@/core/api/hooks';
import { formatExact } from '@/core/format/numbers';
import { tradeWords } from '@/locales/trade';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import type { Tone } from '@/theme/palette';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  open: 'warn',
  partial: 'warn',
  filled: 'up',
  cancelled: 'muted',
  expired: 'muted',
};

export function CexOrderHistory() {
  const t = useWords(tradeWords);
  const dates = useDates();
  const { go, back } = useNavigator();
  return (
    <List
      from={usePages(listExchangeOrders, { query: {} })}
      keyOf={({ id }) => id}
      empty={{ icon: History, text: t('noHistory'), action: { label: t('trade'), onPress: back } }}
      row={({ id, base, side, status, amount, filled, averagePrice, limitPrice, createdAt }) => (
        <ListRow
          card
          leading={<CoinLogo asset={base.id} symbol={base.symbol} size={36} />}
          title={t(`${side}Asset`, { asset: base.symbol })}
          subtitle={`${t('atPrice', { price: formatExact(averagePrice ?? limitPrice) })} · ${dates.brief(createdAt)}`}
          value={
            status === 'filled'
              ? formatExact(amount)
              : t('filledOf', { filled: formatExact(filled), amount: formatExact(amount) })
          }
          note={t(status)}
          noteTone={STATUS_TONES[status]}
          onPress={() => go('ExchangeOrder', { id })}
        />
      )}
    />
  );
}
