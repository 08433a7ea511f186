import { holdAccount } from '../../ledger/accounts';
import type { Context } from '../../runtime/context';

export const GAS_HOLD = 'gas';
export const gasHoldOf = (sendId: string, coin: string) => holdAccount(GAS_HOLD, sendId, coin);

export const sendsOn = ({ db }: Context, chain: string) =>
  db.selectFrom('custodySends').where('custodySends.chain', '=', chain);

export const openSends = (ctx: Context, chain: string) =>
  sendsOn(ctx, chain).where(({ not, ref }) => not(ref('settled')));

export const unminedSends = (ctx: Context, chain: string) =>
  openSends(ctx, chain).where('height', 'is', null);
