import { parseAddress } from '@sycee/domain/addresses/parse-address';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { isCurrency } from '@sycee/domain/money/currency';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import type { Token } from '@sycee/domain/tokens/token';
import { coinToken, verifiedOn, verifiedTokens } from '@sycee/domain/tokens/verified';
import { nodesOf } from '../chains/chain-nodes';
import { outsideAccount } from '../ledger/accounts';
import { readBalance } from '../ledger/balances';
import type { Context } from '../runtime/context';
import { SettingsError } from '../runtime/settings';
import { assetCache, requireAsset } from './listed-assets';
import { assetSettings, custodyChains, type ListedToken } from './settings';

/** Fine enough for any chain that a token is listed on later. */
const TOKEN_LEDGER_DECIMALS = 18;

const stablecoin = { precision: 6, minDeposit: '1', hotCap: '100000', flatFee: '2' };
const STARTING_TERMS: Record<string, Partial<typeof stablecoin>> = {
  btc: { minDeposit: '0.0001', hotCap: '2' },
  eth: { minDeposit: '0.001', hotCap: '50' },
  bnb: { minDeposit: '0.001', hotCap: '200' },
  ltc: { minDeposit: '0.001', hotCap: '1000' },
  trx: { minDeposit: '1', hotCap: '500000' },
  usdt: stablecoin,
  usdc: stablecoin,
  dai: stablecoin,
};

type Listable = Pick<Token, 'symbol' | 'name' | 'decimals' | 'contract'> & { asset: string };

/** An asset that is listed already stays as it is. */
export async function addAssets(ctx: Context, tokens: Listable[]): Promise<void> {
  if (tokens.length === 0) return;
  const rows = tokens.map(({ asset: id, symbol, name, ...token }) => {
    const decimals = Math.max(token.decimals, token.contract ? TOKEN_LEDGER_DECIMALS : 0);
    const { precision = 8, minDeposit = '0', hotCap, flatFee = '0' } = STARTING_TERMS[id] ?? {};
    return {
      id,
      symbol,
      name,
      decimals,
      precision: Math.min(precision, token.decimals),
      paused: false,
      minDeposit: parseAmount(minDeposit, decimals),
      hotCap: hotCap ? parseAmount(hotCap, decimals) : null,
      flatFee: parseAmount(flatFee, decimals),
    };
  });
  await ctx.db
    .insertInto('assets')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  assetCache.invalidate(ctx);
}

/** Makes a contract count as an asset. Its names and decimals are read from the chain, once. */
export async function listToken(ctx: Context, listing: ListedToken): Promise<void> {
  const { asset, chain } = listing;
  const refusal = (reason: string) =>
    new SettingsError(`The setting LISTED_TOKENS cannot list ${asset} on ${chain}: ${reason}`);
  const node = nodesOf(ctx, 'evm', 'tron').find((each) => each.chain.key === chain);
  if (!node) throw refusal('that chain has no node, or no tokens.');
  if (isCurrency(asset.toUpperCase())) throw refusal('that id is a currency code.');
  const contract = orRefusal(() => parseAddress(listing.contract, node.chain));
  if (contract instanceof SyceeError) throw refusal(contract.message);

  const shipped = verifiedOn(node.chain);
  const own = (await assetCache.get(ctx)).tokens.filter((token) => token.chain === chain);
  const namesake = [...shipped, ...own].find((token) => token.contract === contract);
  if (namesake && namesake.asset !== asset) throw refusal(`that contract is ${namesake.asset}.`);
  const verified = shipped.filter((token) => token.asset === asset);
  if (namesake) return addAssets(ctx, verified);
  if (verified.length > 0 || (await readBalance(ctx, outsideAccount(chain, asset))) !== 0n) {
    throw refusal('another contract is that asset there.');
  }

  const facts = await node.tokenFacts(contract);
  if (!facts) throw refusal('there is no token at that address.');
  await addAssets(ctx, [{ ...facts, asset, contract }]);
  const { decimals } = facts;
  if (decimals > (await requireAsset(ctx, asset)).decimals) {
    throw refusal('it has more decimals than the ledger keeps for that asset.');
  }
  await ctx.db
    .insertInto('listedTokens')
    .values({ asset, chain, contract, decimals })
    .onConflict((conflict) =>
      conflict.columns(['asset', 'chain']).doUpdateSet({ contract, decimals }),
    )
    .execute();
  assetCache.invalidate(ctx);
}

export async function listFromSettings(ctx: Context): Promise<void> {
  const { CUSTODY_CHAINS, LISTED_ASSETS, LISTED_TOKENS } = assetSettings(ctx.env);
  const chains = custodyChains(ctx);
  const nodeless = CUSTODY_CHAINS.find((key) => !chains.some((chain) => chain.key === key));
  if (nodeless) {
    throw new SettingsError(`The setting CUSTODY_CHAINS names ${nodeless}, which has no node.`);
  }
  const verified = [...ctx.chains.known.map(coinToken), ...verifiedTokens];
  // Gas is booked in each chain's coin, so that is always listed.
  const ids = new Set([...LISTED_ASSETS, ...chains.map(({ coin }) => coin.asset)]);
  const tokens = [...ids].map((id) => {
    const token = verified.find(({ asset }) => asset === id);
    if (token) return token;
    throw new SettingsError(
      `The setting LISTED_ASSETS names ${id}, which is not a verified asset. List it in LISTED_TOKENS.`,
    );
  });
  await addAssets(ctx, tokens);
  for (const listing of LISTED_TOKENS) await listToken(ctx, listing);
}
