import { useIsFocused } from '@react-navigation/native';
import { type ConversionQuote, type QuoteRequest, quoteConversion } from '@sycee/domain/api/convert';
import { hasCode } from '@sycee/domain/errors';
import { SECOND } from '@sycee/domain/time';
import { useEffect, useState } from 'react';
import { useApi, useOnline, useServerNow } from '@/core/api/hooks';
import { useDebounced } from '@/core/use-debounced';

const PASSING = ['price_unavailable', 'rate_limited', 'server_error', 'no_connection'];
const RETRY_MS = 5 * SECOND;
/** New figures cannot be accepted at once, or a tap meant for the old ones would land on them. */
const READING_MS = SECOND;

/** The quote before this one, where both answer the same request and their figures differ. */
function useReplaced(key: string, quote: ConversionQuote | undefined) {
  const [seen, setSeen] = useState<{ key: string; last?: ConversionQuote; before?: ConversionQuote }>({ key });
  if (key !== seen.key) setSeen({ key });
  else if (quote && quote !== seen.last) setSeen({ key, last: quote, before: seen.last });
  const { before } = seen;
  const differs = before && quote && (before.pay !== quote.pay || before.receive !== quote.receive);
  return differs ? before : undefined;
}

/** A quote for exactly this request, renewed as it runs out, but never while it is `held`. */
export function useLockedQuote(request: QuoteRequest | undefined, held: boolean) {
  const now = useServerNow(SECOND / 2);
  const key = JSON.stringify(request ?? null);
  const typingPaused = useDebounced(key) === key;
  const [focused, online] = [useIsFocused(), useOnline()];
  const live = Boolean(request) && focused && online && !held;
  const { data: quote, error, refetch, isFetching } = useApi(quoteConversion, request && { body: request }, {
    enabled: live && typingPaused,
    gcTime: 0,
    staleTime: Number.POSITIVE_INFINITY,
    refetchInterval: ({ state }) => (hasCode(state.error, ...PASSING) ? RETRY_MS : false),
  });
  const replaced = useReplaced(key, quote);
  const msLeft = quote ? Math.max(0, Date.parse(quote.expiresAt) - now) : 0;
  const refusal = hasCode(error, 'no_connection') ? null : error;
  const due = live && quote && msLeft === 0 && !refusal && !isFetching;
  useEffect(() => {
    if (due) refetch({ cancelRefetch: false });
  }, [due, refetch]);

  const unread = quote && replaced && quote.validForMs - msLeft < READING_MS;
  return {
    quote,
    replaced,
    msLeft,
    error: refusal,
    loading: live && !refusal && msLeft === 0,
    acceptable: msLeft > 0 && !unread && !isFetching && !error && !quote?.obstacle,
    renew: () => void (request && refetch({ cancelRefetch: false })),
  };
}
