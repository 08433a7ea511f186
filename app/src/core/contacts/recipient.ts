import { parsePaymentRequest } from '@sycee/domain/addresses/payment-request';
import { groupPublicId, parsePublicId, publicIdOfLink } from '@sycee/domain/public-id';
import { toHalfWidth } from '@sycee/domain/text';
import { groupAddress, shortAddress } from '../format/addresses';

/** Whether the text is meant as a Sycee ID, right or wrong. No address is all digits. */
export const looksLikePublicId = (text: string) => /^\s*(id:?)?[\d\s-]+$/i.test(toHalfWidth(text));

/** The canonical Sycee ID or address, of any chain, in what was typed or scanned. */
export function parseRecipient(text: string): string {
  const typed = publicIdOfLink(text.trim()) ?? text;
  return looksLikePublicId(typed) ? parsePublicId(typed) : parsePaymentRequest(typed).to;
}

export const shortRecipient = (recipient: string) =>
  looksLikePublicId(recipient) ? groupPublicId(recipient) : shortAddress(recipient);
export const fullRecipient = (recipient: string) =>
  looksLikePublicId(recipient) ? groupPublicId(recipient) : groupAddress(recipient);
