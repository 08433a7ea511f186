import type { TronTransaction } from '@sycee/domain/tron/transaction';
import { type Draft, drawResource, PRICES, resourceLeft, type TronAccount } from './tron-accounts';
import { type ContractRun, runUsdt, TRON_USDT } from './usdt-contract';

const RESULT_BYTES = 64;

/** With one of `Return.response_code`'s names. */
export class TronRefusal extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.code = code;
  }
}

/** The fields of `TransactionInfo` that running a transaction decides. */
export interface Outcome {
  fee: number;
  receipt: { result?: 'SUCCESS' | 'REVERT' | 'OUT_OF_ENERGY'; energy_usage_total?: number };
  result?: 'FAILED';
  log?: ContractRun['logs'];
}

const invalid = (reason: string) =>
  new TronRefusal('CONTRACT_VALIDATE_ERROR', `Contract validate error : ${reason}`);

function payBandwidth(sender: TronAccount, bytes: number, opensAccount: boolean): number {
  if (drawResource(sender, 'bandwidth', bytes)) return 0;
  if (!opensAccount && drawResource(sender, 'freeBandwidth', bytes)) return 0;
  const fee = opensAccount ? PRICES.getCreateAccountFee : bytes * PRICES.getTransactionFee;
  if (sender.trx < fee)
    throw new TronRefusal('BANDWITH_ERROR', 'Account resource insufficient error.');
  sender.trx -= fee;
  return fee;
}

function transferTrx(sender: TronAccount, recipient: TronAccount, amount: number): Outcome {
  const fee = recipient.active ? 0 : PRICES.getCreateNewAccountFeeInSystemContract;
  if (sender === recipient) throw invalid('Cannot transfer TRX to yourself.');
  if (amount <= 0) throw invalid('Amount must be greater than 0.');
  if (sender.trx < amount + fee) throw invalid('balance is not sufficient.');
  sender.trx -= amount + fee;
  recipient.trx += amount;
  recipient.active = true;
  return { fee, receipt: {} };
}

function chargeCall(sender: TronAccount, run: ContractRun, feeLimit: number): Outcome {
  const staked = resourceLeft(sender, 'energy');
  const affordable = staked + sender.trx / PRICES.getEnergyFee;
  const used = Math.floor(Math.min(run.energy, affordable, feeLimit / PRICES.getEnergyFee));
  drawResource(sender, 'energy', Math.min(used, staked));
  const fee = Math.max(0, used - staked) * PRICES.getEnergyFee;
  sender.trx -= fee;
  if (used < run.energy || run.reverted) {
    const result = used < run.energy ? 'OUT_OF_ENERGY' : 'REVERT';
    return { fee, result: 'FAILED', receipt: { result, energy_usage_total: used } };
  }
  run.commit?.();
  return { fee, log: run.logs, receipt: { result: 'SUCCESS', energy_usage_total: used } };
}

/** Charges and applies a transaction of `size` bytes in java-tron's order, or refuses it. */
export function execute(draft: Draft, transaction: TronTransaction, size: number): Outcome {
  const { from, action, feeLimit } = transaction;
  const sender = draft.account(from);
  if (!sender.active) throw invalid(`account [${from}] does not exist`);
  if ('contract' in action && action.contract !== TRON_USDT) {
    throw invalid('No contract or not a smart contract');
  }
  const opensAccount = 'to' in action && !draft.account(action.to).active;
  const bandwidthFee = payBandwidth(sender, size + RESULT_BYTES, opensAccount);
  const outcome =
    'to' in action
      ? transferTrx(sender, draft.account(action.to), Number(action.amount))
      : chargeCall(sender, runUsdt(draft, from, action.data), Number(feeLimit));
  return { ...outcome, fee: outcome.fee + bandwidthFee };
}
