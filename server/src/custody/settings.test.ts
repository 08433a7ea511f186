import { expect, test } from 'vitest';
import { localEvm } from '../../../dev/chains/evm/local-evm-chain';
import { deployToken } from '../../../dev/chains/evm/odd-contracts';
import { testWorld } from '../../../dev/world/test-world';
import { assetsFeature } from '../assets/feature';
import { listAssets } from '../assets/listed-assets';
import { confirmDecimals, requireNetwork } from '../assets/networks';
import type { Env } from '../runtime/settings';
import { allocateAddress, hotAddressOf } from './addresses';
import { custodyFeature } from './feature';

const USDC = '0xA0b86991c6218b36c1d19D4a2e9Eb0cE3606eB48';
const NOT_A_TOKEN = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';

const world = testWorld({
  chains: ['ethereum'],
  env: { ROLE: 'api', CUSTODY_SECRET: '5e'.repeat(32) },
});

async function startWith(env: Env) {
  const ctx = { ...world.ctx, env: { ...world.env, ...env } };
  ctx.root = ctx;
  for (const feature of [assetsFeature, custodyFeature]) {
    for (const read of feature.settings ?? []) read(ctx.env);
    await feature.prepare?.(ctx);
  }
}

test.each([
  [{ ROLE: 'worker', CUSTODY_SECRET: '' }, /CUSTODY_SECRET is missing/],
  [{ CUSTODY_SECRET: '' }, /CUSTODY_XPUB is missing/],
  [{ CUSTODY_SECRET: 'ab'.repeat(32) }, /not the one that this database was set up with/],
  [{ CUSTODY_CHAINS: 'ethereum, base' }, /base, which has no node/],
  [{ CUSTODY_CHAINS: '' }, /lacks ethereum/],
  [{ CUSTODY_COLD_ADDRESSES: 'ethereum:0x12' }, /not valid for ethereum/],
  [{ LISTED_ASSETS: 'eth,made-up' }, /made-up, which is not a verified asset/],
  [{ LISTED_TOKENS: `usdt:ethereum:${USDC}` }, /that contract is usdc/],
  [{ LISTED_TOKENS: `usdt:ethereum:${NOT_A_TOKEN}` }, /another contract is that asset/],
  [{ LISTED_TOKENS: `jade:ethereum:${NOT_A_TOKEN}` }, /no token at that address/],
  [{ LISTED_TOKENS: `eur:ethereum:${NOT_A_TOKEN}` }, /currency code/],
])('the server does not start with %o', async (env, reason) => {
  await expect(startWith(env)).rejects.toThrow(reason);
});

test('the cold address cannot be one whose key the server has', async () => {
  const hot = hotAddressOf(world.ctx, world.chain('ethereum').chain);
  await expect(startWith({ CUSTODY_COLD_ADDRESSES: `ethereum:${hot}` })).rejects.toThrow(
    /whose key is on this server/,
  );
});

test('a token is listed by its contract, with decimals from the chain that never change', async () => {
  const local = localEvm(world.chain('ethereum'));
  const contract = await deployToken(local, { symbol: 'JADE', decimals: 2 });
  await startWith({ LISTED_TOKENS: `JADE:Ethereum:${contract.toLowerCase()}` });
  const jade = async () => (await listAssets(world.ctx)).find(({ id }) => id === 'jade');
  await expect.poll(jade).toMatchObject({ symbol: 'JADE', decimals: 18, precision: 2 });

  const network = await requireNetwork(world.ctx, 'jade', 'ethereum');
  expect(network).toMatchObject({ contract, decimals: 2 });
  await expect(confirmDecimals(world.ctx, { ...network, decimals: 6 })).rejects.toThrow(
    /reports 2/,
  );
  const rescale = world.ctx.db.updateTable('assets').set({ decimals: 6 });
  await expect(rescale.execute()).rejects.toThrow();
});

test('an address follows from the secret and its owner alone', async () => {
  const owner = { purpose: 'user', ownerId: '00000000-0000-4000-8000-000000000001' };
  expect(await allocateAddress(world.ctx, 'ethereum', owner)).toBe(
    '0x31715854f4Db1b00288FB547AAc6efC7B70D0E55',
  );
});
