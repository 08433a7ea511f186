import BlobUtil from 'react-native-blob-util';
import type { TemporaryFile } from '../media';
import { removePath } from './files';

export interface ScratchFolder {
  /** A place for one file, which keeps its name so that players and other apps know its kind. */
  reserve(name: string): Promise<TemporaryFile & { path: string }>;
}

const maxNameLength = 60;

/** A name can come from another user, so it must not lead out of its folder. */
function plainName(name: string) {
  const characters = Array.from(name.replace(/[/\\:%?#\p{C}]/gu, '_'));
  return characters.slice(-maxNameLength).join('').replace(/^\.*$/, 'file');
}

/** Holds decrypted attachments while they are shown. What an earlier run left behind is wiped. */
export function createScratchFolder(): ScratchFolder {
  const root = `${BlobUtil.fs.dirs.CacheDir}/scratch`;
  const wiped = removePath(root);
  let reserved = 0;

  return {
    async reserve(name) {
      const folder = `${root}/${reserved++}`;
      await wiped;
      await BlobUtil.fs.mkdir(folder);
      const path = `${folder}/${plainName(name)}`;
      return { path, uri: `file://${encodeURI(path)}`, release: () => removePath(folder) };
    },
  };
}
