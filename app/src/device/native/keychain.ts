import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  STORAGE_TYPE,
  setGenericPassword,
} from 'react-native-keychain';
import type { Keychain } from '../secrets';

const prefix = 'sycee.item.';

export const keychainItems: Keychain = {
  async get(key) {
    const item = await getGenericPassword({ service: prefix + key });
    return item ? item.password : null;
  },
  async set(key, value) {
    const saved = await setGenericPassword('sycee', value, {
      service: prefix + key,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) throw new Error(`The keychain did not save ${key}`);
  },
  async remove(key) {
    await resetGenericPassword({ service: prefix + key });
  },
  async keys() {
    const services = await getAllGenericPasswordServices({ skipUIAuth: true });
    return services.flatMap((service) =>
      service.startsWith(prefix) ? service.slice(prefix.length) : [],
    );
  },
};
