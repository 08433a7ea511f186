import { outsideAccount } from '../ledger/accounts';

/** The other side of all cash. Its negative is what the operator's bank account should hold. */
export const bankAccount = (currency: string) => outsideAccount('bank', currency);
