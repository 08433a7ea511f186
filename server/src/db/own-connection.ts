import pg from 'pg';
import { enableServerKeepalive } from './pool';

/** A connection outside the pool, for what lasts as long as it does: LISTEN and advisory locks. */
export function ownConnection(pool: pg.Pool, onLost: () => void = () => {}) {
  let current: Promise<pg.Client> | undefined;

  function connect(): Promise<pg.Client> {
    const client = new pg.Client(pool.options);
    const connecting = client
      .connect()
      .then(() => enableServerKeepalive(client))
      .then(() => client);
    const lose = () => {
      if (current !== connecting) return;
      current = undefined;
      onLost();
    };
    client.on('error', lose).on('end', lose);
    connecting.catch(lose);
    return connecting;
  }

  return {
    get(): Promise<pg.Client> {
      current ??= connect();
      return current;
    },
    async close(): Promise<void> {
      const closing = current;
      current = undefined;
      await closing?.then(
        (client) => client.end(),
        () => {},
      );
    },
  };
}
