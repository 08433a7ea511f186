import { receiveAddress } from '@sycee/domain/addresses/coin-key';
import { findLookAlike } from '@sycee/domain/addresses/look-alike';
import { lookUpToken } from '@sycee/domain/api/tokens';
import { findVerified } from '@sycee/domain/tokens/verified';
import { useMemo } from 'react';
import { useActiveAccount } from '@/core/accounts/use-accounts';
import { useApi } from '@/core/api/hooks';
import { groupAddress } from '@/core/format/addresses';
import { useFreshIndex } from '@/core/wallet/use-own-address';
import { sendWords } from '@/locales/send';
import { useWords } from '@/locales/use-words';
import type { Draft } from '../draft';
import type { Intent } from '../offer';
import { useKnownRecipients } from './use-known-recipients';

const RECENT_OWN_ADDRESSES = 20;

/** A `down` warning must be acknowledged before the send can be confirmed. */
interface Warning {
  tone: 'accent' | 'warn' | 'down';
  text: string;
}

export function useWarning(
  { side, toOwnSide }: Draft,
  { address, rail }: Intent,
): { checking: boolean; warning?: Warning } {
  const t = useWords(sendWords);
  const { keys } = useActiveAccount();
  const chain = rail?.chain;
  const { known, paid, loading } = useKnownRecipients(chain);
  const freshIndex = useFreshIndex(chain) ?? 0;
  const own = useMemo(() => {
    if (chain?.family !== 'utxo') return chain ? [keys[chain.family]] : [];
    const length = Math.min(freshIndex + 1, RECENT_OWN_ADDRESSES);
    return Array.from({ length }, (_, back) =>
      receiveAddress(chain, keys.coins, freshIndex - back),
    );
  }, [chain, keys, freshIndex]);
  const token = useApi(
    lookUpToken,
    { params: { chain: chain?.key ?? '', contract: address ?? '' } },
    { enabled: Boolean(address && !toOwnSide && chain?.family !== 'utxo'), staleTime: 'static' },
  );

  function warn(): Warning | undefined {
    if (!address || !chain || toOwnSide) return undefined;
    const symbol = (findVerified(chain.key, address) ?? token.data)?.symbol;
    if (symbol) return { tone: 'down', text: t('tokenContract', { symbol }) };
    if (own.includes(address))
      return side === 'self' ? { tone: 'warn', text: t('ownAddress') } : undefined;
    const imitated = findLookAlike(address, [...own, ...known.map(({ recipient }) => recipient)]);
    if (imitated) return { tone: 'down', text: t('lookAlike', { known: groupAddress(imitated) }) };
    return loading || paid.includes(address) ? undefined : { tone: 'accent', text: t('firstTime') };
  }
  return { checking: loading || token.isLoading, warning: warn() };
}
