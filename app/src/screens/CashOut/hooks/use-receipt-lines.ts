import type { CashOut } from '@sycee/domain/api/cashout';
import { cashOutWords } from '@/locales/cashout';
import { useDates, useWords } from '@/locales/use-words';
import { isRefunded } from '../progress';
import { useFeeText } from './use-fee-text';

export function useReceiptLines() {
  const t = useWords(cashOutWords);
  const dates = useDates();
  const feeText = useFeeText();
  return (cashOut: CashOut) =>
    [
      { label: t('to'), value: cashOut.to },
      { label: t('fee'), value: isRefunded(cashOut.status) ? '' : feeText(cashOut) },
      { label: t('reference'), value: cashOut.reference },
      { label: t('bankReference'), value: cashOut.bankReference ?? '' },
      { label: t('date'), value: dates.date(cashOut.createdAt) },
    ].filter(({ value }) => value);
}
