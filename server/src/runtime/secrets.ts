import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import type { Context } from './context';
import { serverSettings } from './server-settings';

const FORMAT_VERSION = 1;
const NONCE_END = 13;
const TAG_BYTES = 16;

function keyFor({ env }: Context, purpose: string): Buffer {
  const dataKey = Buffer.from(serverSettings(env).DATA_KEY, 'hex');
  return Buffer.from(hkdfSync('sha256', dataKey, 'sycee', purpose, 32));
}

/** Encrypts for storage. Put the owner's id in `purpose`, so a value opens only in its own row. */
export function seal(ctx: Context, purpose: string, plain: Uint8Array | string): Buffer {
  const nonce = randomBytes(NONCE_END - 1);
  const cipher = createCipheriv('aes-256-gcm', keyFor(ctx, purpose), nonce);
  const body = Buffer.concat([cipher.update(plain), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, body, cipher.getAuthTag()]);
}

export function unseal(ctx: Context, purpose: string, sealed: Uint8Array): Buffer {
  if (sealed[0] !== FORMAT_VERSION) throw new Error(`Unknown sealed format ${sealed[0]}`);
  const nonce = sealed.subarray(1, NONCE_END);
  const decipher = createDecipheriv('aes-256-gcm', keyFor(ctx, purpose), nonce);
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(sealed.subarray(NONCE_END, -TAG_BYTES)), decipher.final()]);
}

/** For short secrets, which a plain hash would not protect in a stolen database. */
export const keyedHash = (ctx: Context, purpose: string, text: string) =>
  createHmac('sha256', keyFor(ctx, purpose)).update(text).digest('hex');

export const randomToken = () => randomBytes(32).toString('base64url');
export const sha256 = (text: string) => hash('sha256', text);
