import { Interface } from 'ethers';
import type { EvmChain } from '../chains/chain';
import { MINUTE, SECOND } from '../time';
import type { Token } from '../tokens/token';
import { getDexContracts, getErc20Address } from './contracts';
import type { Hop } from './route';

/** The router reverts a swap that is mined later than this after signing. */
export const SWAP_TIMEOUT_MS = 20 * MINUTE;
/** As `amountIn`, this makes the router swap its whole balance of the input token. */
export const ROUTER_BALANCE = 0n;

export const routerInterface = new Interface([
  'function multicall(uint256 deadline, bytes[] calls) payable',
  'function swapExactTokensForTokens(uint256 amountIn, uint256 minimum, address[] path, address to)',
  'function exactInputSingle((address, address, uint24, address, uint256, uint256, uint160))',
  'function unwrapWETH9(uint256 minimum, address to)',
  'function refundETH()',
]);

const encodeCall = (name: string, ...args: unknown[]) =>
  routerInterface.encodeFunctionData(name, args);

interface RouterSwap {
  chain: EvmChain;
  from: Pick<Token, 'contract'>;
  to: Pick<Token, 'contract'>;
  route: Hop[];
  amountIn: bigint;
  minimumOut: bigint;
}

/** Encodes a SwapRouter02 multicall. The router holds the intermediate token between two hops. */
export function encodeRouterSwap(swap: RouterSwap, recipient: string, nowMs: number): string {
  const { chain, from, to, route, amountIn, minimumOut } = swap;
  const calls = route.map(({ version, fee, tokenOut }, index) => {
    const tokenIn = route[index - 1]?.tokenOut ?? getErc20Address(chain, from);
    const isLastHop = index === route.length - 1;
    const amount = index === 0 ? amountIn : ROUTER_BALANCE;
    const minimum = isLastHop ? minimumOut : 0n;
    const payee = isLastHop && to.contract ? recipient : getDexContracts(chain).router;
    return version === 'v2'
      ? encodeCall('swapExactTokensForTokens', amount, minimum, [tokenIn, tokenOut], payee)
      : encodeCall('exactInputSingle', [tokenIn, tokenOut, fee, payee, amount, minimum, 0]);
  });
  if (!to.contract) calls.push(encodeCall('unwrapWETH9', minimumOut, recipient));
  if (!from.contract) calls.push(encodeCall('refundETH'));
  return encodeCall('multicall', Math.floor((nowMs + SWAP_TIMEOUT_MS) / SECOND), calls);
}
