import { addressOfScript } from '../addresses/coin-script';
import { hasCode } from '../errors';
import type { Speed } from '../evm/facts';
import { type AccountCoin, accountProofs, type UtxoAccount } from './account-proofs';
import { fundPayment } from './fund-payment';
import { asPlan, type UtxoPlan } from './plan-send';
import { outpointsOf, readTransaction } from './raw-transaction';
import { isReplayGuard } from './replay-guard';
import { utxoError } from './utxo-errors';
import { isInputSigned } from './verify-input';

export interface UtxoReplacement extends UtxoAccount {
  action: 'speedUp' | 'cancel';
  speed: Speed;
  /** Lets a send of Max, which left nothing to pay more with, take the fee from its amount. */
  mayReduceAmount?: boolean;
}

/** The pending transaction, believed only because it bears this account's own signature. */
function provenOriginal({ facts }: UtxoAccount, proofs: ReturnType<typeof accountProofs>) {
  if (!facts.replaces) throw utxoError('coins_not_replaceable');
  const { signed, inputs, change, descendantFees } = facts.replaces;
  const transaction = readTransaction(signed);
  const spent = outpointsOf(transaction).map((outpoint, at) => {
    const place = inputs[at];
    if (!place) throw utxoError('coins_unproved');
    const output = proofs.outputOf({ ...place, ...outpoint });
    const coin: AccountCoin = {
      ...place,
      ...outpoint,
      value: output.amount,
      uncompressed: proofs.uncompressed,
    };
    return { output, coin };
  });
  const outputs = spent.map(({ output }) => output);
  if (!isInputSigned(transaction, 0, outputs)) throw utxoError('coins_unproved');
  return {
    signed,
    coins: spent.map(({ coin }) => coin),
    descendantFees: BigInt(descendantFees),
    change: change && proofs.ownOutput(transaction.outputs[change.vout], change),
    payments: transaction.outputs.filter(
      (output, vout) => vout !== change?.vout && !isReplayGuard(output),
    ),
  };
}

/** A speed-up pays the same recipient at a higher fee; a cancel sends the same coins back home. */
export function planUtxoReplacement(request: UtxoReplacement): UtxoPlan {
  const { chain, facts, speed } = request;
  const proofs = accountProofs(request);
  const original = provenOriginal(request, proofs);
  const changeTo = original.change?.address ?? proofs.changeAddress();
  const order = {
    chain,
    changeTo,
    feeRate: facts.feeRates[speed],
    replaces: original,
    hasReplayGuard: proofs.needsReplayGuard,
  };
  const sendAllTo = (to: string) =>
    asPlan(fundPayment({ ...order, coins: [], to, amount: 'max' }), speed);

  const [payment, ...others] = original.payments;
  if (request.action === 'cancel' || !payment) return sendAllTo(changeTo);
  const to = addressOfScript(payment.script, chain);
  if (!to || others.length > 0) throw utxoError('coins_not_replaceable');

  // Nodes refuse a replacement that brings in an unconfirmed coin.
  const coins = proofs.claimedCoins.filter(({ confirmed }) => confirmed);
  try {
    const funded = fundPayment({ ...order, coins, to, amount: payment.amount });
    proofs.checkValues(funded.inputs.slice(original.coins.length));
    return asPlan(funded, speed);
  } catch (error) {
    const wasMax = !original.change && hasCode(error, 'coins_insufficient', 'coins_too_many');
    if (wasMax && request.mayReduceAmount) return sendAllTo(to);
    throw error;
  }
}
