import { utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';
import { parsePrivateKey } from './private-key';

/** What a user backs up, as `parsePhrase` or `parsePrivateKey` gave it. */
export const secretSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('phrase'), phrase: z.string(), passphrase: z.string() }),
  z.object({ kind: z.literal('key'), key: z.string() }),
]);
export type Secret = z.infer<typeof secretSchema>;

export const phraseSecret = (phrase: string, passphrase = ''): Secret => ({
  kind: 'phrase',
  phrase,
  passphrase,
});

/** What keys derive from: a phrase's BIP-39 seed, or an imported key itself. */
export interface KeySource {
  kind: Secret['kind'];
  bytes: Uint8Array;
  uncompressed?: boolean;
}

type Pbkdf2Sha512 = (
  password: Uint8Array,
  salt: Uint8Array,
  rounds: number,
  length: number,
) => Promise<Uint8Array>;

/** PBKDF2 is handed in because a phone needs its native one. */
export async function keySourceOf(secret: Secret, pbkdf2: Pbkdf2Sha512): Promise<KeySource> {
  if (secret.kind === 'key') {
    const { bytes, uncompressed } = parsePrivateKey(secret.key);
    return { kind: 'key', bytes, uncompressed };
  }
  const encode = (text: string) => utf8ToBytes(text.normalize('NFKD'));
  const salt = encode(`mnemonic${secret.passphrase}`);
  return { kind: 'phrase', bytes: await pbkdf2(encode(secret.phrase), salt, 2048, 64) };
}
