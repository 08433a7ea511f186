import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { lookUpToken, searchTokens } from '@sycee/domain/api/tokens';
import { hasCode, orRefusal } from '@sycee/domain/errors';
import { keepPreviousData } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { ChainPicker } from '@/components/wallet/ChainPicker';
import { PositionRow } from '@/components/wallet/PositionRow';
import { useApi } from '@/core/api/hooks';
import { shortAddress } from '@/core/format/addresses';
import { useDebounced } from '@/core/use-debounced';
import { railNames, tokenPosition } from '@/core/wallet/positions';
import { useChains } from '@/core/wallet/use-chains';
import { useErrorText, useWords } from '@/locales/use-words';
import { walletWords } from '@/locales/wallet';
import { useNavigator } from '@/navigation/use-navigator';

export function TokenSearchScreen() {
  const t = useWords(walletWords);
  const errorText = useErrorText();
  const { go } = useNavigator();
  const chains = useChains() ?? [];
  const [typed, setTyped] = useState('');
  const [chainKey, setChainKey] = useState<string>();
  const query = useDebounced(typed.trim(), 150);

  // An address on a chosen chain is read from the chain, so a token that no list has is found too.
  const chain = chains.find(({ key }) => key === chainKey);
  const isContract =
    chain !== undefined && typeof orRefusal(() => parseAddress(query, chain)) === 'string';
  const listed = useApi(
    searchTokens,
    { query: { query, chain: chainKey } },
    { enabled: !isContract, placeholderData: keepPreviousData },
  );
  const read = useApi(
    lookUpToken,
    { params: { chain: chainKey ?? '', contract: query } },
    { enabled: isContract },
  );
  const noContract = hasCode(read.error, 'token_not_found');
  const found = isContract ? { ...read, data: noContract ? [] : read.data && [read.data] } : listed;

  return (
    <Screen title={t('findToken')} scroll={false}>
      <View className="px-5 pb-1">
        <SearchField
          autoFocus
          placeholder={t('searchHint')}
          value={typed}
          onChangeText={setTyped}
        />
        <View className="flex-row justify-end">
          <ChainPicker orAll chains={chains} value={chainKey} onChange={setChainKey} />
        </View>
      </View>
      <List
        from={found}
        keyOf={({ id }) => id}
        empty={{ icon: SearchX, text: errorText(noContract && read.error) ?? t('noTokens') }}
        row={(token) => {
          const position = tokenPosition(token, chains);
          return (
            <PositionRow
              position={position}
              subtitle={
                token.verified
                  ? token.name
                  : `${shortAddress(token.contract ?? '')} · ${token.name}`
              }
              note={railNames(position)}
              onPress={() => go('Token', { side: 'self', tokenId: token.id })}
            />
          );
        }}
      />
    </Screen>
  );
}
