import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { PaymentOrder } from '@sycee/domain/api/merchant-orders';

export interface WebhookRequest {
  headers: IncomingHttpHeaders;
  body: string;
  event: { id: string; type: string; data: PaymentOrder };
}

/** A shop's webhook endpoint on loopback. `getStatusCode` decides each reply. */
export async function startWebhookReceiver(
  getStatusCode: (request: WebhookRequest) => number | Promise<number> = () => 200,
) {
  const requests: WebhookRequest[] = [];
  const server = createServer(async (incoming, response) => {
    const body = await text(incoming);
    const request = { headers: incoming.headers, body, event: JSON.parse(body) };
    requests.push(request);
    response.writeHead(await getStatusCode(request)).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/sycee`,
    requests,
    stop(): void {
      server.close();
      server.closeAllConnections();
    },
  };
}
