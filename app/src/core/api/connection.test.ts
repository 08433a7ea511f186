import { expect, test } from 'vitest';
import { freePort } from '../../../../dev/world/free-port';
import { createConnection } from './connection';

test('a reply that arrives after the network is lost does not leave the app online', async () => {
  let setConnected: (connected: boolean) => void;
  const network = {
    subscribe(listener) {
      setConnected = listener;
    },
  };
  const connection = createConnection({ network }, `http://127.0.0.1:${await freePort()}`);

  setConnected(false);
  connection.report(true);

  await expect.poll(() => connection.getState().online).toBe(false);
});
