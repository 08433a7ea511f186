import { type BankAccount, listBankAccounts, removeBankAccount } from '@sycee/domain/api/cashout';
import { maskedNumber } from '@sycee/domain/cashout/bank-details';
import Landmark from 'lucide-react-native/icons/landmark';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { IconButton } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAction, useApi } from '@/core/api/hooks';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import { AddAccountButton } from '../CashOut/components/AddAccountButton';

export function BankAccountsScreen() {
  const t = useWords(cashOutWords);
  const forgetting = useAction(removeBankAccount, [listBankAccounts]);
  const [removing, setRemoving] = useState<BankAccount>();
  return (
    <Screen title={t('bankAccounts')} scroll={false} footer={<AddAccountButton />}>
      <List
        from={useApi(listBankAccounts)}
        keyOf={({ id }) => id}
        empty={{ icon: Landmark, text: t('bankAccountsEmpty') }}
        row={(account) => (
          <ListRow
            card
            leading={<CoinLogo asset={account.currency} symbol={account.currency} />}
            title={maskedNumber(account.details)}
            subtitle={`${account.currency} · ${account.holder}`}
            trailing={
              <IconButton
                icon={Trash2}
                tone="muted"
                label={t('removeAccount', { account: maskedNumber(account.details) })}
                onPress={() => setRemoving(account)}
              />
            }
          />
        )}
      />
      {removing && (
        <ConfirmSheet
          danger
          title={maskedNumber(removing.details)}
          text={t('removeText')}
          confirmLabel={t('remove')}
          onConfirm={() => forgetting.mutateAsync({ params: { id: removing.id } })}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}
