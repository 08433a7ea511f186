import { accountUpdated, getMe, listSessions } from '@sycee/domain/api/auth';
import { socketReady } from '@sycee/domain/api/socket';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { throttleTime } from 'rxjs';
import { useServices } from '../services-context';
import { refresh } from './hooks';

const accountRefresh = { on: accountUpdated, endpoints: [getMe, listSessions] };
const MIN_REFRESH_GAP_MS = 400;

/** Keeps cached replies current: on their socket events, and all of them after any gap. */
export function useLiveData(): void {
  const { socket, queryClient, features } = useServices();
  useEffect(() => {
    const subscription = socket.on(socketReady).subscribe(() => queryClient.invalidateQueries());
    for (const { on, endpoints } of [
      accountRefresh,
      ...features.flatMap(({ refreshes }) => refreshes ?? []),
    ]) {
      const events = socket
        .on(on)
        .pipe(throttleTime(MIN_REFRESH_GAP_MS, undefined, { leading: true, trailing: true }));
      subscription.add(events.subscribe(() => refresh(queryClient, endpoints)));
    }
    const appState = AppState.addEventListener('change', (state) => {
      const visible = state !== 'background';
      if (visible && !focusManager.isFocused()) socket.reconnect();
      focusManager.setFocused(visible);
    });
    return () => {
      subscription.unsubscribe();
      appState.remove();
      focusManager.setFocused(undefined);
      // Events go unheard while the app is locked.
      queryClient.invalidateQueries({ refetchType: 'none' });
    };
  }, [socket, queryClient, features]);
}
