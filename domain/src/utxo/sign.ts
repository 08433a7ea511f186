import { secp256k1 } from '@noble/curves/secp256k1.js';
import { p2pkh, RawTx, SigHash, Transaction } from '@scure/btc-signer';
import { signECDSA } from '@scure/btc-signer/utils.js';
import { coinPaymentOf } from '../addresses/from-public-key';
import type { PrivateKeyAt } from '../keys/account-keys';
import type { Coin, FundedPayment } from './fund-payment';
import type { UtxoPlan } from './plan-send';
import { REPLAY_GUARD } from './replay-guard';
import { legacyDigest } from './verify-input';

/** Signals replace-by-fee and keeps the lock time in force. */
const REPLACEABLE = 0xffff_fffd;

/** The library signs for compressed keys only. */
function signUncompressed(transaction: Transaction, at: number, privateKey: Uint8Array) {
  const publicKey = secp256k1.getPublicKey(privateKey, false);
  const digest = legacyDigest(RawTx.decode(transaction.unsignedTx), at, p2pkh(publicKey).script);
  const signature = Uint8Array.of(...signECDSA(digest, privateKey), SigHash.ALL);
  transaction.updateInput(at, { partialSig: [[publicKey, signature]] });
}

export function signPayment<Spendable extends Coin>(
  {
    chain,
    inputs,
    outputs,
    hasReplayGuard,
  }: Omit<FundedPayment<Spendable>, 'to' | 'amount' | 'fee'>,
  privateKeyOf: (coin: Spendable) => Uint8Array,
): { hash: string; signed: string } {
  // Values were proved when the payment was planned, so legacy inputs need no second proof.
  const transaction = new Transaction({
    lockTime: chain.lockHeight,
    allowLegacyWitnessUtxo: true,
    allowUnknownOutputs: true,
  });
  const privateKeys = inputs.map((coin) => {
    const privateKey = privateKeyOf(coin);
    const payment = coinPaymentOf(
      secp256k1.getPublicKey(privateKey, !coin.uncompressed),
      coin.script,
      chain,
    );
    transaction.addInput({
      ...payment,
      txid: coin.hash,
      index: coin.vout,
      sequence: REPLACEABLE,
      witnessUtxo: { script: payment.script, amount: coin.value },
    });
    return privateKey;
  });
  for (const { address, value } of outputs) {
    transaction.addOutputAddress(address, value, chain.network);
  }
  if (hasReplayGuard) transaction.addOutput(REPLAY_GUARD);
  for (const [at, privateKey] of privateKeys.entries()) {
    if (inputs[at]?.uncompressed) signUncompressed(transaction, at, privateKey);
    else transaction.signIdx(privateKey, at);
  }
  transaction.finalize();
  return { hash: transaction.id, signed: transaction.hex };
}

export const signUtxo = (plan: UtxoPlan, privateKeyAt: PrivateKeyAt) =>
  signPayment(plan, ({ script, change, index }) =>
    privateKeyAt({ family: 'utxo', chain: plan.chain.key, script, change, index }),
  );
