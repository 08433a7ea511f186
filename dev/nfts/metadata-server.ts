import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** A loopback stand-in for a collection's web host and for an IPFS gateway. */
export async function startMetadataServer() {
  const files = new Map<string, string | Buffer>();
  const requestedPaths: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    requestedPaths.push(url);
    response.writeHead(files.has(url) ? 200 : 404).end(files.get(url));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  const url = `http://${host}`;
  return {
    url,
    /** Response bodies by request path. */
    files,
    requestedPaths,
    env: { OUTBOUND_ALLOWED_HOSTS: host, IPFS_GATEWAY_URL: url },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
