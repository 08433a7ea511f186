import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** `lose-reply` passes the request on and then cuts the connection; `cut` does so first. */
export type Fault = { code: number; message: string } | 'lose-reply' | 'cut' | 'hang';
type FaultRule = (method: string, params: unknown[]) => Fault | undefined;

/** Stands between the server and a local node, and fails the requests that a test picks. */
export async function startFaultyNode(nodeUrl: string) {
  const { origin, username, password } = new URL(nodeUrl);
  const authorization = `Basic ${btoa(`${username}:${password}`)}`;
  let rule: FaultRule | undefined;
  const server = createServer(async (request, response) => {
    try {
      const body = await text(request);
      // Core is called in batches, and TRON's API names its method in the path.
      const { id, method = request.url, params = [] } = [JSON.parse(body || '{}')].flat()[0];
      const fault = rule?.(method, params);
      if (fault === 'hang') return;
      if (fault === 'cut') return response.destroy();
      if (typeof fault === 'object') return response.end(JSON.stringify({ id, error: fault }));
      const headers = { 'content-type': 'application/json', authorization };
      const reply = await fetch(origin + request.url, { method: 'POST', headers, body });
      const answer = await reply.text();
      return fault ? response.destroy() : response.writeHead(reply.status).end(answer);
    } catch {
      return response.destroy();
    }
  });
  // Closing an idle connection just as it is reused would be a fault that no test asked for.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    fail(next?: FaultRule) {
      rule = next;
    },
    cutConnections: () => server.closeAllConnections(),
    stop: () => server.close().closeAllConnections(),
  };
}
