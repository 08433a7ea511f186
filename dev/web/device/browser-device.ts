import type { Device } from '../../../app/src/device/device';
import { deviceError } from '../../../app/src/device/errors';
import type { DeviceFile } from '../../../app/src/device/media';
import { countedScreenGuard } from '../../../app/src/device/screen-guard';
import { copiedSecretSeconds, type Position } from '../../../app/src/device/system';
import { fingerprintSensor } from '../../device/fingerprint-sensor';
import { scriptCrypto } from '../../device/script-crypto';
import { camera } from './camera';
import { media, pickers } from './files';
import { network, openSocket } from './network';
import { profileFiles } from './profile-files';
import { profileStorage } from './profile-storage';
import { DatePicker, WebView } from './views';
import { createVoice } from './voice';

/** One phone, in a browser. Each profile has its own storage, keychain and fingerprints. */
export function createBrowserDevice(profile: string): Device {
  const chinese = navigator.language.startsWith('zh');

  return {
    name: 'Browser',
    storage: profileStorage(profile, 'storage'),
    files: profileFiles(profile),
    keychain: profileStorage(profile, 'keychain'),
    biometrics: fingerprintSensor(profileStorage(profile, 'sensor')),
    crypto: scriptCrypto,
    screenGuard: countedScreenGuard((on) =>
      document.documentElement.toggleAttribute('data-screen-protected', on),
    ),
    network,
    openSocket,
    locale: { language: () => (chinese ? 'zh' : 'en'), currency: () => (chinese ? 'CNY' : 'USD') },
    clipboard: {
      write: (text) => navigator.clipboard.writeText(text),
      writeSecret,
      read: () => navigator.clipboard.readText(),
    },
    share: { text: (message) => navigator.clipboard.writeText(message), file: download },
    camera,
    pickers,
    media,
    voice: createVoice(),
    location: { current: currentPosition },
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openSettings: async () => window.alert('Change permissions in the browser’s site settings.'),
    hideSplash: async () => {},
    monotonicMs: () => performance.now(),
    WebView,
    DatePicker,
  };
}

async function writeSecret(text: string) {
  await navigator.clipboard.writeText(text);
  const clear = () => void navigator.clipboard.writeText('');
  // A page may touch the clipboard only while it has the focus.
  const clearWhenFocused = () =>
    document.hasFocus() ? clear() : window.addEventListener('focus', clear, { once: true });
  setTimeout(clearWhenFocused, copiedSecretSeconds * 1000);
}

async function download(file: DeviceFile) {
  const { uri, release } = await media.open(file);
  Object.assign(document.createElement('a'), { href: uri, download: file.name }).click();
  await release();
}

function currentPosition() {
  return new Promise<Position>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ latitude, longitude, accuracyMeters: accuracy }),
      ({ code, PERMISSION_DENIED }) =>
        reject(
          deviceError(code === PERMISSION_DENIED ? 'location_denied' : 'location_unavailable'),
        ),
      { timeout: 15_000 },
    ),
  );
}
