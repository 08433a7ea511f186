import type { Storage } from '../../../app/src/device/system';

export function profileStorage(profile: string, area: 'storage' | 'keychain' | 'sensor'): Storage {
  const prefix = `${profile}/${area}/`;
  return {
    get: async (key) => localStorage.getItem(prefix + key),
    set: async (key, value) => localStorage.setItem(prefix + key, value),
    remove: async (key) => localStorage.removeItem(prefix + key),
    keys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
