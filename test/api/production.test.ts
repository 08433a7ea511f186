import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { requestSignInCode, verifySignInCode } from '@sycee/domain/api/auth';
import { convert, quoteConversion, recordCashReserve } from '@sycee/domain/api/convert';
import { getAssetHoldings } from '@sycee/domain/api/custody-console';
import { getBalances } from '@sycee/domain/api/ledger';
import { createOrder } from '@sycee/domain/api/merchant-orders';
import { registerStore } from '@sycee/domain/api/merchant-store';
import { listCustodialNfts } from '@sycee/domain/api/nfts';
import { chainByKey } from '@sycee/domain/chains/chains';
import { parseEther } from 'ethers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type LocalEvmChain, startEvmChain } from '../../dev/chains/evm/local-evm-chain';
import { deployCollection, mintItem } from '../../dev/chains/evm/odd-contracts';
import { depositAddressOf, withdrawTo } from '../../dev/custody/checks';
import { paperLanterns, toDataUri } from '../../dev/nfts/artwork';
import { priceContracts } from '../../dev/prices/price-contracts';
import { repositoryRoot } from '../../dev/settings';
import { apiClient } from '../../dev/world/api-client';
import { createThrowawayDatabase } from '../../dev/world/database';
import { freePort } from '../../dev/world/free-port';
import { type Inbox, startInbox } from '../../dev/world/inbox';
import { RECORD_HOSTS_ARGS } from '../../dev/world/spawn-server';
import { defaultFeeds } from '../../server/src/prices/chain/default-feeds';
import { CONTACTED_HOSTS_PATH } from '../support/external-hosts';

const run = promisify(execFile);
// RELEASE_DIR names a checkout that is already built and pruned; otherwise this one is built.
const built = (file) => join(process.env.RELEASE_DIR ?? repositoryRoot, 'server/dist', file);
// Away from any .env file.
const cwd = tmpdir();
let database: Awaited<ReturnType<typeof createThrowawayDatabase>>;
let inbox: Inbox;
let chain: LocalEvmChain;
let env: Record<string, string>;

beforeAll(async () => {
  if (!process.env.RELEASE_DIR) await run('npm', ['run', 'build'], { cwd: repositoryRoot });
  database = await createThrowawayDatabase();
  inbox = await startInbox();
  chain = await startEvmChain(chainByKey('ethereum'), {});
  await (await priceContracts(chain)).setFeed(defaultFeeds.ethereum.eth[0], '2750', new Date());
  env = {
    DATABASE_URL: database.url,
    PORT: String(await freePort()),
    PUBLIC_URL: 'https://wallet.example',
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Sycee <no-reply@wallet.example>',
    DATA_KEY: randomBytes(32).toString('hex'),
    METRICS_TOKEN: randomBytes(16).toString('hex'),
    NODE_ETHEREUM: chain.url,
    SCAN_INTERVAL_MS: '100',
    CUSTODY_CHAINS: 'ethereum',
    CUSTODY_SECRET: randomBytes(32).toString('hex'),
    LOG_LEVEL: 'debug',
    NODE_OPTIONS: RECORD_HOSTS_ARGS.join(' '),
    CONTACTED_HOSTS_PATH,
  };
});
afterAll(() => Promise.all([database?.drop(), inbox?.stop(), chain?.stop()]));

test('a missing setting stops the start with its name', async () => {
  const starting = run(process.execPath, [built('main.js')], {
    cwd,
    env: { ...env, SMTP_URL: '' },
  });
  await expect(starting).rejects.toMatchObject({
    code: 1,
    stderr: 'The setting SMTP_URL is missing. See .env.example.\n',
  });
});

test('the built server signs in, takes a deposit, converts at the feed’s price and withdraws', async ({
  onTestFinished,
}) => {
  const url = `http://127.0.0.1:${env.PORT}`;
  const operate = (...args) => run(process.execPath, [built('cli.js'), ...args], { cwd, env });
  const server = spawn(process.execPath, [built('main.js')], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void server.kill('SIGKILL'));
  const log = [];
  server.stdout.on('data', (chunk) => log.push(chunk));
  await expect
    .poll(async () => (await fetch(`${url}/health`)).status, { timeout: 60_000 })
    .toBe(200);

  const email = 'owner@wallet.example';
  await apiClient(url)(requestSignInCode, { body: { email } });
  const { token } = await apiClient(url)(verifySignInCode, {
    body: { email, code: inbox.latestCode(email) },
  });
  const call = apiClient(url, token);
  await operate('grant-operator', email);
  await call(recordCashReserve, {
    body: { fiat: 'USD', movement: 'add', amount: '10000', note: 'Opening balance' },
  });

  const holdings = await call(getAssetHoldings, { params: { id: 'eth' } });
  await chain.pay(holdings.chains[0].hotAddress, 'eth', '1');
  await chain.pay(await depositAddressOf({ call }, 'ethereum'), 'eth', '2');
  await chain.finalize();
  await expect.poll(() => call(getBalances)).toEqual([{ tokenId: 'eth', amount: '2' }]);

  const quote = await call(quoteConversion, { body: { asset: 'eth', amount: '0.2', fiat: 'USD' } });
  expect(quote).toMatchObject({ rate: '2750', fee: '2.75', receive: '547.25' });
  await call(convert, { body: quote });
  expect(await call(getBalances)).toContainEqual({ tokenId: 'USD', amount: '547.25' });

  const to = `0x${'31'.repeat(20)}`;
  const withdrawal = await withdrawTo(
    { call },
    { asset: 'eth', chain: 'ethereum', to, amount: '0.5' },
  );
  await expect
    .poll(() => chain.finalize().then(withdrawal.state), { interval: 300 })
    .toMatchObject({ status: 'paid' });
  expect(await chain.provider.getBalance(to)).toBe(parseEther('0.5'));
  const profile = {
    name: 'Tea House',
    category: 'food',
    settlementAsset: 'eth',
    acceptedAssets: [],
  };
  await call(registerStore, { body: profile });
  const order = await call(createOrder, { body: { amount: '0.1' } });
  expect(await (await fetch(`${url}/pay/${order.id}`)).text()).toContain(order.depositAddress);
  for (const name of ['checkout.css', 'order.js', 'figtree-latin-400-normal.woff2']) {
    expect((await fetch(`${url}/checkout-assets/${name}`)).status, name).toBe(200);
  }

  // The image decoder is a child process that must find `sharp` from the bundle.
  const tokenUri = toDataUri('application/json', JSON.stringify(paperLanterns.createMetadata(1)));
  const collection = await deployCollection(chain, paperLanterns);
  await mintItem(chain, collection, await depositAddressOf({ call }, 'ethereum'), 1n, tokenUri);
  await chain.finalize();
  await expect
    .poll(async () => (await call(listCustodialNfts, { query: {} })).items)
    .toMatchObject([{ metadataStatus: 'ready', imageHash: expect.any(String) }]);

  expect((await operate('reconcile')).stdout).not.toContain('MISMATCH');

  const metrics = await fetch(`${url}/metrics`, {
    headers: { authorization: `Bearer ${env.METRICS_TOKEN}` },
  });
  expect(await metrics.text()).toContain('route="/convert"');
  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
  for (const secret of [token, email, env.DATA_KEY, env.CUSTODY_SECRET])
    expect(log.join('')).not.toContain(secret);
}, 180_000);
