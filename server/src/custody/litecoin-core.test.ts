import { getTransaction } from '@sycee/domain/api/ledger';
import { knownChains } from '@sycee/domain/chains/chains';
import { HOUR } from '@sycee/domain/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  litecoinRegtest as chain,
  litecoindPath,
  startRealLitecoin,
} from '../../../dev/chains/utxo/real-litecoin';
import {
  depositAddressOf,
  holdingsOf,
  newRecipient,
  withdrawTo,
} from '../../../dev/custody/checks';
import { runCustody } from '../../../dev/custody/faucet';
import { startWorld } from '../../../dev/world/world';
import { createUtxoNode } from '../chains/utxo/utxo-node';
import { hotAddressOf } from './addresses';

test.runIf(litecoindPath)('Litecoin Core takes a sweep, its child and a bump of that', async () => {
  const core = await startRealLitecoin();
  onTestFinished(core.stop);
  const node = createUtxoNode(chain, core.url);
  const world = await startWorld({
    env: { ROLE: 'api', CUSTODY_CHAINS: chain.key },
    parts: { chains: { known: knownChains, enabled: [node] } },
  });
  onTestFinished(world.stop);
  const finalize = () => core.mine(chain.confirmations).then(() => runCustody(world, chain.key));

  const user = await world.signUp();
  await core.pay(hotAddressOf(world.ctx, chain), 'ltc', '0.1');
  await core.pay(await depositAddressOf(user, chain.key), 'ltc', '5');
  await finalize();
  expect(await user.balance('ltc')).toBe('5');

  const { address: to, payments } = await newRecipient(world, chain.key);
  const { id } = await withdrawTo(user, { asset: 'ltc', chain: chain.key, to, amount: '3' });
  const receipt = () => user.call(getTransaction, { params: { id } });
  await runCustody(world, chain.key);
  const first = await receipt();
  expect(await node.mempoolHashes()).toHaveLength(2);

  vi.spyOn(node, 'feeRates').mockResolvedValue({ slow: 90_000, normal: 90_000, fast: 90_000 });
  world.clock.advance(HOUR);
  await runCustody(world, chain.key);
  await finalize();
  expect(await receipt()).toMatchObject({ status: 'confirmed' });
  expect((await receipt()).txHash).not.toBe(first.txHash);
  expect(await payments('ltc')).toEqual(['3']);
  expect(await holdingsOf(world, 'ltc', chain.key)).toMatchObject({ unswept: '0', surplus: '0' });
});
