import { expect, onTestFinished } from 'vitest';
import { nodeSetting } from '../../server/src/chains/settings';
import { type Fault, startFaultyNode } from '../chains/evm/faulty-node';
import type { LocalChain } from '../chains/local-chain';
import type { ServerProcess } from './spawn-server';
import type { World } from './world';

/** Stops a server process at one step, so that a test can kill it there. */
export interface Breakpoint {
  /** Settings that the process needs in order to hit the breakpoint. */
  env?: Record<string, string>;
  isHit(): Promise<boolean>;
  release?(): Promise<unknown>;
}

/** Hit once a broadcast has met `fault` on `chainCount` of `chains`. */
export async function blockBroadcasts(
  chains: LocalChain[],
  fault: Fault,
  chainCount = chains.length,
): Promise<Breakpoint> {
  const blockedChains = new Set<string>();
  const env: Record<string, string> = {};
  for (const { chain, url } of chains) {
    const node = await startFaultyNode(url);
    onTestFinished(node.stop);
    env[nodeSetting(chain)] = node.url;
    node.fail((method) => {
      if (!/sendRawTransaction|broadcasthex/i.test(method)) return undefined;
      blockedChains.add(chain.key);
      return fault;
    });
  }
  return { env, isHit: async () => blockedChains.size === chainCount };
}

/** Hit once `waiterCount` transactions wait to write to `table`. Row locks are still granted. */
export async function blockWrites(
  { ctx: { pool } }: World,
  table: string,
  waiterCount = 1,
): Promise<Breakpoint> {
  const connection = await pool.connect();
  onTestFinished(() => connection.release(true));
  await connection.query(`begin; lock table ${table} in share mode`);
  const waitersQuery = `select from pg_locks where relation = '${table}'::regclass and not granted
    and database = (select oid from pg_database where datname = current_database())`;
  return {
    isHit: async () => (await pool.query(waitersQuery)).rowCount === waiterCount,
    release: () => connection.query('rollback'),
  };
}

export async function killAt(server: ServerProcess, breakpoint: Breakpoint): Promise<void> {
  onTestFinished(server.kill);
  await expect.poll(breakpoint.isHit).toBe(true);
  await server.kill();
  await breakpoint.release?.();
}
