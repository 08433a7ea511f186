import {
  type BankAccount,
  getCashOutTerms,
  listBankAccounts,
  listCashOuts,
  requestCashOut,
} from '@sycee/domain/api/cashout';
import { getBalances, ledgerError } from '@sycee/domain/api/ledger';
import { maskedNumber } from '@sycee/domain/cashout/bank-details';
import { priceCashOut } from '@sycee/domain/cashout/price-cash-out';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { currencyOf } from '@sycee/domain/money/currency';
import { withMinorUnits } from '@sycee/domain/money/minor-units';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { useState } from 'react';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { refresh, useApi, useMe } from '@/core/api/hooks';
import { formatFiat } from '@/core/format/numbers';
import { useServices } from '@/core/services-context';
import { useTask } from '@/core/use-task';
import { cashOutWords } from '@/locales/cashout';
import { useWords } from '@/locales/use-words';
import { useNavigator } from '@/navigation/use-navigator';
import { useCashCurrency } from './use-cash-currency';

export interface CashOutPlan {
  account: BankAccount;
  amount: string;
  fee: string;
  payout: string;
  businessDays: number;
}

export type CashOutForm = ReturnType<typeof useCashOut>;

export function useCashOut(wantedCurrency?: string) {
  const t = useWords(cashOutWords);
  const { api, queryClient } = useServices();
  const { replace } = useNavigator();
  const { confirm } = usePinPrompt();
  const kycStatus = useMe()?.kycStatus;
  const currency = useCashCurrency(wantedCurrency);
  const terms = useApi(getCashOutTerms, { query: { currency: currency.code } }, { keep: true });
  const saved = useApi(listBankAccounts, undefined, { enabled: kycStatus === 'approved' });
  const [amount, setAmount] = useState('');
  const [accountId, pickAccount] = useState<string>();
  const [reviewing, setReviewing] = useState<CashOutPlan>();
  const sending = useTask();

  const { decimals } = currencyOf(currency.code);
  const text = (units: bigint) => toDecimal(units, decimals);
  const balance = parseAmount(currency.balanceOf(currency.code), decimals);
  const accounts = saved.data?.filter((each) => each.currency === currency.code);
  const account = accounts?.find(({ id }) => id === accountId) ?? accounts?.[0];
  const outcome = orRefusal(() => {
    if (!amount.trim() || !terms.data) return undefined;
    const units = priceCashOut(amount, terms.data);
    if (units.amount > balance) throw ledgerError('insufficient_funds');
    const { businessDays } = terms.data;
    return {
      amount: text(units.amount),
      fee: text(units.fee),
      payout: text(units.payout),
      businessDays,
    };
  });
  const price = outcome instanceof SyceeError ? undefined : outcome;

  async function send(plan: CashOutPlan): Promise<void> {
    const summary = t('pinSummary', {
      amount: formatFiat(plan.amount, plan.account.currency),
      to: maskedNumber(plan.account.details),
    });
    const body = { bankAccountId: plan.account.id, amount: plan.amount, maxFee: plan.fee };
    try {
      const made = await confirm(summary, () => api.call(requestCashOut, { body }));
      if (made) replace('CashOutDetail', { id: made.id });
    } catch (error) {
      setReviewing(undefined);
      throw error;
    } finally {
      refresh(queryClient, [getBalances, listCashOuts, getCashOutTerms, listBankAccounts]);
    }
  }

  return {
    kycStatus,
    currency,
    hasCash: balance > 0n,
    terms,
    accounts,
    account,
    pickAccount,
    amount,
    setAmount,
    takeShare: (percent: number) =>
      setAmount(withMinorUnits(text((balance * BigInt(percent)) / 100n), currency.code)),
    amountError: outcome instanceof SyceeError ? outcome : undefined,
    payout: price?.payout,
    plan: price && account && { ...price, account },
    reviewing,
    setReviewing,
    send: (plan: CashOutPlan) => sending.run(() => send(plan)),
    error: sending.error ?? saved.error,
  };
}
