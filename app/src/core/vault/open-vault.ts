import { base64, utf8 } from '@scure/base';
import type { PrivateKeyAt } from '@sycee/domain/keys/account-keys';
import { keyTree, type Slot } from '@sycee/domain/keys/derive';
import { subkey } from '@sycee/domain/keys/identity';
import { keySourceOf, type Secret, secretSchema } from '@sycee/domain/keys/secret';
import type { Device } from '@/device/device';
import type { BiometricPrompt } from '@/device/secrets';
import { vaultError } from './errors';
import {
  deriveAccounts,
  deriveCandidates,
  identityLabel,
  type NewAccount,
  type NewWallet,
  sealWallet,
  secretLabel,
} from './new-wallet';
import { unseal } from './sealing';
import type { VaultFile } from './vault-file';
import { findAccount, findWallet, withoutAccount, withWallet } from './wallet-changes';
import { wraps } from './wraps';

/** What stays in memory while the app is unlocked. None of it can spend. */
export interface SessionKeys {
  localKey: Uint8Array;
  /** By wallet id. */
  identityRoots: Map<string, Uint8Array>;
}

export type OpenVault = ReturnType<typeof openVault>;

/** Everything that needs the PIN. Whoever opens it closes it, which ends all that it lent. */
export function openVault(
  { crypto, biometrics }: Device,
  file: VaultFile,
  openedKey: Uint8Array,
  startSession: (keys: SessionKeys) => void,
) {
  const wrap = wraps(crypto);
  const toWipe = [openedKey];
  let closed = false;

  function vaultKey(): Uint8Array {
    if (closed) throw vaultError('vault_closed');
    return openedKey;
  }

  function read(label: string, sealed: string): Uint8Array {
    const data = unseal(crypto, vaultKey(), label, sealed);
    if (!data) throw vaultError('vault_unreadable');
    return data;
  }

  /** Refuses once closed, as anything sealed meanwhile was sealed under a wiped key. */
  const update: VaultFile['update'] = (change) =>
    file.update((before) => {
      vaultKey();
      return change(before);
    });

  function secretOf(walletId: string): Secret {
    const { sealedSecret } = findWallet(file.current(), walletId);
    return secretSchema.parse(JSON.parse(utf8.encode(read(secretLabel(walletId), sealedSecret))));
  }

  async function sourceOf(walletId: string) {
    const source = await keySourceOf(secretOf(walletId), crypto.pbkdf2Sha512);
    toWipe.push(source.bytes);
    return source;
  }

  function sessionKeys(wallets = file.current().wallets): SessionKeys {
    const roots = wallets.map(
      ({ id, sealedIdentityRoot }) => [id, read(identityLabel(id), sealedIdentityRoot)] as const,
    );
    return { localKey: subkey(vaultKey(), 'local/1'), identityRoots: new Map(roots) };
  }

  return {
    secretOf,

    unlockApp(): SessionKeys {
      const keys = sessionKeys();
      startSession(keys);
      return keys;
    },

    async privateKeys(accountId: string): Promise<PrivateKeyAt> {
      const { wallet, account } = findAccount(file.current().wallets, accountId);
      const keyAt = keyTree(await sourceOf(wallet.id)).privateKeys(account.slot);
      return (path) => {
        vaultKey();
        const key = keyAt(path).slice();
        toWipe.push(key);
        return key;
      };
    },

    async addWallet(added: NewWallet): Promise<void> {
      const { wallet } = await sealWallet(crypto, vaultKey(), added);
      // First, so that whoever hears of the new wallet can already prove its identity.
      if (file.state.getState().status === 'unlocked') {
        startSession(sessionKeys([...file.current().wallets, wallet]));
      }
      await update((before) => withWallet(before, wallet));
    },

    /** `candidateSlots`, if given, replace the wallet's candidates. */
    async addAccounts(
      walletId: string,
      added: NewAccount[],
      candidateSlots?: Slot[],
    ): Promise<void> {
      const source = await sourceOf(walletId);
      const changes = {
        accounts: deriveAccounts(source, added),
        ...(candidateSlots && { candidates: deriveCandidates(source, candidateSlots) }),
      };
      await update((before) => withWallet(before, { ...findWallet(before, walletId), ...changes }));
    },

    /** If the first wallet goes, the next one takes over resetting the PIN. */
    async removeAccount(accountId: string): Promise<void> {
      const [first] = withoutAccount(file.current(), accountId).wallets;
      const recovery = first && wrap.withWallet(vaultKey(), await sourceOf(first.id));
      await update((before) => ({ ...withoutAccount(before, accountId), ...recovery }));
    },

    async setPin(pin: string): Promise<void> {
      const wrapped = await wrap.withPin(vaultKey(), pin);
      await update(() => wrapped);
    },

    /** False when the user dismisses the phone's prompt. */
    async enableBiometrics(prompt: BiometricPrompt): Promise<boolean> {
      const secret = base64.encode(crypto.randomBytes(32));
      if (!(await biometrics.guard(secret, prompt))) return false;
      await update(() => wrap.withGuardedSecret(vaultKey(), secret));
      return true;
    },

    close(): void {
      closed = true;
      for (const bytes of toWipe) bytes.fill(0);
    },
  };
}
