import { sendTransfer } from '@sycee/domain/api/ledger';

const OVERDRAFT_AMOUNT = '99999999';

export const createTransferWorkload = ({ cluster, model }) => ({
  weight: 400,
  async runOperation({ user, counterparty, amount, variant }) {
    const body = {
      to: counterparty.publicId,
      asset: 'usdt',
      amount: variant < 20 ? OVERDRAFT_AMOUNT : amount,
    };
    await cluster.callEndpoint(user, sendTransfer, { body });
    model.recordDebit(user, 'usdt', body.amount);
    model.recordCredit(counterparty, 'usdt', body.amount);
  },
});
