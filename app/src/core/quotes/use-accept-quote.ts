import { useIsFocused } from '@react-navigation/native';
import { hasCode, SyceeError } from '@sycee/domain/errors';
import { SECOND } from '@sycee/domain/time';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { persistedStore } from '@/stores/persisted-store';
import { useOnline } from '../api/hooks';
import { perApp } from '../services';
import { useServices } from '../services-context';

type QuoteKind = 'convert' | 'swap';

/** The id of each quote that was sent and whose reply has not been seen. */
const getSentQuotes = perApp(({ device }) =>
  persistedStore<Record<QuoteKind, string | null>>(device, 'sent-quotes', {
    convert: null,
    swap: null,
  }),
);

const isRefusal = (error: unknown) => error instanceof SyceeError && error.status < 500;

type SendQuote<Reply> = (quoteId: string) => Promise<Reply>;

interface AcceptOptions<Reply> {
  kind: QuoteKind;
  callEndpoint: SendQuote<Reply>;
  onAccepted(reply: Reply): void;
}

/**
 * Stores a quote id until the server has replied. After a lost reply or a crash the same id is
 * sent again, since accepting a new quote could execute twice.
 */
export function useAcceptQuote<Reply>({ kind, callEndpoint, onAccepted }: AcceptOptions<Reply>) {
  const store = getSentQuotes(useServices());
  const sentQuoteId = useStore(store, (state) => state[kind]);
  const [focused, online] = [useIsFocused(), useOnline()];

  async function sendQuote(quoteId: string): Promise<Reply> {
    await store.loaded;
    await store.setState({ [kind]: quoteId });
    try {
      const reply = await callEndpoint(quoteId);
      store.setState({ [kind]: null });
      return reply;
    } catch (error) {
      if (isRefusal(error)) store.setState({ [kind]: null });
      throw error;
    }
  }

  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (flow: (send: SendQuote<Reply>) => Promise<Reply | undefined>) => flow(sendQuote),
    onSuccess: (reply) => reply && onAccepted(reply),
  });
  const resendQuote = useEffectEvent((quoteId: string) => mutate((send) => send(quoteId)));
  useEffect(() => {
    if (!sentQuoteId || isPending || !online || !focused) return;
    const timer = setTimeout(() => resendQuote(sentQuoteId), SECOND);
    return () => clearTimeout(timer);
  }, [sentQuoteId, isPending, online, focused]);

  return {
    busy: isPending || sentQuoteId !== null,
    unsettled: sentQuoteId !== null,
    refusal: isRefusal(error) && !hasCode(error, 'quote_unknown') ? error : null,
    dismiss: () => void (error && reset()),
    /** `flow` asks for the PIN and calls `send`. It resolves to undefined if the user backs out. */
    runFlow: mutate,
  };
}
