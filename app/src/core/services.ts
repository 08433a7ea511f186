import { createInstance } from 'i18next';
import type { Device } from '@/device/device';
import type { AppFeature } from '@/features/app-feature';
import { createSessionStore } from '@/stores/session';
import { createSettingsStore } from '@/stores/settings';
import { createApi } from './api/client';
import { createConnection } from './api/connection';
import { createQueryCache } from './api/query-cache';
import { createSocket } from './api/socket';

export type Services = ReturnType<typeof createServices>;

export function createServices(
  device: Device,
  serverUrl: string,
  features: readonly AppFeature[] = [],
) {
  const settings = createSettingsStore(device);
  const session = createSessionStore();
  const connection = createConnection(device, serverUrl);
  const { queryClient, loaded: cacheLoaded } = createQueryCache(device);
  session.subscribe(
    (now, before) => before.token && now.token !== before.token && queryClient.clear(),
  );

  const i18n = createInstance();
  i18n.init({
    lng: settings.getState().language,
    fallbackLng: 'en',
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  settings.subscribe(({ language }) => language !== i18n.language && i18n.changeLanguage(language));

  return {
    device,
    serverUrl,
    features,
    settings,
    session,
    connection,
    queryClient,
    i18n,
    api: createApi(device, serverUrl, session, connection),
    socket: createSocket(device, serverUrl, session, connection),
    loaded: Promise.all([settings.loaded, cacheLoaded]),
  };
}

/** Something that each running app makes once, on first use: a store, an engine. */
export function perApp<Value>(
  create: (services: Services) => Value,
): (services: Services) => Value {
  const values = new WeakMap<Services, Value>();
  return (services) => {
    if (!values.has(services)) values.set(services, create(services));
    return values.get(services) as Value;
  };
}
