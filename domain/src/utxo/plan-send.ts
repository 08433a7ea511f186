import { parseAddress } from '../addresses/parse-address';
import type { Speed } from '../evm/facts';
import { type AccountCoin, accountProofs, type UtxoAccount } from './account-proofs';
import { TARGET_BLOCKS } from './facts';
import { type FundedPayment, fundPayment } from './fund-payment';

export interface UtxoSend extends UtxoAccount {
  to: string;
  amount: bigint | 'max';
  speed: Speed;
}

export interface UtxoPlan extends FundedPayment<AccountCoin> {
  family: 'utxo';
  /** How long the first confirmation should take at most. */
  seconds: number;
}

export const asPlan = (payment: FundedPayment<AccountCoin>, speed: Speed): UtxoPlan => ({
  ...payment,
  family: 'utxo',
  seconds: TARGET_BLOCKS[speed] * payment.chain.blockSeconds,
});

/** The amount and fee that it returns are exactly what the signed transaction will pay. */
export function planUtxoSend(send: UtxoSend): UtxoPlan {
  const { chain, facts, amount, speed } = send;
  const proofs = accountProofs(send);
  const payment = fundPayment({
    chain,
    coins: proofs.claimedCoins,
    to: parseAddress(send.to, chain),
    amount,
    changeTo: proofs.changeAddress(),
    feeRate: facts.feeRates[speed],
    hasReplayGuard: proofs.needsReplayGuard,
  });
  proofs.checkValues(payment.inputs);
  return asPlan(payment, speed);
}
