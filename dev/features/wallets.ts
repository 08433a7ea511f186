import { scanLoopName } from '../../server/src/chains/watcher';
import { accountKeysOf } from '../world/test-keys';
import { openWallet } from '../world/test-wallet';
import type { DevFeature } from './dev-feature';

const FUNDS: Record<string, [login: 'holder' | 'trader', asset: string, amount: string][]> = {
  ethereum: [
    ['holder', 'eth', '1.284'],
    ['holder', 'usdt', '2450'],
    ['holder', 'usdc', '800'],
    ['holder', 'link', '42.5'],
    ['trader', 'eth', '6'],
    ['trader', 'usdt', '15000'],
    ['trader', 'dai', '4000'],
  ],
  base: [
    ['holder', 'eth', '0.32'],
    ['holder', 'usdc', '615.4'],
    ['trader', 'eth', '1.5'],
  ],
  bsc: [
    ['holder', 'bnb', '1.75'],
    ['trader', 'bnb', '4'],
    ['trader', 'usdt', '3000'],
  ],
  bitcoin: [
    ['holder', 'btc', '0.0842'],
    ['trader', 'btc', '0.4'],
  ],
  litecoin: [['holder', 'ltc', '6.5']],
  tron: [
    ['holder', 'trx', '1800'],
    ['holder', 'usdt', '320'],
    ['trader', 'trx', '5000'],
  ],
};

export const walletsDev: DevFeature = {
  env: () => ({
    SCAN_INTERVAL_MS: '200',
    // Local chains mine only when something happens, so a quiet one has not stalled.
    SCAN_STALL_MINUTES: '100000000',
    DISCOVERIES_PER_CLIENT_HOURLY: '100000',
    // The stand-in nodes derive addresses far more slowly than Core does.
    COIN_SEARCH_DEPTH: '20',
  }),
  async seed(world, logins) {
    const wallets = {
      holder: await openWallet(logins.holder),
      trader: await openWallet(logins.trader),
    };
    const shop = accountKeysOf(logins.merchant).evm;
    const ethereum = world.chains.find(({ chain }) => chain.key === 'ethereum');
    await ethereum?.pay(shop, 'eth', '0.25');
    await ethereum?.pay(accountKeysOf(logins.operator).evm, 'eth', '0.5');
    await Promise.all(
      world.chains.map(async (local) => {
        const { key } = local.chain;
        for (const [login, asset, amount] of FUNDS[key] ?? []) {
          await local.pay(await wallets[login].address(key), asset, amount);
        }
        await world.runLoop(scanLoopName(key));
        if (key === 'ethereum') await wallets.holder.send(key, 'usdt', shop, '50');
        await local.finalize();
        await world.runLoop(scanLoopName(key));
      }),
    );
  },
};
