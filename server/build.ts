import { cpSync, readFileSync } from 'node:fs';
import { build } from 'esbuild';

const dependenciesOf = (manifest: string) =>
  Object.keys(JSON.parse(readFileSync(manifest, 'utf8')).dependencies);

await build({
  entryPoints: ['main.ts', 'cli.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The domain package is TypeScript source, so it is the one dependency that is bundled.
  external: ['package.json', '../domain/package.json']
    .flatMap(dependenciesOf)
    .filter((name) => name !== '@sycee/domain'),
});

cpSync('src/merchant/checkout/checkout-assets', 'dist/checkout-assets', { recursive: true });
