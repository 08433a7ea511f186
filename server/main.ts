import { productionParts } from './production-parts';
import { SettingsError } from './src/runtime/settings';
import { startServer } from './src/server';

try {
  const parts = productionParts();
  const server = await startServer(parts);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      parts.log.info({ signal }, 'stopping');
      await server.stop();
    });
  }
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
