import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A load balancer in front of a world's servers, whose connections a test can cut. */
export async function startSwitchboard(pickServer: () => { url: string }) {
  const lines = new Set<Socket>();
  const server = createServer({ noDelay: true }, (line) => {
    const port = Number(new URL(pickServer().url).port);
    lines.add(line);
    pipeline(line, connect({ port, host: '127.0.0.1', noDelay: true }), line, () =>
      lines.delete(line),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cut(chosen: () => boolean): void {
    for (const line of lines) if (chosen()) line.destroy();
  }
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    cut,
    stop(): void {
      server.close();
      cut(() => true);
    },
  };
}
