import { useIsFocused } from '@react-navigation/native';
import { getOrderFacts } from '@sycee/domain/api/dex';
import { type PreparedLimitOrder, prepareLimitOrder } from '@sycee/domain/dex/limit-order';
import { type DexPair, getTradeTokens, type TradeSide } from '@sycee/domain/dex/pairs';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { greatest } from '@sycee/domain/money/units';
import { useActiveAccount } from '../accounts/use-accounts';
import { useApi } from '../api/hooks';
import { useServices } from '../services-context';
import { DEX_REFRESH_INTERVAL_MS } from './use-dex-quote';

interface LimitOrderInput {
  pair: DexPair;
  side: TradeSide;
  /** `amount` and `price` are undefined until the user has entered valid values. */
  amount: bigint | undefined;
  price: bigint | undefined;
  lifetimeMs: number;
}

interface LimitOrderState {
  prepared?: PreparedLimitOrder;
  /** The maker asset's balance that no open order needs. For a native coin, that of its wrapper. */
  uncommittedBalance?: bigint;
  error?: unknown;
  refetch(): unknown;
}

/** Prepares an unsigned limit order for the active account. */
export function useLimitOrder(input: LimitOrderInput | undefined): LimitOrderState {
  const { api } = useServices();
  const account = useActiveAccount();
  const isFocused = useIsFocused();
  const tokens = input && getTradeTokens(input.pair, input.side);
  const {
    data: facts,
    error,
    refetch,
  } = useApi(
    getOrderFacts,
    { body: { accountId: account.id, from: tokens?.from.id ?? '', to: tokens?.to.id ?? '' } },
    {
      enabled: input !== undefined && isFocused,
      refetchInterval: DEX_REFRESH_INTERVAL_MS,
      gcTime: 0,
    },
  );
  if (!input || !facts || error) return { error, refetch };

  const uncommittedBalance = greatest(0n, BigInt(facts.balance) - BigInt(facts.committed));
  const { pair, side, amount, price } = input;
  if (!amount || !price) return { uncommittedBalance, refetch };
  const expiresAt = new Date(api.serverNow() + input.lifetimeMs);
  const request = { pair, side, amount, price, expiresAt, maker: account.keys.evm };
  const result = orRefusal(() => prepareLimitOrder(request, facts, Date.now()));
  return result instanceof SyceeError
    ? { error: result, uncommittedBalance, refetch }
    : { prepared: result, uncommittedBalance, refetch };
}
