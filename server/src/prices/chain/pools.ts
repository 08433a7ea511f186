import { median } from '@sycee/domain/convert/rates';
import { greatest, pow10, RATE_DECIMALS, rescale } from '@sycee/domain/money/units';
import type { EvmNode } from '../../chains/evm/evm-node';
import { DECIMALS } from './feeds';
import type { Pool } from './sources';

/**
 * Five windows of six minutes. An average over all of them would move a little with any swap;
 * their median does not move at all until a price has stood through more than two.
 */
const SECONDS_AGO = [1800, 1440, 1080, 720, 360, 0];
const OBSERVE = 'function observe(uint32[]) view returns (int56[] ticks, uint160[] idleness)';

const SCALE_DECIMALS = 60;
const SCALE = pow10(SCALE_DECIMALS);

/** 1.0001 to the power of `tick`, times `SCALE`. */
function ratioAt(tick: bigint): bigint {
  if (tick < 0n) return (SCALE * SCALE) / ratioAt(-tick);
  if (tick === 0n) return SCALE;
  const root = ratioAt(tick / 2n);
  const even = (root * root) / SCALE;
  return tick % 2n === 0n ? even : (even * 10_001n) / 10_000n;
}

/** A pool's running sums overflow by design, so a window's share is taken modulo their width. */
function medianWindow(sums: bigint[], average: (growth: bigint, seconds: bigint) => bigint) {
  const seconds = BigInt(Math.max(...SECONDS_AGO) / (SECONDS_AGO.length - 1));
  return median([...sums].slice(1).map((sum, at) => average(sum - (sums[at] ?? 0n), seconds)));
}

/**
 * For each Uniswap V3 pool, in whole quote tokens at `RATE_DECIMALS`: the time-weighted price,
 * and the size of the swap that would move it by 1%.
 */
export async function readPools(node: EvmNode, pools: Pool[]) {
  const answers = await node.read(
    pools.flatMap(({ address, token, quoteToken }) => [
      { to: address, signature: OBSERVE, args: [SECONDS_AGO] },
      { to: token, signature: DECIMALS },
      { to: quoteToken, signature: DECIMALS },
    ]),
  );
  return pools.map(({ token, quoteToken }, index) => {
    const [history, base, quote] = answers.slice(index * 3, index * 3 + 3);
    if (!history || !base || !quote) return undefined;
    const poolTick = medianWindow(
      history.ticks,
      (sum, seconds) => BigInt.asIntN(56, sum) / seconds,
    );
    const liquidity = medianWindow(
      history.idleness,
      (sum, seconds) => (seconds << 128n) / greatest(1n, BigInt.asUintN(160, sum)),
    );
    // A pool's tick prices the token with the lower address.
    const tick = BigInt(token) < BigInt(quoteToken) ? poolTick : -poolTick;
    const inQuote = (scaled: bigint) =>
      rescale(scaled, SCALE_DECIMALS + Number(quote[0]), RATE_DECIMALS, 'down');
    return {
      price: inQuote(ratioAt(tick) * pow10(Number(base[0]))),
      // A move of 1% in price is one of 0.5% in its square root.
      depth: inQuote((liquidity * ratioAt(tick / 2n)) / 200n),
    };
  });
}
