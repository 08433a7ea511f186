import { zodResolver } from '@hookform/resolvers/zod';
import {
  listScreeningLists,
  MAX_LIST_BYTES,
  searchScreeningLists,
  uploadScreeningList,
} from '@sycee/domain/api/aml';
import { listKycQueue } from '@sycee/domain/api/kyc';
import { getWaitingCounts } from '@sycee/domain/api/operator';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField, SelectField } from '@/components/fields';
import { Sheet } from '@/components/sheet/Sheet';
import { useSay } from '@/components/Toasts';
import { useAction } from '@/core/api/hooks';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import type { DeviceFile } from '@/device/media';
import { screeningWords } from '@/locales/screening';
import { useWords } from '@/locales/use-words';

const AFFECTED = [listScreeningLists, searchScreeningLists, listKycQueue, getWaitingCounts];

export function UploadSheet({ onClose }: { onClose(): void }) {
  const t = useWords(screeningWords);
  const say = useSay();
  const { pickers } = useServices().device;
  const form = useForm({
    resolver: zodResolver(uploadScreeningList.query),
    defaultValues: { name: '' },
  });
  const [file, setFile] = useState<DeviceFile>();
  const picking = useTask();
  const sending = useAction(uploadScreeningList, AFFECTED);

  async function pick() {
    sending.reset();
    const picked = await pickers.document({ kind: 'any', maxBytes: MAX_LIST_BYTES });
    if (!picked) return;
    setFile(picked);
    if (!form.getValues('name')) form.setValue('name', picked.name.replace(/\.\w+$/, ''));
  }

  const upload = form.handleSubmit((query) => {
    if (!file) return;
    sending.mutate(
      { query, body: file.bytes },
      {
        onSuccess({ reopened }) {
          onClose();
          say(reopened > 0 ? t('reopened', { count: reopened }) : t('uploaded'));
        },
      },
    );
  });

  return (
    <Sheet
      title={t('add')}
      onClose={onClose}
      footer={
        <Button
          label={t('upload')}
          needsConnection
          disabled={!file}
          busy={sending.isPending}
          onPress={upload}
        />
      }
    >
      <SelectField
        label={t('file')}
        placeholder={t('chooseFile')}
        value={file?.name}
        hint={t('format')}
        error={picking.error ?? sending.error}
        onPress={() => picking.run(pick)}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('listName')}
        hint={t('listNameHint')}
        invalid={t('listNameInvalid')}
      />
    </Sheet>
  );
}
