import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { useWords } from '@/locales/use-words';
import { SearchField } from '../fields';
import { Icon } from '../Icon';
import { List } from '../List';
import { ListRow, type ListRowProps } from '../ListRow';
import type { EmptyStateProps } from '../states';
import { Sheet } from './Sheet';

export interface PickerOption<Id extends string = string>
  extends Pick<
    ListRowProps,
    'title' | 'subtitle' | 'mark' | 'icon' | 'leading' | 'value' | 'note'
  > {
  id: Id;
}

interface PickerProps<Id extends string> {
  /** Undefined while they load. */
  options: readonly PickerOption<Id>[] | undefined;
  selected?: Id;
  onPick(id: Id): void;
  empty?: EmptyStateProps;
}

const SEARCH_FROM = 5;

export function PickerList<Id extends string>({
  options,
  selected,
  onPick,
  empty,
}: PickerProps<Id>) {
  const t = useWords();
  const [search, setSearch] = useState('');
  const wanted = search.normalize('NFKC').trim().toLowerCase();
  const data = options?.filter(({ id, title, subtitle = '' }) =>
    `${title} ${subtitle} ${id}`.toLowerCase().includes(wanted),
  );
  return (
    <>
      {(options?.length ?? 0) >= SEARCH_FROM && (
        <View className="px-5 pb-3">
          <SearchField value={search} onChangeText={setSearch} />
        </View>
      )}
      <List
        from={{ data }}
        keyOf={({ id }) => id}
        empty={(!wanted && empty) || { icon: SearchX, text: t('noMatches') }}
        row={({ id, ...row }) => (
          <ListRow
            card
            {...row}
            trailing={id === selected && <Icon of={Check} tone="accent" />}
            onPress={() => onPick(id)}
          />
        )}
      />
    </>
  );
}

/** Closes itself after a pick. */
export function PickerSheet<Id extends string>({
  title,
  onClose,
  onPick,
  ...picker
}: PickerProps<Id> & { title: string; onClose(): void }) {
  const pick = (id: Id) => {
    onClose();
    onPick(id);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      short={picker.options && picker.options.length < SEARCH_FROM}
    >
      <PickerList {...picker} onPick={pick} />
    </Sheet>
  );
}
