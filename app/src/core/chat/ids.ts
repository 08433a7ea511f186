import { bytesToHex } from '@noble/hashes/utils.js';
import type { DeviceCrypto } from '@/device/crypto';

/** Writes 32 random hex digits as a version 4 UUID. */
export const toUuid = (hex: string) =>
  hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/, '$1-$2-4$3-8$4-$5');

export const newUuid = (crypto: DeviceCrypto) => toUuid(bytesToHex(crypto.randomBytes(16)));
