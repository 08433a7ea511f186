import type { AssetNetwork } from '@sycee/domain/api/custody';
import { hasDex } from '@sycee/domain/dex/contracts';
import type { Position } from '../wallet/positions';

/** `ledger` and `reserves` both trade against the operator's reserves; only the latter is on chain. */
export type SwapRoute =
  | { kind: 'ledger' | 'dex' }
  | { kind: 'reserves'; source: AssetNetwork; destination: AssetNetwork };

/** The custody network that carries a self-custody position's token. */
export const findNetwork = ({ token }: Position, networks: AssetNetwork[]) =>
  networks.find(({ chain, contract }) => chain === token?.chain && contract === token.contract);

/** `from` and `to` are on the same side of the wallet. */
export function findSwapRoute(
  from: Position,
  to: Position,
  networks: AssetNetwork[],
): SwapRoute | undefined {
  if (from.tokenId === to.tokenId) return undefined;
  if (!from.token || !to.token) return { kind: 'ledger' };
  const isSameChain = from.token.chain === to.token.chain;
  if (isSameChain && from.rails.some(({ chain }) => hasDex(chain))) return { kind: 'dex' };
  const source = findNetwork(from, networks);
  const destination = findNetwork(to, networks);
  return source && destination && { kind: 'reserves', source, destination };
}

/** Prefers USDT, then the coin, on the chain of `from`. */
export function pickDefaultOutput(from: Position, outputs: Position[]): Position | undefined {
  const sameChainOutputs = outputs.filter(({ token }) => token?.chain === from.token?.chain);
  return (
    sameChainOutputs.find(({ asset }) => asset === 'usdt') ??
    sameChainOutputs.find(({ rails }) => rails.some(({ contract }) => contract === null)) ??
    outputs[0]
  );
}
