import { orRefusal, SyceeError } from '@sycee/domain/errors';
import type { Denomination } from '@sycee/domain/money/asset';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { useMutation } from '@tanstack/react-query';
import { type FieldErrors, useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { FormField } from '@/components/fields';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { useSay } from '@/components/Toasts';
import { custodyWords } from '@/locales/custody-console';
import { useErrorText, useWords } from '@/locales/use-words';

type Typed = Record<string, string>;

interface LimitsSheetProps<Name extends string> {
  unit: Denomination;
  fields: { name: Name; label: string; value: string; hint?: string; optional?: boolean }[];
  onSave(typed: Record<Name, string>): Promise<unknown>;
  onClose(): void;
}

export function LimitsSheet<Name extends string>(props: LimitsSheetProps<Name>) {
  const { unit, fields, onSave, onClose } = props;
  const t = useWords(custodyWords);
  const errorText = useErrorText();
  const say = useSay();
  const { control, handleSubmit } = useForm<Typed>({
    defaultValues: Object.fromEntries(fields.map(({ name, value }) => [name, value])),
    resolver(values) {
      const errors: FieldErrors<Typed> = {};
      for (const { name, optional } of fields) {
        const text = values[name]?.trim() || (optional ? '0' : '');
        const amount = orRefusal(() => parseAmount(text, unit.decimals));
        if (amount instanceof SyceeError) {
          errors[name] = { type: amount.code, message: errorText(amount) };
        }
      }
      return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
    },
  });
  const saving = useMutation({
    mutationFn: (typed: Typed) => onSave(typed as Record<Name, string>),
    onSuccess() {
      onClose();
      say(t('limitsSaved'));
    },
  });
  const save = handleSubmit((typed) => saving.mutate(typed));
  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button label={t('save')} needsConnection busy={saving.isPending} onPress={save} />
    </>
  );
  return (
    <Sheet title={t('limits')} onClose={onClose} footer={footer}>
      {fields.map(({ name, label, hint }) => (
        <FormField<Typed, Typed>
          key={name}
          control={control}
          name={name}
          label={label}
          hint={hint}
          inputMode="decimal"
          trailing={unit.symbol}
        />
      ))}
    </Sheet>
  );
}
