import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { PickerList } from '@/components/sheet/PickerSheet';
import { shortRecipient } from '@/core/contacts/recipient';
import { useContacts } from '@/core/contacts/use-contacts';
import { useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { useNavigator } from '@/navigation/use-navigator';

export function ContactsScreen() {
  const t = useWords(walletWords);
  const { go } = useNavigator();
  const add = { label: t('addContact'), onPress: () => go('EditContact') };
  const options = useContacts().map(({ name, recipient }) => ({
    id: recipient,
    title: name,
    subtitle: shortRecipient(recipient),
    leading: <Avatar name={name} />,
  }));
  return (
    <Screen title={t('contacts')} actions={<IconButton icon={Plus} {...add} />} scroll={false}>
      <PickerList
        options={options}
        onPick={(recipient) => go('EditContact', { recipient })}
        empty={{ icon: BookUser, text: t('noContacts'), action: add }}
      />
    </Screen>
  );
}

export function ContactsRow() {
  const { go } = useNavigator();
  return (
    <ListRow
      icon={BookUser}
      title={useWords(walletWords)('contacts')}
      onPress={() => go('Contacts')}
    />
  );
}
