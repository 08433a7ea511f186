import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Tap } from '@/components/Tap';
import { type Account, useActiveAccount, useWallets } from '@/core/accounts/use-accounts';
import { shortAddress } from '@/core/format/addresses';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { useVault } from '@/core/vault/vault';
import { accountWords } from '@/locales/accounts';
import { useWords } from '@/locales/use-words';

export function AccountList({
  onChosen,
  onManage,
}: {
  onChosen(): void;
  onManage(accountId: string): void;
}) {
  const t = useWords(accountWords);
  const { settings } = useServices();
  const vault = useVault();
  const wallets = useWallets();
  const active = useActiveAccount();
  const switching = useTask();
  const phrases = wallets.filter(({ kind }) => kind === 'phrase');
  const importedKeys = wallets.flatMap(({ kind, accounts }) => (kind === 'key' ? accounts : []));

  const choose = (activeAccountId: string) =>
    switching.run(async () => {
      await vault.setPreferences({ activeAccountId });
      settings.setState({ side: 'self' });
      onChosen();
    });

  const row = ({ id, name, keys }: Account) => (
    <View key={id} className="flex-row items-center pr-1.5">
      <Tap
        role="radio"
        aria-checked={id === active.id}
        onPress={() => choose(id)}
        className="min-w-0 flex-1"
      >
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={shortAddress(keys.evm)}
          trailing={id === active.id && <Icon of={Check} tone="accent" />}
        />
      </Tap>
      <IconButton
        icon={Ellipsis}
        tone="muted"
        label={t('manage', { name })}
        onPress={() => onManage(id)}
      />
    </View>
  );

  return (
    <>
      <ErrorNotice error={switching.error} />
      {phrases.map(({ id, accounts }, at) => (
        <Section key={id} title={t('phraseGroup', { number: at + 1 })}>
          {accounts.map(row)}
        </Section>
      ))}
      {importedKeys.length > 0 && <Section title={t('keyGroup')}>{importedKeys.map(row)}</Section>}
    </>
  );
}
