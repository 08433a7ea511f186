import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { button, detail, enterPin, field, tab, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import {
  attach,
  chatRow,
  chatUsers,
  messages,
  openChats,
  startChatWith,
  write,
} from '../support/chat';
import { shoot } from '../support/shoot';

const world = browserWorld();

async function attachFile(page, kind, file) {
  const choosing = page.waitForEvent('filechooser');
  await attach(page, kind);
  await (await choosing).setFiles(file);
}

/** As a phone held upright stores it: on its side, with a tag to turn it and where it was taken. */
const taggedPhoto = () =>
  sharp(
    Buffer.from(
      '<svg width="400" height="300"><path d="M0 0h400v300H0z" fill="teal"/><circle cx="120" cy="150" r="70" fill="gold"/></svg>',
    ),
  )
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '22/1 19/1 9/1' } })
    .jpeg()
    .toBuffer();

const filmClip = (page) =>
  page.evaluate(async () => {
    const context = document.createElement('canvas').getContext('2d');
    const recorder = new MediaRecorder(context.canvas.captureStream(), { mimeType: 'video/webm' });
    const pieces = [];
    recorder.ondataavailable = ({ data }) => pieces.push(data);
    recorder.start(100);
    for (let frame = 0; pieces.length < 4; frame += 1) {
      context.fillStyle = `hsl(${frame * 9} 60% 50%)`;
      context.fillRect(0, 0, 300, 150);
      await new Promise(requestAnimationFrame);
    }
    recorder.stop();
    await new Promise((resolve) => recorder.addEventListener('stop', resolve));
    return [...new Uint8Array(await new Blob(pieces).arrayBuffer())];
  });

test('two users read each other’s messages of every kind, and the database holds only ciphertext', async () => {
  const [shop, desk] = await chatUsers(world, 'Corner Coffee', 'Jade Desk');
  await world.credit(shop, 'usdt', '30');
  const [sender, reader] = await Promise.all([openChats(world, shop), openChats(world, desk)]);

  await test.step('text', async () => {
    await expect(text(sender, 'No chats yet')).toBeVisible();
    await shoot(sender, 'chat-list-empty');
    await startChatWith(sender, desk);
    await write(sender, 'The jasmine tea has arrived');
    await expect(messages(sender).getByRole('img', { name: 'Delivered' })).toBeVisible();
    await expect(tab(reader, 'Chats')).toHaveText('Chats1');
    await expect(chatRow(reader, 'Corner Coffee')).toContainText('The jasmine tea has arrived');
    await chatRow(reader, 'Corner Coffee').click();
    await expect(messages(reader)).toContainText('The jasmine tea has arrived');
    await expect(messages(sender).getByRole('img', { name: 'Read' })).toBeVisible();
    await write(reader, '好的，下午来取');
    await expect(messages(sender)).toContainText('好的，下午来取');
  });

  await test.step('a photo arrives upright and without its tags', async () => {
    const buffer = await taggedPhoto();
    expect(await sharp(buffer).metadata()).toMatchObject({
      orientation: 6,
      exif: expect.any(Buffer),
    });
    await attachFile(sender, 'Photo', { name: 'tea.jpg', mimeType: 'image/jpeg', buffer });
    await tap(reader, 'Open the photo');
    const saving = reader.waitForEvent('download');
    await tap(reader, 'Share');
    const { width, height, exif } = await sharp(await (await saving).path()).metadata();
    expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
    await shoot(reader, 'chat-photo');
    const photo = reader.getByRole('dialog').locator('img');
    await reader.mouse.dblclick(195, 420);
    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(900);
    await tap(reader, 'Close');
  });

  await test.step('a voice note plays', async () => {
    await tap(sender, 'Record a voice note');
    await expect(text(sender, /^0:(0[3-9]|[1-5])/)).toBeVisible();
    await shoot(sender, 'chat-recording');
    await tap(sender, 'Send');
    const lastSecond = () => document.querySelector('[aria-label="Stop the voice note, 0:01"]');
    await Promise.all([reader.waitForFunction(lastSecond), tap(reader, /^Play the voice note/)]);
  });

  await test.step('a video plays', async () => {
    const buffer = Buffer.from(await filmClip(sender));
    await attachFile(sender, 'Video', { name: 'clip.webm', mimeType: 'video/webm', buffer });
    await tap(reader, /^Play the video/);
    await expect
      .poll(() => reader.locator('video').evaluate((video) => video.currentTime))
      .toBeGreaterThan(0);
    await shoot(reader, 'chat-video');
    await tap(reader, 'Close');
  });

  await test.step('a location goes only after permission', async () => {
    await attach(sender, 'Location');
    await tap(sender, 'Send your location');
    await expect(sender.getByRole('alert')).toContainText('Allow Sycee to use your location');
    await sender
      .context()
      .setGeolocation({ latitude: 22.3193, longitude: 114.16936, accuracy: 12 });
    await sender.context().grantPermissions(['geolocation']);
    await attach(sender, 'Location');
    await tap(sender, 'Send your location');

    const opened = [];
    await reader.exposeFunction('open', (url) => opened.push(url));
    await reader.getByRole('link', { name: '22.31930, 114.16936' }).click();
    await expect.poll(() => opened).toEqual(['geo:22.31930,114.16936?q=22.31930,114.16936']);
  });

  await test.step('a transfer is free and needs the PIN', async () => {
    await attach(sender, 'Transfer');
    await field(sender, 'Amount').fill('31');
    await expect(sender.getByRole('alert')).toHaveText('The balance is not enough.');
    await field(sender, 'Amount').fill('21');
    await field(sender, 'Note').fill('For the jasmine');
    await shoot(sender, 'chat-transfer');
    await tap(sender, 'Review');
    await expect(detail(sender, 'Fee')).toContainText('Free');
    await shoot(sender, 'chat-transfer-review');
    await tap(sender, 'Confirm');
    await expect(text(sender, 'Send 21 USDT to Jade Desk')).toBeVisible();
    expect(await desk.balance('usdt')).toBe('0');
    await enterPin(sender);
    await expect(button(messages(sender), /^21 USDT/)).toBeVisible();
    await shoot(sender, 'chat-conversation');
    await tap(messages(reader), /^21 USDT/);
    await expect(detail(reader, 'From')).toContainText('Corner Coffee');
    expect([await shop.balance('usdt'), await desk.balance('usdt')]).toEqual(['9', '21']);
  });

  const rows = await world.ctx.db.selectFrom('messages').selectAll().orderBy('seq').execute();
  expect(rows.map(({ type }) => type)).toEqual([
    'text',
    'text',
    'image',
    'voice',
    'video',
    'location',
    'transfer',
  ]);
  const files = await world.ctx.db.selectFrom('attachments').select('sealed').execute();
  const stored = [
    JSON.stringify(rows),
    ...rows.map(({ ciphertext }) => Buffer.from(ciphertext, 'base64')),
    ...files.map(({ sealed }) => sealed),
  ];
  expect(files).toHaveLength(3);
  expect(stored.join()).not.toMatch(/jasmine|下午|22\.3193|JFIF\0|A_OPUS|V_VP[89]/);
});
