import type { Slot } from '@sycee/domain/keys/derive';
import Download from 'lucide-react-native/icons/download';
import FileKey from 'lucide-react-native/icons/file-key';
import Plus from 'lucide-react-native/icons/plus';
import { Section } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { useWallets } from '@/core/accounts/use-accounts';
import { useTask } from '@/core/use-task';
import type { Wallet } from '@/core/vault/vault-file';
import { accountWords } from '@/locales/accounts';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { useAddAccounts } from '../hooks/use-add-accounts';

function firstFreeSlot({ accounts }: Wallet): Slot {
  const used = accounts.flatMap(({ slot }) => (slot.style === 'standard' ? slot.index : []));
  let index = 0;
  while (used.includes(index)) index++;
  return { style: 'standard', index };
}

export function WaysToAdd() {
  const t = useWords(accountWords);
  const { go } = useNavigator();
  const addAccounts = useAddAccounts();
  const adding = useTask();
  const phrases = useWallets().filter(({ kind }) => kind === 'phrase');
  const addNext = (wallet: Wallet) =>
    adding.run(() =>
      addAccounts([firstFreeSlot(wallet)], (open, accounts) =>
        open.addAccounts(wallet.id, accounts),
      ),
    );
  return (
    <>
      <ErrorNotice error={adding.error} />
      <Section>
        {phrases.map((wallet, at) => (
          <ListRow
            key={wallet.id}
            leading={<IconDisc of={Plus} />}
            title={t('nextAccount')}
            subtitle={t('nextAccountHint', { number: at + 1 })}
            onPress={() => addNext(wallet)}
          />
        ))}
        <ListRow
          leading={<IconDisc of={FileKey} />}
          title={t('newPhrase')}
          subtitle={t('newPhraseHint')}
          onPress={() => go('NewWallet')}
        />
        <ListRow
          leading={<IconDisc of={Download} />}
          title={t('importWallet')}
          subtitle={t('importWalletHint')}
          onPress={() => go('ImportWallet')}
        />
      </Section>
    </>
  );
}
