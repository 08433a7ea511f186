import type { Device } from '../../app/src/device/device';
import { deviceError } from '../../app/src/device/errors';
import type { Storage } from '../../app/src/device/system';
import { fingerprintSensor } from './fingerprint-sensor';
import { scriptCrypto } from './script-crypto';

export function memoryStorage<Value = string>() {
  const values = new Map<string, Value>();
  return {
    get: async (key: string) => values.get(key) ?? null,
    set: async (key: string, value: Value): Promise<void> => void values.set(key, value),
    remove: async (key: string): Promise<void> => void values.delete(key),
    keys: async () => [...values.keys()],
  };
}

const nothing = async () => undefined;
const Blank = () => null;

/** A phone for tests outside a browser. Its user cancels every picker and refuses every permission. */
export function createMemoryDevice(parts: Partial<Device> = {}): Device & { sensor: Storage } {
  const sensor = memoryStorage();
  const files = memoryStorage<Uint8Array>();
  let copied = '';
  const copy = async (text: string) => {
    copied = text;
  };

  return {
    name: 'Test phone',
    sensor,
    storage: memoryStorage(),
    files: { read: files.get, write: files.set, remove: files.remove, names: files.keys },
    keychain: memoryStorage(),
    biometrics: fingerprintSensor(sensor),
    crypto: scriptCrypto,
    screenGuard: { protect: () => () => {} },
    network: {
      subscribe(listener) {
        listener(true);
        return () => {};
      },
    },
    openSocket: () => ({ send() {}, close() {} }),
    locale: { language: () => 'en', currency: () => 'USD' },
    clipboard: { write: copy, writeSecret: copy, read: async () => copied },
    share: { text: nothing, file: nothing },
    camera: {
      requestPermission: async () => false,
      readQrFromPhoto: nothing,
      QrScanner: Blank,
      SelfieView: Blank,
    },
    pickers: { photo: nothing, video: nothing, document: nothing },
    media: {
      open: async ({ name }) => ({ uri: `memory:${name}`, release: nothing }),
      shrink: async (photo) => photo,
      VideoView: Blank,
    },
    voice: {
      record: () => Promise.reject(deviceError('microphone_denied')),
      play: async (_uri, { onEnd }) => ({ stop: async () => onEnd() }),
    },
    location: { current: () => Promise.reject(deviceError('location_denied')) },
    openUrl: nothing,
    openSettings: nothing,
    hideSplash: nothing,
    monotonicMs: () => performance.now(),
    WebView: Blank,
    DatePicker: Blank,
    ...parts,
  };
}
