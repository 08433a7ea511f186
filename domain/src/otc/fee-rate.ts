import { parseAmount } from '../money/parse-amount';
import { toDecimal } from '../money/units';
import { otcError } from './errors';
import { FEE_RATE_DECIMALS } from './pricing';

const PERCENT_DECIMALS = FEE_RATE_DECIMALS - 2;
const MAX_FEE_PERCENT = '5';

/** Parses a percentage such as `0.1` into a fee rate. */
export function parseFeePercent(text: string): bigint {
  const feeRate = parseAmount(text, PERCENT_DECIMALS);
  if (feeRate > parseAmount(MAX_FEE_PERCENT, PERCENT_DECIMALS)) {
    throw otcError('otc_fee_rate_too_high', { max: MAX_FEE_PERCENT });
  }
  return feeRate;
}

export const formatFeePercent = (feeRate: bigint) => toDecimal(feeRate, PERCENT_DECIMALS);
