import { getMyKyc } from '@sycee/domain/api/kyc';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { CoinLogo } from '@/components/CoinLogo';
import { Segmented } from '@/components/choices';
import { FormField, SelectField } from '@/components/fields';
import { ErrorNotice, Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useApi, useMe } from '@/core/api/hooks';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import type { ScreenProps } from '@/navigation/routes';
import { CashCurrencySheet } from '../CashOut/components/CashCurrencySheet';
import { CodeStep } from '../SignIn/components/CodeStep';
import { useNewBankAccount } from './hooks/use-new-bank-account';

const FIELDS = { iban: ['iban', 'bic'], local: ['accountNumber', 'bankCode'] } as const;

export function AddBankAccountScreen({ params }: ScreenProps<'AddBankAccount'>) {
  const t = useWords(cashOutWords);
  const email = useMe()?.email ?? '';
  const holder = useApi(getMyKyc).data?.submission?.legalName;
  const { currency, control, mailing, awaitingCode, edit, askForCode, add } = useNewBankAccount(
    params.currency,
  );
  const kind = useController({ control, name: 'kind' }).field;
  const [pickingCurrency, setPickingCurrency] = useState(false);

  if (awaitingCode) {
    return (
      <CodeStep
        email={email}
        onCode={(code) => add(awaitingCode, code)}
        onResend={() => mailing.mutateAsync({})}
        onBack={edit}
      />
    );
  }
  return (
    <Screen
      title={t('addAccount')}
      footer={
        <Button
          label={t('continue')}
          needsConnection
          busy={mailing.isPending}
          onPress={askForCode}
        />
      }
    >
      <ErrorNotice error={mailing.error} />
      {holder ? <Notice>{t('holderHint', { name: holder })}</Notice> : null}
      <SelectField
        label={t('currency')}
        leading={<CoinLogo asset={currency.code} symbol={currency.code} size={28} />}
        value={currency.code}
        onPress={() => setPickingCurrency(true)}
      />
      <Segmented
        options={[
          { value: 'iban', label: t('iban') },
          { value: 'local', label: t('accountNumber') },
        ]}
        value={kind.value}
        onChange={kind.onChange}
      />
      {FIELDS[kind.value].map((name) => (
        <FormField
          key={name}
          control={control}
          name={name}
          label={t(name)}
          hint={name === 'bankCode' ? t('bankCodeHint') : undefined}
          invalid={t(`${name}Invalid`)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      ))}
      {pickingCurrency && (
        <CashCurrencySheet currency={currency} onClose={() => setPickingCurrency(false)} />
      )}
    </Screen>
  );
}
