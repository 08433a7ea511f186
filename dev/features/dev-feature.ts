import type { Env } from '../../server/src/runtime/settings';
import type { LocalChain } from '../chains/local-chain';
import type { Logins } from '../seed';
import type { World } from '../world/world';

/** What a feature needs around it on a developer's machine. */
export interface DevFeature {
  /** Server settings for every local world, tests included. */
  env?(chains: LocalChain[]): Env;
  /** Sample data, made once for a new database. */
  seed?(world: World, logins: Logins): Promise<void>;
  /** Keeps the sample world moving while `npm run dev` runs. Returns how to stop. */
  animate?(world: World, logins: Logins): () => void;
}
