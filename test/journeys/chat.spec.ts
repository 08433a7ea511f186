import { randomBytes } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { proveIdentity } from '@sycee/domain/api/auth';
import { safetyNumber } from '@sycee/domain/chat/safety-number';
import { identityProof } from '@sycee/domain/keys/identity';
import { HOUR } from '@sycee/domain/time';
import sharp from 'sharp';
import { openChatPhone } from '../../dev/chat/chat-phone';
import { seedChats } from '../../dev/chat/seed-chats';
import { scriptCrypto } from '../../dev/device/script-crypto';
import { phraseOf } from '../../dev/logins';
import { signInLogins } from '../../dev/seed';
import { identityOf } from '../../dev/world/test-keys';
import type { TestUser } from '../../dev/world/test-user';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import {
  attach,
  chatRow,
  chatUsers,
  messages,
  openChats,
  startGroup,
  write,
} from '../support/chat';
import { pickFile } from '../support/files';
import { shoot } from '../support/shoot';

const world = browserWorld();
const phones = [];
test.afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.stop())));

/** Jade Desk has no screens here, and writes to Corner Coffee. */
async function deskAndShop(...texts) {
  const [shop, deskUser] = await chatUsers(world, 'Corner Coffee', 'Jade Desk');
  const desk = await openChatPhone(world, deskUser);
  phones.push(desk);
  const id = await desk.openDirect(shop.publicId);
  for (const words of texts) await desk.say(id, words);
  await desk.sent();
  return { shop, desk, id };
}

const textsOn = (phone, id) =>
  (phone.store.getState().timelines[id] ?? []).flatMap(({ content }) => content?.text ?? []);

test('the sample chats show unread counts, which muting takes off the tab', async () => {
  const logins = await signInLogins(world);
  await world.credit(logins.trader, 'usdt', '100');
  await seedChats(world, logins);
  const page = await openChats(world, logins.holder);
  await expect(tab(page, 'Chats')).toHaveText('Chats6');
  await shoot(page, 'chat-list');
  await chatRow(page, 'Tea House').click();
  await expect(messages(page)).toContainText('2 of 3 left');
  await write(page, 'On my way');
  await shoot(page, 'chat-group');
  await tap(page, 'Back');
  await expect(tab(page, 'Chats')).toHaveText('Chats2');

  await tap(page, 'New chat');
  await shoot(page, 'chat-new');
  await tap(page.getByRole('dialog'), /^Corner Coffee/);
  await field(page, 'Message').fill('One oolong');
  await tap(page, 'Chat details');
  await page.getByRole('switch', { name: 'Mute' }).click();
  await expect(page.getByRole('switch', { name: 'Mute' })).toBeChecked();
  await shoot(page, 'chat-details');
  await tap(page, 'Back');
  await tap(page, 'Back');
  const shop = await openChatPhone(world, logins.merchant);
  phones.push(shop);
  await shop.say(await shop.openDirect(logins.holder.publicId), 'Anything else?');
  await expect(chatRow(page, 'Corner Coffee')).toContainText('Draft: One oolong1');
  await expect(tab(page, 'Chats')).toHaveText('Chats1');
});

test('offline messages survive a restart and keep the server’s order on a slow clock', async () => {
  const { shop, desk, id } = await deskAndShop('Order one');
  const page = await openChats(world, shop);
  await chatRow(page, 'Jade Desk').click();
  await world.credit(shop, 'usdt', '5');
  await attach(page, 'Transfer');
  await field(page, 'Amount').fill('1');
  await page.context().setOffline(true);
  await expect(button(page, 'No connection')).toBeDisabled();
  await tap(page, 'Close');
  await write(page, 'Order three');
  await expect(messages(page).getByRole('img', { name: 'Sending' })).toBeVisible();
  await shoot(page, 'chat-offline');

  await page.goto('about:blank');
  await desk.say(id, 'Order two');
  await desk.sent();
  await page.context().setOffline(false);
  await page.clock.setSystemTime(Date.now() - HOUR);
  await page.goto(world.appUrl);
  await enterPin(page);
  await tab(page, 'Chats').click();
  await chatRow(page, 'Jade Desk').click();
  await write(page, 'Order four');
  const order = ['Order one', 'Order two', 'Order three', 'Order four'];
  await expect.poll(() => textsOn(desk, id)).toEqual(order);
  // The list is drawn from the bottom up.
  await expect(messages(page).getByText(/^Order/)).toHaveText(order.toReversed());
});

async function startSlowUpload() {
  const { shop, desk, id } = await deskAndShop('Send a photo');
  const page = await openChats(world, shop);
  await chatRow(page, 'Jade Desk').click();
  const devTools = await page.context().newCDPSession(page);
  const setUploadThroughput = (bytesPerSecond) =>
    devTools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: bytesPerSecond,
    });
  await devTools.send('Network.enable');
  await setUploadThroughput(20_000);
  // Noise does not compress, so the upload lasts until the limit is lifted.
  const raw = { width: 1600, height: 1200, channels: 3 };
  const photo = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg()
    .toBuffer();

  await tap(page, 'Attach');
  await pickFile(page, 'Photo', 'noise.jpg', photo);

  await expect(messages(page)).toContainText(/Uploading [1-9]\d?%/);
  return { page, setUploadThroughput, getLastMessage: () => desk.store.getState().chats[id].last };
}

test('a photo shows its upload progress on a slow network', async () => {
  const { page, setUploadThroughput, getLastMessage } = await startSlowUpload();
  await shoot(page, 'chat-uploading');
  await setUploadThroughput(-1);
  await expect.poll(() => getLastMessage().type).toBe('image');
  await expect(messages(page)).not.toContainText('Uploading');
});

test('cancelling a photo aborts its upload', async () => {
  const { page } = await startSlowUpload();
  const failedUpload = page.waitForEvent('requestfailed', (request) => request.method() === 'PUT');

  await tap(page, 'Cancel');

  expect((await failedUpload).failure().errorText).toBe('net::ERR_ABORTED');
  await expect(messages(page)).not.toContainText('Uploading');
});

async function captureOwnQrCode(user: TestUser): Promise<Buffer> {
  const page = await world.open(user);
  await tab(page, 'Profile').click();
  await tap(page, 'My QR code');
  await shoot(page, 'profile-qr-code');
  const image = await page.getByRole('img', { name: 'QR code' }).screenshot();
  await page.close();
  return image;
}

test('a chat starts from a QR code, pages back, and retries a refused message', async () => {
  const { shop, desk, id } = await deskAndShop(
    ...Array.from({ length: 45 }, (_, line) => `Line ${line}`),
  );
  const codeImage = await captureOwnQrCode(desk.user);
  const page = await openChats(world, shop);
  await tap(page, 'New chat');
  await tap(page, 'Scan a QR code');
  await pickFile(page, 'Read from a photo', 'code.png', codeImage);
  await expect(field(page, 'Sycee ID or name')).toHaveValue(desk.user.publicId);
  await tap(page.getByRole('dialog'), /^Jade Desk/);

  await expect(messages(page).getByText('Line 44')).toBeInViewport();
  await messages(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(messages(page).getByText('Line 0')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await tap(page, 'Go to the latest message');
  await expect(messages(page).getByText('Line 44')).toBeInViewport();

  await desk.setPreferences(id, { blocking: true });
  await write(page, 'Are you there?');
  await expect(page.getByRole('alert')).toHaveText('Messages cannot be sent in this conversation.');
  await shoot(page, 'chat-failed');
  await desk.setPreferences(id, { blocking: false });
  await tap(page, 'Retry');
  await expect.poll(() => textsOn(desk, id).at(-1)).toBe('Are you there?');

  await tap(page, 'Chat details');
  await page.getByRole('switch', { name: 'Block' }).click();
  await tap(page, 'Back');
  await tap(page, 'Unblock');
  await expect(field(page, 'Message')).toBeVisible();
});

test('a contact’s new key is announced, and messages wait until it is accepted', async () => {
  const { shop, desk } = await deskAndShop('Before the new phone');
  const page = await openChats(world, shop);
  await expect(chatRow(page, 'Jade Desk')).toContainText('Before the new phone');
  await chatRow(page, 'Jade Desk').click();
  await write(page, 'Noted');
  await expect(messages(page).getByRole('img', { name: 'Delivered' })).toBeVisible();

  const reborn = { ...desk.user, phrase: phraseOf('another phrase') };
  const identity = { ...identityOf(reborn), id: reborn.id };
  await reborn.call(proveIdentity, {
    body: { ...identityProof(scriptCrypto, identity, reborn.sessionId), replace: true },
  });
  await expect(messages(page)).toContainText('Jade Desk changed to a new encryption key');
  await write(page, 'Is that you?');
  const newPhone = await openChats(world, reborn);
  await chatRow(newPhone, 'Corner Coffee').click();
  await expect(messages(newPhone).getByText('cannot be opened with your key')).toHaveCount(2);
  await expect(messages(page).getByRole('img', { name: 'Sending' })).toBeVisible();
  await shoot(page, 'chat-key-changed');

  await tap(page, 'Review');
  const expected = safetyNumber(identity, { ...identityOf(shop), id: shop.id });
  await expect(detail(page, 'Safety number')).toHaveText(new RegExp(expected.join('\\s*')));
  await shoot(page, 'chat-safety-number');
  await tap(page, 'Accept the new number');
  await expect(messages(newPhone)).toContainText('Is that you?');
  await shoot(newPhone, 'chat-unreadable');
});

test('members are added, removed and leave', async () => {
  const [shop, desk, books] = await chatUsers(world, 'Corner Coffee', 'Jade Desk', 'Lantern Books');
  await startGroup(world, 'Tea House', [shop, desk]);
  const [owner, guest] = await Promise.all([openChats(world, shop), openChats(world, books)]);
  await chatRow(owner, 'Tea House').click();
  await write(owner, 'Before you came');
  await expect(messages(owner).getByRole('img', { name: 'Sent' })).toBeVisible();
  await tap(owner, 'Chat details');
  await tap(owner, 'Add members');
  await field(owner, 'Sycee ID or name').fill(books.publicId);
  await owner.getByRole('checkbox', { name: 'Lantern Books' }).click();
  await tap(owner, 'Add');

  await chatRow(guest, 'Tea House').click();
  await expect(messages(guest)).toContainText('Corner Coffee added Lantern Books');
  await expect(messages(guest)).not.toContainText('Before you came');

  await tap(owner, /^Lantern Books/);
  await shoot(owner, 'chat-member');
  await tap(owner, 'Remove from group');
  await tap(owner, 'Confirm');
  await expect(text(guest, 'You are no longer in this conversation.')).toBeVisible();
  await tap(owner, 'Leave group');
  await tap(owner, 'Confirm');
  await expect(text(owner, 'No chats yet')).toBeVisible();
});
