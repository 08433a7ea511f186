import { zodResolver } from '@hookform/resolvers/zod';
import {
  addBankAccount,
  type BankDetails,
  bankDetailsSchema,
  listBankAccounts,
  requestBankAccountCode,
} from '@sycee/domain/api/cashout';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSay } from '@/components/Toasts';
import { useAction } from '@/core/api/hooks';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { useCashCurrency } from '../../CashOut/hooks/use-cash-currency';

const IBAN_CURRENCIES = ['EUR', 'GBP', 'CHF', 'SEK', 'NOK', 'DKK', 'PLN', 'CZK', 'TRY', 'AED'];

export function useNewBankAccount(wantedCurrency?: string) {
  const t = useWords(cashOutWords);
  const say = useSay();
  const { back } = useNavigator();
  const currency = useCashCurrency(wantedCurrency);
  const form = useForm({
    resolver: zodResolver(bankDetailsSchema),
    defaultValues: { kind: IBAN_CURRENCIES.includes(currency.code) ? 'iban' : 'local' },
  });
  const mailing = useAction(requestBankAccountCode);
  const adding = useAction(addBankAccount, [listBankAccounts]);
  const [awaitingCode, setAwaitingCode] = useState<BankDetails>();

  return {
    currency,
    control: form.control,
    mailing,
    awaitingCode,
    edit: () => setAwaitingCode(undefined),
    askForCode: form.handleSubmit((details) =>
      mailing.mutate({}, { onSuccess: () => setAwaitingCode(details) }),
    ),
    async add(details: BankDetails, code: string) {
      await adding.mutateAsync({ body: { currency: currency.code, details, code } });
      say(t('accountAdded'));
      back();
    },
  };
}
