import { SECOND } from '@sycee/domain/time';
import { useEffect } from 'react';
import { useMe, useServerNow } from '@/core/api/hooks';
import { authOf } from '@/core/auth/auth';
import { useIdentity } from '@/core/auth/use-identity';
import { useServices } from '@/core/services-context';

/** Whether this sign-in is still in its safety wait, and whether a wallet here is its identity. */
export function useStanding() {
  const { sync } = authOf(useServices());
  const me = useMe();
  const identity = useIdentity();
  const now = useServerNow(30 * SECOND);
  const waitsUntil = me?.waitsUntil ?? undefined;
  const waitIsOver = waitsUntil !== undefined && Date.parse(waitsUntil) < now;
  useEffect(() => {
    if (waitIsOver) sync();
  }, [sync, waitIsOver]);
  const registered = me?.signingPublicKey;
  return {
    waitsUntil,
    lacksIdentity: Boolean(registered) && identity?.signingPublicKey !== registered,
  };
}
