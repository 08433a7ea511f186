import { findUser } from '@sycee/domain/api/auth';
import { chatError } from '@sycee/domain/api/chat-errors';
import { orRefusal } from '@sycee/domain/errors';
import { parsePublicId } from '@sycee/domain/public-id';
import { useApi, useMe } from '@/core/api/hooks';
import { useChatState } from '@/core/chat/use-chat';
import { useContacts } from '@/core/contacts/use-contacts';

export interface Person {
  publicId: string;
  displayName: string;
}

const ID_DIGITS = 10;

/** Saved contacts and chat partners that match what is typed, or whoever has that Sycee ID. */
export function usePeople(typed: string, alsoKnown: Person[]) {
  const ownId = useMe()?.publicId;
  const chats = useChatState((state) => state.chats);
  const saved = useContacts()
    .filter(({ recipient }) => typeof orRefusal(() => parsePublicId(recipient)) === 'string')
    .map(({ name, recipient }) => ({ publicId: recipient, displayName: name }));
  const partners = Object.values(chats ?? {}).flatMap(
    ({ kind, peer }) => (kind === 'direct' && peer) || [],
  );
  const known = new Map(
    [...alsoKnown, ...partners, ...saved].map((person) => [person.publicId, person]),
  );

  const wanted = typed.normalize('NFKC').trim().toLowerCase();
  const digits = wanted.replace(/\D/g, '');
  const parsed = orRefusal(() => parsePublicId(typed));
  const publicId = typeof parsed === 'string' ? parsed : '';
  const found = useApi(findUser, { params: { publicId } }, { enabled: publicId !== '' });

  if (publicId && publicId === ownId) return { people: [], error: chatError('chat_with_self') };
  if (publicId)
    return { people: found.error ? [] : found.data && [found.data], error: found.error };
  if (digits.length >= ID_DIGITS) return { people: [], error: parsed };
  const people = [...known.values()]
    .filter((person) => person.publicId !== ownId)
    .filter(
      (person) =>
        person.displayName.toLowerCase().includes(wanted) ||
        (digits && person.publicId.startsWith(digits)),
    )
    .sort((one, other) => one.displayName.localeCompare(other.displayName));
  return { people, error: undefined };
}
