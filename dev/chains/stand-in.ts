import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Chain } from '@sycee/domain/chains/chain';
import Fastify from 'fastify';
import { nodeSetting } from '../../server/src/chains/settings';
import type { LocalChainOptions } from './local-chain';

/** Answers JSON posts on loopback, and gives the parts of a `LocalChain` that follow from that. */
export async function serveNode(chain: Chain, answer: (body: unknown, path: string) => unknown) {
  const server = Fastify({ forceCloseConnections: true, bodyLimit: 32 * 1024 * 1024 });
  server.post('/*', async (request) => answer(request.body, request.url));
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { chain, url, env: { [nodeSetting(chain)]: url }, stop: () => server.close() };
}

export interface StateFile<State> {
  saved?: State;
  save(state: State): void;
}

export function stateFile<State>(chain: Chain, { stateDir }: LocalChainOptions): StateFile<State> {
  if (!stateDir) return { save() {} };
  mkdirSync(stateDir, { recursive: true });
  const path = join(stateDir, `${chain.key}.v1.json`);
  return {
    saved: existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')) : undefined,
    save(state) {
      writeFileSync(`${path}.new`, JSON.stringify(state));
      renameSync(`${path}.new`, path);
    },
  };
}
