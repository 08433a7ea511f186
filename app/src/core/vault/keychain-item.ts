import type { z } from 'zod';
import type { Keychain } from '@/device/secrets';
import { vaultError } from './errors';

/** A value in a format that this version does not know is an error, never "absent". */
export const keychainItem = <Value>(
  keychain: Keychain,
  name: string,
  schema: z.ZodType<Value>,
) => ({
  async read(): Promise<Value | undefined> {
    const text = await keychain.get(name);
    if (text === null) return undefined;
    try {
      return schema.parse(JSON.parse(text));
    } catch {
      throw vaultError('vault_unreadable');
    }
  },
  write: (value: Value) => keychain.set(name, JSON.stringify(value)),
  remove: () => keychain.remove(name),
});
