import { getWithdrawal, quoteWithdrawal, withdraw } from '@sycee/domain/api/custody';
import { getTransaction } from '@sycee/domain/api/ledger';
import { toDecimal } from '@sycee/domain/money/units';
import { verifiedOn } from '@sycee/domain/tokens/verified';
import { Contract, dataSlice, getAddress, id as hashText } from 'ethers';
import { finalizeUntil } from '../finalize-until';

export function createWithdrawalWorkload(context) {
  const { cluster, chain, model } = context;
  const usdt = verifiedOn(chain.chain).find(({ asset }) => asset === 'usdt');
  const abi = ['function balanceOf(address) view returns (uint256)'];
  const usdtContract = new Contract(usdt.contract, abi, chain.provider);
  const withdrawals = [];

  async function isClosed(withdrawal) {
    const params = { id: withdrawal.id };
    withdrawal.status = (
      await cluster.callEndpoint(withdrawal.user, getWithdrawal, { params })
    ).status;
    return ['paid', 'refunded'].includes(withdrawal.status);
  }

  return {
    weight: 5,
    withdrawals,
    readChainBalance: async (address) =>
      toDecimal(await usdtContract.balanceOf(address), usdt.decimals),
    async runOperation({ index, user, amount }) {
      const to = getAddress(dataSlice(hashText(`recipient ${index}`), 12));
      const destination = { asset: 'usdt', chain: 'ethereum', to };
      const { fee } = await cluster.callEndpoint(user, quoteWithdrawal, { body: destination });
      const { transactionId } = await cluster.callEndpoint(user, withdraw, {
        body: { ...destination, amount, maxFee: fee },
      });
      withdrawals.push({ id: transactionId, user, to, amount });
    },
    async settleOperations() {
      for (const withdrawal of withdrawals) {
        const { id, user, amount } = withdrawal;
        await finalizeUntil(context, `withdrawal ${id} is closed`, () => isClosed(withdrawal));
        // The charged fee can be below `maxFee`, so it is read from the receipt.
        const { fee } = await cluster.callEndpoint(user, getTransaction, { params: { id } });
        model.recordDebit(user, 'usdt', amount);
        model.recordDebit(user, 'usdt', fee);
      }
    },
  };
}
