import { addToken, hideToken } from '@sycee/domain/api/tokens';
import * as api from '@sycee/domain/api/wallets';
import { Interface, toQuantity } from 'ethers';
import { expect, onTestFinished, test } from 'vitest';
import { deployToken, payFromContract } from '../../../dev/chains/evm/odd-contracts';
import { faultyEthereumWorld, newAddress } from '../../../dev/world/faulty-world';
import { accountKeysOf } from '../../../dev/world/test-keys';
import { createTestUser } from '../../../dev/world/test-user';
import { openWallet } from '../../../dev/world/test-wallet';
import { searchLoopName } from './accounts';

const stage = faultyEthereumWorld();
const { scan, mine, funded } = stage;
const chain = 'ethereum';
const USDT = '0xdAC17F958D2ee523a2206206994597C13D831ec7';

test('registering can be repeated, but not with other keys; removing forgets the account', async () => {
  const wallet = await funded();
  const { user, keys, params } = wallet;
  await Promise.all([openWallet(user), openWallet(user, { imported: true })]);
  expect(await wallet.history()).toHaveLength(1);
  const body = { keys: { ...keys, evm: newAddress() }, imported: false };
  await expect(user.call(api.registerWallet, { params, body })).rejects.toMatchObject({
    code: 'wallet_keys_differ',
  });
  await user.call(api.removeWallet, { params });
  await user.call(api.removeWallet, { params });
  await expect(wallet.portfolio()).rejects.toMatchObject({ code: 'wallet_unknown' });
});

async function signInUntrusted(email: string) {
  const server = await stage.world.addServer({ SIGN_IN_WAIT_HOURS: '24' });
  onTestFinished(server.stop);
  return createTestUser(server, { email });
}

test('an untrusted session cannot remove the owner’s wallet', async () => {
  const { user, params, history } = await funded();
  const untrusted = await signInUntrusted(user.email);
  await expect(untrusted.call(api.removeWallet, { params })).rejects.toMatchObject({
    code: 'session_waiting',
  });
  expect(await history()).toHaveLength(1);
});

test('an untrusted session can remove a wallet that it registered', async () => {
  const untrusted = await signInUntrusted((await stage.world.signUp()).email);
  const { params, portfolio } = await openWallet(untrusted);
  await untrusted.call(api.removeWallet, { params });
  await expect(portfolio()).rejects.toMatchObject({ code: 'wallet_unknown' });
});

test('a payment from inside a contract is announced, listed and counted', async () => {
  const wallet = await openWallet(await stage.world.signUp());
  expect(await wallet.portfolio()).toMatchObject({
    holdings: [],
    chains: [{ outOfDate: false, historyFrom: null }],
  });
  const socket = await wallet.user.openSocket();
  await payFromContract(stage.local, wallet.keys.evm, 10n ** 17n);
  await scan();
  await expect
    .poll(() => socket.received(api.walletUpdated))
    .toEqual([{ ...wallet.params, chain }]);
  expect(await wallet.history()).toMatchObject([{ type: 'receive', amount: '0.1' }]);
  expect(await wallet.balance(chain, 'eth')).toBe('0.1');
});

test.each(['cut', 'hang'] as const)(
  'a node that meets requests with "%s" leaves the last balance, marked',
  async (fault) => {
    const wallet = await funded();
    const before = await wallet.portfolio();
    const unread = await funded();
    stage.faulty.fail(() => fault);
    const [during, unknown] = await Promise.all([wallet.portfolio(true), unread.portfolio()]);
    expect(during).toEqual({
      holdings: before.holdings,
      chains: [{ ...before.chains[0], outOfDate: true }],
    });
    expect(during.holdings).toMatchObject([{ amount: '1' }]);
    expect(unknown.chains).toMatchObject([{ updatedAt: null, outOfDate: true }]);
    stage.faulty.fail();
    stage.faulty.cutConnections();
    await expect
      .poll(async () => (await wallet.portfolio(true)).chains)
      .toMatchObject([{ outOfDate: false }]);
  },
);

test('a token is found when received; spam is flagged until the user shows it', async () => {
  const wallet = await funded();
  const old = await deployToken(stage.local, {
    symbol: 'OLD',
    name: 'Old Coin',
    decimals: 0,
    quirk: 'bytes32',
  });
  const fake = await deployToken(stage.local, { symbol: 'USDT', decimals: 0 });
  await stage.local.payToken(old, wallet.keys.evm, 3n);
  await stage.local.payToken(fake, wallet.keys.evm, 5000n);
  await scan();
  const holdingOf = async (contract: string) =>
    (await wallet.portfolio()).holdings.find(({ token }) => token.contract === contract);
  const symbols = async (spam?: 'show') =>
    (await wallet.history({ spam })).map(({ symbol }) => symbol);
  expect(await symbols()).toEqual(['OLD', 'ETH']);
  expect(await symbols('show')).toEqual(['USDT', 'OLD', 'ETH']);
  expect(await holdingOf(old)).toMatchObject({
    amount: '3',
    spam: false,
    token: { name: 'Old Coin', verified: false },
  });
  expect(await holdingOf(fake)).toMatchObject({ spam: true, token: { asset: null } });
  await expect(wallet.send(chain, old, newAddress(), '0.5')).rejects.toMatchObject({
    name: 'SyceeError',
  });

  await wallet.user.call(hideToken, { body: { tokenId: `${chain}:${fake}`, hidden: false } });
  await wallet.user.call(hideToken, { body: { tokenId: `${chain}:${old}`, hidden: true } });
  expect([await holdingOf(fake), await holdingOf(old)]).toMatchObject([
    { spam: false },
    { hidden: true },
  ]);
});

test('a token added by address shows with no balance; an address with no token is refused', async () => {
  const { user, portfolio } = await openWallet(await stage.world.signUp());
  const contract = await deployToken(stage.local, { symbol: 'NEW\u202e', decimals: 9 });
  await user.call(addToken, { body: { chain, contract: ` ${contract.toLowerCase()} ` } });
  expect((await portfolio()).holdings).toMatchObject([
    { amount: '0', token: { contract, symbol: 'NEW', decimals: 9 } },
  ]);
  await expect(
    user.call(addToken, { body: { chain, contract: newAddress() } }),
  ).rejects.toMatchObject({ code: 'token_not_found' });
});

test('address poisoning is hidden, and never becomes a recent recipient', async () => {
  const wallet = await funded();
  const paid = '0x9858EfFD232B4033E47d90003D41EC34EcaEda94';
  const lookAlike = '0x985800000000000000000000000000000000da94';
  await wallet.send(chain, 'eth', paid, '0.1');
  await mine();
  const erc20 = new Interface(['function transferFrom(address, address, uint256)']);
  for (const ends of [
    [lookAlike, wallet.keys.evm],
    [wallet.keys.evm, lookAlike],
  ]) {
    await stage.local.send({
      to: USDT,
      data: erc20.encodeFunctionData('transferFrom', [...ends, 0]),
    });
  }
  await stage.local.pay(lookAlike, 'eth', '1');
  await stage.local.provider.send('eth_sendUnsignedTransaction', [
    { from: lookAlike, to: wallet.keys.evm, value: toQuantity(1) },
  ]);
  await mine();
  expect((await wallet.history({ spam: 'show' })).map(({ spam }) => spam)).toEqual([
    true,
    true,
    true,
    false,
    false,
  ]);
  expect(await wallet.history()).toHaveLength(2);
  expect(
    await wallet.user.call(api.listRecipients, { params: wallet.params, query: { chain: 'base' } }),
  ).toMatchObject([{ address: paid }]);
});

test('history pages lose and repeat no row of one block', async () => {
  const { user, params, keys } = await openWallet(await stage.world.signUp());
  await stage.local.setAutomine(false);
  for (const amount of '12345') await stage.local.pay(keys.evm, 'usdc', amount);
  await mine();
  const amounts = [];
  let cursor: string | undefined;
  do {
    const page = await user.call(api.listWalletTransactions, {
      params,
      query: { limit: 2, cursor },
    });
    amounts.push(...page.items.map(({ amount }) => amount));
    cursor = page.next ?? undefined;
  } while (cursor);
  expect(amounts.join('')).toBe('54321');
  await expect(
    user.call(api.listWalletTransactions, { params, query: { cursor: 'x' } }),
  ).rejects.toMatchObject({ status: 400 });
});

test('an import shows what it held before, through a node that limits log ranges', async () => {
  const user = await stage.world.signUp();
  const keys = accountKeysOf(user);
  const rare = await deployToken(stage.local, { symbol: 'RARE', decimals: 0 });
  await stage.local.payToken(rare, keys.evm, 7n);
  await stage.local.pay(keys.evm, 'dai', '12');
  await stage.local.mine(30);
  await scan();
  expect(
    await stage.world.call(api.discoverWallets, {
      body: { accounts: [{ evm: newAddress() }, keys] },
    }),
  ).toMatchObject({
    accounts: [
      { used: false },
      { used: true, holdings: [{ amount: '12', token: { asset: 'dai' } }] },
    ],
    unreachable: [],
  });

  const wallet = await openWallet(user, { imported: true });
  expect(await wallet.portfolio()).toMatchObject({
    holdings: [{ amount: '12' }],
    chains: [{ searching: true, historyFrom: expect.any(String) }],
  });
  stage.faulty.fail((method, [filter]) => {
    const { fromBlock, toBlock } = Object(filter);
    return method === 'eth_getLogs' && toBlock - fromBlock >= 20
      ? { code: -32602, message: 'range too large' }
      : undefined;
  });
  while ((await wallet.portfolio()).chains[0]?.searching)
    await stage.world.runLoop(searchLoopName(chain));
  expect(await wallet.balance(chain, rare)).toBe('7');
  expect(await wallet.history()).toEqual([]);
});

test('a node on the wrong chain stops the server from starting', async () => {
  await expect(stage.world.addServer({ NODE_BASE: stage.local.url })).rejects.toThrow(
    'is on chain 1, not 8453',
  );
});
