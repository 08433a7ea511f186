import { keySourceOf, type Secret } from '@sycee/domain/keys/secret';
import { MINUTE } from '@sycee/domain/time';
import type { Device } from '@/device/device';
import type { BiometricPrompt } from '@/device/secrets';
import { vaultError } from './errors';
import type { VaultPreferences } from './format';
import { type NewWallet, sealWallet } from './new-wallet';
import { type OpenVault, openVault, type SessionKeys } from './open-vault';
import { phraseDraft } from './phrase-draft';
import { createPinAttempts } from './pin-attempts';
import { createVaultFile } from './vault-file';
import { withAccountName, withoutCandidates } from './wallet-changes';
import { wraps } from './wraps';

/** In the app's own storage, which unlike the keychain goes when the app is uninstalled. */
const INSTALL_MARK = 'installed';

export function createVault(device: Device) {
  const { crypto, storage, biometrics } = device;
  const file = createVaultFile(device);
  const { state } = file;
  const attempts = createPinAttempts(device);
  const draft = phraseDraft(device.keychain);
  const wrap = wraps(crypto);
  let sessionKeys: SessionKeys | undefined;

  function open(vaultKey: Uint8Array): OpenVault {
    return openVault(device, file, vaultKey, (keys) => {
      sessionKeys = keys;
      state.setState({ status: 'unlocked', reinstalled: false });
    });
  }

  async function admit(vaultKey: Uint8Array): Promise<OpenVault> {
    if (state.getState().reinstalled) await storage.set(INSTALL_MARK, '1');
    return open(vaultKey);
  }

  function lock(): void {
    if (state.getState().status !== 'unlocked') return;
    sessionKeys = undefined;
    state.setState({ status: 'locked' });
  }

  async function disableBiometrics(): Promise<void> {
    await file.update(() => ({ biometricWrap: null }));
    await biometrics.forget();
  }

  async function load(): Promise<void> {
    try {
      if (!(await file.load())) return state.setState({ status: 'empty' });
      const [mark] = await Promise.all([
        storage.get(INSTALL_MARK),
        attempts.load(),
        draft.remove(),
      ]);
      state.setState({ status: 'locked', reinstalled: mark === null });
    } catch {
      // Never 'empty': onboarding must not start over a vault that only failed to open.
      state.setState({ status: 'unreadable' });
    }
  }

  return {
    state,
    draft,
    load,
    lock,
    disableBiometrics,
    sessionKeys: () => sessionKeys,
    lockoutMs: attempts.lockoutMs,
    checkpointLockout: attempts.checkpoint,

    async create(pin: string, first: NewWallet): Promise<OpenVault> {
      const vaultKey = crypto.randomBytes(32);
      const { wallet, source } = await sealWallet(crypto, vaultKey, first);
      await storage.set(INSTALL_MARK, '1');
      await file.create({
        version: 1,
        ...(await wrap.withPin(vaultKey, pin)),
        ...wrap.withWallet(vaultKey, source),
        biometricWrap: null,
        wallets: [wallet],
        preferences: {
          activeAccountId: wallet.accounts[0]?.id ?? '',
          autoLockMs: MINUTE,
          welcomed: false,
        },
      });
      await Promise.all([attempts.clear(), draft.remove()]);
      return open(vaultKey);
    },

    async openWithPin(pin: string): Promise<OpenVault> {
      try {
        return await admit(await attempts.attempt(() => wrap.openWithPin(file.current(), pin)));
      } finally {
        if (attempts.lockoutMs() > 0) lock();
      }
    },

    /** Undefined when the user dismisses the phone's prompt. */
    async openWithBiometrics(prompt: BiometricPrompt): Promise<OpenVault | undefined> {
      if (attempts.lockoutMs() > 0) throw vaultError('pin_locked');
      const result = await biometrics.unlock(prompt);
      if (result.status === 'cancelled') return undefined;
      const vaultKey =
        result.status === 'unlocked' && wrap.openWithGuardedSecret(file.current(), result.secret);
      if (vaultKey) return attempts.clear().then(() => admit(vaultKey));
      await disableBiometrics();
      throw vaultError('biometrics_changed');
    },

    /** For a forgotten PIN. A phrase cannot be guessed, so this also ends a lockout. */
    async openWithFirstWallet(secret: Secret): Promise<OpenVault> {
      const source = await keySourceOf(secret, crypto.pbkdf2Sha512);
      const vaultKey = wrap.openWithWallet(file.current(), source);
      if (!vaultKey) throw vaultError('not_first_wallet');
      await attempts.clear();
      return admit(vaultKey);
    },

    setPreferences: (changes: Partial<VaultPreferences>) =>
      file.update(({ preferences }) => ({ preferences: { ...preferences, ...changes } })),

    renameAccount: (accountId: string, name: string) =>
      file.update((before) => withAccountName(before, accountId, name)),

    clearCandidates: (walletId: string) =>
      file.update((before) => withoutCandidates(before, walletId)),

    /** The count of wrong PINs outlives the vault, so a half-done erase buys no more guesses. */
    async erase(): Promise<void> {
      sessionKeys = undefined;
      await Promise.all([biometrics.forget(), draft.remove()]);
      await file.erase();
      await load();
    },
  };
}
