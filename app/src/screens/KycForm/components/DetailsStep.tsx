import { idTypeSchema, MINIMUM_AGE } from '@sycee/domain/api/kyc';
import { subYears } from 'date-fns/subYears';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Chips } from '@/components/choices';
import { DateField, dayOf } from '@/components/DateField';
import { FieldFrame, FormField, SelectField } from '@/components/fields';
import { type StepProps, StepScreen } from '@/components/StepScreen';
import { PickerSheet } from '@/components/sheet/PickerSheet';
import { countryName, countryOptions } from '@/core/kyc/countries';
import { useServices } from '@/core/services-context';
import { kycWords } from '@/locales/kyc';
import { useLanguage, useWords } from '@/locales/use-words';
import type { KycForm } from '../hooks/use-kyc-form';

export function DetailsStep({ form, ...step }: StepProps & { form: KycForm }) {
  const t = useWords(kycWords);
  const language = useLanguage();
  const { api } = useServices();
  const { control, handleSubmit } = form.details;
  const country = useController({ control, name: 'country' });
  const dob = useController({ control, name: 'dob' });
  const idType = useController({ control, name: 'idType' });
  const [pickingCountry, setPickingCountry] = useState(false);

  return (
    <StepScreen
      {...step}
      title={t('detailsTitle')}
      lead={t('detailsLead')}
      footer={<Button label={t('continue')} onPress={handleSubmit(() => form.setStep(2))} />}
    >
      <FormField
        control={control}
        name="legalName"
        label={t('legalName')}
        invalid={t('legalNameInvalid')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        label={t('country')}
        placeholder={t('choose')}
        value={countryName(country.field.value, language)}
        error={country.fieldState.error && t('countryInvalid')}
        onPress={() => setPickingCountry(true)}
      />
      <DateField
        label={t('dob')}
        placeholder={t('choose')}
        value={dob.field.value}
        min="1900-01-01"
        max={dayOf(subYears(api.serverNow(), MINIMUM_AGE))}
        error={dob.fieldState.error && t('dobInvalid', { age: MINIMUM_AGE })}
        onChange={dob.field.onChange}
      />
      <FieldFrame label={t('idType')}>
        <Chips
          options={idTypeSchema.options.map((value) => ({ value, label: t(value) }))}
          value={idType.field.value}
          onChange={idType.field.onChange}
        />
      </FieldFrame>
      <FormField
        control={control}
        name="idNumber"
        label={t('idNumber')}
        invalid={t('idNumberInvalid')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {pickingCountry && (
        <PickerSheet
          title={t('country')}
          options={countryOptions(language)}
          selected={country.field.value}
          onPick={country.field.onChange}
          onClose={() => setPickingCountry(false)}
        />
      )}
    </StepScreen>
  );
}
