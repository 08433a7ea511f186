import { sha256 } from '../../server/src/runtime/secrets';
import { newRecipient, withdrawTo } from '../custody/checks';
import { depositAll, gasPayments, type Payment } from '../custody/faucet';
import type { DevFeature } from './dev-feature';

export const custodyDev: DevFeature = {
  env: (chains) => ({
    CUSTODY_CHAINS: chains.map(({ chain }) => chain.key).join(),
    // Anyone can work this key out. Never fund its addresses on a real chain.
    CUSTODY_SECRET: sha256('Sycee on a developer’s machine'),
  }),

  async seed(world, { holder, trader, merchant }) {
    const desk = await world.signUp({
      email: 'lantern@sycee.test',
      displayName: 'Lantern Imports',
    });
    const payments: Required<Payment>[] = [
      ['reserve', 'btc', '0.5', 'bitcoin'],
      ['reserve', 'ltc', '200', 'litecoin'],
      ['reserve', 'eth', '15', 'ethereum'],
      ['reserve', 'eth', '15', 'base'],
      ['reserve', 'bnb', '60', 'bsc'],
      ['reserve', 'trx', '100000', 'tron'],
      ['reserve', 'usdt', '30000', 'tron'],
      ...['ethereum', 'base', 'bsc'].flatMap((chain) =>
        ['usdt', 'usdc', 'dai'].map(
          (asset): Required<Payment> => ['reserve', asset, '30000', chain],
        ),
      ),
      [holder, 'usdt', '2480.5', 'ethereum'],
      [holder, 'usdc', '640', 'base'],
      [holder, 'eth', '1.25', 'ethereum'],
      [holder, 'btc', '0.042', 'bitcoin'],
      [holder, 'ltc', '6.5', 'litecoin'],
      [holder, 'trx', '1800', 'tron'],
      [trader, 'usdt', '250000', 'ethereum'],
      [trader, 'usdc', '40000', 'base'],
      [trader, 'dai', '20000', 'ethereum'],
      [trader, 'eth', '40', 'ethereum'],
      [trader, 'btc', '2', 'bitcoin'],
      [trader, 'bnb', '80', 'bsc'],
      [trader, 'ltc', '400', 'litecoin'],
      [trader, 'trx', '200000', 'tron'],
      [desk, 'usdt', '15000', 'ethereum'],
      [merchant, 'usdt', '820', 'tron'],
      [merchant, 'eth', '0.2', 'base'],
    ];
    const isRunning = (key: string) => world.chains.some(({ chain }) => chain.key === key);
    const possible = payments.filter(([, , , chain]) => isRunning(chain));
    await depositAll(world, [...gasPayments(world), ...possible]);
    if (!isRunning('ethereum')) return;
    // Large enough to wait in the operator's queue.
    const { address: to } = await newRecipient(world, 'ethereum');
    await withdrawTo(desk, { asset: 'usdt', chain: 'ethereum', to, amount: '12500' });
  },
};
