import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { Files } from '../system';
import { readBytes, removePath, writeBytes } from './files';
import type { ScratchFolder } from './scratch-folder';

export function createFiles(scratch: ScratchFolder): Files {
  const { fs } = BlobUtil;
  const home =
    Platform.OS === 'ios' ? `${fs.dirs.LibraryDir}/Application Support` : fs.dirs.DocumentDir;
  const folder = `${home}/kept`;
  const made = fs.exists(folder).then((exists) => (exists ? undefined : fs.mkdir(folder)));
  const pathOf = (name: string) => `${folder}/${name}`;

  return {
    async write(name, bytes) {
      await made;
      // Moved into place when whole, so that a kill leaves no half of a file.
      const draft = await scratch.reserve(name);
      await writeBytes(draft.path, bytes);
      await removePath(pathOf(name));
      await fs.mv(draft.path, pathOf(name));
      await draft.release();
    },
    read: async (name) => ((await fs.exists(pathOf(name))) ? readBytes(pathOf(name)) : null),
    remove: (name) => removePath(pathOf(name)),
    names: () => made.then(() => fs.ls(folder)),
  };
}
