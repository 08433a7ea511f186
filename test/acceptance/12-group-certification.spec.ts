import { expect, test } from '@playwright/test';
import { button, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { chatRow, chatUsers, openChats } from '../support/chat';
import { shoot } from '../support/shoot';

const world = browserWorld();
const badge = (scope) => scope.getByRole('img', { name: 'Certified group' });

test('an operator certifies a group, and every member’s list shows the badge until it is renamed', async () => {
  const users = await chatUsers(world, 'Corner Coffee', 'Jade Desk', 'Harbour FX');
  const pages = await Promise.all(users.map((user) => openChats(world, user)));
  const [owner, member] = pages;

  await tap(owner, 'New group');
  await field(owner, 'Group name').fill('Tea House');
  for (const { publicId, displayName } of users.slice(1)) {
    await field(owner, 'Sycee ID or name').fill(publicId);
    await owner.getByRole('checkbox', { name: displayName }).click();
  }
  await shoot(owner, 'chat-new-group');
  await tap(owner, 'Create group');
  await tap(owner, 'Chat details');
  await tap(owner, 'Ask for certification');
  await field(owner, /^Who runs this group/).fill('Corner Coffee runs it for its regulars.');
  await shoot(owner, 'chat-ask-certification');
  await tap(owner, 'Send for review');
  await expect(text(owner, 'In review')).toBeVisible();
  await expect(chatRow(member, 'Tea House')).toBeVisible();
  await expect(badge(member)).toHaveCount(0);

  const operator = await world.open(await world.signUp({ role: 'operator' }));
  await tab(operator, 'Profile').click();
  await tap(operator, /^Operator console/);
  await tap(operator, /^Group certification/);
  await expect(button(operator, /^Tea House/)).toBeVisible();
  await shoot(operator, 'chat-certification-queue');
  await tap(operator, /^Tea House/);
  await expect(text(operator, 'Corner Coffee runs it for its regulars.')).toBeVisible();
  await shoot(operator, 'chat-certification-case');
  await tap(operator, 'Approve');

  await expect(badge(owner)).toBeVisible();
  await shoot(owner, 'chat-group-details');
  await tap(owner, 'Back');
  await expect(badge(owner)).toBeVisible();
  await tap(owner, 'Back');
  for (const page of pages) await expect(badge(chatRow(page, 'Tea House'))).toBeVisible();

  await chatRow(owner, 'Tea House').click();
  await tap(owner, 'Chat details');
  await tap(owner, 'Rename group');
  await expect(text(owner, 'A new name needs a new review')).toBeVisible();
  await field(owner, 'Group name').fill('Tea Room');
  await tap(owner, 'Save');
  await expect(chatRow(member, 'Tea Room')).toBeVisible();
  await expect(badge(member)).toHaveCount(0);
});
