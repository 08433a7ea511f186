import type { Member } from '@sycee/domain/api/chat';
import { hasKeys, type KeyedMember, type PublicKeys } from '@sycee/domain/chat/epoch-key';
import type { ChatState, ChatStore, Pin } from './state';

type Pins = ChatState['pins'];

export const sameKeys = (one: PublicKeys, other: Pick<Member, keyof PublicKeys>) =>
  one.signingPublicKey === other.signingPublicKey && one.chatPublicKey === other.chatPublicKey;

function pinOf(keys: PublicKeys, verified: boolean, before?: Pin): Pin {
  const { signingPublicKey, chatPublicKey } = keys;
  const earlier = before ? [...before.earlierSigningKeys, before.signingPublicKey] : [];
  const earlierSigningKeys = earlier.filter((key) => key !== signingPublicKey);
  return { signingPublicKey, chatPublicKey, earlierSigningKeys, verified };
}

/** Trusts the keys of people seen for the first time. */
export function pinNewcomers(store: ChatStore, members: Member[]): void {
  const { pins } = store.getState();
  const newcomers = members.filter(hasKeys).filter(({ id }) => !pins[id]);
  if (newcomers.length === 0) return;
  const added = newcomers.map((member) => [member.id, pinOf(member, false)]);
  store.setState({ pins: { ...pins, ...Object.fromEntries(added) } });
}

export const trustKeys = (
  store: ChatStore,
  holder: PublicKeys & { id: string },
  verified: boolean,
) =>
  store.setState(({ pins }) => ({
    pins: { ...pins, [holder.id]: pinOf(holder, verified, pins[holder.id]) },
  }));

export function standingOf(pins: Pins, member: Member) {
  const pin = pins[member.id];
  if (pin && !sameKeys(pin, member)) return 'changed';
  return pin?.verified ? 'verified' : 'pinned';
}

/** Those for whom the server names other keys than the pinned ones. Nothing is sealed for them. */
export const withChangedKeys = (pins: Pins, members: Member[]): KeyedMember[] =>
  members.filter(hasKeys).filter((member) => standingOf(pins, member) === 'changed');

export function isPinnedSigner(pins: Pins, message: { senderId: string; senderKey: string }) {
  const pin = pins[message.senderId];
  return !!pin && [pin.signingPublicKey, ...pin.earlierSigningKeys].includes(message.senderKey);
}
