import { tronFromEvm, tronToEvm } from '../addresses/tron-address';

const TRANSFER_SELECTOR = 'a9059cbb';
const TRANSFER_CALL = new RegExp(`^${TRANSFER_SELECTOR}([0-9a-f]{64})([0-9a-f]{64})$`);

/** TRON writes ABI words as hex without `0x`. */
export const abiWord = (value: bigint) => value.toString(16).padStart(64, '0');
export const addressWord = (address: string) => abiWord(BigInt(tronToEvm(address)));

export const writeTransferCall = (to: string, amount: bigint) =>
  `${TRANSFER_SELECTOR}${addressWord(to)}${abiWord(amount)}`;

export function readTransferCall(data: string): { to: string; amount: bigint } | null {
  const [, to, amount] = TRANSFER_CALL.exec(data) ?? [];
  return to && amount ? { to: tronFromEvm(to), amount: BigInt(`0x${amount}`) } : null;
}
