import { afterEach } from 'vitest';
import type { TestUser } from '../world/test-user';
import type { World } from '../world/world';
import { type ChatPhone, openChatPhone } from './chat-phone';

type Options = Parameters<typeof openChatPhone>[2] & { via?: { url: string } };

/** Opens phones that are stopped after each test: a new user's, unless one is given. */
export function testPhones(world: World) {
  const opened: ChatPhone[] = [];
  afterEach(() => Promise.all(opened.splice(0).map((phone) => phone.stop())));
  return async (user?: TestUser, { via = world, ...options }: Options = {}) => {
    const phone = await openChatPhone(via, user ?? (await world.signUp()), options);
    opened.push(phone);
    return phone;
  };
}

export const chatOn = (phone: ChatPhone, id: string) => phone.store.getState().chats?.[id];

export const messagesOn = (phone: ChatPhone, id: string) =>
  (phone.store.getState().timelines[id] ?? []).filter((message) => message.type !== 'notice');

/** Null for a message that the phone cannot open. */
export const textsOn = (phone: ChatPhone, id: string) =>
  messagesOn(phone, id).map(({ content }) =>
    content?.type === 'text' ? content.text : (content?.type ?? null),
  );
