import { useIsFocused } from '@react-navigation/native';
import { quoteDex } from '@sycee/domain/api/dex';
import { type MarketTrade, prepareMarketTrade } from '@sycee/domain/dex/market-trade';
import { orRefusal, SyceeError } from '@sycee/domain/errors';
import { toDecimal } from '@sycee/domain/money/units';
import { SECOND } from '@sycee/domain/time';
import type { Token } from '@sycee/domain/tokens/token';
import { useActiveAccount } from '../accounts/use-accounts';
import { useApi } from '../api/hooks';
import { useServices } from '../services-context';
import { useDebounced } from '../use-debounced';
import { useDexChain } from './use-dex-chain';

export const DEX_REFRESH_INTERVAL_MS = 15 * SECOND;

export interface DexQuoteRequest {
  from: Token;
  to: Token;
  /** In base units of the token that `fixedSide` names. */
  amount: bigint;
  fixedSide?: 'from' | 'to';
  slippageBps: number;
}

interface DexQuoteState {
  /** Always matches the current request. */
  trade?: MarketTrade;
  error?: unknown;
  isLoading: boolean;
  refetch(): unknown;
}

/** Quotes `request` for the active account, and validates the reply against it. */
export function useDexQuote(request: DexQuoteRequest | undefined): DexQuoteState {
  const { api } = useServices();
  const account = useActiveAccount();
  const chain = useDexChain(request?.from.chain);
  const isFocused = useIsFocused();
  const fixedSide = request?.fixedSide ?? 'from';
  const amount = request ? toDecimal(request.amount, request[fixedSide].decimals) : '';
  const isTyping = useDebounced(amount) !== amount;
  const tokenIds = { from: request?.from.id ?? '', to: request?.to.id ?? '' };
  const { data, error, refetch } = useApi(
    quoteDex,
    { body: { accountId: account.id, ...tokenIds, amount, fixedSide } },
    {
      enabled: chain !== undefined && isFocused && !isTyping,
      refetchInterval: DEX_REFRESH_INTERVAL_MS,
      gcTime: 0,
    },
  );

  if (!request || !chain) return { isLoading: false, refetch };
  if (error) return { error, isLoading: false, refetch };
  if (!data) return { isLoading: true, refetch };
  const marketRequest = { ...request, fixedSide, chain, owner: account.keys.evm };
  const result = orRefusal(() => prepareMarketTrade(marketRequest, data, api.serverNow()));
  return result instanceof SyceeError
    ? { error: result, isLoading: false, refetch }
    : { trade: result, isLoading: false, refetch };
}
