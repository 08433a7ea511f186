import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 300_000;

/** Mines blocks to finality until `isDone` resolves to true. */
export async function finalizeUntil({ chain, chainLock }, description, isDone) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`Timed out waiting until ${description}`);
    await chainLock(chain.finalize);
    await sleep(200);
  }
}
