import type { SendFacts, WalletTransaction } from '@sycee/domain/api/wallets';
import type { Chain } from '@sycee/domain/chains/chain';
import { evmError } from '@sycee/domain/evm/errors';
import type { Speed } from '@sycee/domain/evm/facts';
import { type EvmPlan, planEvmSend } from '@sycee/domain/evm/plan';
import { planEvmReplacement } from '@sycee/domain/evm/plan-replacement';
import { signEvm } from '@sycee/domain/evm/sign';
import type { AccountKeys, PrivateKeyAt } from '@sycee/domain/keys/account-keys';
import type { Token } from '@sycee/domain/tokens/token';
import { checkToken } from '@sycee/domain/tokens/verified';
import { planTronSend, type TronPlan } from '@sycee/domain/tron/plan-send';
import { signTron } from '@sycee/domain/tron/sign';
import { planUtxoReplacement } from '@sycee/domain/utxo/plan-replacement';
import { planUtxoSend, type UtxoPlan } from '@sycee/domain/utxo/plan-send';
import { signUtxo } from '@sycee/domain/utxo/sign';

export type Plan = EvmPlan | UtxoPlan | TronPlan;

interface Sender {
  chain: Chain;
  keys: AccountKeys;
  facts: SendFacts;
  speed: Speed;
}

export function planSend(
  { chain, keys, facts, speed }: Sender,
  token: Token,
  to: string,
  amount: bigint | 'max',
): Plan & { amount: bigint } {
  checkToken(chain, token);
  if (chain.family === 'evm' && facts.family === 'evm') {
    return planEvmSend({ chain, from: keys.evm, facts, speed, token, to, amount });
  }
  if (chain.family === 'utxo' && facts.family === 'utxo') {
    return planUtxoSend({ chain, keys: keys.coins, facts, speed, to, amount });
  }
  if (chain.family === 'tron' && facts.family === 'tron') {
    return planTronSend({ from: keys.tron, facts, contract: token.contract, to, amount });
  }
  throw evmError('wrong_chain', { chain: chain.name });
}

export type Replacement = 'speedUp' | 'cancel';

export function planReplacement(
  { chain, keys, facts, speed }: Sender,
  { signed }: NonNullable<WalletTransaction['pending']>,
  action: Replacement,
): Plan {
  if (chain.family === 'evm' && facts.family === 'evm') {
    return planEvmReplacement({ chain, from: keys.evm, facts, speed, signed, action });
  }
  if (chain.family === 'utxo' && facts.family === 'utxo') {
    return planUtxoReplacement({
      chain,
      keys: keys.coins,
      facts,
      speed,
      action,
      mayReduceAmount: true,
    });
  }
  throw evmError('wrong_chain', { chain: chain.name });
}

export function signPlan(plan: Plan, keyAt: PrivateKeyAt): { hash: string; signed: string } {
  if (plan.family === 'evm') return signEvm(plan, keyAt);
  return plan.family === 'utxo' ? signUtxo(plan, keyAt) : signTron(plan, keyAt);
}

/** Whether the network has moved so far since the review that the user must look again. */
export function isOutdated(reviewed: Plan, fresh: Plan): boolean {
  const nonceMoved =
    reviewed.family === 'evm' && fresh.family === 'evm' && reviewed.nonce !== fresh.nonce;
  return nonceMoved || fresh.fee * 4n > reviewed.fee * 5n;
}
