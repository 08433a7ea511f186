import { computeAddress, keccak256, SigningKey, Transaction } from 'ethers';
import type { EvmChain } from '../chains/chain';
import type { PrivateKeyAt } from '../keys/account-keys';
import { evmError } from './errors';
import type { EvmPlan } from './plan';

export function signEvm(plan: EvmPlan, privateKeyAt: PrivateKeyAt) {
  const { chain, call, nonce, gasLimit, maxFeePerGas, tip } = plan;
  const key = new SigningKey(privateKeyAt({ family: 'evm' }));
  if (computeAddress(key) !== plan.from) throw evmError('not_own_transaction');
  const pricing =
    chain.feeModel === 'legacy'
      ? { type: 0, gasPrice: maxFeePerGas }
      : { type: 2, maxFeePerGas, maxPriorityFeePerGas: tip };
  const { to, value, data } = call;
  const { chainId } = chain;
  const transaction = Transaction.from({ chainId, nonce, gasLimit, to, value, data, ...pricing });
  transaction.signature = key.sign(transaction.unsignedHash);
  const signed = transaction.serialized;
  return { hash: keccak256(signed), signed };
}

function parse(signed: string) {
  try {
    const transaction = Transaction.from(signed);
    const { hash, from, to } = transaction;
    return hash && from && to ? { transaction, hash, from, to } : null;
  } catch {
    return null;
  }
}

/** Reads a signed call for this chain, recovering its sender. */
export function readSigned(chain: EvmChain, signed: string) {
  const parsed = parse(signed);
  if (!parsed) throw evmError('transaction_invalid');
  const { transaction, hash, from, to } = parsed;
  const { chainId, nonce, gasLimit, gasPrice, value, data } = transaction;
  if (chainId !== BigInt(chain.chainId)) throw evmError('wrong_chain', { chain: chain.name });
  return {
    hash,
    from,
    nonce,
    gasLimit,
    call: { to, value, data },
    maxFeePerGas: transaction.maxFeePerGas ?? gasPrice ?? 0n,
    tip: transaction.maxPriorityFeePerGas ?? gasPrice ?? 0n,
  };
}
