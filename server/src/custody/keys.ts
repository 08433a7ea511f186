import { hash } from 'node:crypto';
import { HARDENED_OFFSET, HDKey } from '@scure/bip32';
import { assetSettings } from '../assets/settings';
import { type Context, perServer } from '../runtime/context';
import { serverSettings } from '../runtime/server-settings';
import { type Env, SettingsError } from '../runtime/settings';
import type { AddressOwner } from './hooks';
import { custodySettings } from './settings';

const ACCOUNT_PATH = "m/0'";

const missing = (name: string) =>
  new SettingsError(`The setting ${name} is missing. See .env.example.`);

function readXpub(xpub: string): HDKey {
  try {
    return HDKey.fromExtendedKey(xpub);
  } catch {
    throw new SettingsError('The setting CUSTODY_XPUB is not an extended public key.');
  }
}

function readAccountKey(env: Env): HDKey {
  const { CUSTODY_SECRET: secret, CUSTODY_XPUB: xpub } = custodySettings(env);
  if (!secret) {
    if (serverSettings(env).ROLE !== 'api') throw missing('CUSTODY_SECRET');
    if (!xpub) throw missing('CUSTODY_XPUB');
    return readXpub(xpub);
  }
  const key = HDKey.fromMasterSeed(Buffer.from(secret, 'hex')).derive(ACCOUNT_PATH);
  if (xpub && xpub !== key.publicExtendedKey) {
    throw new SettingsError('The setting CUSTODY_XPUB does not belong to CUSTODY_SECRET.');
  }
  return key;
}

export function checkCustodySettings(env: Env): void {
  custodySettings(env);
  if (assetSettings(env).CUSTODY_CHAINS.length > 0) readAccountKey(env);
}

const accountKeyOf = perServer(({ env }) => readAccountKey(env));

export const custodyXpub = (ctx: Context) => accountKeyOf(ctx).publicExtendedKey;

// The path follows from who the owner is. A counter would run again after a restore, and hand
// one owner's address to another.
function keyOf(ctx: Context, { purpose, ownerId }: AddressOwner): HDKey {
  const digest = hash('sha256', `${purpose}:${ownerId}`, 'buffer');
  return accountKeyOf(ctx)
    .deriveChild(digest.readUInt32BE(0) % HARDENED_OFFSET)
    .deriveChild(digest.readUInt32BE(4) % HARDENED_OFFSET);
}

export function publicKeyOf(ctx: Context, owner: AddressOwner): Uint8Array {
  const { publicKey } = keyOf(ctx, owner);
  if (!publicKey) throw missing('CUSTODY_XPUB');
  return publicKey;
}

export function privateKeyOf(ctx: Context, owner: AddressOwner): Uint8Array {
  const { privateKey } = keyOf(ctx, owner);
  if (!privateKey) throw missing('CUSTODY_SECRET');
  return privateKey;
}
