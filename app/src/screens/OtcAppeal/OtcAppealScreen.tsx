import { zodResolver } from '@hookform/resolvers/zod';
import { getOrder, listOrders } from '@sycee/domain/api/otc';
import { appealOrder, appealSchema, MAX_STATEMENT_LENGTH } from '@sycee/domain/api/otc-appeals';
import type { Disclosure } from '@sycee/domain/chat/evidence';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Section } from '@/components/Card';
import { FormField } from '@/components/fields';
import { LeaveGuard } from '@/components/LeaveGuard';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useAction } from '@/core/api/hooks';
import { otcOrderWords } from '@/locales/otc-order';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { MessagePickerSheet } from '../Conversation/MessagePickerSheet';
import { ImagesField } from './components/ImagesField';
import { useAppealImages } from './hooks/use-appeal-images';

export function OtcAppealScreen({ params: { id, conversationId } }: ScreenProps<'OtcAppeal'>) {
  const t = useWords(otcOrderWords);
  const images = useAppealImages(id);
  const [disclosure, setDisclosure] = useState<Disclosure>([]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const appealAction = useAction(appealOrder, [getOrder, listOrders]);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(appealSchema.pick({ statement: true })),
    defaultValues: { statement: '' },
  });
  const imageIds = images.uploads.map((upload) => upload.id);
  const submitAppeal = handleSubmit(({ statement }) =>
    appealAction.mutate({ params: { id }, body: { statement, imageIds, disclosure } }),
  );

  const footer = (
    <>
      <ErrorNotice error={appealAction.error} />
      <Button
        label={t('submitAppeal')}
        needsConnection
        disabled={images.isUploading}
        busy={appealAction.isPending}
        onPress={submitAppeal}
      />
    </>
  );
  return (
    <Screen title={t('appeal')} footer={footer}>
      <FormField
        control={control}
        name="statement"
        label={t('statement')}
        invalid={t('statementRequired')}
        multiline
        maxLength={MAX_STATEMENT_LENGTH}
        className="h-32"
      />
      <ImagesField images={images} />
      <Section>
        <ListRow
          icon={MessageCircle}
          title={t('chatMessages')}
          note={t('chosenCount', { count: disclosure.length })}
          onPress={() => setIsPickerOpen(true)}
        />
      </Section>
      <Notice icon={Lock}>{t('appealNote')}</Notice>
      {isPickerOpen && (
        <MessagePickerSheet
          conversationId={conversationId}
          selected={disclosure}
          onPick={setDisclosure}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <LeaveGuard
        isDirty={formState.isDirty || imageIds.length > 0 || disclosure.length > 0}
        isSaved={appealAction.isSuccess}
      />
    </Screen>
  );
}
