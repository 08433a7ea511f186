import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** BIP-84, 49, 44 and 86. */
export const scriptTypeSchema = z.enum(['wpkh', 'sh-wpkh', 'pkh', 'tr']);
export type ScriptType = z.infer<typeof scriptTypeSchema>;

export const coinKeySchema = z.object({
  chain: z.string().max(40),
  script: scriptTypeSchema,
  /** The account's extended public key, always as `xpub…`; for an imported key, its public key in hex. */
  key: z.string().max(140),
});
export type CoinKey = z.infer<typeof coinKeySchema>;

/** The public side of one self-custody account: enough to watch it, not to spend. */
export const accountKeysSchema = z.object({
  evm: z.string().max(42),
  tron: z.string().max(34),
  coins: z.array(coinKeySchema).max(16),
});
export type AccountKeys = z.infer<typeof accountKeysSchema>;

/** The same on every phone, so that a restored account finds its history. */
export const accountIdOf = ({ evm, tron }: Pick<AccountKeys, 'evm' | 'tron'>) =>
  bytesToHex(sha256(utf8ToBytes(evm + tron)).slice(0, 16));

/** Which of an account's keys is wanted. An imported key answers every path with itself. */
export type KeyPath =
  | { family: 'evm' | 'tron' }
  | { family: 'utxo'; chain: string; script: ScriptType; change: boolean; index: number };

/** Lent by the vault for one signing. */
export type PrivateKeyAt = (path: KeyPath) => Uint8Array;
