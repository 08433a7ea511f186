import { parseAmount } from '@sycee/domain/money/parse-amount';
import { denominationsOf } from '../../server/src/assets/listed-assets';
import { newId } from '../../server/src/db/ids';
import { transact } from '../../server/src/db/transact';
import { outsideAccount, reserveAccount, userAccount } from '../../server/src/ledger/accounts';
import { post } from '../../server/src/ledger/book';
import { reconcile } from '../../server/src/ledger/reconcile';
import type { Context, ServerParts } from '../../server/src/runtime/context';
import type { Env } from '../../server/src/runtime/settings';
import { type RunningServer, startServer } from '../../server/src/server';
import type { LocalChain } from '../chains/local-chain';
import { startChain } from '../chains/start-chain';
import { devFeatures } from '../features/all';
import { type FixedRates, fixedRates } from '../prices/fixed-rates';
import { devSettings } from '../settings';
import { apiClient, type Call } from './api-client';
import { createThrowawayDatabase } from './database';
import { freePort } from './free-port';
import { type Inbox, startInbox } from './inbox';
import { localParts, type MovableClock, movableClock } from './local-parts';
import { type ServerProcess, spawnServer } from './spawn-server';
import { createTestUser, type Profile, type TestUser } from './test-user';

export interface WorldOptions {
  /** Keys of the chains to run. */
  chains?: string[];
  /** Server settings. With `ROLE: 'api'` no loop or job runs unless a test runs it. */
  env?: Env;
  parts?: Partial<ServerParts>;
  /** A database and a folder for the chains that outlive the run. */
  kept?: { databaseUrl: string; stateDir: string };
}

/** The real server with everything around it: a database, chain nodes and an SMTP inbox. */
export interface World extends RunningServer {
  env: Env;
  clock: MovableClock;
  rates: FixedRates;
  inbox: Inbox;
  chains: LocalChain[];
  chain(key: string): LocalChain;
  /** Signed out. */
  call: Call;
  signUp(profile?: Profile): Promise<TestUser>;
  /** Money in the ledger that no chain backs, for tests that are not about custody. */
  credit(owner: { id: string } | 'reserve', asset: string, amount: string): Promise<void>;
  runLoop(name: string): Promise<void>;
  /** What `npm run reconcile` would object to. */
  mismatches(): Promise<string[]>;
  /** Another server on the same database, with its own pool, caches and batches. */
  addServer(env?: Env): Promise<RunningServer>;
  /** The same in a process of its own, which takes seconds to start and can be killed. */
  spawnServer(env?: Env): Promise<ServerProcess>;
}

type Stop = () => Promise<unknown>;

async function localEnv(
  databaseUrl: string,
  inbox: Inbox,
  chains: LocalChain[],
  given: Env = {},
): Promise<Env> {
  const port = given.PORT ?? String(await freePort());
  return Object.assign(
    {
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '8',
      PORT: port,
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Sycee <no-reply@sycee.test>',
      DATA_KEY: 'de'.repeat(32),
      LOG_LEVEL: devSettings().LOG_LEVEL,
      SIGN_IN_WAIT_HOURS: '0',
      CODES_PER_ADDRESS_HOURLY: '30',
      CODES_PER_CLIENT_HOURLY: '100000',
    },
    ...chains.map((local) => local.env),
    ...Object.values(devFeatures).map((feature) => feature.env?.(chains)),
    given,
  );
}

async function credit(
  ctx: Context,
  owner: { id: string } | 'reserve',
  asset: string,
  amount: string,
) {
  const denomination = (await denominationsOf(ctx)).get(asset);
  if (!denomination) throw new Error(`${asset} is not listed`);
  const move = {
    from: outsideAccount('test', asset),
    to: owner === 'reserve' ? reserveAccount(asset) : userAccount(owner.id, asset),
    amount: parseAmount(amount, denomination.decimals),
  };
  await transact(ctx, (tx) => post(tx, { kind: 'test.credit', reference: newId(), moves: [move] }));
}

async function assemble(options: WorldOptions, stops: Stop[]): Promise<Omit<World, 'stop'>> {
  const database = options.kept
    ? { url: options.kept.databaseUrl, drop: async () => {} }
    : await createThrowawayDatabase();
  stops.push(database.drop);
  const inbox = await startInbox();
  stops.push(inbox.stop);
  const chains: LocalChain[] = [];
  for (const key of options.chains ?? []) {
    const local = await startChain(key, { stateDir: options.kept?.stateDir });
    stops.push(() => local.stop());
    chains.push(local);
  }

  const env = await localEnv(database.url, inbox, chains, options.env);
  const clock = movableClock();
  const rates = fixedRates();
  async function serve(serverEnv: Env): Promise<RunningServer> {
    const running = await startServer(localParts(serverEnv, { clock, rates, ...options.parts }));
    let stopped: Promise<void> | undefined;
    const stop = () => {
      stopped ??= running.stop();
      return stopped;
    };
    stops.push(stop);
    return { ...running, stop };
  }
  const server = await serve(env);
  const { ctx, url } = server;

  return {
    ctx,
    url,
    env,
    clock,
    rates,
    inbox,
    chains,
    chain(key) {
      const local = chains.find(({ chain }) => chain.key === key);
      if (!local) throw new Error(`This world does not run ${key}`);
      return local;
    },
    call: apiClient(url),
    signUp: (profile) => createTestUser(server, profile),
    credit: (owner, asset, amount) => credit(ctx, owner, asset, amount),
    async runLoop(name) {
      const loops = ctx.features.flatMap((feature) => feature.loops?.(ctx) ?? []);
      const loop = loops.find((candidate) => candidate.name === name);
      if (!loop) throw new Error(`No loop is called ${name}`);
      await loop.run(ctx);
    },
    mismatches: async () => (await reconcile(ctx)).filter(({ ok }) => !ok).map(({ text }) => text),
    addServer: (extra) => serve({ ...env, PORT: '0', ...extra }),
    async spawnServer(extra) {
      const child = await spawnServer({
        ...env,
        PORT: '0',
        CLOCK_AHEAD_MS: String(clock.aheadMs),
        ...extra,
      });
      stops.push(child.kill);
      return child;
    },
  };
}

export async function startWorld(options: WorldOptions = {}): Promise<World> {
  const stops: Stop[] = [];
  const stop = async () => {
    for (const stopPart of stops.splice(0).reverse()) await stopPart();
  };
  try {
    return { ...(await assemble(options, stops)), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
