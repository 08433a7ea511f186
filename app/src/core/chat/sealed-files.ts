import { utf8ToBytes } from '@noble/hashes/utils.js';
import { utf8 } from '@scure/base';
import { decryptBytes, encryptBytes } from '@sycee/domain/chat/primitives';
import { createTurns } from '../vault/in-turn';
import type { ChatParts } from './state';

const FORMAT_VERSION = 1;

export type SealedFiles = ReturnType<typeof createSealedFiles>;

/** All that chat keeps on the phone, encrypted under a key that only the unlocked vault gives. */
export function createSealedFiles({ self, device: { files, crypto } }: ChatParts) {
  const inTurn = createTurns();
  const pathOf = (name: string) => `chat.${FORMAT_VERSION}.${self.id}.${name}`;
  let closed = false;

  const change = (work: () => Promise<void>) => (closed ? Promise.resolve() : inTurn(work));

  async function read(name: string): Promise<Uint8Array | null> {
    const box = await inTurn(() => files.read(pathOf(name)));
    return box && decryptBytes(crypto, self.localKey, box, pathOf(name));
  }

  const write = (name: string, data: Uint8Array) =>
    change(() =>
      files.write(pathOf(name), encryptBytes(crypto, self.localKey, data, pathOf(name))),
    );

  return {
    read,
    write,
    async readJson<Value>(name: string): Promise<Value | undefined> {
      const data = await read(name);
      return data ? JSON.parse(utf8.encode(data)) : undefined;
    },
    writeJson: (name: string, value: unknown) => write(name, utf8ToBytes(JSON.stringify(value))),
    remove: (name: string) => change(() => files.remove(pathOf(name))),
    /** Later writes are dropped, so a late reply cannot overwrite what the next unlock has saved. */
    close(): Promise<void> {
      closed = true;
      return inTurn(async () => {});
    },
  };
}
