import type { SourceStatus } from '@sycee/domain/api/rates';
import { isWithin, median } from '@sycee/domain/convert/rates';
import { greatest, least } from '@sycee/domain/money/units';
import type { Observation } from './rate-source';

/** How far a source may lie from the median. Two sources may thus be about 2% apart. */
const AGREEMENT_BASIS_POINTS = 100n;

type Verdict = SourceStatus['verdict'];

/** In US dollars at `RATE_DECIMALS`: the lowest, the median and the highest of the sound sources. */
export interface SoundPrice {
  low: bigint;
  mid: bigint;
  high: bigint;
}

function faultOf({ usd, thin, expiresAt }: Observation, now: Date): Verdict | undefined {
  if (usd === null) return 'unreadable';
  if (expiresAt <= now) return 'stale';
  return thin ? 'thin' : undefined;
}

/** A price is sound when more than half of its fresh sources agree. */
export function judge<Source extends Observation>(sources: Source[], now: Date) {
  const fresh = sources.flatMap((source) => (faultOf(source, now) ? [] : (source.usd ?? [])));
  const centre = median(fresh);
  const agreeing = fresh.filter((usd) => isWithin(usd, centre, AGREEMENT_BASIS_POINTS));
  const used = agreeing.length * 2 > fresh.length ? agreeing : [];
  const price: SoundPrice | undefined =
    used.length > 0
      ? { low: used.reduce(least), mid: median(used), high: used.reduce(greatest) }
      : undefined;
  const verdictOf = (source: Source): Verdict =>
    faultOf(source, now) ?? (used.some((usd) => usd === source.usd) ? 'used' : 'disagrees');
  return { price, verdictOf };
}
