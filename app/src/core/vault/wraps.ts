import { base64 } from '@scure/base';
import { subkey } from '@sycee/domain/keys/identity';
import type { KeySource } from '@sycee/domain/keys/secret';
import type { DeviceCrypto } from '@/device/crypto';
import type { VaultRecord } from './format';
import { seal, unseal } from './sealing';

const LABEL = 'vault-key/1';
const recoveryKey = (source: KeySource) => subkey(source.bytes, 'recovery/1');

/** The three ways to the vault key. Each `open…` gives null for a wrong secret. */
export const wraps = (crypto: DeviceCrypto) => ({
  async withPin(vaultKey: Uint8Array, pin: string) {
    const salt = crypto.randomBytes(16);
    const pinWrap = seal(crypto, await crypto.hashPin(pin, salt), LABEL, vaultKey);
    return { pinSalt: base64.encode(salt), pinWrap };
  },
  openWithPin: async ({ pinSalt, pinWrap }: VaultRecord, pin: string) =>
    unseal(crypto, await crypto.hashPin(pin, base64.decode(pinSalt)), LABEL, pinWrap),

  withGuardedSecret: (vaultKey: Uint8Array, secret: string) => ({
    biometricWrap: seal(crypto, base64.decode(secret), LABEL, vaultKey),
  }),
  openWithGuardedSecret: ({ biometricWrap }: VaultRecord, secret: string) =>
    biometricWrap === null ? null : unseal(crypto, base64.decode(secret), LABEL, biometricWrap),

  withWallet: (vaultKey: Uint8Array, source: KeySource) => ({
    recoveryWrap: seal(crypto, recoveryKey(source), LABEL, vaultKey),
  }),
  openWithWallet: ({ recoveryWrap }: VaultRecord, source: KeySource) =>
    unseal(crypto, recoveryKey(source), LABEL, recoveryWrap),
});
