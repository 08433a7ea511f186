import { getUser } from '../../auth/users';
import { reserveAccount, userAccount } from '../../ledger/accounts';
import type { Activity } from '../../ledger/activity';
import { COLD, HOT, USER } from '../addresses';
import type { Deposit, DepositReceiver } from '../hooks';

const insideReceipt = ({ id, ownerId, asset, amount, payer }: Deposit): Activity => ({
  id,
  userId: ownerId,
  type: 'internal',
  direction: 'in',
  asset,
  amount,
  toRef: payer?.publicId,
  partyName: payer?.displayName,
});

const userReceiver: DepositReceiver = {
  purpose: USER,
  getBeneficiaryId: async (_ctx, ownerId) => ownerId,
  final: async (_tx, deposits) =>
    deposits.map((deposit) => ({
      to: userAccount(deposit.ownerId, deposit.asset.id),
      activity: deposit.payer ? [insideReceipt(deposit)] : [],
    })),
  payee: async (ctx, { ownerId }) => (await getUser(ctx, ownerId)).displayName,
};

const reserveReceiver = (purpose: string): DepositReceiver => ({
  purpose,
  final: async (_tx, deposits) => deposits.map(({ asset }) => ({ to: reserveAccount(asset.id) })),
});

export const depositReceivers = [userReceiver, reserveReceiver(HOT), reserveReceiver(COLD)];
