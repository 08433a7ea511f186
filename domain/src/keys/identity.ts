import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { identityChallenge } from '../api/auth';
import type { KeySource } from './secret';

/** Ed25519 proves sign-ins and X25519 encrypts chat. Public keys are hex, as the API has them. */
export interface Identity {
  signingPrivateKey: Uint8Array;
  signingPublicKey: string;
  chatPrivateKey: Uint8Array;
  chatPublicKey: string;
}

/** Handed in because a phone needs its native ones. */
interface Curves {
  x25519: { publicKey(privateKey: Uint8Array): Uint8Array };
  ed25519: {
    publicKey(privateKey: Uint8Array): Uint8Array;
    sign(message: Uint8Array, privateKey: Uint8Array): Uint8Array;
  };
}

/** A 256-bit key for one purpose, which tells nothing about its parent. */
export const subkey = (parent: Uint8Array, purpose: string) =>
  hkdf(sha256, parent, undefined, utf8ToBytes(`sycee/${purpose}`), 32);

/** It cannot spend, so it may stay in memory while the app is unlocked. */
export const identityRootOf = (source: KeySource) => subkey(source.bytes, 'identity/1');

export function deriveIdentity(curves: Curves, identityRoot: Uint8Array, userId: string): Identity {
  const signingPrivateKey = subkey(identityRoot, `signing/1:${userId}`);
  const chatPrivateKey = subkey(identityRoot, `chat/1:${userId}`);
  return {
    signingPrivateKey,
    signingPublicKey: bytesToHex(curves.ed25519.publicKey(signingPrivateKey)),
    chatPrivateKey,
    chatPublicKey: bytesToHex(curves.x25519.publicKey(chatPrivateKey)),
  };
}

/** The body of `proveIdentity`. */
export function identityProof(curves: Curves, identity: Identity, sessionId: string) {
  const { signingPrivateKey, signingPublicKey, chatPublicKey } = identity;
  const challenge = utf8ToBytes(identityChallenge(sessionId, chatPublicKey));
  const signature = bytesToHex(curves.ed25519.sign(challenge, signingPrivateKey));
  return { signingPublicKey, chatPublicKey, signature };
}
