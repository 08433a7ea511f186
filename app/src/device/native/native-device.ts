import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { atomicKeychain } from '../atomic-keychain';
import type { Device } from '../device';
import { countedScreenGuard } from '../screen-guard';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { nativeCrypto } from './crypto';
import { createFiles } from './kept-files';
import { keychainItems } from './keychain';
import { location } from './location';
import { createMedia, createShare } from './media';
import { createNetwork, openSocket } from './network';
import { pickers } from './pickers';
import { createScratchFolder } from './scratch-folder';
import Safeguards from './specs/NativeSafeguards';
import { clipboard, createStorage, locale, phoneName, setScreenProtected } from './system';
import { DatePicker, WebView } from './views';
import { createVoice } from './voice';

export function createNativeDevice(): Device {
  const scratch = createScratchFolder();
  const media = createMedia(scratch);

  return {
    name: phoneName(),
    storage: createStorage(),
    files: createFiles(scratch),
    keychain: atomicKeychain(keychainItems),
    biometrics,
    crypto: nativeCrypto,
    screenGuard: countedScreenGuard(setScreenProtected),
    network: createNetwork(),
    openSocket,
    locale,
    clipboard,
    share: createShare(media),
    camera,
    pickers,
    media,
    voice: createVoice(scratch),
    location,
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    hideSplash: () => BootSplash.hide({ fade: true }),
    monotonicMs: () => Safeguards.uptimeMs(),
    WebView,
    DatePicker,
  };
}
