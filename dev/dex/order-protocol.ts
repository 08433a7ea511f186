import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { getDexContracts, ORDER_PROTOCOL } from '@sycee/domain/dex/contracts';
import { keeperCommand } from '../../server/src/dex/keeper-command';
import { getKeeper } from '../../server/src/dex/settings';
import type { Context } from '../../server/src/runtime/context';
import { deployAt } from '../chains/evm/deploy-at';
import type { LocalEvmChain } from '../chains/evm/local-evm-chain';
import type { Artifact } from '../chains/evm/solidity';
import { repositoryRoot } from '../settings';

/** Uses a child process, because solc blocks the event loop for seconds until its output is cached. */
export async function compileOrderProtocol(): Promise<Artifact> {
  const args = ['--import', 'tsx', 'dev/dex/compile-order-protocol.ts'];
  const { stdout } = await promisify(execFile)(process.execPath, args, { cwd: repositoryRoot });
  return JSON.parse(stdout);
}

/** Deploys the order protocol, funds the keeper and runs the operator's `dex-keeper` command. */
export async function enableLimitOrders(ctx: Context, local: LocalEvmChain, protocol: Artifact) {
  const { chain } = local;
  await deployAt(local, ORDER_PROTOCOL, protocol, [getDexContracts(chain).wrappedCoin]);
  await local.pay(String(getKeeper(ctx)?.address), chain.coin.asset, '10');
  const outputLines: string[] = [];
  const succeeded = await keeperCommand.run(ctx, [chain.key], (line) => outputLines.push(line));
  if (!succeeded) throw new Error(`dex-keeper failed: ${outputLines.join('\n')}`);
}
