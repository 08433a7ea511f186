import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { ownConnection } from '../db/own-connection';

const CHANNEL = 'sycee';
// A NOTIFY payload holds under 8,000 bytes.
const PIECE_LENGTH = 7800;
const RETRY_MS = 500;

/** Published when messages may have been lost. Whoever relies on them must catch up. */
export const BUS_GAP = 'bus.gap';

type Message = [topic: string, payload: unknown];

/** Carries JSON to every server process, this one included. */
export interface Bus {
  publish(topic: string, payload: unknown): void;
  subscribe<Payload>(topic: string, listener: (payload: Payload) => void): void;
  close(): Promise<void>;
}

export async function openBus(pool: Pool, log: Logger): Promise<Bus> {
  const self = randomUUID();
  const local = new EventEmitter().setMaxListeners(0);
  const sender = ownConnection(pool);
  const receiver = ownConnection(pool, () => setTimeout(listenAgain, RETRY_MS).unref());
  const outbox: Message[] = [];
  let sending: Promise<void> | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    const client = await receiver.get();
    // The pieces of one batch commit together, so they arrive in order with nothing between.
    let pieces = '';
    client.on('notification', ({ payload = '' }) => {
      if (payload.startsWith(self)) return;
      const [, piecesLeft, piece] = payload.split(' ');
      pieces += piece;
      if (piecesLeft !== '0') return;
      const batch: Message[] = JSON.parse(Buffer.from(pieces, 'base64').toString());
      pieces = '';
      for (const [topic, message] of batch) local.emit(topic, message);
    });
    await client.query(`listen ${CHANNEL}`);
  }

  function listenAgain(): void {
    if (closed) return;
    listen().then(
      () => local.emit(BUS_GAP),
      (error) => log.warn({ err: error }, 'cannot listen to other processes'),
    );
  }

  async function sendOutbox(): Promise<void> {
    await new Promise(setImmediate);
    while (outbox.length > 0) {
      const batch = Buffer.from(JSON.stringify(outbox.splice(0))).toString('base64');
      const pieceCount = Math.ceil(batch.length / PIECE_LENGTH);
      const payloads = Array.from({ length: pieceCount }, (_, index) => {
        const piece = batch.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH);
        return `${self} ${pieceCount - 1 - index} ${piece}`;
      });
      try {
        // A notice is worthless after a crash, so it need not wait for the disk.
        await (await sender.get()).query(
          `select set_config('synchronous_commit', 'off', true), pg_notify($1, unnest($2::text[]))`,
          [CHANNEL, payloads],
        );
      } catch (error) {
        log.warn({ err: error }, 'cannot notify other processes');
        setTimeout(() => send([BUS_GAP, null]), RETRY_MS).unref();
      }
    }
    sending = undefined;
  }

  function send(message: Message): void {
    if (closed) return;
    outbox.push(message);
    sending ??= sendOutbox();
  }

  await listen();
  return {
    publish(topic, payload) {
      local.emit(topic, payload);
      send([topic, payload]);
    },
    subscribe: (topic, listener) => void local.on(topic, listener),
    async close() {
      closed = true;
      await sending;
      await Promise.all([sender.close(), receiver.close()]);
    },
  };
}
