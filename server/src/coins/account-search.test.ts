import { coinAddressAt } from '@sycee/domain/addresses/coin-key';
import { coinSearchUpdated, searchCoinAccounts } from '@sycee/domain/api/wallets';
import { bitcoin, litecoin } from '@sycee/domain/chains/utxo-chains';
import { DAY } from '@sycee/domain/time';
import { afterEach, expect, test, vi } from 'vitest';
import { outcomeOf } from '../../../dev/world/outcome';
import { accountKeysOf } from '../../../dev/world/test-keys';
import { testWorld } from '../../../dev/world/test-world';
import { nodeOf } from '../chains/chain-nodes';
import { CORE_CODES, CoreError } from '../chains/utxo/core-rpc';
import { deleteExpiredSearches } from './account-search';
import { openingLoopName } from './watching';

const world = testWorld({ chains: ['bitcoin', 'litecoin'], env: { ROLE: 'api' } });
afterEach(() => vi.restoreAllMocks());

const scanChain = (chain) => world.runLoop(openingLoopName(chain.key));
const scanBothChains = () => Promise.all([bitcoin, litecoin].map(scanChain));
const readStoredKeys = (user) =>
  world.ctx.db
    .selectFrom('coinSearches')
    .select('accountKeys')
    .where('userId', '=', user.id)
    .execute();

async function createSearch(accountIndexes = [1]) {
  const user = await world.signUp();
  const accounts = accountIndexes.map((index) => accountKeysOf(user, { style: 'standard', index }));
  const sendRequest = () => user.call(searchCoinAccounts, { body: { accounts } });
  return { user, accounts, sendRequest };
}

function payAccount({ coins }, chain, script, amount) {
  const key = coins.find((coin) => coin.chain === chain.key && coin.script === script);
  const address = coinAddressAt(chain, key, { change: true, index: 19 });
  return world.chain(chain.key).pay(address, chain.coin.asset, amount);
}

const listBalances = ({ accounts }) =>
  accounts.map(({ holdings }) => holdings.map(({ amount, token }) => `${amount} ${token.symbol}`));

test('a search lasts until every chain is scanned', async () => {
  const { sendRequest } = await createSearch();
  expect(await sendRequest()).toEqual({ searching: true, accounts: [{ holdings: [] }] });
  await scanChain(bitcoin);
  expect((await sendRequest()).searching).toBe(true);
  await scanChain(litecoin);
  expect((await sendRequest()).searching).toBe(false);
});

test('the end of a scan is pushed to the user', async () => {
  const { user, sendRequest } = await createSearch();
  const socket = await user.openSocket();
  await sendRequest();
  await scanBothChains();
  await expect.poll(() => socket.received(coinSearchUpdated)).toHaveLength(2);
});

test('a search stays queued while the node is busy with another scan', async () => {
  const { sendRequest } = await createSearch();
  await sendRequest();
  const busyError = new CoreError(CORE_CODES.invalidParameter, 'Scan already in progress');
  vi.spyOn(nodeOf(world.ctx, 'bitcoin'), 'scanBalances').mockRejectedValueOnce(busyError);
  await expect(scanChain(bitcoin)).rejects.toBe(busyError);
  await scanBothChains();
  expect((await sendRequest()).searching).toBe(false);
});

test.each([
  ['a malformed extended key', `xpub${'1'.repeat(107)}`],
  ['a single key', '0279be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798'],
])('%s is refused', async (_, key) => {
  const user = await world.signUp();
  const accounts = [{ coins: [{ chain: 'bitcoin', script: 'wpkh', key }] }];
  const request = user.call(searchCoinAccounts, { body: { accounts } });
  expect(await outcomeOf(request)).toBe('coins_key_invalid');
});

test('an account’s balance is the sum over its script types', async () => {
  const { accounts, sendRequest } = await createSearch([1, 2, 3]);
  await payAccount(accounts[0], bitcoin, 'wpkh', '0.5');
  await payAccount(accounts[0], bitcoin, 'pkh', '0.25');
  await payAccount(accounts[2], litecoin, 'sh-wpkh', '3');
  await sendRequest();
  await scanBothChains();
  expect(listBalances(await sendRequest())).toEqual([['0.75 BTC'], [], ['3 LTC']]);
});

test('two users’ searches share one scan and get their own results', async () => {
  const [funded, empty] = [await createSearch(), await createSearch()];
  await payAccount(funded.accounts[0], bitcoin, 'wpkh', '1');
  await Promise.all([funded.sendRequest(), funded.sendRequest(), empty.sendRequest()]);
  const scanBalances = vi.spyOn(nodeOf(world.ctx, 'bitcoin'), 'scanBalances');
  await scanBothChains();
  expect(scanBalances).toHaveBeenCalledOnce();
  expect(listBalances(await funded.sendRequest())).toEqual([['1 BTC']]);
  expect(listBalances(await empty.sendRequest())).toEqual([[]]);
});

test('keys are deleted after the scan, and the result after a week', async () => {
  const { user, sendRequest } = await createSearch();
  await sendRequest();
  await scanBothChains();
  await deleteExpiredSearches(world.ctx);
  expect(await readStoredKeys(user)).toEqual([{ accountKeys: null }, { accountKeys: null }]);
  world.clock.advance(8 * DAY);
  await deleteExpiredSearches(world.ctx);
  expect(await readStoredKeys(user)).toEqual([]);
});
