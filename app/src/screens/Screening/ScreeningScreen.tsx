import {
  deleteScreeningList,
  listScreeningLists,
  type ScreeningList,
  searchScreeningLists,
} from '@sycee/domain/api/aml';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Section } from '@/components/Card';
import { ScreeningHits } from '@/components/console/ScreeningHits';
import { SearchField } from '@/components/fields';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { EmptyState, Loaded } from '@/components/states';
import { useAction, useApi } from '@/core/api/hooks';
import { useDebounced } from '@/core/use-debounced';
import { screeningWords } from '@/locales/screening';
import { useDates, useWords } from '@/locales/use-words';
import { UploadSheet } from './components/UploadSheet';

function Lookup() {
  const t = useWords(screeningWords);
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim());
  const { data: hits, error } = useApi(
    searchScreeningLists,
    { body: { text } },
    { enabled: text !== '', gcTime: 0 },
  );
  return (
    <>
      <SearchField placeholder={t('tryOne')} value={typed} onChangeText={setTyped} />
      <ErrorNotice error={error} />
      {hits && <ScreeningHits hits={hits} />}
      {hits?.length === 0 && <Notice tone="up">{t('notListed')}</Notice>}
    </>
  );
}

export function ScreeningScreen() {
  const t = useWords(screeningWords);
  const dates = useDates();
  const lists = useApi(listScreeningLists);
  const deleting = useAction(deleteScreeningList, [listScreeningLists, searchScreeningLists]);
  const [uploading, setUploading] = useState(false);
  const [removing, setRemoving] = useState<ScreeningList>();

  const row = (list: ScreeningList) => (
    <ListRow
      key={list.id}
      icon={ListChecks}
      title={list.name}
      subtitle={`${t('names', { count: list.names })} · ${t('addresses', { count: list.addresses })}\n${dates.dateTime(list.uploadedAt)}`}
      trailing={
        <IconButton
          icon={Trash2}
          tone="muted"
          label={t('removeList', { name: list.name })}
          onPress={() => setRemoving(list)}
        />
      }
    />
  );

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('add')} needsConnection onPress={() => setUploading(true)} />}
    >
      <Loaded from={lists}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState icon={ListChecks} text={t('empty')} />
          ) : (
            <>
              <Lookup />
              <Section>{all.map(row)}</Section>
            </>
          )
        }
      </Loaded>
      {uploading && <UploadSheet onClose={() => setUploading(false)} />}
      {removing && (
        <ConfirmSheet
          danger
          title={removing.name}
          text={t('removeText')}
          confirmLabel={t('remove')}
          onConfirm={() => deleting.mutateAsync({ params: { id: removing.id } })}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}
