import { rename } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { repositoryRoot } from '../settings';

// Inside the repository, so that the external packages resolve from its node_modules.
const OUTPUT_DIRECTORY = join(repositoryRoot, '.dev/bundles');
// These load native code, WebAssembly or plugins from their own directories.
const EXTERNAL_PACKAGES = ['sharp', 'tiny-secp256k1', 'graphile-worker', 'pg', 'pino'];
const REQUIRE_SHIM = `const require = (await import('node:module')).createRequire(import.meta.url);`;

const bundlePaths = new Map<string, Promise<string>>();

async function writeBundle(entryPath: string): Promise<string> {
  const bundlePath = join(OUTPUT_DIRECTORY, `${basename(entryPath, '.ts')}.js`);
  // Another test worker may be loading `bundlePath`, so it is replaced atomically.
  const temporaryPath = `${bundlePath}.${process.pid}`;
  await build({
    entryPoints: [entryPath],
    outfile: temporaryPath,
    bundle: true,
    platform: 'node',
    format: 'esm',
    external: EXTERNAL_PACKAGES,
    banner: { js: REQUIRE_SHIM },
  });
  await rename(temporaryPath, bundlePath);
  return bundlePath;
}

/**
 * Bundles a server entry point once per process; it then starts in a fraction of tsx's time.
 * The checkout page's static files are not included.
 */
export function bundleEntry(entry: URL): Promise<string> {
  const bundlePath = bundlePaths.get(entry.href) ?? writeBundle(fileURLToPath(entry));
  bundlePaths.set(entry.href, bundlePath);
  return bundlePath;
}
