import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { emailSchema } from '@sycee/domain/api/auth';
import { requestError } from '@sycee/domain/api/request-errors';
import { assetId } from '@sycee/domain/money/asset';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { authorize } from '../../server/src/auth/caller';
import { findUsers } from '../../server/src/auth/users';
import { toRefusal } from '../../server/src/http/to-refusal';
import { deposit } from '../custody/faucet';
import { type LoginName, testLogins } from '../logins';
import type { Logins } from '../seed';
import type { World } from '../world/world';

const faucetBody = z.object({
  /** Pays this user's deposit address, and mines until it is credited. */
  email: emailSchema.optional(),
  /** Or pays any address. */
  address: z.string().optional(),
  asset: assetId,
  amount: z.coerce.string(),
  chain: z.string().optional(),
});

async function pay(
  world: World,
  { email = '', address, asset, amount, chain }: z.infer<typeof faucetBody>,
) {
  const refuse = (reason: string) => requestError('invalid_request', { reason });
  const local = world.chains.find(
    (each) => each.assets.includes(asset) && (!chain || each.chain.key === chain),
  );
  if (!local) throw refuse(`the faucet has no ${asset} on ${chain ?? 'any chain'}`);
  if (address) return void (await local.pay(parseAddress(address, local.chain), asset, amount));
  const [user] = await findUsers(world.ctx, 'email', [email]);
  if (!user) throw refuse('nobody has signed in with that email address');
  await deposit(world, user, asset, amount, local.chain.key);
}

export async function startPanel(world: World, logins: Logins, port: number, appUrl: string) {
  const panel = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  panel.setValidatorCompiler(validatorCompiler);
  panel.setErrorHandler((error, _request, reply) => {
    const { status, refusal } = toRefusal(world.ctx, error);
    return reply.status(status).send(refusal);
  });

  panel.get('/', (_request, reply) => reply.redirect(appUrl));
  panel.get(
    '/mail',
    { schema: { querystring: z.object({ to: z.string().optional() }) } },
    ({ query }) => world.inbox.read(query.to).slice(0, 100),
  );
  panel.get('/chains', () =>
    world.chains.map(({ chain, assets }) => ({ key: chain.key, name: chain.name, assets })),
  );
  panel.post('/faucet', { schema: { body: faucetBody } }, ({ body }) =>
    pay(world, body).then(() => ({})),
  );

  const loginBody = z.object({ name: z.enum(Object.keys(testLogins) as LoginName[]) });
  panel.post('/login', { schema: { body: loginBody } }, async ({ body: { name } }) => {
    // The app may have signed this session out.
    await authorize(world.ctx, logins[name].token, 'user').catch(async () =>
      Object.assign(logins[name], await world.signUp(testLogins[name])),
    );
    return { token: logins[name].token, phrase: logins[name].phrase };
  });

  return { url: await panel.listen({ host: '127.0.0.1', port }), stop: () => panel.close() };
}
