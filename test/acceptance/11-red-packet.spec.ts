import { expect, test } from '@playwright/test';
import { claimPacket } from '@sycee/domain/api/chat-money';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { sum } from '@sycee/domain/money/units';
import { outcomeOf } from '../../dev/world/outcome';
import { button, enterPin, field, tap, text } from '../support/actions';
import { browserWorld } from '../support/browser-world';
import { attach, chatRow, chatUsers, messages, openChats, startGroup } from '../support/chat';
import { shoot } from '../support/shoot';

const world = browserWorld();
const card = (page) => button(messages(page), /Happy new year/);

test('five members share a random packet of 10, once each', async () => {
  const users = await chatUsers(
    world,
    'Corner Coffee',
    'Jade Desk',
    'Harbour FX',
    'Northgate',
    'Lantern Books',
  );
  await world.credit(users[0], 'usdt', '10');
  await startGroup(world, 'Tea House', users);
  const pages = [];
  for (const user of users) {
    pages.push(await openChats(world, user));
    await chatRow(pages.at(-1), 'Tea House').click();
  }

  const [sender, second] = pages;
  await attach(sender, 'Red packet');
  await field(sender, 'Total').fill('10');
  await field(sender, 'Shares').fill('101');
  await expect(sender.getByRole('alert')).toHaveText('Choose from 1 to 100 shares.');
  await field(sender, 'Shares').fill('5');
  await field(sender, 'Greeting').fill('Happy new year! 恭喜发财');
  await shoot(sender, 'chat-packet-form');
  await tap(sender, 'Review');
  await tap(sender, 'Confirm');
  await enterPin(sender);

  const shares = [];
  for (const [index, page] of pages.entries()) {
    await expect(card(page)).toContainText(`${5 - index} of 5 left`);
    await card(page).click();
    await expect(text(page, 'Added to your custodial balance')).toBeVisible();
    shares.push(await users[index].balance('usdt'));
    await expect(page.getByRole('dialog')).toContainText(`${shares[index]} USDT`);
  }
  expect(sum(shares.map((share) => parseAmount(share, 6)))).toBe(10_000_000n);
  expect(shares).not.toContain('0');
  await expect(text(second, 'Luckiest')).toBeVisible();
  await shoot(second, 'chat-packet-opened');

  await tap(second, 'Done');
  await card(second).click();
  await expect(text(second, 'You already opened this one')).toBeVisible();
  const params = await world.ctx.db.selectFrom('redPackets').select('id').executeTakeFirstOrThrow();
  expect(await outcomeOf(users[1].call(claimPacket, { params }))).toBe('packet_claimed');
  expect(await users[1].balance('usdt')).toBe(shares[1]);
});
