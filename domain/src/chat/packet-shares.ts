import { chatError } from '../api/chat-errors';
import type { Split } from '../api/chat-messages';
import type { Asset } from '../money/asset';
import { pow10, toDecimal } from '../money/units';
import { toHalfWidth } from '../text';
import { MAX_PACKET_SHARES } from './limits';

type Scale = Pick<Asset, 'decimals' | 'precision'>;

const stepOf = ({ decimals, precision }: Scale) => pow10(Math.max(0, decimals - precision));

export function parseShareCount(text: string): number {
  const digits = toHalfWidth(text).trim();
  const count = /^\d+$/.test(digits) ? Number(digits) : 0;
  if (count < 1 || count > MAX_PACKET_SHARES) {
    throw chatError('packet_count_invalid', { max: MAX_PACKET_SHARES });
  }
  return count;
}

/** Refuses a total that would leave a share empty. */
export function checkPacketTotal(asset: Asset, total: bigint, count: number): void {
  const minimum = stepOf(asset) * BigInt(count);
  if (total >= minimum) return;
  const { symbol, decimals } = asset;
  throw chatError('packet_too_small', { count, symbol, minimum: toDecimal(minimum, decimals) });
}

/**
 * The next claimer's share. A random one is uniform between one step and twice the mean of what is
 * left, so that early and late claimers can expect the same. The last takes all that remains.
 */
export function nextShare(
  packet: { remaining: bigint; sharesLeft: number; split: Split },
  scale: Scale,
  randomBelow: (bound: bigint) => bigint,
): bigint {
  if (packet.sharesLeft === 1) return packet.remaining;
  const step = stepOf(scale);
  const steps = packet.remaining / step;
  const left = BigInt(packet.sharesLeft);
  if (packet.split === 'equal') return (steps / left) * step;
  return (1n + randomBelow((2n * steps) / left - 1n)) * step;
}
