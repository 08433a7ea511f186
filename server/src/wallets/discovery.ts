import { parseAddress } from '@sycee/domain/addresses/parse-address';
import type { ReplyOf } from '@sycee/domain/api/endpoint';
import type { discoverWallets } from '@sycee/domain/api/wallets';
import type { AccountKeys } from '@sycee/domain/keys/account-keys';
import { toDecimal } from '@sycee/domain/money/units';
import { HOUR, SECOND } from '@sycee/domain/time';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { z } from 'zod';
import { type NodeOf, nodesOf } from '../chains/chain-nodes';
import { within } from '../chains/within';
import { limitRate } from '../http/rate-limit';
import type { Context } from '../runtime/context';
import { defineSettings } from '../runtime/settings';

const NODE_WAIT_MS = 8 * SECOND;

export const discoverySettings = defineSettings({
  DISCOVERIES_PER_CLIENT_HOURLY: z.coerce.number().int().positive().default(120),
});

type Discovery = ReplyOf<typeof discoverWallets>;
type Addresses = Partial<Pick<AccountKeys, 'evm' | 'tron'>>;

async function lookOnChain(
  node: NodeOf<'evm' | 'tron'>,
  accounts: Addresses[],
): Promise<Discovery['accounts']> {
  const addresses = accounts.map((account) => account[node.family]);
  const tokens = verifiedOn(node.chain);
  const asked = addresses.flatMap((address, place) =>
    address ? tokens.map((token) => ({ place, token, address, contract: token.contract })) : [],
  );
  const [balances, nonces] = await Promise.all([
    node.balances(asked),
    Promise.all(
      addresses.map((address) =>
        address && node.family === 'evm' ? node.nonce(address, 'latest') : 0,
      ),
    ),
  ]);
  return nonces.map((nonce, account) => {
    const holdings = asked.flatMap(({ place, token }, index) => {
      const balance = balances[index];
      return place === account && balance
        ? [{ token, amount: toDecimal(balance, token.decimals) }]
        : [];
    });
    return { used: nonce > 0 || holdings.length > 0, holdings };
  });
}

export async function discoverAccounts(
  ctx: Context,
  client: string,
  given: Addresses[],
): Promise<Discovery> {
  const max = discoverySettings(ctx.env).DISCOVERIES_PER_CLIENT_HOURLY;
  await limitRate(ctx, { key: `discovery:${client}`, max, perMs: HOUR });
  const accounts = given.map(({ evm, tron }) => ({
    evm: evm && parseAddress(evm, 'ethereum'),
    tron: tron && parseAddress(tron, 'tron'),
  }));
  const nodes = nodesOf(ctx, 'evm', 'tron');
  const answers = await Promise.all(
    nodes.map((node) => within(NODE_WAIT_MS, lookOnChain(node, accounts)).catch(() => undefined)),
  );
  return {
    accounts: accounts.map((_, place) => {
      const found = answers.flatMap((answer) => answer?.[place] ?? []);
      return {
        used: found.some(({ used }) => used),
        holdings: found.flatMap(({ holdings }) => holdings),
      };
    }),
    unreachable: nodes.filter((_, index) => !answers[index]).map(({ chain }) => chain.key),
  };
}
