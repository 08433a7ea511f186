import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { PublicKeys } from './epoch-key';
import { label } from './primitives';

type KeyHolder = PublicKeys & { id: string };

/** Twelve groups of five digits, the same on both phones only if each holds the other's keys. */
export function safetyNumber(one: KeyHolder, other: KeyHolder): string[] {
  const sides = [one, other].map(
    (side) => `${side.id}/${side.signingPublicKey}/${side.chatPublicKey}`,
  );
  const digest = sha256(utf8ToBytes(label('safety-number', ...sides.sort())));
  const digits = BigInt(`0x${bytesToHex(digest)}`)
    .toString()
    .padStart(60, '0')
    .slice(-60);
  return digits.match(/\d{5}/g) ?? [];
}
