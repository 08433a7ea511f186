import { createStore } from 'zustand/vanilla';
import type { Device } from '@/device/device';
import { vaultError } from './errors';
import { type VaultRecord, vaultRecordSchema } from './format';
import { createTurns } from './in-turn';
import { keychainItem } from './keychain-item';

export type Wallet = ReturnType<typeof publicSide>['wallets'][number];

/** All that screens may see of the record: no secret, sealed or not. */
const publicSide = ({ wallets, preferences, biometricWrap }: VaultRecord) => ({
  ...preferences,
  biometrics: biometricWrap !== null,
  wallets: wallets.map(({ id, kind, hasPassphrase, imported, accounts, candidates }) => ({
    id,
    kind,
    hasPassphrase,
    candidates,
    accounts: accounts.map((account) => ({ ...account, imported, walletId: id })),
  })),
});

export interface VaultState extends ReturnType<typeof publicSide> {
  status: 'loading' | 'unreadable' | 'empty' | 'locked' | 'unlocked';
  /** The keychain outlived the app's own storage. */
  reinstalled: boolean;
}

const BLANK: VaultState = {
  status: 'loading',
  reinstalled: false,
  wallets: [],
  activeAccountId: '',
  autoLockMs: 0,
  biometrics: false,
  welcomed: false,
};

export type VaultFile = ReturnType<typeof createVaultFile>;

/** The stored record. Each change is one whole write, and is shown only once it is stored. */
export function createVaultFile({ keychain }: Device) {
  const item = keychainItem(keychain, 'vault', vaultRecordSchema);
  const state = createStore(() => BLANK);
  const inTurn = createTurns();
  let record: VaultRecord | undefined;

  function current(): VaultRecord {
    if (!record) throw vaultError('vault_closed');
    return record;
  }

  function adopt(next: VaultRecord) {
    record = next;
    state.setState(publicSide(next));
  }

  const write = (next: VaultRecord) => item.write(next).then(() => adopt(next));

  return {
    state,
    current,
    /** False when the phone holds no vault. */
    load: () =>
      inTurn(async () => {
        const stored = await item.read();
        if (stored) adopt(stored);
        return stored !== undefined;
      }),
    create: (first: VaultRecord) =>
      inTurn(async () => {
        if (await item.read()) throw vaultError('vault_exists');
        await write(first);
      }),
    update: (change: (before: VaultRecord) => Partial<VaultRecord>) =>
      inTurn(async () => write({ ...current(), ...change(current()) })),
    erase: () =>
      inTurn(async () => {
        await item.remove();
        record = undefined;
        state.setState(BLANK);
      }),
  };
}
