import { randomUUID } from 'node:crypto';
import { listMessages, sendMessage } from '@sycee/domain/api/chat-messages';
import { claimPacket, getPacket, sendChatTransfer, sendPacket } from '@sycee/domain/api/chat-money';
import { hasCode } from '@sycee/domain/errors';
import { createSealer } from '../../../dev/chat/create-sealer';
import { openDirect } from '../../../server/src/chat/pairs';

const PAGE_SIZE = 200;

/** Each user writes to the next one, in a direct conversation. */
async function openConversations({ world, users }) {
  const conversations = new Map();
  for (const [index, sender] of users.entries()) {
    const recipient = users[(index + 1) % users.length];
    const id = await openDirect(world.ctx, sender.id, recipient.publicId);
    const sealText = await createSealer(world, sender, id);
    conversations.set(sender, { id, recipient, envelope: sealText('Hello'), acknowledgedIds: [] });
  }
  return conversations;
}

export async function createChatWorkloads(context) {
  const { cluster, model } = context;
  const conversations = await openConversations(context);
  const sockets = new Map();

  // The server cannot decrypt a message, so one ciphertext under new ids exercises the same code.
  const createEnvelope = (user) => ({ ...conversations.get(user).envelope, id: randomUUID() });

  async function sendOverSocket(user, server, message) {
    const connecting = sockets.get(user) ?? user.openSocket(server);
    sockets.set(user, connecting);
    try {
      return await (await connecting).send(sendMessage, message);
    } catch (error) {
      if (sockets.get(user) === connecting) sockets.delete(user);
      throw error;
    }
  }

  async function claimOnce(user, params) {
    try {
      return await cluster.callEndpoint(user, claimPacket, { params });
    } catch (error) {
      // The first attempt succeeded and its reply was lost.
      if (!hasCode(error, 'packet_claimed')) throw error;
      return cluster.callEndpoint(user, getPacket, { params });
    }
  }

  async function readStoredIds(user) {
    const params = { id: conversations.get(user).id };
    const messages = [];
    for (;;) {
      const query = { limit: PAGE_SIZE, before: messages[0]?.seq };
      const page = await cluster.callEndpoint(user, listMessages, { params, query });
      messages.unshift(...page);
      if (page.length < PAGE_SIZE) return messages.map(({ id }) => id);
    }
  }

  return {
    messages: {
      weight: 200,
      conversations,
      readStoredIds,
      async runOperation({ user }) {
        const message = { ...createEnvelope(user), type: 'text' };
        await cluster.retryUntilAnswered((server) => sendOverSocket(user, server, message));
        conversations.get(user).acknowledgedIds.push(message.id);
      },
    },
    chatTransfers: {
      weight: 20,
      async runOperation({ user, amount }) {
        const { recipient, acknowledgedIds } = conversations.get(user);
        const { id } = await cluster.callEndpoint(user, sendChatTransfer, {
          body: { message: createEnvelope(user), recipientId: recipient.id, asset: 'usdt', amount },
        });
        acknowledgedIds.push(id);
        model.recordDebit(user, 'usdt', amount);
        model.recordCredit(recipient, 'usdt', amount);
      },
    },
    redPackets: {
      weight: 20,
      async runOperation({ user, amount }) {
        const { recipient, acknowledgedIds } = conversations.get(user);
        const { id } = await cluster.callEndpoint(user, sendPacket, {
          body: { message: createEnvelope(user), asset: 'usdt', amount, count: 1, split: 'equal' },
        });
        acknowledgedIds.push(id);
        model.recordDebit(user, 'usdt', amount);
        await claimOnce(recipient, { id });
        model.recordCredit(recipient, 'usdt', amount);
      },
    },
  };
}
