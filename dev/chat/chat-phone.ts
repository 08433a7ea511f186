import { randomUUID } from 'node:crypto';
import { subkey } from '@sycee/domain/keys/identity';
import { filter, firstValueFrom } from 'rxjs';
import { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../../app/src/core/api/client';
import { createSocket } from '../../app/src/core/api/socket';
import { startChat } from '../../app/src/core/chat/engine';
import { when } from '../../app/src/core/chat/when';
import type { Device } from '../../app/src/device/device';
import type { OpenSocket } from '../../app/src/device/network';
import { createSessionStore } from '../../app/src/stores/session';
import { createMemoryDevice } from '../device/memory-device';
import { registerIdentity } from '../world/test-keys';
import type { TestUser } from '../world/test-user';

export const openSocket: OpenSocket = (url, token, { onMessage, onClose }) => {
  const ws = new WebSocket(url, { headers: { authorization: `Bearer ${token}` } });
  ws.on('message', (raw) => onMessage(raw.toString()));
  ws.on('close', onClose).on('error', () => ws.terminate());
  return {
    send: (text) => void (ws.readyState === ws.OPEN && ws.send(text)),
    close: () => ws.terminate(),
  };
};

interface PhoneOptions {
  /** An earlier phone's, as after a restart. */
  device?: Device;
  online?: boolean;
  recheckMs?: number;
}

export type ChatPhone = Awaited<ReturnType<typeof openChatPhone>>;

/** The app's own chat engine, API client and socket, signed in as `user`, with no screens. */
export async function openChatPhone(
  server: { url: string },
  user: TestUser,
  options: PhoneOptions = {},
) {
  const { device = createMemoryDevice({ openSocket }), online = true, recheckMs } = options;
  const identity = await registerIdentity(user);
  const self = { ...identity, id: user.id, localKey: subkey(identity.chatPrivateKey, 'local') };
  const session = createSessionStore();
  const connection = Object.assign(
    createStore(() => ({ online: false })),
    { report() {} },
  );
  const api = createApi(device, server.url, session, connection);
  const socket = createSocket(device, server.url, session, connection);
  session.setState({ token: user.token });

  async function setOnline(isOnline: boolean): Promise<void> {
    connection.setState({ online: isOnline });
    await firstValueFrom(socket.ready.pipe(filter((ready) => ready === isOnline)));
  }
  await setOnline(online);
  const chat = await startChat({ self, device, api, socket }, recheckMs);

  return {
    ...chat,
    user,
    self,
    device,
    socket,
    setOnline,
    say: (conversationId: string, text: string) =>
      chat.send(conversationId, { type: 'text', text }),
    /** Resolves once the server has taken or refused everything queued. */
    sent: () => when(chat.store, ({ outbox }) => outbox.every(({ refusal }) => refusal)),
    async open(conversationId: string): Promise<void> {
      chat.watch(conversationId);
      await chat.load(conversationId);
    },
    async startGroup(name: string, members: { publicId: string }[]): Promise<string> {
      const id = randomUUID();
      await chat.createGroup(
        id,
        name,
        members.map(({ publicId }) => publicId),
      );
      return id;
    },
    async stop(): Promise<void> {
      await chat.stop();
      session.setState({ token: null });
    },
  };
}
