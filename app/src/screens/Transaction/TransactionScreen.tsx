import { getTransaction } from '@sycee/domain/api/ledger';
import { getWalletTransaction } from '@sycee/domain/api/wallets';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Loaded } from '@/components/states';
import { useApi } from '@/core/api/hooks';
import { type AnyTransaction, isOnChain } from '@/core/wallet/use-activity';
import { activityWords } from '@/locales/activity';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { OnChainStatus } from './components/OnChainStatus';
import { Receipt } from './components/Receipt';
import { WithdrawalStatus } from './components/WithdrawalStatus';

const COUNT_BLOCKS_EVERY_MS = 5000;

export function TransactionScreen({ params: { id, accountId = '' } }: ScreenProps<'Transaction'>) {
  const t = useWords(activityWords);
  const { back } = useNavigator();
  const custodial = useApi(getTransaction, { params: { id } }, { enabled: !accountId });
  const own = useApi(
    getWalletTransaction,
    { params: { id, accountId } },
    {
      enabled: Boolean(accountId),
      refetchInterval: ({ state }) => (state.data?.confirmations ? COUNT_BLOCKS_EVERY_MS : false),
    },
  );
  return (
    <Screen title={t('transaction')} footer={<Button label={t('done')} onPress={back} />}>
      <Loaded<AnyTransaction> from={accountId ? own : custodial}>
        {(transaction) => (
          <Receipt transaction={transaction}>
            {isOnChain(transaction) ? (
              <OnChainStatus transaction={transaction} accountId={accountId} />
            ) : (
              transaction.type === 'send' && <WithdrawalStatus id={id} />
            )}
          </Receipt>
        )}
      </Loaded>
    </Screen>
  );
}
