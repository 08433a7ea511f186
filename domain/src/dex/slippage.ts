import { z } from 'zod';
import { BASIS_POINTS } from '../convert/rates';
import { defineErrors, orRefusal } from '../errors';
import { parseAmount } from '../money/parse-amount';
import { divide } from '../money/units';

const slippageError = defineErrors({
  slippage_out_of_range: { en: 'Enter 0.1% to 5%.', zh: '请输入 0.1% 至 5%。' },
});

export const DEFAULT_SLIPPAGE_BPS = 50;
export const slippageSchema = z.number().int().min(10).max(500);

/** Parses a percentage into basis points. */
export function parseSlippage(text: string): number {
  const basisPoints = orRefusal(() => Number(parseAmount(text.replace(/[%％]\s*$/, ''), 2)));
  const { data } = slippageSchema.safeParse(basisPoints);
  if (data === undefined) throw slippageError('slippage_out_of_range');
  return data;
}

/** Rounds up, so the result is positive whenever `expected` is. */
export const getMinimumOutput = (expected: bigint, slippageBps: number) =>
  divide(expected * (BASIS_POINTS - BigInt(slippageBps)), BASIS_POINTS, 'up');
