import type { EvmChain } from '@sycee/domain/chains/chain';
import { getDexContracts, listIntermediateTokens } from '@sycee/domain/dex/contracts';
import { type Hop, V2_FEE, V3_FEES } from '@sycee/domain/dex/route';
import { AbiCoder, concat, getCreate2Address, keccak256, type Result } from 'ethers';
import type { ContractRead, EvmNode } from '../chains/evm/evm-node';
import { buildBalanceRead } from './chain-reads';

const V2_INIT_CODE_HASH = '0x96e8ac4277198ff8b6f785478aa9a39f403cb768dd02cbee326c3e7da348845f';
const V3_INIT_CODE_HASH = '0xe34f199b19b2b4f47f68442619d555527d244f78a3297ea89325f843f87b8b54';
const Q96 = 1n << 96n;

const POOL_TYPES: Pick<Hop, 'version' | 'fee'>[] = [
  { version: 'v2', fee: V2_FEE },
  ...V3_FEES.map((fee) => ({ version: 'v3' as const, fee })),
];

/** Identifies a pool and a swap direction. */
export interface PoolKey extends Hop {
  tokenIn: string;
}

export interface Pool extends PoolKey {
  /** For V3, the virtual reserves at the current tick. */
  reserveIn: bigint;
  reserveOut: bigint;
  /** The pool's balance of `tokenOut`, which bounds its output. */
  balanceOut: bigint;
}

const isZeroForOne = ({ tokenIn, tokenOut }: PoolKey) => BigInt(tokenIn) < BigInt(tokenOut);

/** Computes the CREATE2 address, because querying the factory would add a round trip. */
export function computePoolAddress(chain: EvmChain, key: PoolKey): string {
  const { v2Factory, v3Factory } = getDexContracts(chain);
  const { tokenIn, tokenOut, version, fee } = key;
  const tokens = isZeroForOne(key) ? [tokenIn, tokenOut] : [tokenOut, tokenIn];
  if (version === 'v2') {
    return getCreate2Address(v2Factory, keccak256(concat(tokens)), V2_INIT_CODE_HASH);
  }
  const salt = AbiCoder.defaultAbiCoder().encode(
    ['address', 'address', 'uint24'],
    [...tokens, fee],
  );
  return getCreate2Address(v3Factory, keccak256(salt), V3_INIT_CODE_HASH);
}

function buildPoolReads(chain: EvmChain, key: PoolKey): ContractRead[] {
  const to = computePoolAddress(chain, key);
  if (key.version === 'v2') {
    return [{ to, signature: 'function getReserves() view returns (uint112, uint112)' }];
  }
  return [
    { to, signature: 'function slot0() view returns (uint160)' },
    { to, signature: 'function liquidity() view returns (uint128)' },
    buildBalanceRead(key.tokenOut, to),
  ];
}

function computeVirtualReserves(sqrtPriceX96: bigint, liquidity: bigint): bigint[] {
  if (sqrtPriceX96 === 0n) return [];
  return [(liquidity * Q96) / sqrtPriceX96, (liquidity * sqrtPriceX96) / Q96];
}

/** Takes the results of `buildPoolReads`. Undefined if the pool is absent or has no liquidity. */
function parsePool(key: PoolKey, [state, liquidity, balance]: (Result | null)[]): Pool | undefined {
  if (!state) return undefined;
  const reserves: bigint[] = liquidity
    ? computeVirtualReserves(state[0], liquidity[0])
    : [...state];
  const [reserveIn, reserveOut] = isZeroForOne(key) ? reserves : reserves.toReversed();
  if (!reserveIn || !reserveOut) return undefined;
  return { ...key, reserveIn, reserveOut, balanceOut: balance?.[0] ?? reserveOut };
}

const listPoolKeys = (tokenIn: string, tokenOut: string): PoolKey[] =>
  POOL_TYPES.map((type) => ({ ...type, tokenIn, tokenOut }));

/** Reads every direct and two-hop path from token `from` to token `to` in one multicall. */
export async function readPaths(node: EvmNode, from: string, to: string): Promise<Pool[][]> {
  const twoHopKeys = listIntermediateTokens(node.chain)
    .filter((token) => token !== from && token !== to)
    .flatMap((token) => [...listPoolKeys(from, token), ...listPoolKeys(token, to)]);
  const candidates = [...listPoolKeys(from, to), ...twoHopKeys].map((key) => ({
    key,
    reads: buildPoolReads(node.chain, key),
  }));
  const results = await node.read(candidates.flatMap(({ reads }) => reads));
  const pools = candidates.flatMap(
    ({ key, reads }) => parsePool(key, results.splice(0, reads.length)) ?? [],
  );
  const listPoolsFrom = (token: string) => pools.filter(({ tokenIn }) => tokenIn === token);
  return listPoolsFrom(from).flatMap((first) =>
    first.tokenOut === to
      ? [[first]]
      : listPoolsFrom(first.tokenOut).map((second) => [first, second]),
  );
}
