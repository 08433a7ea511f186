import { useIsFocused } from '@react-navigation/native';
import type { ConversionQuote } from '@sycee/domain/api/convert';
import { hasCode } from '@sycee/domain/errors';
import { SECOND } from '@sycee/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { usePinPrompt } from '@/components/pin/PinPrompt';
import { useOnline } from '@/core/api/hooks';
import { convertStoreOf } from '@/core/convert/convert-store';
import { amountOf } from '@/core/convert/describe-deal';
import { isAnswer, sendQuote } from '@/core/convert/send-quote';
import { useServices } from '@/core/services-context';
import { convertWords } from '@/locales/convert';
import { useWords } from '@/locales/use-words';

/** The PIN, the conversion, and finding out what became of one whose answer was lost. */
export function useAcceptQuote(onConverted: (transactionId: string) => void) {
  const services = useServices();
  const t = useWords(convertWords);
  const [focused, online] = [useIsFocused(), useOnline()];
  const { confirm } = usePinPrompt();
  const sentQuoteId = useStore(convertStoreOf(services), (state) => state.sentQuoteId);

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (send: () => Promise<{ transactionId: string } | undefined>) => send(),
    onSuccess: (answer) => answer && onConverted(answer.transactionId),
  });
  useEffect(() => {
    if (!sentQuoteId || isPending || !online || !focused) return;
    const timer = setTimeout(() => mutate(() => sendQuote(services, sentQuoteId)), SECOND);
    return () => clearTimeout(timer);
  }, [sentQuoteId, isPending, online, focused, mutate, services]);

  return {
    busy: isPending || sentQuoteId !== null,
    unsettled: sentQuoteId !== null,
    refusal: isAnswer(error) && !hasCode(error, 'quote_unknown') ? error : null,
    dismiss: () => void (error && reset()),
    accept(quote: ConversionQuote) {
      const amounts = { pay: amountOf(quote, 'pay'), receive: amountOf(quote, 'receive') };
      mutate(() => confirm(t('pinSummary', amounts), () => sendQuote(services, quote.quoteId)));
    },
  };
}
