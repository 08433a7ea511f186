import { COIN_SEARCH_ACCOUNT_COUNT } from '@sycee/domain/api/wallets';
import type { Slot } from '@sycee/domain/keys/derive';

/** The next accounts to search for coins. Both path styles of an index share its coin keys. */
export function listCandidateSlots(addedSlots: Slot[], startIndex = 0): Slot[] {
  const slots: Slot[] = [];
  for (let index = startIndex; slots.length < COIN_SEARCH_ACCOUNT_COUNT; index++) {
    if (!addedSlots.some((slot) => slot.index === index)) slots.push({ style: 'standard', index });
  }
  return slots;
}
