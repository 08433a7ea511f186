import pLimit from 'p-limit';
import { startFaultyNode } from '../../dev/chains/evm/faulty-node';
import { localEvm } from '../../dev/chains/evm/local-evm-chain';
import { signUpCrowd } from '../../dev/chat/crowd';
import { depositAll } from '../../dev/custody/faucet';
import { createBalanceModel } from './balance-model';
import { startCluster } from './cluster';

const USER_COUNT = 20;
const OPENING_BALANCES = { usdt: '100000', eth: '50' };

/** Funds the users and the reserve by on-chain deposits, then starts the two server processes. */
export async function createSoakContext(world, { isShortRun }) {
  const chain = localEvm(world.chain('ethereum'));
  const users = await signUpCrowd(world, USER_COUNT);
  const model = createBalanceModel();
  const deposits = users.flatMap((user) =>
    Object.entries(OPENING_BALANCES).map(([asset, amount]) => [user, asset, amount]),
  );
  await depositAll(world, [['reserve', 'eth', '500'], ['reserve', 'usdt', '1000000'], ...deposits]);
  for (const deposit of deposits) model.recordCredit(...deposit);

  const nodeProxy = await startFaultyNode(chain.url);
  const cluster = await startCluster(world, { NODE_ETHEREUM: nodeProxy.url });
  // The faucet waits for its receipt, so a reorganisation must not run during a payment.
  const chainLock = pLimit(1);
  return { world, chain, chainLock, nodeProxy, cluster, users, model, isShortRun };
}
