import {
  askCertification,
  decideCertification,
  listCertificationRequests,
} from '@sycee/domain/api/chat-certification';
import { claimPacket } from '@sycee/domain/api/chat-money';
import type { Logins } from '../seed';
import type { World } from '../world/world';
import { type ChatPhone, openChatPhone } from './chat-phone';

async function say(phone: ChatPhone, conversationId: string, text: string): Promise<void> {
  await phone.say(conversationId, text);
  await phone.sent();
}

const ask = ({ user }: ChatPhone, id: string, statement: string) =>
  user.call(askCertification, { params: { id }, body: { statement } });

/** Its payments come out of the balances that the custody seed deposited. */
export async function seedChats(world: World, { operator, ...logins }: Logins): Promise<void> {
  const [holder, trader, merchant, support] = await Promise.all([
    openChatPhone(world, logins.holder),
    openChatPhone(world, logins.trader),
    openChatPhone(world, logins.merchant),
    openChatPhone(world, operator),
  ]);
  try {
    const direct = await holder.openDirect(merchant.user.publicId);
    await say(holder, direct, 'Do you take USDT at the counter?');
    await say(merchant, direct, 'We do, and it is free from a Sycee account.');

    const clients = await trader.startGroup('Jade Desk clients', [holder.user]);
    await say(trader, clients, 'EUR orders are open until 18:00 today.');

    const teaHouse = await merchant.startGroup('Tea House', [holder.user, trader.user]);
    await ask(merchant, teaHouse, 'Run by Corner Coffee for the regulars of its tea room.');
    const { items } = await operator.call(listCertificationRequests, { query: {} });
    for (const { id } of items) {
      await operator.call(decideCertification, { params: { id }, body: { decision: 'approve' } });
    }
    await ask(trader, clients, 'Announcements from Jade Desk to its OTC clients.');
    const enquiry = await trader.openDirect(operator.publicId);
    await say(trader, enquiry, 'We have asked for our client group to be certified.');

    await say(merchant, teaHouse, 'Dinner came to 63 USDT, so 21 each.');
    await trader.sendTransfer(teaHouse, {
      recipientId: merchant.user.id,
      asset: 'usdt',
      amount: '21',
    });
    const { id } = await trader.sendPacket(
      teaHouse,
      { asset: 'usdt', amount: '8.88', count: 3, split: 'random' },
      'Happy new year! 恭喜发财',
    );
    await merchant.user.call(claimPacket, { params: { id } });
    await say(merchant, teaHouse, 'Got mine, thank you!');
  } finally {
    await Promise.all([holder.stop(), trader.stop(), merchant.stop(), support.stop()]);
  }
}
