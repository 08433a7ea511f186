import { useLayoutEffect } from 'react';
import { useServices } from '@/core/services-context';

/** Keeps the screen out of screenshots and recordings while the caller is on it. */
export function useScreenGuard(): void {
  const { screenGuard } = useServices().device;
  useLayoutEffect(() => screenGuard.protect(), [screenGuard]);
}
