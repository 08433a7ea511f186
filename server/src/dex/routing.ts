import { BASIS_POINTS } from '@sycee/domain/convert/rates';
import { getDexContracts } from '@sycee/domain/dex/contracts';
import { greatest } from '@sycee/domain/money/units';
import { concat, toBeHex } from 'ethers';
import type { ContractRead, EvmNode } from '../chains/evm/evm-node';
import type { Pool } from './pools';

const FEE_SCALE = 1_000_000n;
const MAX_AMOUNT = 1n << 128n;
/** The quoter simulates whole swaps, so only the paths with the best estimates are sent to it. */
const MAX_QUOTER_PATHS = 8;

/** `amount` is the exact input if `fixedSide` is 'from', and the exact output if it is 'to'. */
export interface TradeSize {
  fixedSide: 'from' | 'to';
  amount: bigint;
}

export interface PathQuote {
  path: Pool[];
  amountIn: bigint;
  amountOut: bigint;
}

/**
 * The constant-product amount on the side that is not fixed: exact for V2, an estimate for V3.
 * Zero if the pool lacks the liquidity.
 */
function estimatePool(pool: Pool, { fixedSide, amount }: TradeSize): bigint {
  const { reserveIn, reserveOut, balanceOut } = pool;
  const feeFactor = FEE_SCALE - BigInt(pool.fee);
  if (amount === 0n || amount >= MAX_AMOUNT) return 0n;
  if (fixedSide === 'from') {
    const netInput = amount * feeFactor;
    const amountOut = (netInput * reserveOut) / (reserveIn * FEE_SCALE + netInput);
    return amountOut < balanceOut ? amountOut : 0n;
  }
  if (amount >= balanceOut || amount >= reserveOut) return 0n;
  return (reserveIn * amount * FEE_SCALE) / ((reserveOut - amount) * feeFactor) + 1n;
}

/** `pools` must be ordered starting from the fixed side. */
export const estimatePath = (pools: Pool[], size: TradeSize) =>
  pools.reduce((amount, pool) => estimatePool(pool, { ...size, amount }), size.amount);

/** A path has at most two pools, so its V3 pools are adjacent and one quoter call covers them. */
function splitByVersion(pools: Pool[]) {
  const v3Pools = pools.filter(({ version }) => version === 'v3');
  const v3Index = v3Pools[0] ? pools.indexOf(v3Pools[0]) : 0;
  return {
    leadingV2Pools: pools.slice(0, v3Index),
    v3Pools,
    trailingV2Pools: pools.slice(v3Index + v3Pools.length),
  };
}

function buildQuoterRead(node: EvmNode, v3Pools: Pool[], size: TradeSize): ContractRead {
  const isExactInput = size.fixedSide === 'from';
  const encodedPath = v3Pools.flatMap(({ tokenIn, tokenOut, fee }, index) => {
    const [startToken, endToken] = isExactInput ? [tokenIn, tokenOut] : [tokenOut, tokenIn];
    return [...(index === 0 ? [startToken] : []), toBeHex(fee, 3), endToken];
  });
  // Quoter and QuoterV2 both return the amount as their first value.
  const name = isExactInput ? 'quoteExactInput' : 'quoteExactOutput';
  return {
    to: getDexContracts(node.chain).quoter,
    signature: `function ${name}(bytes, uint256) returns (uint256)`,
    args: [concat(encodedPath), size.amount],
  };
}

const toPathQuote = (path: Pool[], size: TradeSize, quotedAmount: bigint): PathQuote =>
  size.fixedSide === 'from'
    ? { path, amountIn: size.amount, amountOut: quotedAmount }
    : { path, amountIn: quotedAmount, amountOut: size.amount };

const isTradable = ({ amountIn, amountOut }: PathQuote) => amountIn > 0n && amountOut > 0n;

/** One amount is the same on every path, so the difference ranks paths by the other amount. */
const scoreQuote = ({ amountIn, amountOut }: PathQuote) => amountOut - amountIn;

/** Returns exact quotes for the best of `paths`, using at most one multicall. */
export async function quotePaths(
  node: EvmNode,
  paths: Pool[][],
  size: TradeSize,
): Promise<PathQuote[]> {
  const candidates = paths
    .map((path) => {
      const pools = size.fixedSide === 'from' ? path : path.toReversed();
      return { ...toPathQuote(path, size, estimatePath(pools, size)), ...splitByVersion(pools) };
    })
    .filter(isTradable)
    .sort((a, b) => Number(scoreQuote(b) - scoreQuote(a)));
  const v2Quotes = candidates.filter(({ v3Pools }) => v3Pools.length === 0);
  const v3Candidates = candidates
    .filter(({ v3Pools }) => v3Pools.length > 0)
    .slice(0, MAX_QUOTER_PATHS);

  const results = await node.read(
    v3Candidates.map(({ leadingV2Pools, v3Pools }) =>
      buildQuoterRead(node, v3Pools, { ...size, amount: estimatePath(leadingV2Pools, size) }),
    ),
  );
  const v3Quotes = v3Candidates.map(({ path, trailingV2Pools }, index) => {
    const amount: bigint = results[index]?.[0] ?? 0n;
    return toPathQuote(path, size, estimatePath(trailingV2Pools, { ...size, amount }));
  });
  return [...v3Quotes.filter(isTradable), ...v2Quotes];
}

/** `getGasCost` returns a path's gas cost in the token whose amount is not fixed. */
export function selectBestPath(
  quotes: PathQuote[],
  getGasCost: (path: Pool[]) => bigint = () => 0n,
): PathQuote | undefined {
  const getNetScore = (quote: PathQuote) => scoreQuote(quote) - getGasCost(quote.path);
  return quotes.toSorted((a, b) => Number(getNetScore(b) - getNetScore(a))).at(0);
}

/** The output for `amountIn` at the spot price after pool fees, as an exact fraction. */
export function computeSpotOutput(path: Pool[], amountIn: bigint) {
  let numerator = amountIn;
  let denominator = 1n;
  for (const { fee, reserveIn, reserveOut } of path) {
    numerator *= (FEE_SCALE - BigInt(fee)) * reserveOut;
    denominator *= FEE_SCALE * reserveIn;
  }
  return { numerator, denominator };
}

export function computePriceImpactBps({ path, amountIn, amountOut }: PathQuote): number {
  const { numerator, denominator } = computeSpotOutput(path, amountIn);
  return Number((greatest(0n, numerator - amountOut * denominator) * BASIS_POINTS) / numerator);
}
