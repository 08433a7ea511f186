import {
  MAX_PAYMENT_DETAILS_LENGTH,
  type PaymentMethod,
  paymentMethodSchema,
} from '@sycee/domain/api/otc';
import { otcError } from '@sycee/domain/otc/errors';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/chat/marks';
import { FormField, SelectField } from '@/components/fields';
import { Sheet } from '@/components/sheet/Sheet';
import { otcWords } from '@/locales/otc';
import { useErrorText, useWords } from '@/locales/use-words';
import type { AdvertForm } from '../hooks/use-advert-form';

export function PaymentFields({ form: { control, errors, side } }: { form: AdvertForm }) {
  const t = useWords(otcWords);
  const getErrorText = useErrorText();
  const { fields: payments, append, remove } = useFieldArray({ control, name: 'payments' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  const chosenMethods = payments.map(({ method }) => method);

  function toggleMethod(method: PaymentMethod): void {
    const index = chosenMethods.indexOf(method);
    if (index === -1) append({ method, details: '' }, { shouldFocus: false });
    else remove(index);
  }

  return (
    <>
      <SelectField
        label={t('paymentMethods')}
        value={chosenMethods.map((method) => t(method)).join(', ')}
        placeholder={t('choose')}
        error={errors.payments && payments.length === 0 && t('choosePayments')}
        onPress={() => setIsPickerOpen(true)}
      />
      {side === 'sell' &&
        payments.map(({ id, method }, index) => (
          <FormField
            key={id}
            control={control}
            name={`payments.${index}.details`}
            label={t('methodDetails', { method: t(method) })}
            hint={index === 0 ? t('paymentDetailsHint') : undefined}
            invalid={getErrorText(otcError('otc_payment_details_required'))}
            multiline
            autoCorrect={false}
            maxLength={MAX_PAYMENT_DETAILS_LENGTH}
          />
        ))}
      {isPickerOpen && (
        <Sheet
          title={t('paymentMethods')}
          onClose={closePicker}
          footer={<Button label={t('done')} onPress={closePicker} />}
        >
          {paymentMethodSchema.options.map((method) => (
            <CheckRow
              key={method}
              title={t(method)}
              checked={chosenMethods.includes(method)}
              onPress={() => toggleMethod(method)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
