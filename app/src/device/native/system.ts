import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NativeClipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { CaptureProtection } from 'react-native-capture-protection';
import { findBestLanguageTag, getCurrencies } from 'react-native-localize';
import { type Clipboard, copiedSecretSeconds, type Locale, type Storage } from '../system';
import Safeguards from './specs/NativeSafeguards';

export function phoneName(): string {
  if (Platform.OS !== 'android') return 'iPhone';
  return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
}

export function createStorage(): Storage {
  const database = createAsyncStorage('sycee');
  return {
    get: (key) => database.getItem(key),
    set: (key, value) => database.setItem(key, value),
    remove: (key) => database.removeItem(key),
    keys: () => database.getAllKeys(),
  };
}

export const locale: Locale = {
  language: () => findBestLanguageTag(['en', 'zh'])?.languageTag ?? 'en',
  currency: () => getCurrencies()[0] ?? 'USD',
};

export const clipboard: Clipboard = {
  write: async (text) => NativeClipboard.setString(text),
  writeSecret: async (text) => Safeguards.copySecret(text, copiedSecretSeconds),
  read: () => NativeClipboard.getString(),
};

export function setScreenProtected(on: boolean): void {
  const captures = { screenshot: true, record: true };
  void (on ? CaptureProtection.prevent(captures) : CaptureProtection.allow(captures));
}
