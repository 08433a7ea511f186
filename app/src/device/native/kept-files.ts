import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createTurns } from '../../core/vault/in-turn';
import type { Files } from '../system';
import { readBytes, removePath, writeBytes } from './files';
import type { ScratchFolder } from './scratch-folder';

const nextSuffix = '_next';

/** A file is replaced in steps, so that an app killed at any of them has the old one or the new. */
export function createFiles(scratch: ScratchFolder): Files {
  const { fs } = BlobUtil;
  const home =
    Platform.OS === 'ios' ? `${fs.dirs.LibraryDir}/Application Support` : fs.dirs.DocumentDir;
  const folder = `${home}/kept`;
  const pathOf = (name: string) => `${folder}/${name}`;

  async function finishWrite(name: string) {
    await removePath(pathOf(name));
    await fs.mv(pathOf(name + nextSuffix), pathOf(name));
  }

  const turns = createTurns();
  const inTurn = <Result>(work: () => Promise<Result>) =>
    turns(async () => {
      if (!(await fs.exists(folder))) await fs.mkdir(folder);
      for (const name of await fs.ls(folder)) {
        if (name.endsWith(nextSuffix)) await finishWrite(name.slice(0, -nextSuffix.length));
      }
      return work();
    });

  return {
    write: (name, bytes) =>
      inTurn(async () => {
        const draft = await scratch.reserve(name);
        await writeBytes(draft.path, bytes);
        await fs.mv(draft.path, pathOf(name + nextSuffix));
        await finishWrite(name);
        await draft.release();
      }),
    read: (name) =>
      inTurn(async () => ((await fs.exists(pathOf(name))) ? readBytes(pathOf(name)) : null)),
    remove: (name) => inTurn(() => removePath(pathOf(name))),
    names: () => inTurn(() => fs.ls(folder)),
  };
}
