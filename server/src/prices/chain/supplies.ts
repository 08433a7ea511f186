import { verifiedTokens } from '@sycee/domain/tokens/verified';
import type { EvmNode } from '../../chains/evm/evm-node';
import { marketCoins } from '../market-coins';
import { toFloat } from '../shown-prices';
import { DECIMALS } from './feeds';

const TOTAL_SUPPLY = 'function totalSupply() view returns (uint256)';

/** Of the coins whose whole supply is issued on this node's chain. */
export async function readSupplies(node: EvmNode): Promise<[id: string, supply: number][]> {
  const tokens = verifiedTokens.filter(
    ({ asset, chain }) =>
      chain === node.chain.key &&
      marketCoins.some(({ id, issuedOn }) => id === asset && issuedOn === chain),
  );
  const answers = await node.read(
    tokens.flatMap(({ contract: to }) => [
      { to, signature: TOTAL_SUPPLY },
      { to, signature: DECIMALS },
    ]),
  );
  return tokens.flatMap(({ asset }, index) => {
    const [supply, decimals] = answers.slice(index * 2, index * 2 + 2);
    return supply && decimals ? [[asset, toFloat(supply[0], Number(decimals[0]))]] : [];
  });
}
