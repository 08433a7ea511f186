import BlobUtil from 'react-native-blob-util';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { checkFileSize } from '../errors';

const pathOf = (fileUri: string) => decodeURIComponent(fileUri.replace(/^file:\/*/, '/'));

export async function readBytes(path: string, maxBytes = Number.POSITIVE_INFINITY) {
  checkFileSize(Number((await BlobUtil.fs.stat(path)).size), maxBytes);
  return toByteArray(await BlobUtil.fs.readFile(path, 'base64'));
}

export async function writeBytes(path: string, bytes: Uint8Array) {
  await BlobUtil.fs.writeFile(path, fromByteArray(bytes), 'base64');
}

export async function removePath(path: string) {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

/** A picker hands over a copy, which is deleted once it has been read. */
export function consumeCopy<Result>(fileUri: string, read: (path: string) => Promise<Result>) {
  const path = pathOf(fileUri);
  return read(path).finally(() => removePath(path));
}
