import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { CaptureProtection } from 'react-native-capture-protection';
import { launchImageLibrary } from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import { WebView as NativeWebView } from 'react-native-webview';
import { biometrics } from '@/device/native/biometrics';
import { createFiles } from '@/device/native/kept-files';
import { pickers } from '@/device/native/pickers';
import { createScratchFolder } from '@/device/native/scratch-folder';
import Safeguards from '@/device/native/specs/NativeSafeguards';
import { clipboard, setScreenProtected } from '@/device/native/system';
import { WebView } from '@/device/native/views';
import { countedScreenGuard } from '@/device/screen-guard';

// These stand-ins show the adapters' own logic, not that the libraries are called rightly.
jest.mock('@/device/native/specs/NativeSafeguards', () => ({
  hasEnrolmentChanged: jest.fn(),
  copySecret: jest.fn(),
}));
jest.mock('react-native-capture-protection', () => ({
  CaptureProtection: { prevent: jest.fn(), allow: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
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
jest.mock('react-native-webview', () => ({ WebView: () => null }));
jest.mock('react-native-video', () => () => null);
jest.mock('react-native-modal-datetime-picker', () => () => null);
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

describe('secrets', () => {
  test('a copied secret goes to the system with a 60-second expiry', async () => {
    await clipboard.writeSecret('phrase');
    expect(Safeguards.copySecret).toHaveBeenCalledWith('phrase', 60);
  });

  test('captures are blocked until the last guarded view is released', () => {
    const captures = { screenshot: true, record: true };
    const guard = countedScreenGuard(setScreenProtected);
    const [releaseFirst, releaseSecond] = [guard.protect(), guard.protect()];
    expect(CaptureProtection.prevent.mock.calls).toEqual([[captures]]);
    releaseFirst();
    expect(CaptureProtection.allow).not.toHaveBeenCalled();
    releaseSecond();
    expect(CaptureProtection.allow.mock.calls).toEqual([[captures]]);
  });
});

describe('files', () => {
  test('no copy of a picked video stays in the cache', async () => {
    const directory = BlobUtil.fs.dirs.CacheDir;
    const names = ['rn_image_picker_lib_temp_1.mp4', 'rn_image_picker_lib_temp_2.mp4', 'unrelated'];
    fs.mkdirSync(directory, { recursive: true });
    for (const name of names) fs.writeFileSync(`${directory}/${name}`, 'video');
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: `file://${directory}/${names[0]}` }] });

    const { bytes } = await pickers.video({ maxBytes: 100 });

    expect(bytes.toString()).toBe('video');
    expect(names.filter((name) => fs.existsSync(`${directory}/${name}`))).toEqual(['unrelated']);
  });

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
    async function restartApp() {
      const scratch = createScratchFolder();
      // Awaits the start-up wipe, which would otherwise race with the next restart.
      await scratch.reserve('unused');
      return createFiles(scratch);
    }
    const killError = new Error('killed');
    let files = await restartApp();
    await files.write('outbox', Uint8Array.of(1));

    BlobUtil.fs.mv.mockRejectedValueOnce(killError);
    await expect(files.write('outbox', Uint8Array.of(2))).rejects.toBe(killError);
    files = await restartApp();
    expect([...(await files.read('outbox'))]).toEqual([1]);

    BlobUtil.fs.mv.mockImplementationOnce(fs.promises.rename).mockRejectedValueOnce(killError);
    await expect(files.write('outbox', Uint8Array.of(3))).rejects.toBe(killError);
    files = await restartApp();
    expect([...(await files.read('outbox'))]).toEqual([3]);
    expect([...(await files.names())]).toEqual(['outbox']);
  });
});

describe('the web view', () => {
  function shouldLoadRequest(request) {
    render(<WebView url="https://explorer.example/tx/1" />);
    return screen.UNSAFE_getByType(NativeWebView).props.onShouldStartLoadWithRequest(request);
  }

  test.each([
    ['a page of the same origin', { url: 'https://explorer.example/block/2' }],
    ['a subframe of another origin', { url: 'https://other.example/', isTopFrame: false }],
  ])('loads %s', (_, request) => {
    expect(shouldLoadRequest(request)).toBe(true);
  });

  test.each([
    ['iOS', { url: 'https://other.example/', isTopFrame: true }],
    ['Android', { url: 'https://other.example/' }],
  ])('opens another origin in the browser on %s', (_, request) => {
    expect(shouldLoadRequest(request)).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(request.url);
  });

  test('ignores a payment link', () => {
    expect(shouldLoadRequest({ url: 'bitcoin:bc1q', isTopFrame: true })).toBe(false);
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});
