import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Client, Pool } from 'pg';
import type { Logger } from 'pino';
import { ownConnection } from '../db/own-connection';

const CHANNEL = 'sycee';
// A NOTIFY payload holds under 8,000 bytes.
const PIECE_LENGTH = 7800;
const RETRY_MS = 500;
// Each NOTIFY wakes every process, so a busy one sends fewer and larger ones.
const MIN_SEND_INTERVAL_MS = 10;

// Every listening process holds this advisory lock in shared mode.
const LISTENER_LOCK = `hashtextextended('bus.listeners', 0)`;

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
  let listener: Client | undefined;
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
    await client.query(`select pg_advisory_lock_shared(${LISTENER_LOCK}); listen ${CHANNEL}`);
    listener = client;
  }

  /** A process that starts to listen after this check reads what it missed from the tables. */
  async function isOnlyListener(): Promise<boolean> {
    const result = await listener
      ?.query<{ isAlone: boolean }>(
        `select pg_try_advisory_xact_lock(${LISTENER_LOCK}) as "isAlone"`,
      )
      .catch(() => undefined);
    return result?.rows[0]?.isAlone === true;
  }

  function listenAgain(): void {
    if (closed) return;
    listen().then(
      () => local.emit(BUS_GAP),
      (error) => log.warn({ err: error }, 'cannot listen to other processes'),
    );
  }

  async function notifyOthers(messages: Message[]): Promise<void> {
    const batch = Buffer.from(JSON.stringify(messages)).toString('base64');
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

  async function sendOutbox(): Promise<void> {
    await new Promise(setImmediate);
    while (outbox.length > 0) {
      const messages = outbox.splice(0);
      if (!(await isOnlyListener())) await notifyOthers(messages);
      await sleep(MIN_SEND_INTERVAL_MS);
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
