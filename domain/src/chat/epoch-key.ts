import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { Conversation, EpochTerms, KeyGrant, Member, Rekey } from '../api/chat';
import { chatError } from '../api/chat-errors';
import { type Identity, subkey } from '../keys/identity';
import {
  type ChatCrypto,
  decryptBytes,
  encryptBytes,
  label,
  orNull,
  type ReadingCrypto,
} from './primitives';

export type PublicKeys = Pick<Identity, 'signingPublicKey' | 'chatPublicKey'>;
export type KeyedMember = Member & PublicKeys;
type Epoch = Pick<EpochTerms, 'conversationId' | 'epoch'>;

export const hasKeys = (member: Member): member is KeyedMember =>
  member.signingPublicKey !== null && member.chatPublicKey !== null;

export function requireKeys(member: Member): KeyedMember {
  if (!hasKeys(member)) throw chatError('chat_keys_missing', { name: member.displayName });
  return member;
}

export function rosterOf(members: Member[]): string {
  const lines = members.map((one) => `${one.id}:${one.signingPublicKey}:${one.chatPublicKey}`);
  return base64.encode(sha256(utf8ToBytes(lines.sort().join('\n'))));
}

const keyCheckOf = (key: Uint8Array) => base64.encode(subkey(key, label('key-check')));
const wrapLabel = ({ conversationId, epoch }: Epoch) => label('wrap', conversationId, epoch);

const termsBytes = (terms: EpochTerms, authorId: string) =>
  utf8ToBytes(
    label('epoch', terms.conversationId, terms.epoch, authorId, terms.roster, terms.keyCheck),
  );

/** X25519, then HKDF: a key that only two people can work out, for one epoch of one conversation. */
const exchange = (crypto: ChatCrypto, own: Identity, theirKey: string, at: Epoch) =>
  subkey(
    crypto.x25519.sharedSecret(own.chatPrivateKey, hexToBytes(theirKey)),
    label('exchange', at.conversationId, at.epoch),
  );

function pairKey(crypto: ChatCrypto, author: Identity, at: Epoch, other: KeyedMember | undefined) {
  const key = other && orNull(() => exchange(crypto, author, other.chatPublicKey, at));
  if (!key) throw chatError('chat_keys_missing', { name: other?.displayName ?? '' });
  return { key, wraps: [] };
}

function groupKey(crypto: ChatCrypto, author: Identity, at: Epoch, members: KeyedMember[]) {
  const key = crypto.randomBytes(32);
  const wraps = members.map(({ id, chatPublicKey }) => {
    // A member who registered an unusable key locks out only themselves, not the group.
    const wrappingKey =
      orNull(() => exchange(crypto, author, chatPublicKey, at)) ?? crypto.randomBytes(32);
    const wrapped = base64.encode(encryptBytes(crypto, wrappingKey, key, wrapLabel(at)));
    return { userId: id, wrapped };
  });
  return { key, wraps };
}

/** Makes the key of the epoch after the conversation's present one. */
export function makeEpochKey(
  crypto: ChatCrypto,
  author: Identity & { id: string },
  conversation: Pick<Conversation, 'id' | 'kind' | 'epoch'>,
  members: Member[],
): Rekey {
  const at = { conversationId: conversation.id, epoch: conversation.epoch + 1 };
  const keyed = members.map(requireKeys);
  const other = keyed.find(({ id }) => id !== author.id);
  const { key, wraps } =
    conversation.kind === 'group'
      ? groupKey(crypto, author, at, keyed)
      : pairKey(crypto, author, at, other);
  const terms = { ...at, roster: rosterOf(members), keyCheck: keyCheckOf(key) };
  const signature = crypto.ed25519.sign(termsBytes(terms, author.id), author.signingPrivateKey);
  return { ...terms, wraps, signature: base64.encode(signature) };
}

export const isSignedByAuthor = (
  crypto: ReadingCrypto,
  grant: Omit<KeyGrant, 'exchangeKey' | 'wrapped'>,
) =>
  orNull(() =>
    crypto.ed25519.verify(
      base64.decode(grant.signature),
      termsBytes(grant, grant.authorId),
      hexToBytes(grant.authorKey),
    ),
  ) === true;

/** Null when the grant was made for other identity keys, or was altered. */
export const openEpochKey = (crypto: ChatCrypto, own: Identity, grant: KeyGrant) =>
  orNull(() => {
    const exchanged = exchange(crypto, own, grant.exchangeKey, grant);
    const key = grant.wrapped
      ? decryptBytes(crypto, exchanged, base64.decode(grant.wrapped), wrapLabel(grant))
      : exchanged;
    return key && keyCheckOf(key) === grant.keyCheck && isSignedByAuthor(crypto, grant)
      ? key
      : null;
  });
