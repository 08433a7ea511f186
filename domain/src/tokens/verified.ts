import type { Chain } from '../chains/chain';
import { defineErrors } from '../errors';
import { type Token, tokenIdOf } from './token';
import { verifiedAssets } from './verified-assets';

const verifiedError = defineErrors({
  token_decimals_false: {
    en: 'The server describes {{symbol}} wrongly, so nothing was signed.',
    zh: '服务器提供的 {{symbol}} 信息有误，未进行签名。',
  },
});

export const verifiedTokens: readonly (Token & { asset: string; contract: string })[] =
  verifiedAssets.flatMap(({ on, ...names }) =>
    Object.entries(on).map(([chain, [contract, decimals]]) => ({
      id: tokenIdOf(chain, contract),
      chain,
      contract,
      decimals,
      verified: true,
      ...names,
    })),
  );

const byId = new Map(verifiedTokens.map((token) => [token.id.toLowerCase(), token]));

export const findVerified = (chain: string, contract: string) =>
  byId.get(tokenIdOf(chain, contract).toLowerCase());

export const coinToken = ({ key, coin }: Chain): Token & { asset: string } => ({
  id: key,
  chain: key,
  contract: null,
  verified: true,
  ...coin,
});

/** The chain's coin, then its verified tokens. */
export const verifiedOn = (chain: Chain): (Token & { asset: string })[] => [
  coinToken(chain),
  ...verifiedTokens.filter((token) => token.chain === chain.key),
];

/** False decimals would turn a reviewed 5 into 5 trillion, so what ships overrules the server. */
export function checkDecimals(chain: Chain, token: Pick<Token, 'contract' | 'decimals'>): void {
  const shipped = token.contract ? findVerified(chain.key, token.contract) : coinToken(chain);
  if (shipped && shipped.decimals !== token.decimals) {
    throw verifiedError('token_decimals_false', { symbol: shipped.symbol });
  }
}

/** The same for a whole token, which also may not pass itself off as a verified one. */
export function checkToken(chain: Chain, token: Token): void {
  checkDecimals(chain, token);
  const shipped = token.contract ? findVerified(chain.key, token.contract) : coinToken(chain);
  const truthful = shipped
    ? token.asset === shipped.asset && token.symbol === shipped.symbol
    : token.asset === null && !token.verified;
  if (!truthful || token.chain !== chain.key) {
    throw verifiedError('token_decimals_false', { symbol: token.symbol });
  }
}
