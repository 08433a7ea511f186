import { getCashReserves } from '@sycee/domain/api/convert';
import { getCurrencies, getMarkets, getQuotes } from '@sycee/domain/api/prices';
import { getRates, type RateEntry, setRates } from '@sycee/domain/api/rates';
import { hasCode } from '@sycee/domain/errors';
import { isCurrency } from '@sycee/domain/money/currency';
import { useState } from 'react';
import { useSay } from '@/components/Toasts';
import { useAction, useApi } from '@/core/api/hooks';
import { useLivePrices } from '@/core/prices/use-quotes';
import { rateWords } from '@/locales/rates';
import { useErrorText, useWords } from '@/locales/use-words';

export const PRICED = [getRates, getQuotes, getMarkets, getCurrencies, getCashReserves];

export function useRates() {
  const { data, error, refetch } = useApi(getRates, undefined, { ...useLivePrices(), keep: false });
  return { data, error, refetch };
}

/** Sets rates. When the server finds one far from the last, `question` holds what to ask. */
export function useSetRates(ids: string[], onDone: () => void) {
  const t = useWords(rateWords);
  const say = useSay();
  const errorText = useErrorText();
  // A coin moves more in a day than the fee covers.
  const [hours, setHours] = useState(ids.every(isCurrency) ? 24 : 1);
  const action = useAction(setRates, PRICED);
  const confirming = useAction(setRates, PRICED);
  const far = hasCode(action.error, 'rate_needs_confirming');

  function finish(): void {
    say(t('saved'));
    onDone();
  }

  return {
    hours,
    setHours,
    submit: (rates: RateEntry[]) =>
      action.mutate({ body: { rates, hours } }, { onSuccess: finish }),
    busy: action.isPending,
    error: far ? null : action.error,
    question: far && {
      title: t('farTitle'),
      text: errorText(action.error) ?? '',
      confirmLabel: t('setAnyway'),
      onConfirm: () =>
        confirming
          .mutateAsync({
            body: { rates: action.variables?.body.rates ?? [], hours, confirmed: true },
          })
          .then(finish),
      onClose: action.reset,
    },
  };
}
