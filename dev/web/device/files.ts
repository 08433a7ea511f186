import { checkFileSize, refuseUnreadable } from '../../../app/src/device/errors';
import type { DeviceFile, Media, Pickers } from '../../../app/src/device/media';
import { eraseVideoTags } from '../../../app/src/device/video-tags';
import { bytesOf, photoOf } from './canvas';
import { VideoView } from './views';

const blobOf = ({ bytes, type }: DeviceFile) => new Blob([bytes.slice()], { type });

export function chooseFile(accept: string) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

async function read(file: File, maxBytes: number): Promise<DeviceFile> {
  checkFileSize(file.size, maxBytes);
  return {
    name: file.name,
    type: file.type || 'application/octet-stream',
    bytes: await bytesOf(file),
  };
}

async function measureVideo(file: File) {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = resolve;
    video.onerror = reject;
    video.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(video.src));
  // A clip recorded by a browser states no length.
  const seconds = Number.isFinite(video.duration) ? video.duration : 0;
  return {
    width: video.videoWidth,
    height: video.videoHeight,
    durationMs: Math.round(seconds * 1000),
  };
}

export const pickers: Pickers = {
  async photo({ maxSide }) {
    const file = await chooseFile('image/*');
    return file && photoOf(file, file.name, maxSide).catch(refuseUnreadable);
  },
  async video({ maxBytes }) {
    const file = await chooseFile('video/*');
    if (!file) return undefined;
    const video = await read(file, maxBytes);
    eraseVideoTags(video.bytes);
    return { ...video, ...(await measureVideo(file).catch(refuseUnreadable)) };
  },
  async document({ kind, maxBytes }) {
    const file = await chooseFile(kind === 'pdf' ? 'application/pdf' : '');
    return file && read(file, maxBytes);
  },
};

export const media: Media = {
  async open(file) {
    const uri = URL.createObjectURL(blobOf(file));
    return { uri, release: async () => URL.revokeObjectURL(uri) };
  },
  shrink: (photo, { maxSide }) => photoOf(blobOf(photo), photo.name, maxSide),
  VideoView,
};
