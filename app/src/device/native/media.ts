import { Images } from 'react-native-nitro-image';
import Share from 'react-native-share';
import type { Device } from '../device';
import type { Media } from '../media';
import { writeBytes } from './files';
import { photoOf } from './images';
import type { ScratchFolder } from './scratch-folder';
import { VideoView } from './views';

export function createMedia(scratch: ScratchFolder): Media {
  return {
    async open({ name, bytes }) {
      const { path, uri, release } = await scratch.reserve(name);
      await writeBytes(path, bytes);
      return { uri, release };
    },
    async shrink({ name, bytes, width, height }, { maxSide }) {
      const { buffer } = bytes.slice();
      const image = await Images.loadFromEncodedImageDataAsync({
        buffer,
        width,
        height,
        imageFormat: 'jpg',
      });
      return photoOf(image, name, maxSide);
    },
    VideoView,
  };
}

export function createShare(media: Media): Device['share'] {
  return {
    async text(message) {
      await Share.open({ message, failOnCancel: false });
    },
    async file(file) {
      // Not released here: on Android the other app reads the file after the sheet has closed.
      const { uri } = await media.open(file);
      await Share.open({ url: uri, type: file.type, failOnCancel: false });
    },
  };
}
