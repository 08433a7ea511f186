/**
 * - `user`: what a user can spend.
 * - `hold`: users' money set aside for one purpose, such as an escrow or an open order.
 * - `house`: the operator's own: `fees`, `reserve`.
 * - `outside`: the other side of money that came in or left, such as a chain or the bank. It is
 *   the only kind that may be negative, and its negative is what should exist out there.
 */
export type AccountKind = 'user' | 'hold' | 'house' | 'outside';

export interface Account {
  id: string;
  kind: AccountKind;
  owner: string;
  asset: string;
}

const account = (kind: AccountKind, owner: string, asset: string): Account => ({
  id: `${kind}/${owner}/${asset}`,
  kind,
  owner,
  asset,
});

export const userAccount = (userId: string, asset: string) => account('user', userId, asset);
export const holdAccount = (purpose: string, id: string, asset: string) =>
  account('hold', `${purpose}:${id}`, asset);
export const feeAccount = (asset: string) => account('house', 'fees', asset);
export const reserveAccount = (asset: string) => account('house', 'reserve', asset);
/** `place` is a chain's key or `bank`. */
export const outsideAccount = (place: string, asset: string) => account('outside', place, asset);
