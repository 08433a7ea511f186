import { type AuditLogEntry, listAuditLog } from '@sycee/domain/api/operator';
import { groupPublicId } from '@sycee/domain/public-id';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Detail } from '@/components/Card';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheet/Sheet';
import { usePages } from '@/core/api/hooks';
import { formatExact } from '@/core/format/numbers';
import { useDebounced } from '@/core/use-debounced';
import { auditActions, policyNames } from '@/locales/audit-actions';
import { consoleWords } from '@/locales/console';
import { useDates, useLanguage, useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { useAuditDetails } from './hooks/use-audit-details';

function useSubjectFormatter() {
  const t = useWords(consoleWords);
  const language = useLanguage();
  return ({ action, subject }: AuditLogEntry): string => {
    if (action === 'policy.change') return policyNames[language][subject] ?? subject;
    if (action.startsWith('cash.'))
      return subject.replace(/^[\d.]+/, (amount) => formatExact(amount));
    if (subject === '*') return t('allAssets');
    return /^\d{10}$/.test(subject) ? groupPublicId(subject) : subject;
  };
}

export function AuditLogScreen({ params }: ScreenProps<'AuditLog'>) {
  const t = useWords(consoleWords);
  const dates = useDates();
  const formatSubject = useSubjectFormatter();
  const titles = auditActions[useLanguage()];
  const [search, setSearch] = useState(params?.query ?? '');
  const [opened, setOpened] = useState<AuditLogEntry>();
  const query = useDebounced(search.trim());
  const entries = usePages(listAuditLog, { query: { query } });
  const titleOf = ({ action }: AuditLogEntry) => titles[action] ?? action;
  const details = useAuditDetails(opened?.details ?? {});

  return (
    <Screen title={t('auditLog')} scroll={false}>
      <View className="px-5 pb-3">
        <SearchField placeholder={t('searchLog')} value={search} onChangeText={setSearch} />
      </View>
      <List
        from={entries}
        keyOf={({ id }) => String(id)}
        empty={{ icon: ScrollText, text: t(query ? 'noMatches' : 'logEmpty') }}
        row={(entry) => (
          <ListRow
            card
            title={titleOf(entry)}
            subtitle={`${formatSubject(entry)} · ${entry.operator?.displayName ?? t('system')}`}
            note={dates.brief(entry.createdAt)}
            onPress={() => setOpened(entry)}
          />
        )}
      />
      {opened && (
        <Sheet
          title={titleOf(opened)}
          short={details.length < 3}
          onClose={() => setOpened(undefined)}
        >
          <Card>
            <Detail label={t('subject')} value={formatSubject(opened)} />
            <Detail
              label={t('doneBy')}
              value={
                opened.operator
                  ? `${opened.operator.displayName} · ${groupPublicId(opened.operator.publicId)}`
                  : t('system')
              }
            />
            <Detail label={t('when')} value={dates.dateTime(opened.createdAt)} />
            {opened.note ? <Detail label={t('note')} value={opened.note} /> : null}
          </Card>
          {details.length > 0 && (
            <Card>
              {details.map(({ label, value }) => (
                <Detail key={label} label={label} value={value} />
              ))}
            </Card>
          )}
        </Sheet>
      )}
    </Screen>
  );
}
