import { memo } from 'react';
import { View } from 'react-native';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { shortRecipient } from '@/core/contacts/recipient';
import { formatMoney } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { type AnyTransaction, isOnChain } from '@/core/wallet/use-activity';
import { useChainName } from '@/core/wallet/use-chains';
import { activityWords } from '@/locales/activity';
import { useDates, useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { CoinLogo } from '../CoinLogo';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { useTransactionWords } from './use-transaction-words';

/** Under a heading for its day, unless the row before it has the same. */
export const ActivityRow = memo(function ActivityRow({
  transaction,
  previous,
}: {
  transaction: AnyTransaction;
  previous?: AnyTransaction;
}) {
  const t = useWords(activityWords);
  const dates = useDates();
  const chainName = useChainName();
  const { features } = useServices();
  const { go } = useNavigator();
  const account = useActiveAccount();
  const words = useTransactionWords(transaction);
  const { id, direction, status, counter, toRef, chain, confirmations, createdAt } = transaction;

  function open() {
    const ownScreen = features
      .map((feature) => feature.openTransaction?.(transaction))
      .find(Boolean);
    if (ownScreen) return go(...ownScreen);
    go('Transaction', isOnChain(transaction) ? { id, accountId: account.id } : { id });
  }

  function getSubtitle() {
    // The counterparty of a swap or trade is a pool or reserve address that the user never chose.
    const isExchange = transaction.type === 'swap' || transaction.type === 'trade';
    const party = words.party ?? (toRef && !isExchange ? shortRecipient(toRef) : undefined);
    if (counter) return `+${formatMoney(counter.amount, counter)}`;
    if (party) return t(direction === 'in' ? 'fromParty' : 'toParty', { party });
    return chain ? chainName(chain) : undefined;
  }

  const day = dates.day(createdAt);
  const settled = status === 'confirmed';
  const progress =
    status === 'pending' && confirmations ? ` ${confirmations.seen}/${confirmations.needed}` : '';
  return (
    <View className="gap-2">
      {(!previous || dates.day(previous.createdAt) !== day) && (
        <Text size="label" weight="medium" tone="muted" className="px-1 pt-1">
          {day}
        </Text>
      )}
      <ListRow
        card
        leading={<CoinLogo {...words.logo} size={40} />}
        title={words.title}
        subtitle={getSubtitle()}
        value={words.figure}
        valueTone={!settled ? 'muted' : direction === 'in' ? 'up' : 'ink'}
        note={settled ? dates.time(createdAt) : words.status + progress}
        noteTone={settled ? 'muted' : words.statusTone}
        onPress={open}
      />
    </View>
  );
});
