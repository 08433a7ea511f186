import { bytesToHex } from '@noble/hashes/utils.js';
import { addressPath } from '@sycee/domain/keys/derive';
import FileKey from 'lucide-react-native/icons/file-key';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash-2';
import { Section } from '@/components/Card';
import { CopyCard } from '@/components/CopyCard';
import { ListRow } from '@/components/ListRow';
import { NameForm } from '@/components/NameForm';
import { useReveal } from '@/components/secrets/use-reveal';
import { useWallets } from '@/core/accounts/use-accounts';
import { groupAddress } from '@/core/format/addresses';
import { useVault } from '@/core/vault/vault';
import { findAccount } from '@/core/vault/wallet-changes';
import { accountWords } from '@/locales/accounts';
import { secretWords } from '@/locales/secrets';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';

const FAMILIES = ['evm', 'tron'] as const;

export function AccountDetails({ accountId }: { accountId: string }) {
  const t = useWords(accountWords);
  const secretText = useWords(secretWords);
  const vault = useVault();
  const { go } = useNavigator();
  const { reveal, revealWallet, revealed } = useReveal();
  const { wallet, account } = findAccount(useWallets(), accountId);

  const revealKey = (family: 'evm' | 'tron') =>
    reveal(t(`${family}Key`), async (open) => {
      const keyAt = await open.privateKeys(accountId);
      return { kind: 'key', key: bytesToHex(keyAt({ family })) };
    });

  return (
    <>
      <NameForm
        label={t('name')}
        name={account.name}
        onSave={(name) => vault.renameAccount(accountId, name)}
      />
      {FAMILIES.map((family) => (
        <CopyCard
          key={family}
          label={t(`${family}Address`)}
          value={account.keys[family]}
          shown={groupAddress(account.keys[family])}
        />
      ))}
      {revealed}
      <Section>
        <ListRow
          icon={FileKey}
          title={secretText(`${wallet.kind}Reveal`)}
          onPress={() => revealWallet(wallet)}
        />
        {wallet.kind === 'phrase' &&
          FAMILIES.map((family) => (
            <ListRow
              key={family}
              icon={KeyRound}
              title={t(`${family}Key`)}
              subtitle={addressPath(family, account.slot)}
              onPress={() => revealKey(family)}
            />
          ))}
      </Section>
      <Section>
        <ListRow
          icon={Trash}
          tone="down"
          title={t('remove')}
          onPress={() => go('RemoveAccount', { accountId })}
        />
      </Section>
    </>
  );
}
