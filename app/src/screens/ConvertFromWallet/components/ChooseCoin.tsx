import Coins from 'lucide-react-native/icons/coins';
import { CoinLogo } from '@/components/CoinLogo';
import { Freshness } from '@/components/Freshness';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { SideTransferSteps } from '@/components/wallet/SideTransferScreen';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { formatAmount, formatFiat } from '@/core/format/numbers';
import { convertWords } from '@/locales/convert';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { CashOutHint } from '@/screens/Convert/components/CashOutHint';
import { useMovable } from '../hooks/use-movable';

export function ChooseCoin({ onSent }: { onSent(accountId: string, id: string): void }) {
  const t = useWords(convertWords);
  const dates = useDates();
  const { go } = useNavigator();
  const account = useActiveAccount();
  const movable = useMovable();
  const move = (tokenId: string) =>
    go('Send', {
      side: 'self',
      tokenId,
      toOwnSide: true,
      onSent: ({ id }) => onSent(account.id, id),
    });

  const header = (
    <>
      <Freshness />
      <Text tone="muted">{t('howItWorks')}</Text>
      <SideTransferSteps from="self" finalStep={t('stepQuote')} />
      <Text role="heading" aria-level={2} size="button" className="pt-1">
        {t('chooseCoin')}
      </Text>
    </>
  );
  return (
    <Screen title={t('toCash')} scroll={false}>
      <List
        from={movable}
        header={header}
        footer={<CashOutHint currency={movable.fiat} />}
        keyOf={({ token }) => token.id}
        empty={{
          icon: Coins,
          text: t('nothingToMove'),
          action: { label: t('receive'), onPress: () => go('Receive', { side: 'self' }) },
        }}
        row={({ token, amount, chain, waitSeconds, worth }) => (
          <ListRow
            card
            leading={<CoinLogo asset={token.asset} symbol={token.symbol} chain={chain.key} />}
            title={token.symbol}
            subtitle={`${chain.name} · ${dates.duration(waitSeconds)}`}
            value={formatAmount(amount)}
            note={worth ? formatFiat(worth, movable.fiat) : t('priceUnknown')}
            onPress={() => move(token.id)}
          />
        )}
      />
    </Screen>
  );
}
