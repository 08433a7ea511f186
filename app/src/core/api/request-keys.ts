import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Device } from '@/device/device';

/**
 * A request that moves money keeps its idempotency key, across restarts too, until the server has
 * answered it. So trying again after a lost reply can never pay twice.
 */
export function createRequestKeys(device: Device) {
  return async (request: unknown) => {
    const name = `request-key/1/${bytesToHex(sha256(utf8ToBytes(JSON.stringify(request))))}`;
    const unanswered = await device.storage.get(name);
    const key = unanswered ?? bytesToHex(device.crypto.randomBytes(16));
    if (!unanswered) await device.storage.set(name, key);
    return { key, isRetry: unanswered !== null, forget: () => device.storage.remove(name) };
  };
}
