import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { entropyToMnemonic } from '@scure/bip39';
import { wordlist } from '@scure/bip39/wordlists/english.js';

export const TEST_PIN = '246810';

/** Every test user's wallet follows from their email address. Never fund one on a real chain. */
export const phraseOf = (email: string) =>
  entropyToMnemonic(sha256(utf8ToBytes(email)).slice(0, 16), wordlist);

export const testLogins = {
  holder: { email: 'holder@sycee.test', displayName: 'Holder' },
  trader: { email: 'trader@sycee.test', displayName: 'Jade Desk' },
  merchant: { email: 'merchant@sycee.test', displayName: 'Corner Coffee' },
  operator: { email: 'operator@sycee.test', displayName: 'Operator' },
};
export type LoginName = keyof typeof testLogins;
