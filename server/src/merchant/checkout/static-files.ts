import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { requestError } from '@sycee/domain/api/request-errors';

// `server/build.ts` copies this directory beside the bundle, so the URL holds there too.
const resolveAsset = (name: string) => new URL(`checkout-assets/${name}`, import.meta.url);
const resolveFont = (name: string) =>
  createRequire(import.meta.url).resolve(`@fontsource/figtree/files/${name}`);

const describeAsset = (contentType: string) => ({
  contentType,
  resolvePath: resolveAsset,
  maxAgeSeconds: 300,
});
const FONT = { contentType: 'font/woff2', resolvePath: resolveFont, maxAgeSeconds: 604_800 };

const STATIC_FILES = new Map(
  Object.entries({
    'checkout.css': describeAsset('text/css; charset=utf-8'),
    'order.js': describeAsset('text/javascript; charset=utf-8'),
    'storefront.js': describeAsset('text/javascript; charset=utf-8'),
    'logo.svg': describeAsset('image/svg+xml'),
    'figtree-latin-400-normal.woff2': FONT,
    'figtree-latin-600-normal.woff2': FONT,
  }),
);

export async function readStaticFile(name: string) {
  const file = STATIC_FILES.get(name);
  if (!file) throw requestError('not_found');
  return { ...file, content: await readFile(file.resolvePath(name)) };
}
