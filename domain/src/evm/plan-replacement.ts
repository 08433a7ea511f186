import { greatest } from '../money/units';
import { emptyCall } from './calls';
import { evmError } from './errors';
import { type EvmPlan, type EvmSender, marketTerms, percentOf, planEvmCall } from './plan';
import { readSigned } from './sign';

// Nodes take a replacement whose cap and tip are both 10% higher.
const BUMP_PERCENT = 113n;

interface EvmReplacement extends EvmSender {
  action: 'speedUp' | 'cancel';
  /** The pending transaction. Its signature shows that the user once agreed to what it does. */
  signed: string;
}

/** `facts` are those of `emptyCall(from)`; the nonce is the pending transaction's. */
export function planEvmReplacement(request: EvmReplacement): EvmPlan {
  const { chain, from, facts, action } = request;
  const pending = readSigned(chain, request.signed);
  if (pending.from !== from) throw evmError('not_own_transaction');
  const market = marketTerms(request);
  const outbid = (now: bigint, before: bigint) =>
    greatest(now, greatest(percentOf(before, BUMP_PERCENT), before + 1n));
  const gasLimit = action === 'cancel' ? market.gasLimit : pending.gasLimit;
  return planEvmCall(
    action === 'cancel'
      ? { ...request, call: emptyCall(from) }
      : { ...request, call: pending.call, facts: { ...facts, gas: String(gasLimit) } },
    {
      nonce: pending.nonce,
      gasLimit,
      maxFeePerGas: outbid(market.maxFeePerGas, pending.maxFeePerGas),
      tip: outbid(market.tip, pending.tip),
    },
  );
}
