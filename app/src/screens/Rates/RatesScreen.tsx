import { MAX_RATE_FILE_BYTES, readRateFile } from '@sycee/domain/api/rates';
import { useMutation } from '@tanstack/react-query';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileUp from 'lucide-react-native/icons/file-up';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/Card';
import { CoinLogo } from '@/components/CoinLogo';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { formatPrice } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { rateWords } from '@/locales/rates';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { RateFileSheet } from './components/RateFileSheet';
import { useRates } from './hooks/use-rates';

export function RatesConsoleRow() {
  const t = useWords(rateWords);
  const { go } = useNavigator();
  return <ListRow icon={ChartLine} title={t('rates')} onPress={() => go('ConsoleRates')} />;
}

export function RatesScreen() {
  const t = useWords(rateWords);
  const { go } = useNavigator();
  const { api, device } = useServices();
  const rates = useRates();
  const [search, setSearch] = useState('');
  const upload = useMutation({
    async mutationFn() {
      const file = await device.pickers.document({ kind: 'any', maxBytes: MAX_RATE_FILE_BYTES });
      return (
        file && { name: file.name, entries: await api.call(readRateFile, { body: file.bytes }) }
      );
    },
  });

  const wanted = search.trim().toLowerCase();
  const data = rates.data?.filter(({ symbol, name }) =>
    `${symbol} ${name}`.toLowerCase().includes(wanted),
  );
  const header = !wanted && (
    <>
      <Section>
        <ListRow
          icon={FileUp}
          title={t('upload')}
          subtitle={t('fileHint')}
          onPress={upload.mutate}
        />
      </Section>
      <ErrorNotice error={upload.error} />
    </>
  );
  return (
    <Screen title={t('rates')} scroll={false}>
      <View className="px-5 pb-3">
        <SearchField value={search} onChangeText={setSearch} />
      </View>
      <List
        from={{ ...rates, data }}
        header={header}
        keyOf={({ id }) => id}
        empty={{ icon: SearchX, text: t('noMatches') }}
        row={({ id, symbol, name, usd, needed, sources }) => {
          const used = sources.filter(({ verdict }) => verdict === 'used').length;
          return (
            <ListRow
              card
              leading={<CoinLogo asset={id} symbol={symbol} size={36} />}
              title={symbol}
              subtitle={name}
              value={usd === null ? undefined : formatPrice(usd, 'USD')}
              note={
                sources.length > 0 ? t('sourcesUsed', { used, all: sources.length }) : t('noSource')
              }
              noteTone={needed && usd === null ? 'down' : 'muted'}
              onPress={() => go('ConsoleRate', { id })}
            />
          );
        }}
      />
      {upload.data && <RateFileSheet {...upload.data} onClose={upload.reset} />}
    </Screen>
  );
}
