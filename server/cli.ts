import { SyceeError } from '@sycee/domain/errors';
import { productionParts } from './production-parts';
import { features } from './src/features';
import { SettingsError } from './src/runtime/settings';
import { openContext } from './src/server';

const commands = features.flatMap((feature) => feature.commands ?? []);
const [name, ...args] = process.argv.slice(2);
const command = commands.find((candidate) => candidate.name === name);

if (!command) {
  const lines = commands.map(
    (each) => `  ${`${each.name} ${each.usage}`.padEnd(38)} ${each.summary}`,
  );
  console.error(['Usage: npm run operator -- <command>', ...lines].join('\n'));
  process.exit(2);
}

try {
  const { ctx, close } = await openContext(productionParts());
  const succeeded = await command.run(ctx, args, console.log).finally(close);
  process.exitCode = succeeded ? 0 : 1;
} catch (error) {
  console.error(
    error instanceof SettingsError || error instanceof SyceeError ? error.message : error,
  );
  process.exit(1);
}
