import { convert } from '@sycee/domain/api/convert';
import { SyceeError } from '@sycee/domain/errors';
import type { Services } from '../services';
import { convertStoreOf } from './convert-store';

export const isAnswer = (error: unknown) => error instanceof SyceeError && error.status < 500;

/**
 * The quote is remembered until the server has answered. After a lost reply or a crash the same
 * one is sent again, since converting a new one could convert twice.
 */
export async function sendQuote(services: Services, quoteId: string) {
  const store = convertStoreOf(services);
  await store.loaded;
  await store.setState({ sentQuoteId: quoteId });
  try {
    const answer = await services.api.call(convert, { body: { quoteId } });
    store.setState({ sentQuoteId: null });
    return answer;
  } catch (error) {
    if (isAnswer(error)) store.setState({ sentQuoteId: null });
    throw error;
  }
}
