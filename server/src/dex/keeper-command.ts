import { setTimeout as sleep } from 'node:timers/promises';
import { SyceeError } from '@sycee/domain/errors';
import { planEvmCall } from '@sycee/domain/evm/plan';
import { signEvm } from '@sycee/domain/evm/sign';
import { MINUTE } from '@sycee/domain/time';
import type { EvmNode } from '../chains/evm/evm-node';
import type { Context } from '../runtime/context';
import type { Command } from '../runtime/feature';
import { SettingsError } from '../runtime/settings';
import { getFillerDeployment } from './filler';
import { getKeeper, type Keeper } from './settings';
import { listDexNodes } from './trade';

const POLL_INTERVAL_MS = 250;
const DEPLOYMENT_TIMEOUT_MS = 3 * MINUTE;

/** Returns the filler's address, or undefined if the deployment is not mined before the timeout. */
async function deployFiller(node: EvmNode, keeper: Keeper): Promise<string | undefined> {
  const { chain } = node;
  const { address, call } = getFillerDeployment(chain, keeper.address);
  const isDeployed = async () => (await node.rpc('eth_getCode', [address, 'latest'])) !== '0x';
  if (await isDeployed()) return address;
  const facts = await node.callFacts(keeper.address, call);
  const plan = planEvmCall({ chain, from: keeper.address, facts, speed: 'fast', call });
  await node.broadcast(signEvm(plan, keeper.getPrivateKey).signed);
  for (let elapsedMs = 0; elapsedMs < DEPLOYMENT_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    if (await isDeployed()) return address;
    await sleep(POLL_INTERVAL_MS);
  }
  return undefined;
}

/** Returns an error message, or undefined on success. */
async function enableLimitOrders(ctx: Context, node: EvmNode, keeper: Keeper) {
  try {
    const address = await deployFiller(node, keeper);
    if (!address) return 'The deployment is not mined yet. Run this command again later.';
    await ctx.db
      .insertInto('dexFillers')
      .values({ chain: node.chain.key, address })
      .onConflict((conflict) => conflict.column('chain').doUpdateSet({ address }))
      .execute();
    return undefined;
  } catch (error) {
    if (error instanceof SyceeError) return error.message;
    throw error;
  }
}

export const keeperCommand: Command = {
  name: 'dex-keeper',
  usage: '[chain…]',
  summary: 'Enable DEX limit orders by deploying the keeper’s contract; idempotent',
  async run(ctx, args, print) {
    const keeper = getKeeper(ctx);
    if (!keeper)
      throw new SettingsError('The setting DEX_KEEPER_KEY is missing. See .env.example.');
    print(`The keeper pays gas from ${keeper.address}`);
    const nodes = listDexNodes(ctx);
    const chainKeys = args.length > 0 ? args : nodes.map(({ chain }) => chain.key);
    let succeeded = true;
    for (const chainKey of chainKeys) {
      const node = nodes.find(({ chain }) => chain.key === chainKey);
      const errorMessage = node
        ? await enableLimitOrders(ctx, node, keeper)
        : 'This chain has no node or no DEX.';
      print(`${chainKey}: ${errorMessage ?? 'Limit orders are enabled.'}`);
      if (errorMessage) succeeded = false;
    }
    return succeeded;
  },
};
