import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

const IDLE_TIMEOUT_MS = 400;

/**
 * A JSON-RPC proxy that buffers responses until no request has arrived for `IDLE_TIMEOUT_MS`.
 * Concurrent requests count as one round trip; a request that depends on a response starts the next.
 */
export async function startRoundTripProxy(nodeUrl: string) {
  let roundTripCount = 0;
  let idleTimer: NodeJS.Timeout | undefined;
  const pendingReleases: (() => void)[] = [];
  function releaseResponses() {
    roundTripCount += 1;
    for (const release of pendingReleases.splice(0)) release();
  }
  const proxy = createServer(async (request, response) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(releaseResponses, IDLE_TIMEOUT_MS);
    const released = new Promise<void>((resolve) => pendingReleases.push(resolve));
    const headers = { 'content-type': 'application/json' };
    const upstream = await fetch(nodeUrl, { method: 'POST', headers, body: await text(request) });
    const body = await upstream.text();
    await released;
    response.writeHead(upstream.status, headers).end(body);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    async countRoundTrips(operation: () => Promise<unknown>): Promise<number> {
      const initialCount = roundTripCount;
      await operation();
      return roundTripCount - initialCount;
    },
    stop: () => proxy.close().closeAllConnections(),
  };
}
