import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services-context';
import { useVault } from './vault';

/** Timers stop in the background, so the time away is judged on the way back in. */
export function useAutoLock(): void {
  const { device } = useServices();
  const vault = useVault();
  useEffect(() => {
    let leftAt: number | undefined;
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= device.monotonicMs();
      if (leftAt === undefined) return;
      if (device.monotonicMs() - leftAt >= vault.state.getState().autoLockMs) vault.lock();
      if (state === 'active') leftAt = undefined;
    });
    return () => appState.remove();
  }, [device, vault]);
}
