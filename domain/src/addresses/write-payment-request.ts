import type { Chain } from '../chains/chain';
import { toDecimal } from '../money/units';
import { uriSchemeOf } from './payment-request';

export interface PaymentTerms {
  chain: Chain;
  to: string;
  /** Absent, or with a null contract, for the chain's coin. */
  token?: { contract: string | null; decimals: number };
  amount?: bigint;
  label?: string;
}

function withQuery(target: string, fields: Record<string, string | bigint | null | undefined>) {
  const pairs = Object.entries(fields).flatMap(([name, value]) =>
    value ? [`${name}=${encodeURIComponent(String(value))}`] : [],
  );
  return pairs.length > 0 ? `${target}?${pairs.join('&')}` : target;
}

/** EIP-681 on EVM chains, always with the chain id; BIP-21 elsewhere. */
export function writePaymentRequest({ chain, to, token, amount, label }: PaymentTerms): string {
  const scheme = uriSchemeOf(chain);
  if (chain.family !== 'evm') {
    return withQuery(`${scheme}:${to}`, {
      token: token?.contract,
      amount: amount && toDecimal(amount, (token ?? chain.coin).decimals),
      label,
    });
  }
  if (!token?.contract) return withQuery(`${scheme}:${to}@${chain.chainId}`, { value: amount });
  return withQuery(`${scheme}:${token.contract}@${chain.chainId}/transfer`, {
    address: to,
    uint256: amount,
  });
}
