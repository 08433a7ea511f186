import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { equalBytes } from '@scure/btc-signer/utils.js';
import { scriptOfAddress } from '@sycee/domain/addresses/coin-script';
import { addressOfPublicKey } from '@sycee/domain/addresses/from-public-key';
import type { UtxoChain } from '@sycee/domain/chains/chain';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { type Coin, fundPayment, type PaymentOrder } from '@sycee/domain/utxo/fund-payment';
import { outpointName, type RawOutput } from '@sycee/domain/utxo/raw-transaction';
import { signPayment } from '@sycee/domain/utxo/sign';
import type { CoinLedger, Entry } from './coin-ledger';

const FAUCET_KEY = sha256(Buffer.from('Sycee local faucet'));
/** Each waiting payment has a coin to itself, so that dropping one leaves the others. */
const FAUCET_COINS = 200;

export const faucetAddress = (chain: UtxoChain) =>
  addressOfPublicKey(secp256k1.getPublicKey(FAUCET_KEY), chain);

export const faucetPremine = (chain: UtxoChain): RawOutput[] =>
  Array(FAUCET_COINS).fill({
    amount: parseAmount('100000', chain.coin.decimals),
    script: scriptOfAddress(faucetAddress(chain), chain),
  });

/** Gives signed transactions. */
export function coinFaucet(chain: UtxoChain, ledger: CoinLedger) {
  const changeTo = faucetAddress(chain);
  const ownScript = scriptOfAddress(changeTo, chain);
  let payments = 0;

  const confirmedCoins = (): Coin[] =>
    [...ledger.unspent.values()]
      .filter(({ script }) => equalBytes(script, ownScript))
      .map(({ hash, vout, amount }) => ({ hash, vout, value: amount, script: 'wpkh' }));

  function sign(order: Pick<PaymentOrder<Coin>, 'coins' | 'to' | 'amount' | 'replaces'>) {
    const payment = fundPayment({ chain, changeTo, feeRate: 5000, ...order });
    return signPayment(payment, () => FAUCET_KEY).signed;
  }

  return {
    payment(to: string, amount: bigint) {
      const free = confirmedCoins().filter((coin) => !ledger.spenderOf(outpointName(coin)));
      // Taking turns keeps a repeat of a reorganised payment from being the same transaction.
      payments += 1;
      const next = free.splice(payments % free.length, 1);
      const enough = next.some(({ value }) => value > 2n * amount);
      return sign({ coins: enough ? next : [...next, ...free], to, amount });
    },
    doubleSpend({ signed, spends }: Entry) {
      const coins = confirmedCoins().filter((coin) => spends.includes(outpointName(coin)));
      return sign({ coins: [], to: changeTo, amount: 'max', replaces: { signed, coins } });
    },
  };
}
