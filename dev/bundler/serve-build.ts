import { join } from 'node:path';
import { type ProxyOptions, preview } from 'vite';
import { repositoryRoot } from '../settings';
import { freePort } from '../world/free-port';

export const WEB_BUILD_DIR = join(repositoryRoot, '.dev/web');

/** The page reaches a server through its own origin, so the server needs no CORS. */
export const proxyTo = (prefix: string, target: string): Record<string, ProxyOptions> => ({
  [`${prefix}/`]: { target, ws: true, rewrite: (path) => path.slice(prefix.length) },
});

export async function serveBuild(serverUrl: string) {
  const port = await freePort();
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: WEB_BUILD_DIR },
    preview: { host: '127.0.0.1', port, strictPort: true, proxy: proxyTo('/api', serverUrl) },
  });
  return { url: `http://127.0.0.1:${port}/app.html`, stop: () => server.close() };
}
