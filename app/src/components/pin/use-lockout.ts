import { SECOND } from '@sycee/domain/time';
import { useEffect, useReducer } from 'react';
import { useVault } from '@/core/vault/vault';

const CHECKPOINT_EVERY_MS = 5 * SECOND;

/** The time left of a lockout, redrawn and stored as it runs down. */
export function useLockout(): number {
  const vault = useVault();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const remainingMs = vault.lockoutMs();
  const lockedOut = remainingMs > 0;
  useEffect(() => {
    if (!lockedOut) return;
    const clock = setInterval(redraw, SECOND / 2);
    const checkpoints = setInterval(vault.checkpointLockout, CHECKPOINT_EVERY_MS);
    return () => {
      clearInterval(clock);
      clearInterval(checkpoints);
      vault.checkpointLockout();
    };
  }, [vault, lockedOut]);
  return remainingMs;
}
