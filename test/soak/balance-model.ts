import { parseAmount } from '@sycee/domain/money/parse-amount';
import { toDecimal } from '@sycee/domain/money/units';

// Precise enough for every asset and currency in the soak.
const DECIMALS = 18;

/** The balances that users can compute from their acknowledged replies, without the ledger. */
export function createBalanceModel() {
  const balances = new Map();

  function addUnits(user, asset, units) {
    const key = `${user.id}/${asset}`;
    balances.set(key, (balances.get(key) ?? 0n) + units);
  }

  return {
    recordCredit: (user, asset, amount) => addUnits(user, asset, parseAmount(amount, DECIMALS)),
    recordDebit: (user, asset, amount) => addUnits(user, asset, -parseAmount(amount, DECIMALS)),
    getBalance: (user, asset) => toDecimal(balances.get(`${user.id}/${asset}`) ?? 0n, DECIMALS),
  };
}
