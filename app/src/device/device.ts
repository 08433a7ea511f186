import type { ComponentType } from 'react';
import type { Camera } from './camera';
import type { DeviceCrypto } from './crypto';
import type { DeviceFile, Media, Pickers, Voice } from './media';
import type { Network, OpenSocket } from './network';
import type { Biometrics, Keychain, ScreenGuard } from './secrets';
import type { Clipboard, DatePickerProps, Files, Locale, Location, Storage } from './system';

/** All that the app needs from the phone. An entry point builds one and hands it to `App`. */
export interface Device {
  /** Shown in the list of sign-ins, such as "iPhone" or "Google Pixel 9". */
  name: string;
  storage: Storage;
  files: Files;
  keychain: Keychain;
  biometrics: Biometrics;
  crypto: DeviceCrypto;
  screenGuard: ScreenGuard;
  network: Network;
  openSocket: OpenSocket;
  locale: Locale;
  clipboard: Clipboard;
  share: { text(message: string): Promise<void>; file(file: DeviceFile): Promise<void> };
  camera: Camera;
  pickers: Pickers;
  media: Media;
  voice: Voice;
  location: Location;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the phone's settings, where a refused permission can be given. */
  openSettings(): Promise<void>;
  hideSplash(): Promise<void>;
  /** Runs while the phone sleeps and ignores its date. Compare readings within one run only. */
  monotonicMs(): number;
  /** Fills its parent. */
  WebView: ComponentType<{ url: string }>;
  DatePicker: ComponentType<DatePickerProps>;
}
