import { sha256 } from '@noble/hashes/sha2.js';
import { createBase58check, hex } from '@scure/base';

export const base58check = createBase58check(sha256);
export const TRON_PREFIX = 0x41;

/** TRON's own form is 21 bytes: its prefix, then the account as the EVM has it. */
export const tronToBytes = (address: string): Uint8Array => base58check.decode(address);
export const tronFromBytes = (bytes: Uint8Array): string => base58check.encode(bytes);

export const tronToEvm = (address: string) => `0x${hex.encode(tronToBytes(address).subarray(1))}`;

/** Takes any hex that ends in the account's 20 bytes, such as an ABI word. */
export const tronFromEvm = (digits: string) =>
  tronFromBytes(Uint8Array.of(TRON_PREFIX, ...hex.decode(digits.slice(-40).toLowerCase())));
