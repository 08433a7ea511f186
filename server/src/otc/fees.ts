import { formatFeePercent, parseFeePercent } from '@sycee/domain/otc/fee-rate';
import { calculateItemFee, ITEM_FEE_ASSET } from '@sycee/domain/otc/pricing';
import { z } from 'zod';
import { requireAsset } from '../assets/listed-assets';
import { definePolicy } from '../operator/policy';
import { soundPrice } from '../prices/sound-prices';
import type { Context } from '../runtime/context';

const feePolicy = definePolicy('otc', z.object({ feePercent: z.string().default('0.1') }));

export const readFeePolicy = (ctx: Context) => feePolicy.read(ctx);

export const readFeeRate = async (ctx: Context): Promise<bigint> =>
  parseFeePercent((await readFeePolicy(ctx)).feePercent);

export async function writeFeePolicy(ctx: Context, operatorId: string, feePercent: string) {
  const policy = { feePercent: formatFeePercent(parseFeePercent(feePercent)) };
  await feePolicy.write(ctx, operatorId, policy);
  return policy;
}

/** The fee on an NFT sale, in `ITEM_FEE_ASSET`. Undefined while that has no price in `fiat`. */
export async function quoteItemFee(
  ctx: Context,
  { fiat, fiatAmount, feeRate }: { fiat: string; fiatAmount: bigint; feeRate: bigint },
): Promise<bigint | undefined> {
  if (feeRate === 0n) return 0n;
  const price = await soundPrice(ctx, ITEM_FEE_ASSET, fiat);
  if (!price) return undefined;
  const feeAsset = await requireAsset(ctx, ITEM_FEE_ASSET);
  return calculateItemFee({ ...feeAsset, fiat, price }, fiatAmount, feeRate);
}
