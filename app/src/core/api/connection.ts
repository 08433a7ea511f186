import axios from 'axios';
import { createStore } from 'zustand/vanilla';
import type { Device } from '@/device/device';

const PROBE_EVERY_MS = 3000;

export type Connection = ReturnType<typeof createConnection>;

/** Online means that the server answers. The phone's own view of its network only prompts a look. */
export function createConnection(device: Device, serverUrl: string) {
  const store = createStore(() => ({ online: true }));
  let hasNetwork = true;
  let nextProbe: ReturnType<typeof setTimeout> | undefined;

  function report(online: boolean): void {
    clearTimeout(nextProbe);
    // Either view can be out of date: a reply may arrive just after the network is lost.
    if (online !== hasNetwork) nextProbe = setTimeout(probe, PROBE_EVERY_MS);
    if (online !== store.getState().online) store.setState({ online });
  }

  const probe = () =>
    axios.get(`${serverUrl}/health`, { timeout: 10_000 }).then(
      () => report(true),
      () => report(false),
    );

  device.network.subscribe((connected) => {
    hasNetwork = connected;
    if (!connected) report(false);
    else if (!store.getState().online) probe();
  });
  return Object.assign(store, { report });
}
