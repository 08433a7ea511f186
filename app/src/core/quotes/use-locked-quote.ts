import { useIsFocused } from '@react-navigation/native';
import { hasCode, type Refusal, SyceeError } from '@sycee/domain/errors';
import { SECOND } from '@sycee/domain/time';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnline, useServerNow } from '../api/hooks';
import { useDebounced } from '../use-debounced';

const TRANSIENT_CODES = [
  'price_unavailable',
  'chain_unreachable',
  'rate_limited',
  'server_error',
  'no_connection',
];
const RETRY_MS = 5 * SECOND;
/** New figures cannot be accepted at once, or a tap meant for the old ones would land on them. */
const ACCEPT_DELAY_MS = SECOND;

interface ExpiringQuote {
  expiresAt: string;
  validForMs: number;
  obstacle: Refusal | null;
}

interface QuoteOptions<Request, Quote> {
  /** The endpoint's path, by which socket events invalidate the quote. */
  path: string;
  request: Request | undefined;
  /** Stops renewal, as behind the PIN sheet. */
  isHeld: boolean;
  fetchQuote(request: Request): Promise<Quote>;
  haveSameAmounts(first: Quote, second: Quote): boolean;
}

/** The quote before `quote` that answered the same `key`. */
function usePreviousQuote<Quote>(key: string, quote: Quote | undefined) {
  const [seen, setSeen] = useState<{ key: string; last?: Quote; previous?: Quote }>({ key });
  if (key !== seen.key) setSeen({ key });
  else if (quote && quote !== seen.last) setSeen({ key, last: quote, previous: seen.last });
  return seen.previous;
}

/** A quote for exactly `request`, renewed as it expires. */
export function useLockedQuote<Request extends object, Quote extends ExpiringQuote>(
  options: QuoteOptions<Request, Quote>,
) {
  const { path, request, isHeld, fetchQuote, haveSameAmounts } = options;
  const now = useServerNow(SECOND / 2);
  const key = JSON.stringify(request ?? null);
  const typingPaused = useDebounced(key) === key;
  const [focused, online] = [useIsFocused(), useOnline()];
  const live = Boolean(request) && focused && online && !isHeld;
  const {
    data: quote,
    error,
    refetch,
    isFetching,
  } = useQuery<Quote>({
    queryKey: [path, key],
    queryFn: request ? () => fetchQuote(request) : skipToken,
    enabled: live && typingPaused,
    gcTime: 0,
    staleTime: Number.POSITIVE_INFINITY,
    refetchInterval: ({ state }) => (hasCode(state.error, ...TRANSIENT_CODES) ? RETRY_MS : false),
  });
  const previous = usePreviousQuote(key, quote);
  const replaced = previous && quote && !haveSameAmounts(previous, quote) ? previous : undefined;
  const msLeft = quote ? Math.max(0, Date.parse(quote.expiresAt) - now) : 0;
  const refusal = hasCode(error, 'no_connection') ? null : error;
  const due = live && quote && msLeft === 0 && !refusal && !isFetching;
  useEffect(() => {
    if (due) refetch({ cancelRefetch: false });
  }, [due, refetch]);

  const unread = quote && replaced && quote.validForMs - msLeft < ACCEPT_DELAY_MS;
  return {
    quote,
    replaced,
    msLeft,
    error: refusal,
    obstacle: quote?.obstacle && new SyceeError(quote.obstacle, 409),
    loading: live && !refusal && msLeft === 0,
    acceptable: msLeft > 0 && !unread && !isFetching && !error && !quote?.obstacle,
    renew: () => void (request && refetch({ cancelRefetch: false })),
  };
}
