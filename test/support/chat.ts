import { expect, type Page } from '@playwright/test';
import { openChatPhone } from '../../dev/chat/chat-phone';
import { registerIdentity } from '../../dev/world/test-keys';
import type { TestUser } from '../../dev/world/test-user';
import { field, tab, tap } from './actions';
import type { BrowserWorld } from './browser-world';

export const chatUsers = (world: BrowserWorld, ...names: string[]) =>
  Promise.all(
    names.map(async (displayName) => {
      const user = await world.signUp({ displayName });
      await registerIdentity(user);
      return user;
    }),
  );

export async function startGroup(
  world: BrowserWorld,
  name: string,
  [owner, ...members]: TestUser[],
) {
  const phone = await openChatPhone(world, owner);
  return phone.startGroup(name, members).finally(phone.stop);
}

export async function openChats(world: BrowserWorld, ...login: Parameters<BrowserWorld['open']>) {
  const page = await world.open(...login);
  await tab(page, 'Chats').click();
  return page;
}

export const chatRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`) });
export const messages = (page: Page) => page.getByRole('log');

export async function startChatWith(page: Page, { publicId, displayName }: TestUser) {
  await tap(page, 'New chat');
  await field(page, 'Sycee ID or name').fill(publicId);
  await tap(page.getByRole('dialog'), new RegExp(displayName));
}

export async function write(page: Page, words: string) {
  await field(page, 'Message').fill(words);
  await tap(page, 'Send');
  await expect(messages(page).getByText(words)).toBeVisible();
}

export async function attach(page: Page, kind: string) {
  await tap(page, 'Attach');
  await tap(page, kind);
}
