import type { ScreenGuard } from './secrets';

/** Keeps protection on while at least one screen requests it. */
export function countedScreenGuard(setProtected: (on: boolean) => void): ScreenGuard {
  const holders = new Set<symbol>();
  return {
    protect() {
      const holder = Symbol();
      if (holders.add(holder).size === 1) setProtected(true);
      return () => {
        if (holders.delete(holder) && holders.size === 0) setProtected(false);
      };
    },
  };
}
