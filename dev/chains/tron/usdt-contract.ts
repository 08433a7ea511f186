import { tronFromEvm, tronToEvm } from '@sycee/domain/addresses/tron-address';
import { abiWord, addressWord, readTransferCall } from '@sycee/domain/tron/trc20';
import { AbiCoder, id } from 'ethers';
import { TRANSFER_TOPIC } from '../../../server/src/chains/tron/tron-blocks';
import type { Draft } from './tron-accounts';

export const TRON_USDT = 'TR7NHqjeKQxGTCi8q8ZY4pL8otSzgjLj6t';

const ENERGY = { view: 1000, revert: 8000, toHolder: 65_000, toNewHolder: 130_000 };

export interface ContractRun {
  energy: number;
  output: string;
  reverted?: true;
  logs?: { address: string; topics: string[]; data: string }[];
  /** Makes the call's changes, once its energy is paid for. */
  commit?(): void;
}

const abiText = (text: string) => AbiCoder.defaultAbiCoder().encode(['string'], [text]).slice(2);

export function runUsdt(draft: Draft, from: string, data: string): ContractRun {
  const views = {
    'symbol()': () => abiText('USDT'),
    'name()': () => abiText('Tether USD'),
    'decimals()': () => abiWord(6n),
    'balanceOf(address)': () => abiWord(BigInt(draft.account(tronFromEvm(data)).usdt)),
  };
  for (const [signature, view] of Object.entries(views)) {
    if (data.startsWith(id(signature).slice(2, 10))) return { energy: ENERGY.view, output: view() };
  }

  const call = readTransferCall(data);
  if (!call || call.amount > draft.account(from).usdt) {
    return { energy: ENERGY.revert, output: '', reverted: true };
  }
  const topics = [TRANSFER_TOPIC, addressWord(from), addressWord(call.to)];
  return {
    energy: draft.account(call.to).usdt > 0 ? ENERGY.toHolder : ENERGY.toNewHolder,
    // As on mainnet, a transfer that works returns false.
    output: abiWord(0n),
    logs: [{ address: tronToEvm(TRON_USDT).slice(2), topics, data: abiWord(call.amount) }],
    commit() {
      draft.account(from).usdt -= Number(call.amount);
      draft.account(call.to).usdt += Number(call.amount);
    },
  };
}
