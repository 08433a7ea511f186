import { acceptSwap } from '@sycee/domain/api/swaps';
import { useAcceptQuote } from '../quotes/use-accept-quote';
import { useServices } from '../services-context';

export function useAcceptSwap(onAccepted: (reply: { id: string }) => void) {
  const { api } = useServices();
  return useAcceptQuote({
    kind: 'swap',
    callEndpoint: (quoteId) => api.call(acceptSwap, { body: { quoteId } }),
    onAccepted,
  });
}
