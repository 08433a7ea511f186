import type { AdvertBase, Role } from '@sycee/domain/api/otc';
import type { AdvertSide } from '@sycee/domain/otc/pricing';
import { formatFiat } from '../format/numbers';

export const getAdvertiserRole = (side: AdvertSide): Role => (side === 'sell' ? 'seller' : 'buyer');
export const getTakerRole = (side: AdvertSide): Role => (side === 'sell' ? 'buyer' : 'seller');

/** `€50 – €5,000`: an all-zero fraction is omitted. */
export const formatLimits = ({ minFiat, maxFiat, fiat }: AdvertBase) =>
  [minFiat, maxFiat].map((limit) => formatFiat(limit, fiat).replace(/\.0+$/, '')).join(' – ');
