import { zodResolver } from '@hookform/resolvers/zod';
import { askCertification, getCertification } from '@sycee/domain/api/chat-certification';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/fields';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { useAction, useApi } from '@/core/api/hooks';
import type { Chat } from '@/core/chat/state';
import { peopleWords } from '@/locales/chat-people';
import { useWords } from '@/locales/use-words';

export const useLatestRequest = (id: string) =>
  useApi(getCertification, { params: { id } }).data?.latest;

function RequestSheet({ id, onClose }: { id: string; onClose(): void }) {
  const t = useWords(peopleWords);
  const form = useForm({
    resolver: zodResolver(askCertification.body),
    defaultValues: { statement: '' },
  });
  const asking = useAction(askCertification, [getCertification]);
  const submit = form.handleSubmit((body) =>
    asking.mutate({ params: { id }, body }, { onSuccess: onClose }),
  );
  const footer = (
    <Button label={t('submit')} needsConnection busy={asking.isPending} onPress={submit} />
  );
  return (
    <Sheet title={t('certification')} onClose={onClose} footer={footer}>
      <Text tone="muted">{t('certificationText')}</Text>
      <FormField
        control={form.control}
        name="statement"
        label={t('statement')}
        invalid={t('statementInvalid')}
        maxLength={askCertification.body.shape.statement.maxLength ?? undefined}
        multiline
        className="h-32"
      />
      <ErrorNotice error={asking.error} />
    </Sheet>
  );
}

export function CertificationRow({ chat: { id, certified } }: { chat: Chat }) {
  const t = useWords(peopleWords);
  const { status, note } = useLatestRequest(id) ?? {};
  const [asking, setAsking] = useState(false);
  const refused = status === 'rejected' || status === 'revoked';
  return (
    <>
      {certified || status === 'pending' ? (
        <ListRow
          icon={BadgeCheck}
          title={t('certification')}
          value={t(certified ? 'approved' : 'pending')}
        />
      ) : (
        <ListRow
          icon={BadgeCheck}
          title={t('askCertification')}
          subtitle={refused ? t(status, { note: note ?? '' }) : undefined}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <RequestSheet id={id} onClose={() => setAsking(false)} />}
    </>
  );
}
