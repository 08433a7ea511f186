import { groupPublicId, publicIdOfLink } from '@sycee/domain/public-id';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { CheckRow } from '@/components/chat/marks';
import { Field } from '@/components/fields';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { ScanButton } from '@/components/sheet/ScanSheet';
import { peopleWords } from '@/locales/chat-people';
import { useWords } from '@/locales/use-words';
import { type Person, usePeople } from '../hooks/use-people';

interface PeoplePickerProps {
  initialText?: string;
  /** Given where several can be picked. */
  chosen?: Person[];
  members?: Person[];
  /** Fields above the search. */
  children?: ReactNode;
  onPick(person: Person): void;
}

export const isAmong = (people: Person[] | undefined, { publicId }: Person) =>
  people?.some((one) => one.publicId === publicId) ?? false;

export function PeoplePicker({
  initialText = '',
  chosen,
  members,
  children,
  onPick,
}: PeoplePickerProps) {
  const t = useWords(peopleWords);
  const [{ typed, foreignCode }, setEntry] = useState({ typed: initialText, foreignCode: false });
  const { people, error } = usePeople(typed, chosen ?? []);
  const type = (text: string) => setEntry({ typed: text, foreignCode: false });

  const data = people?.filter((person) => !isAmong(members, person));
  const present = typed && data?.length === 0 && people?.[0];
  const problem =
    (foreignCode && t('notAUserCode')) ||
    (present && t('alreadyMember', { name: present.displayName }));

  function readCode(code: string): void {
    const publicId = publicIdOfLink(code.trim());
    setEntry({ typed: publicId ?? '', foreignCode: !publicId });
  }

  function row(person: Person) {
    const shown = {
      title: person.displayName,
      subtitle: groupPublicId(person.publicId),
      leading: <Avatar name={person.displayName} />,
    };
    if (!chosen) return <ListRow card {...shown} onPress={() => onPick(person)} />;
    function toggle(): void {
      onPick(person);
      type('');
    }
    return <CheckRow card {...shown} checked={isAmong(chosen, person)} onPress={toggle} />;
  }

  return (
    <>
      <View className="gap-3 px-5 pb-3">
        {children}
        <Field
          label={t('idOrName')}
          value={typed}
          onChangeText={type}
          error={problem || error}
          maxLength={40}
          autoCorrect={false}
          trailing={<ScanButton tone="accent" onCode={readCode} />}
        />
      </View>
      <List
        from={{ data }}
        keyOf={({ publicId }) => publicId}
        row={row}
        empty={{ icon: UserSearch, text: t('noContacts') }}
      />
    </>
  );
}
