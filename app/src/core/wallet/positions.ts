import type { AssetNetwork } from '@sycee/domain/api/custody';
import type { Holding } from '@sycee/domain/api/wallets';
import type { Chain } from '@sycee/domain/chains/chain';
import type { Asset } from '@sycee/domain/money/asset';
import type { Token } from '@sycee/domain/tokens/token';
import { verifiedOn } from '@sycee/domain/tokens/verified';

/** One chain on which a position can arrive and leave. */
export interface Rail {
  chain: Chain;
  contract: string | null;
  decimals: number;
  /** On the custodial side. */
  deposit?: Pick<AssetNetwork, 'minDeposit' | 'confirmations'>;
}

/** Something that one side of the wallet holds or could hold. */
export interface Position {
  tokenId: string;
  symbol: string;
  name: string;
  decimals: number;
  /** For its price and logo. Null for an unverified token, which has neither. */
  asset: string | null;
  amount: string;
  /** A self-custody token has one; a custodial asset may have several. */
  rails: Rail[];
  /** On the self-custody side. */
  token?: Token;
  /** Whether Home lists it. */
  shelf: 'shown' | 'hidden' | 'unheld';
}

export function tokenPosition(token: Token, chains: Chain[], holding?: Holding): Position {
  const { id, symbol, name, decimals, asset, contract } = token;
  return {
    tokenId: id,
    symbol,
    name,
    decimals,
    asset,
    token,
    amount: holding?.amount ?? '0',
    rails: chains
      .filter(({ key }) => key === token.chain)
      .map((chain) => ({ chain, contract, decimals })),
    shelf: !holding ? 'unheld' : holding.hidden || holding.spam ? 'hidden' : 'shown',
  };
}

/** What the account holds, then the verified tokens that it does not. */
export function selfPositions(holdings: Holding[], chains: Chain[]): Position[] {
  const held = new Set(holdings.map(({ token }) => token.id));
  const unheld = chains
    .flatMap(verifiedOn)
    .filter(({ id }) => !held.has(id))
    .sort((a, b) => Number(a.contract !== null) - Number(b.contract !== null));
  return [
    ...holdings.map((holding) => tokenPosition(holding.token, chains, holding)),
    ...unheld.map((token) => tokenPosition(token, chains)),
  ];
}

export function custodialPositions(
  assets: Asset[],
  balances: { tokenId: string; amount: string }[],
  networks: AssetNetwork[],
  chains: Chain[],
): Position[] {
  return assets.map(({ id, symbol, name, decimals }) => {
    const amount = balances.find(({ tokenId }) => tokenId === id)?.amount;
    const rails = chains.flatMap((chain) =>
      networks
        .filter((network) => network.asset === id && network.chain === chain.key)
        .map((network) => ({
          chain,
          contract: network.contract,
          decimals: network.decimals,
          deposit: network,
        })),
    );
    return {
      tokenId: id,
      symbol,
      name,
      decimals,
      asset: id,
      amount: amount ?? '0',
      rails,
      shelf: amount ? 'shown' : 'unheld',
    };
  });
}

/** `Ethereum +2` */
export function railNames({ rails: [first, ...others], name }: Position): string {
  return others.length > 0 ? `${first?.chain.name} +${others.length}` : (first?.chain.name ?? name);
}
