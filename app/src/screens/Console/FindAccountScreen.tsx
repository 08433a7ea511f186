import { findAccounts } from '@sycee/domain/api/operator';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { View } from 'react-native';
import { AccountRow } from '@/components/console/AccountRow';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePages } from '@/core/api/hooks';
import { useDebounced } from '@/core/use-debounced';
import { consoleWords } from '@/locales/console';
import { useWords } from '@/locales/use-words';

export function FindAccountScreen() {
  const t = useWords(consoleWords);
  const [search, setSearch] = useState('');
  const query = useDebounced(search.trim());
  const accounts = usePages(findAccounts, { query: { query } });
  const listsFrozen = !query && Boolean(accounts.data?.length);
  return (
    <Screen title={t('accounts')} scroll={false}>
      <View className="gap-3 px-5 pb-3">
        <SearchField placeholder={t('findAccount')} value={search} onChangeText={setSearch} />
        {listsFrozen && (
          <Text size="label" weight="medium" tone="muted">
            {t('frozenAccounts')}
          </Text>
        )}
      </View>
      <List
        from={accounts}
        keyOf={({ id }) => id}
        row={(account) => <AccountRow account={account} />}
        empty={{ icon: UserSearch, text: t(query ? 'noMatches' : 'noneFrozen') }}
      />
    </Screen>
  );
}
