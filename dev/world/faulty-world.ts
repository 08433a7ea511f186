import { computeAddress, hexlify, randomBytes } from 'ethers';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { scanLoopName } from '../../server/src/chains/watcher';
import { startFaultyNode } from '../chains/evm/faulty-node';
import { localEvm } from '../chains/evm/local-evm-chain';
import { startChain } from '../chains/start-chain';
import { openWallet } from './test-wallet';
import { startWorld } from './world';

export const newAddress = () => computeAddress(hexlify(randomBytes(32)));

async function start() {
  const local = localEvm(await startChain('ethereum', {}));
  const faulty = await startFaultyNode(local.url);
  return {
    local,
    faulty,
    world: await startWorld({ env: { ROLE: 'api', NODE_ETHEREUM: faulty.url } }),
  };
}

/** A world for one test file, whose loops run only when told and whose node can be made to fail. */
export function faultyEthereumWorld() {
  const parts = {} as Awaited<ReturnType<typeof start>>;
  beforeAll(async () => void Object.assign(parts, await start()));
  afterEach(async () => {
    parts.faulty.fail();
    await parts.local.mine(1);
    await parts.local.setAutomine(true);
  });
  afterAll(async () => {
    parts.faulty.stop();
    await parts.world.stop();
    await parts.local.stop();
  });
  const scan = () => parts.world.runLoop(scanLoopName('ethereum'));
  return Object.assign(parts, {
    scan,
    mine: () => parts.local.mine(1).then(scan),
    /** A new user's wallet, holding 1 ETH. */
    async funded() {
      const wallet = await openWallet(await parts.world.signUp());
      await parts.local.pay(wallet.keys.evm, 'eth', '1');
      await scan();
      return wallet;
    },
  });
}
