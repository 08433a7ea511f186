// The world with all its sample data, for a test runner that cannot load the server itself.
import { DEV_CHAINS, seedWorld } from '../seed';
import { startWorld } from './world';

const world = await startWorld({ chains: DEV_CHAINS });
try {
  const logins = Object.entries(await seedWorld(world)).map(([name, { phrase, token }]) => [
    name,
    { phrase, token },
  ]);
  if (process.connected) {
    process.send?.({ url: world.url, logins: Object.fromEntries(logins) });
    await new Promise((resolve) => process.once('disconnect', resolve));
  }
} finally {
  await world.stop();
}
