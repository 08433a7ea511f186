import { getDepositAddress, listPendingDeposits } from '@sycee/domain/api/custody';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';
import { finalizeUntil } from '../finalize-until';

const USDT_DECIMALS = 6;
const MINIMUM_UNITS = 100_000_000n;

export function createDepositWorkload(context) {
  const { cluster, chain, chainLock, model, users } = context;
  const deposits = [];

  async function hasNoPendingDeposits(user) {
    return (await cluster.callEndpoint(user, listPendingDeposits)).length === 0;
  }

  return {
    weight: 8,
    async runOperation({ index, user, amount }) {
      const { address } = await cluster.callEndpoint(user, getDepositAddress, {
        params: { chain: 'ethereum' },
      });
      // `index` keeps the hash unique when a reorganisation makes the faucet reuse a nonce.
      const units = MINIMUM_UNITS + parseAmount(amount, USDT_DECIMALS) + BigInt(index);
      const uniqueAmount = toDecimal(units, USDT_DECIMALS);
      const hash = await chainLock(() => chain.pay(address, 'usdt', uniqueAmount));
      deposits.push({ user, amount: uniqueAmount, hash });
    },
    async settleOperations() {
      for (const { user, amount, hash } of deposits) {
        const isCanonical = (await chain.provider.getTransactionReceipt(hash)) !== null;
        if (isCanonical) model.recordCredit(user, 'usdt', amount);
      }
      for (const user of users) {
        await finalizeUntil(context, 'deposits are final', () => hasNoPendingDeposits(user));
      }
    },
  };
}
