import { zodResolver } from '@hookform/resolvers/zod';
import { type CashOutTerms, cashOutTermsSchema, getCashOutTerms } from '@sycee/domain/api/cashout';
import { listCashOutTerms, setCashOutTerms } from '@sycee/domain/api/cashout-console';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { currencyOf } from '@sycee/domain/money/currency';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { FormField } from '@/components/fields';
import { ErrorNotice } from '@/components/Notice';
import { Sheet } from '@/components/sheet/Sheet';
import { useAction } from '@/core/api/hooks';
import { cashOutConsoleWords } from '@/locales/cashout-console';
import { useErrorText, useWords } from '@/locales/use-words';

export function TermsSheet({ terms, onClose }: { terms: CashOutTerms; onClose(): void }) {
  const t = useWords(cashOutConsoleWords);
  const errorText = useErrorText();
  const { currency } = terms;
  const amount = z.string().superRefine((text, check) => {
    const outcome = orRefusal(() => parseAmount(text, currencyOf(currency).decimals));
    if (outcome instanceof SyceeError)
      check.addIssue({ code: 'custom', message: errorText(outcome) });
  });
  const businessDays = z
    .string()
    .normalize('NFKC')
    .transform(Number)
    .pipe(cashOutTermsSchema.shape.businessDays);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ fee: amount, minimum: amount, businessDays })),
    defaultValues: { ...terms, businessDays: String(terms.businessDays) },
  });
  const saving = useAction(setCashOutTerms, [listCashOutTerms, getCashOutTerms]);
  const save = handleSubmit((typed) =>
    saving.mutate({ body: { currency, ...typed } }, { onSuccess: onClose }),
  );

  return (
    <Sheet
      title={t('terms')}
      onClose={onClose}
      footer={<Button label={t('save')} needsConnection busy={saving.isPending} onPress={save} />}
    >
      <FormField
        control={control}
        name="fee"
        label={t('fee')}
        inputMode="decimal"
        trailing={currency}
      />
      <FormField
        control={control}
        name="minimum"
        label={t('minimum')}
        inputMode="decimal"
        trailing={currency}
      />
      <ErrorNotice error={saving.error} />
      <FormField
        control={control}
        name="businessDays"
        label={t('businessDays')}
        invalid={t('businessDaysInvalid')}
        inputMode="numeric"
      />
    </Sheet>
  );
}
