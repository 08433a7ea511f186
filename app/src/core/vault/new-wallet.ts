import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { accountIdOf } from '@sycee/domain/keys/account-keys';
import { keyTree, type Slot } from '@sycee/domain/keys/derive';
import { identityRootOf, subkey } from '@sycee/domain/keys/identity';
import { type KeySource, keySourceOf, type Secret } from '@sycee/domain/keys/secret';
import type { DeviceCrypto } from '@/device/crypto';
import type { CandidateAccount, StoredAccount, StoredWallet } from './format';
import { seal } from './sealing';

export interface NewAccount {
  name: string;
  slot: Slot;
}

export interface NewWallet {
  secret: Secret;
  imported: boolean;
  accounts: NewAccount[];
  /** A phrase's other accounts to search for Bitcoin and Litecoin. */
  candidateSlots?: Slot[];
}

export const secretLabel = (walletId: string) => `secret/1:${walletId}`;
export const identityLabel = (walletId: string) => `identity/1:${walletId}`;

export function deriveAccounts(source: KeySource, accounts: NewAccount[]): StoredAccount[] {
  const tree = keyTree(source);
  return accounts.map(({ name, slot }) => {
    const keys = tree.accountKeys(slot);
    return { id: accountIdOf(keys), name, slot, keys };
  });
}

/** Account keys are hardened, so they are derived while the seed is at hand and then stored. */
export function deriveCandidates(source: KeySource, slots: Slot[]): CandidateAccount[] {
  if (source.kind !== 'phrase') return [];
  const tree = keyTree(source);
  return slots.map((slot) => ({ slot, coins: tree.accountKeys(slot).coins }));
}

export async function sealWallet(
  crypto: DeviceCrypto,
  vaultKey: Uint8Array,
  { secret, imported, accounts, candidateSlots = [] }: NewWallet,
): Promise<{ wallet: StoredWallet; source: KeySource }> {
  const source = await keySourceOf(secret, crypto.pbkdf2Sha512);
  // The same secret gets the same id, so a second import finds the first.
  const id = bytesToHex(subkey(source.bytes, 'wallet-id/1').slice(0, 16));
  const wallet = {
    id,
    kind: secret.kind,
    hasPassphrase: secret.kind === 'phrase' && secret.passphrase !== '',
    imported,
    sealedSecret: seal(crypto, vaultKey, secretLabel(id), utf8ToBytes(JSON.stringify(secret))),
    sealedIdentityRoot: seal(crypto, vaultKey, identityLabel(id), identityRootOf(source)),
    accounts: deriveAccounts(source, accounts),
    candidates: deriveCandidates(source, candidateSlots),
  };
  return { wallet, source };
}
