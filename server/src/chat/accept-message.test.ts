import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { listMessages, messageArrived, sendMessage } from '@sycee/domain/api/chat-messages';
import { requestError } from '@sycee/domain/api/request-errors';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openSocket } from '../../../dev/chat/chat-phone';
import { createSealer } from '../../../dev/chat/create-sealer';
import { signUpCrowd } from '../../../dev/chat/crowd';
import { chatOn, messagesOn, testPhones } from '../../../dev/chat/test-phones';
import { createMemoryDevice } from '../../../dev/device/memory-device';
import { createTestUser } from '../../../dev/world/test-user';
import { testWorld } from '../../../dev/world/test-world';
import { trustSession } from '../auth/sessions';
import { updateUser } from '../auth/users';
import { transact } from '../db/transact';
import { appendNotice } from './append';
import { openDirect } from './pairs';

const world = testWorld({ env: { ROLE: 'api' } });
const openPhone = testPhones(world);

async function createConversation() {
  const [sender, recipient] = await signUpCrowd(world, 2);
  const id = await openDirect(world.ctx, sender.id, recipient.publicId);
  const seal = await createSealer(world, sender, id);
  return {
    id,
    sender,
    recipient,
    socket: await sender.openSocket(),
    createMessage: (fields) => ({ ...seal('Hello'), type: 'text', ...fields }),
    listStored: () => recipient.call(listMessages, { params: { id }, query: {} }),
  };
}

// Both write the table directly, so the socket stays open as it does when the close notice is lost.
test.each([
  ['revoked', (db) => db.deleteFrom('sessions')],
  ['expired', (db) => db.updateTable('sessions').set({ expiresAt: new Date(0) })],
])('an open socket cannot send once its session is %s', async (_state, buildQuery) => {
  const { sender, socket, createMessage, listStored } = await createConversation();
  await buildQuery(world.ctx.db).where('id', '=', sender.sessionId).execute();

  await expect(socket.send(sendMessage, createMessage())).rejects.toMatchObject({
    code: 'unauthorized',
  });
  expect(await listStored()).toEqual([]);
});

test('a waiting session can send on the same socket once it is trusted', async () => {
  const { sender, createMessage } = await createConversation();
  const server = await world.addServer({ SIGN_IN_WAIT_HOURS: '24' });
  onTestFinished(server.stop);
  const waitingUser = await createTestUser(server, { email: sender.email });
  const socket = await waitingUser.openSocket();
  const message = createMessage();
  await expect(socket.send(sendMessage, message)).rejects.toMatchObject({
    code: 'session_waiting',
  });

  await trustSession(world.ctx, { user: waitingUser, session: { id: waitingUser.sessionId } });

  expect(await socket.send(sendMessage, message)).toMatchObject({ seq: 1 });
});

test('a message carries a display name that was changed after the handshake', async () => {
  const { sender, recipient, socket, createMessage } = await createConversation();
  const recipientSocket = await recipient.openSocket();
  await updateUser(world.ctx, sender.id, { displayName: '茶 "Tea" House' });

  await socket.send(sendMessage, createMessage());

  await expect
    .poll(() => recipientSocket.received(messageArrived))
    .toMatchObject([{ senderName: '茶 "Tea" House' }]);
});

test('by default the sending session receives its message as it is stored', async () => {
  const { socket, createMessage, listStored } = await createConversation();

  await socket.send(sendMessage, createMessage());

  expect(socket.received(messageArrived)).toEqual(await listStored());
  expect(socket.received(messageArrived)).toHaveLength(1);
});

test('echo: false leaves only the sending session out of the push', async () => {
  const { sender, recipient, socket, createMessage, listStored } = await createConversation();
  const secondSession = await createTestUser(world, { email: sender.email });
  const otherSockets = [await secondSession.openSocket(), await recipient.openSocket()];

  await socket.send(sendMessage, createMessage({ echo: false }));

  const [stored] = await listStored();
  await expect
    .poll(() => otherSockets.map((other) => other.received(messageArrived)))
    .toEqual([[stored], [stored]]);
  expect(socket.received(messageArrived)).toEqual([]);
});

test.each(['id', 'conversationId', 'type', 'senderKey', 'nonce', 'ciphertext', 'signature'])(
  'a batch delimiter in %s is refused',
  async (field) => {
    const { socket, createMessage } = await createConversation();
    const message = createMessage();
    for (const delimiter of ['\t', '\n', ',']) {
      const value = message[field];
      for (const malformedValue of [value + delimiter, value.slice(0, -1) + delimiter]) {
        await expect(
          socket.send(sendMessage, { ...message, [field]: malformedValue }),
        ).rejects.toMatchObject({ code: 'invalid_request' });
      }
    }
  },
);

test('batch delimiters and escapes in a record are stored unchanged', async () => {
  const { id, sender, listStored } = await createConversation();
  const names = ['a\tb\nc', '\\t\\', '",{}'];

  await transact(world.ctx, (tx) => appendNotice(tx, [id], sender.id, 'renamed', names));

  expect(await listStored()).toMatchObject([{ record: { names } }]);
});

test('the app shows its own message from the reply, without fetching it', async () => {
  const [sender, recipient] = [await openPhone(), await openPhone(undefined, { online: false })];
  const id = await sender.openDirect(recipient.user.publicId);
  await sender.open(id);
  await sender.say(id, 'Makes the key');
  await sender.sent();
  const onHttpRequest = vi.fn();
  subscribe('http.server.request.start', onHttpRequest);
  onTestFinished(() => unsubscribe('http.server.request.start', onHttpRequest));

  await sender.say(id, 'Hello');
  await sender.sent();

  expect(onHttpRequest).not.toHaveBeenCalled();
  await recipient.setOnline(true);
  await expect.poll(() => messagesOn(recipient, id)).toHaveLength(2);
  expect(onHttpRequest).toHaveBeenCalled();
  expect(messagesOn(sender, id)).toEqual(messagesOn(recipient, id));
});

test('the app shows the stored copy of a message that it resent under a later epoch', async () => {
  const sentEpochs = [];
  let failFirstSend = null;
  const openFaultySocket = (url, token, listeners) => {
    const socket = openSocket(url, token, {
      ...listeners,
      onMessage(text) {
        const { id, data } = JSON.parse(text);
        if (data.state !== 'sent' || failFirstSend) return listeners.onMessage(text);
        const { status, refusal } = requestError('server_error');
        failFirstSend = () =>
          listeners.onMessage(JSON.stringify({ type: 'refusal', id, status, data: refusal }));
      },
    });
    function send(text) {
      const { type, data } = JSON.parse(text);
      if (type === sendMessage.type) sentEpochs.push(data.epoch);
      socket.send(text);
    }
    return { ...socket, send };
  };
  const device = createMemoryDevice({ openSocket: openFaultySocket });
  const [sender, recipient] = [await openPhone(undefined, { device }), await openPhone()];
  const id = await sender.openDirect(recipient.user.publicId);
  await sender.open(id);
  await sender.say(id, 'Hello');
  await expect.poll(() => failFirstSend).not.toBeNull();
  await createSealer(world, { ...recipient.user, ...recipient.self }, id);
  await expect.poll(() => chatOn(sender, id).epoch).toBe(2);

  failFirstSend();
  await sender.sent();

  expect(sentEpochs).toEqual([1, 2]);
  expect(messagesOn(sender, id)).toMatchObject([{ epoch: 1, content: { text: 'Hello' } }]);
});
