import { RATE_DECIMALS, rescale } from '@sycee/domain/money/units';
import { HOUR, MINUTE, SECOND } from '@sycee/domain/time';
import type { EvmNode } from '../../chains/evm/evm-node';
import type { Feed } from './sources';

/** A heartbeat's update takes a few blocks to land. */
const GRACE_MS = 10 * MINUTE;

export const DECIMALS = 'function decimals() view returns (uint8)';
const LATEST_ROUND =
  'function latestRoundData() view returns (uint80, int256 answer, uint256, uint256 updatedAt, uint80)';

/** For each feed its answer, or nothing if it has none that makes sense. */
export async function readFeeds(node: EvmNode, feeds: Feed[], now: Date) {
  const answers = await node.read(
    feeds.flatMap(({ address: to }) => [
      { to, signature: LATEST_ROUND },
      { to, signature: DECIMALS },
    ]),
  );
  return feeds.map(({ heartbeatHours }, index) => {
    const [round, decimals] = answers.slice(index * 2, index * 2 + 2);
    if (!round || !decimals) return undefined;
    const usd = rescale(round.answer, Number(decimals[0]), RATE_DECIMALS, 'down');
    const updatedAt = Math.min(Number(round.updatedAt) * SECOND, now.getTime());
    if (usd <= 0n) return undefined;
    return {
      usd,
      observedAt: new Date(updatedAt),
      expiresAt: new Date(updatedAt + heartbeatHours * HOUR + GRACE_MS),
    };
  });
}
