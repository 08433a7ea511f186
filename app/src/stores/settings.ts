import type { Language } from '@sycee/domain/errors';
import type { Device } from '@/device/device';
import { persistedStore } from './persisted-store';

export type Side = 'custodial' | 'self';

export interface Settings {
  language: Language;
  theme: 'system' | 'light' | 'dark';
  fiat: string;
  /** The side of the wallet that Home shows. */
  side: Side;
}

export const createSettingsStore = (device: Device) =>
  persistedStore<Settings>(device, 'settings', {
    language: device.locale.language(),
    theme: 'system',
    fiat: 'USD',
    side: 'self',
  });
