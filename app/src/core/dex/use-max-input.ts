import { estimateGasReserve } from '@sycee/domain/dex/steps';
import { parseAmount } from '@sycee/domain/money/parse-amount';
import { greatest } from '@sycee/domain/money/units';
import type { Token } from '@sycee/domain/tokens/token';
import { useActiveAccount } from '../accounts/use-accounts';
import { usePortfolio } from '../wallet/use-positions';
import { useAccountFacts } from './account-facts';
import { useDexChain } from './use-dex-chain';

/** The active account's balance of `token`. For a native coin, `maxInput` leaves a gas reserve. */
export function useMaxInput(token: Token | undefined): { balance?: bigint; maxInput?: bigint } {
  const account = useActiveAccount();
  const chain = useDexChain(token?.chain);
  const holdings = usePortfolio().data?.holdings;
  const facts = useAccountFacts(account, token?.contract === null ? chain?.key : undefined).data;
  if (!token || !holdings) return {};
  const holding = holdings.find((candidate) => candidate.token.id === token.id);
  const balance = parseAmount(holding?.amount ?? '0', token.decimals);
  if (token.contract) return { balance, maxInput: balance };
  if (!chain || !facts) return { balance };
  const reserve = estimateGasReserve({ chain, from: account.keys.evm, facts, speed: 'fast' });
  return { balance, maxInput: greatest(0n, balance - reserve) };
}
