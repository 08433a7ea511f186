import { getCashReserves, recordCashReserve } from '@sycee/domain/api/convert';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/choices';
import { Field } from '@/components/fields';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { useAction } from '@/core/api/hooks';
import { convertConsoleWords } from '@/locales/convert-console';
import { useWords } from '@/locales/use-words';
import type { SheetProps } from '@/navigation/routes';

const MOVEMENTS = recordCashReserve.body.shape.movement.options;

export function RecordCashSheet({ params: { fiat }, onClose }: SheetProps<'RecordCash'>) {
  const t = useWords(convertConsoleWords);
  const [movement, setMovement] = useState<(typeof MOVEMENTS)[number]>('add');
  const [amount, setAmount] = useState('');
  const [note, setNote] = useState('');
  const recording = useAction(recordCashReserve, [getCashReserves]);
  const record = () =>
    recording.mutate({ body: { fiat, movement, amount, note } }, { onSuccess: onClose });
  return (
    <Sheet
      title={t('record', { fiat })}
      onClose={onClose}
      footer={
        <Button needsConnection label={t('recordIt')} busy={recording.isPending} onPress={record} />
      }
    >
      <Text tone="muted">{t('recordHint')}</Text>
      <Segmented
        options={MOVEMENTS.map((value) => ({ value, label: t(value) }))}
        value={movement}
        onChange={setMovement}
      />
      <Field
        label={t('amount')}
        inputMode="decimal"
        value={amount}
        onChangeText={setAmount}
        trailing={fiat}
        error={recording.error}
      />
      <Field label={t('note')} value={note} onChangeText={setNote} maxLength={200} />
    </Sheet>
  );
}
