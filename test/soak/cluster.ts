import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { SyceeError } from '@sycee/domain/errors';

const RETRY_DELAY_MS = 50;
const RETRY_TIMEOUT_MS = 120_000;
// The injected faults would otherwise fill the output with expected errors.
const SERVER_ENV = { ROLE: 'all', LOG_LEVEL: process.env.SOAK_LOG_LEVEL ?? 'silent' };

const isFinalRefusal = (error) =>
  error instanceof SyceeError && error.status < 500 && error.status !== 429;

/** Two server processes on one database, and a client that retries as docs/api.md specifies. */
export async function startCluster(world, env) {
  const spawnServer = () => world.spawnServer({ ...SERVER_ENV, ...env });
  const servers = await Promise.all([spawnServer(), spawnServer()]);
  const statistics = { requestCount: 0, retryCount: 0 };

  /** Alternates between the processes until one returns a reply or a final refusal. */
  async function retryUntilAnswered(sendRequest) {
    const deadline = performance.now() + RETRY_TIMEOUT_MS;
    for (;;) {
      statistics.requestCount += 1;
      try {
        return await sendRequest(servers[statistics.requestCount % servers.length]);
      } catch (error) {
        if (isFinalRefusal(error) || performance.now() > deadline) throw error;
        statistics.retryCount += 1;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  return {
    statistics,
    retryUntilAnswered,
    callEndpoint(user, endpoint, input) {
      const idempotencyKey = endpoint.idempotent ? randomUUID() : undefined;
      return retryUntilAnswered((via) => user.call(endpoint, input, { via, idempotencyKey }));
    },
    async restartServer(index) {
      await servers[index].kill();
      servers[index] = await spawnServer();
    },
  };
}
