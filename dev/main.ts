import { createServer } from 'vite';
import { proxyTo } from './bundler/serve-build';
import { webConfig } from './bundler/web-config';
import { devFeatures } from './features/all';
import { TEST_PIN } from './logins';
import { confirmBlocks } from './run/confirm-blocks';
import { markSeeded, openDevDatabase } from './run/dev-database';
import { startPanel } from './run/panel-server';
import { exitWith, SetUpError } from './run/set-up-error';
import { DEV_CHAINS, seedWorld, signInLogins } from './seed';
import { devSettings } from './settings';
import { isPortFree } from './world/free-port';
import { startWorld } from './world/world';

const stops: (() => unknown)[] = [];
let stopping: Promise<void> | undefined;

/** In reverse order, so that the chains are saved after the server's last write. */
function stop(): Promise<void> {
  stopping ??= (async () => {
    for (const stopPart of stops.reverse()) await stopPart();
  })();
  return stopping;
}

async function start(): Promise<void> {
  const settings = devSettings();
  for (const name of ['APP_PORT', 'PORT', 'PANEL_PORT'] as const) {
    if (await isPortFree(settings[name])) continue;
    throw new SetUpError(
      `Port ${settings[name]} is busy. Stop what uses it, or set ${name} to another.`,
    );
  }
  const { stateDir, seeded } = await openDevDatabase();

  console.log('Starting the chains and the server…');
  const world = await startWorld({
    chains: DEV_CHAINS,
    // A shop under development receives its webhooks on loopback.
    env: { PORT: String(settings.PORT), OUTBOUND_ALLOWED_HOSTS: '127.0.0.1' },
    kept: { databaseUrl: settings.DATABASE_URL, stateDir },
  });
  stops.push(world.stop);
  if (!seeded) console.log('Making the sample data, once…');
  const logins = seeded ? await signInLogins(world) : await seedWorld(world);
  await markSeeded();
  stops.push(
    confirmBlocks(world),
    ...Object.values(devFeatures).flatMap(({ animate }) => animate?.(world, logins) ?? []),
  );

  const appUrl = `http://127.0.0.1:${settings.APP_PORT}`;
  const panel = await startPanel(world, logins, settings.PANEL_PORT, appUrl);
  stops.push(panel.stop);
  const ownSignalHandlers = process.listeners('SIGTERM');
  const vite = await createServer({
    ...webConfig('development'),
    server: {
      host: '127.0.0.1',
      port: settings.APP_PORT,
      strictPort: true,
      warmup: { clientFiles: ['./app-entry.tsx'] },
      proxy: { ...proxyTo('/api', world.url), ...proxyTo('/panel-api', panel.url) },
    },
  });
  // Vite's own handler would end the process before the chains are saved.
  for (const handler of process.listeners('SIGTERM')) {
    if (!ownSignalHandlers.includes(handler)) process.off('SIGTERM', handler);
  }
  stops.unshift(() => vite.close());
  await vite.listen();

  console.log(`
Sycee is running. Ctrl-C stops it.

  App and dev panel  ${appUrl}   (the test logins' PIN is ${TEST_PIN})
  API                ${world.url}/openapi.json
  Inbox and faucet   ${panel.url}/mail
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stop().then(() => process.exit(), exitWith));
}
await start().catch((error) => stop().then(() => exitWith(error)));
