import { secp256k1 } from '@noble/curves/secp256k1.js';
import { addressOfPublicKey } from '@sycee/domain/addresses/from-public-key';
import { getSendFacts } from '@sycee/domain/api/wallets';
import type { Chain } from '@sycee/domain/chains/chain';
import { greatest } from '@sycee/domain/money/units';
import type { Token } from '@sycee/domain/tokens/token';
import { useActiveAccount } from '../accounts/use-accounts';
import { useServices } from '../services-context';
import { planSend } from '../wallet/send-plan';

const KEYGEN_SEED_BYTES = 48;

/** Returns a function that gives the most of a chain's coin that a swap can take after its fee. */
export function useMaxPayment() {
  const { api, device } = useServices();
  const { id: accountId, keys } = useActiveAccount();

  return async function fetchMaxPayment(chain: Chain, coin: Token): Promise<bigint> {
    // A deposit address is unused, which costs more on TRON, so the estimate uses an unused one too.
    const { publicKey } = secp256k1.keygen(device.crypto.randomBytes(KEYGEN_SEED_BYTES));
    const to = addressOfPublicKey(publicKey, chain);
    const facts = await api.call(getSendFacts, {
      params: { accountId },
      body: { chain: chain.key, contract: null, to, amount: 'max' },
    });
    const plan = planSend({ chain, keys, facts, speed: 'normal' }, coin, to, 'max');
    // The quote fixes the amount, so it leaves room for the base fee to rise before signing.
    const feeMargin = plan.family === 'evm' ? plan.maxFee / 2n : 0n;
    return greatest(0n, plan.amount - feeMargin);
  };
}
