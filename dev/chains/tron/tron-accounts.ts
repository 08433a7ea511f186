import { DAY } from '@sycee/domain/time';

type Resource = 'freeBandwidth' | 'bandwidth' | 'energy';

/** Amounts are in millionths, which this small chain can hold as numbers. */
export interface TronAccount {
  active: boolean;
  trx: number;
  usdt: number;
  limits: Record<Resource, number>;
  used: Record<Resource, number>;
  usedAt: number;
}
export type Accounts = Record<string, TronAccount>;

/** Mainnet's, in sun. */
export const PRICES = {
  getTransactionFee: 1000,
  getEnergyFee: 100,
  getCreateAccountFee: 100_000,
  getCreateNewAccountFeeInSystemContract: 1_000_000,
};

/** Changes to accounts that leave `base` untouched, so that a refusal can throw them away. */
export function draftOf(base: Accounts, time: number) {
  const changed: Accounts = {};
  const nothingUsed = () => ({ used: { freeBandwidth: 0, bandwidth: 0, energy: 0 }, usedAt: time });

  function open(address: string): TronAccount {
    const known = structuredClone(base[address]);
    // The real chain gives resources back gradually over the day.
    if (known) return time - known.usedAt > DAY ? { ...known, ...nothingUsed() } : known;
    const limits = { freeBandwidth: 600, bandwidth: 0, energy: 0 };
    return { active: false, trx: 0, usdt: 0, limits, ...nothingUsed() };
  }

  return {
    changed,
    account(address: string): TronAccount {
      changed[address] ??= open(address);
      return changed[address];
    },
  };
}
export type Draft = ReturnType<typeof draftOf>;

export const resourceLeft = ({ limits, used }: TronAccount, resource: Resource) =>
  Math.max(0, limits[resource] - used[resource]);

export function drawResource(account: TronAccount, resource: Resource, amount: number): boolean {
  if (resourceLeft(account, resource) < amount) return false;
  account.used[resource] += amount;
  return true;
}
