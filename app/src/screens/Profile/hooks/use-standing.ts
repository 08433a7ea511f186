import { getMe } from '@sycee/domain/api/auth';
import { SECOND } from '@sycee/domain/time';
import { useEffect } from 'react';
import { refresh, useMe, useServerNow } from '@/core/api/hooks';
import { useIdentity } from '@/core/auth/use-identity';
import { useServices } from '@/core/services-context';

/** Whether this sign-in is still in its safety wait, and whether a wallet here is its identity. */
export function useStanding() {
  const { queryClient } = useServices();
  const me = useMe();
  const identity = useIdentity();
  const now = useServerNow(30 * SECOND);
  const waitsUntil = me?.waitsUntil ?? undefined;
  const waitIsOver = waitsUntil !== undefined && Date.parse(waitsUntil) < now;
  useEffect(() => {
    if (waitIsOver) refresh(queryClient, [getMe]);
  }, [queryClient, waitIsOver]);
  return {
    waitsUntil,
    lacksIdentity: identity !== undefined && identity.signingPublicKey !== me?.signingPublicKey,
  };
}
