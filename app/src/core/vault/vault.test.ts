import { bytesToHex } from '@noble/hashes/utils.js';
import { FIRST_SLOT } from '@sycee/domain/keys/derive';
import { DAY, HOUR, MINUTE } from '@sycee/domain/time';
import { afterEach, expect, test, vi } from 'vitest';
import { createMemoryDevice, memoryStorage } from '../../../../dev/device/memory-device';
import { createVault } from './create-vault';

const PIN = '135790';
const A = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
const KEY_ADDRESS = '0x9d8A62f656a8d1615C1294fd71e9CFb3E4855A4F';
const phrase = { kind: 'phrase', phrase: `${'abandon '.repeat(11)}about`, passphrase: '' };
const key = { kind: 'key', key: `0x${'46'.repeat(32)}` };
const prompt = { title: 'Unlock', cancel: 'Cancel' };
const walletOf = (secret) => ({
  secret,
  imported: true,
  accounts: [{ name: secret.kind, slot: FIRST_SLOT }],
});
const refusal = (attempt) =>
  attempt.then(
    () => 'opened',
    (error) => error.code,
  );
const accountsOf = (vault) => vault.state.getState().wallets.flatMap(({ accounts }) => accounts);

async function restart(device) {
  const vault = createVault(device);
  await vault.load();
  return vault;
}

async function phoneWith(secret) {
  const clock = { ms: 0 };
  const device = createMemoryDevice({ monotonicMs: () => clock.ms });
  const vault = await restart(device);
  const open = await vault.create(PIN, walletOf(secret));
  open.unlockApp();
  return { clock, device, vault, open };
}

function dyingAfter(writes, keychain) {
  let left = writes;
  const set = (name, value) =>
    left-- > 0 ? keychain.set(name, value) : Promise.reject(new Error('killed'));
  return { ...keychain, set };
}

afterEach(() => vi.useRealTimers());

test('stores no secret in the clear, and unlocks without deriving a seed', async () => {
  const { device, open } = await phoneWith(phrase);
  await open.addWallet(walletOf(key));
  for (const store of [device.keychain, device.storage]) {
    const values = await Promise.all((await store.keys()).map(store.get));
    expect(values.join()).not.toMatch(/abandon|46464646|135790/);
  }

  const pbkdf2Sha512 = vi.fn();
  const vault = await restart({ ...device, crypto: { ...device.crypto, pbkdf2Sha512 } });
  expect(vault.sessionKeys()).toBeUndefined();
  (await vault.openWithPin(PIN)).unlockApp();
  expect(accountsOf(vault).map(({ keys }) => keys.evm)).toEqual([A, KEY_ADDRESS]);
  expect(vault.sessionKeys().identityRoots.size).toBe(2);
  expect(pbkdf2Sha512).not.toHaveBeenCalled();
  vault.lock();
  expect(vault.sessionKeys()).toBeUndefined();
});

test('closing wipes the lent keys and stops a change under way', async () => {
  const { device, vault, open } = await phoneWith(key);
  const keyAt = await open.privateKeys(accountsOf(vault)[0].id);
  const lent = keyAt({ family: 'evm' });
  expect(bytesToHex(lent)).toBe('46'.repeat(32));
  const changing = refusal(open.setPin('000001'));
  open.close();
  expect(bytesToHex(lent)).toBe('00'.repeat(32));
  expect(() => keyAt({ family: 'evm' })).toThrow('PIN again');
  expect(await changing).toBe('vault_closed');
  expect(await refusal((await restart(device)).openWithPin(PIN))).toBe('opened');
});

test('five wrong PINs lock for five minutes of counted time, whatever is tried', async () => {
  const { clock, device, vault, open } = await phoneWith(key);
  await device.sensor.set('enrolled', 'thumb');
  await open.enableBiometrics(prompt);
  const guesses = [...'12345'].map((digit) => digit.repeat(6));
  expect(
    await Promise.all([...guesses, PIN].map((pin) => refusal(vault.openWithPin(pin)))),
  ).toEqual(['pin_wrong', 'pin_wrong', 'pin_wrong', 'pin_last_try', 'pin_locked', 'pin_locked']);
  expect(vault.state.getState().status).toBe('locked');
  expect(await refusal(vault.openWithBiometrics(prompt))).toBe('pin_locked');

  for (const shift of [HOUR, -365 * DAY]) {
    vi.setSystemTime(Date.now() + shift);
    const reinstalled = await restart({ ...device, storage: memoryStorage() });
    expect(await refusal(reinstalled.openWithPin(PIN))).toBe('pin_locked');
  }

  clock.ms += 3 * MINUTE;
  await vault.checkpointLockout();
  clock.ms = 0;
  const later = await restart(device);
  clock.ms += 2 * MINUTE - 1;
  expect(await refusal(later.openWithPin(PIN))).toBe('pin_locked');
  clock.ms += 1;
  expect(await refusal(later.openWithPin(PIN))).toBe('opened');
});

test('killing the app during a check gains no guess', async () => {
  const { device } = await phoneWith(key);
  const crypto = { ...device.crypto, hashPin: () => Promise.reject(new Error('killed')) };
  for (let guess = 0; guess < 5; guess++) {
    await expect((await restart({ ...device, crypto })).openWithPin('000000')).rejects.toThrow();
  }
  expect(await refusal((await restart(device)).openWithPin(PIN))).toBe('pin_locked');
});

test('killed at any step of a PIN change, exactly one of the two PINs opens the wallet', async () => {
  const opening = new Set();
  for (let steps = 0; steps <= 3; steps++) {
    const { device } = await phoneWith(key);
    const dying = await restart({ ...device, keychain: dyingAfter(steps, device.keychain) });
    await refusal(dying.openWithPin(PIN).then((open) => open.setPin('000001')));

    const vault = await restart(device);
    const pin = (await refusal(vault.openWithPin(PIN))) === 'opened' ? PIN : '000001';
    expect((await vault.openWithPin(pin)).secretOf(accountsOf(vault)[0].walletId)).toEqual(key);
    opening.add(pin);
  }
  expect([...opening]).toEqual([PIN, '000001']);
});

test('after the fingerprints change, the PIN still unlocks, signs and shows the backup', async () => {
  const { device, vault, open } = await phoneWith(key);
  await device.sensor.set('enrolled', 'thumb');
  await open.enableBiometrics(prompt);
  expect(await vault.openWithBiometrics(prompt)).toBeDefined();

  await device.sensor.set('enrolled', 'another thumb');
  expect(await refusal(vault.openWithBiometrics(prompt))).toBe('biometrics_changed');
  expect(vault.state.getState().biometrics).toBe(false);
  const [{ id, walletId }] = accountsOf(vault);
  const byPin = await vault.openWithPin(PIN);
  expect(bytesToHex((await byPin.privateKeys(id))({ family: 'evm' }))).toBe('46'.repeat(32));
  expect(byPin.secretOf(walletId)).toEqual(key);
});

test('a reinstall or an unreadable vault is never overwritten, only erased', async () => {
  const { device } = await phoneWith(key);
  const reinstalled = await restart({ ...device, storage: memoryStorage() });
  expect(reinstalled.state.getState()).toMatchObject({ status: 'locked', reinstalled: true });
  expect(await refusal(reinstalled.create('000001', walletOf(key)))).toBe('vault_exists');

  await device.keychain.set('vault', '{"version":2}');
  const downgraded = await restart(device);
  expect(downgraded.state.getState().status).toBe('unreadable');
  expect(await refusal(downgraded.create('000001', walletOf(key)))).toBe('vault_unreadable');
  await downgraded.erase();
  expect((await restart(device)).state.getState().status).toBe('empty');
});

test('the first wallet resets the PIN without losing another, until it is removed', async () => {
  const { vault, open } = await phoneWith(phrase);
  await open.addWallet(walletOf(key));
  const [first, second] = accountsOf(vault);
  expect(await refusal(vault.openWithFirstWallet(key))).toBe('not_first_wallet');
  await (await vault.openWithFirstWallet(phrase)).setPin('000001');
  expect(await refusal(vault.openWithPin(PIN))).toBe('pin_wrong');
  expect((await vault.openWithPin('000001')).secretOf(second.walletId)).toEqual(key);

  await open.removeAccount(first.id);
  expect(await refusal(vault.openWithFirstWallet(phrase))).toBe('not_first_wallet');
  expect(await refusal(vault.openWithFirstWallet(key))).toBe('opened');
  expect(await refusal(open.removeAccount(second.id))).toBe('last_account');
});

test('importing a phrase again adds only its new accounts', async () => {
  const { vault, open } = await phoneWith(phrase);
  expect(await refusal(open.addWallet(walletOf(phrase)))).toBe('account_exists');
  const slots = [FIRST_SLOT, { style: 'ledger', index: 1 }];
  await open.addWallet({
    ...walletOf(phrase),
    accounts: slots.map((slot) => ({ name: 'New', slot })),
  });
  expect(vault.state.getState().wallets).toHaveLength(1);
  expect(accountsOf(vault).map(({ name }) => name)).toEqual(['phrase', 'New']);
});

test('a vault that was stored without `candidates` opens with none', async () => {
  const { device } = await phoneWith(phrase);
  const record = JSON.parse(await device.keychain.get('vault'));
  delete record.wallets[0].candidates;
  await device.keychain.set('vault', JSON.stringify(record));
  const vault = await restart(device);
  expect(await refusal(vault.openWithPin(PIN))).toBe('opened');
  expect(vault.state.getState().wallets[0].candidates).toEqual([]);
});

test('a phrase’s candidates survive a restart and a manually added account', async () => {
  const slot = { style: 'standard', index: 1 };
  const { device, vault, open } = await phoneWith(key);
  await open.addWallet({ ...walletOf(phrase), candidateSlots: [slot] });
  await open.addAccounts(vault.state.getState().wallets[1].id, [{ name: 'second', slot }]);
  const { accounts, candidates } = (await restart(device)).state.getState().wallets[1];
  expect(candidates).toEqual([{ slot, coins: accounts[1].keys.coins }]);
});
