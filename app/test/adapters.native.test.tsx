import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import BlobUtil from 'react-native-blob-util';
import * as Keychain from 'react-native-keychain';
import { biometrics } from '@/device/native/biometrics';
import { createFiles } from '@/device/native/kept-files';
import { createScratchFolder } from '@/device/native/scratch-folder';
import Safeguards from '@/device/native/specs/NativeSafeguards';

// These stand-ins show the adapters' own logic, not that the libraries are called rightly.
jest.mock('@/device/native/specs/NativeSafeguards', () => ({ hasEnrolmentChanged: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  ERROR_CODE: { AUTH_INVALIDATED: 'E_AUTH_INVALIDATED' },
  getGenericPassword: jest.fn(async () => ({ password: 'vault key' })),
  resetGenericPassword: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text) => Buffer.from(text, 'base64'),
}));
jest.mock('react-native-blob-util', () => {
  const { existsSync, mkdtempSync, promises: disk } = require('node:fs');
  const home = mkdtempSync(`${require('node:os').tmpdir()}/sycee-files-`);
  return {
    fs: {
      dirs: { CacheDir: `${home}/Caches`, LibraryDir: home },
      exists: async (file) => existsSync(file),
      mkdir: (folder) => disk.mkdir(folder, { recursive: true }),
      unlink: (file) => disk.rm(file, { recursive: true }),
      mv: jest.fn(disk.rename),
      ls: disk.readdir,
      stat: disk.stat,
      readFile: disk.readFile,
      writeFile: disk.writeFile,
    },
  };
});

beforeEach(() => jest.clearAllMocks());
afterAll(() => fs.rmSync(BlobUtil.fs.dirs.LibraryDir, { recursive: true }));

describe('biometrics', () => {
  const prompt = { title: 'Unlock', cancel: 'Use PIN' };

  test('a dismissed prompt keeps the secret', async () => {
    Keychain.getGenericPassword.mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });
    expect(await biometrics.unlock(prompt)).toEqual({ status: 'cancelled' });
    expect(await biometrics.unlock(prompt)).toEqual({ status: 'unlocked', secret: 'vault key' });
    expect(Keychain.resetGenericPassword).not.toHaveBeenCalled();
  });

  test('a new fingerprint erases the secret before any prompt', async () => {
    Safeguards.hasEnrolmentChanged.mockResolvedValueOnce(true);
    expect(await biometrics.unlock(prompt)).toEqual({ status: 'invalid' });
    expect(Keychain.getGenericPassword).not.toHaveBeenCalled();
    expect(Keychain.resetGenericPassword).toHaveBeenCalled();
  });
});

describe('files', () => {
  test.each(['../../kept/outbox', '..', '', 'a?b#c%2F.mp4', `${'账单'.repeat(200)}.pdf`])(
    'an attachment stays in its folder and is wiped at the next start (name %#)',
    async (name) => {
      const file = await createScratchFolder().reserve(name);
      expect(path.resolve(file.path, '..')).toBe(`${BlobUtil.fs.dirs.CacheDir}/scratch/0`);
      expect(fileURLToPath(file.uri)).toBe(file.path);
      fs.writeFileSync(file.path, 'decrypted');
      await createScratchFolder().reserve('other');
      expect(fs.existsSync(file.path)).toBe(false);
    },
  );

  test('a write killed at either move leaves the old file or the new', async () => {
    const restarted = () => createFiles(createScratchFolder());
    const killed = new Error('killed');
    await restarted().write('outbox', Uint8Array.of(1));

    BlobUtil.fs.mv.mockRejectedValueOnce(killed);
    await expect(restarted().write('outbox', Uint8Array.of(2))).rejects.toBe(killed);
    expect([...(await restarted().read('outbox'))]).toEqual([1]);

    BlobUtil.fs.mv.mockImplementationOnce(fs.promises.rename).mockRejectedValueOnce(killed);
    await expect(restarted().write('outbox', Uint8Array.of(3))).rejects.toBe(killed);
    expect([...(await restarted().read('outbox'))]).toEqual([3]);
    expect([...(await restarted().names())]).toEqual(['outbox']);
  });
});
