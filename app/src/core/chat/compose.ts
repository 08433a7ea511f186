import { base64 } from '@scure/base';
import { MAX_PREVIEW_LENGTH, type PlainContent, toWaveform } from '@sycee/domain/chat/content';
import { MAX_ATTACHMENT_BYTES } from '@sycee/domain/chat/limits';
import type { Device } from '@/device/device';
import type { VoiceClip } from '@/device/media';

const PHOTO_SIDE = 2048;
const PREVIEW_SIDE = 32;

export interface Composed {
  content: PlainContent;
  file?: Uint8Array;
}

export async function composePhoto(
  device: Device,
  source: 'library' | 'camera',
): Promise<Composed | undefined> {
  const photo = await device.pickers.photo({ source, maxSide: PHOTO_SIDE });
  if (!photo) return undefined;
  const { bytes: file, width, height } = photo;
  const tiny = base64.encode((await device.media.shrink(photo, { maxSide: PREVIEW_SIDE })).bytes);
  const preview = tiny.length <= MAX_PREVIEW_LENGTH ? tiny : undefined;
  return {
    file,
    content: { type: 'image', mediaType: 'image/jpeg', size: file.length, width, height, preview },
  };
}

export async function composeVideo(device: Device): Promise<Composed | undefined> {
  const video = await device.pickers.video({ maxBytes: MAX_ATTACHMENT_BYTES });
  if (!video) return undefined;
  const { bytes: file, type: mediaType, width, height } = video;
  const durationMs = Math.round(video.durationMs);
  return {
    file,
    content: { type: 'video', mediaType, size: file.length, width, height, durationMs },
  };
}

export function composeVoice({ bytes: file, type: mediaType, ...clip }: VoiceClip): Composed {
  const sound = { durationMs: Math.round(clip.durationMs), waveform: toWaveform(clip.levels) };
  return { file, content: { type: 'voice', mediaType, size: file.length, ...sound } };
}

export const composeLocation = async (device: Device): Promise<Composed> => ({
  content: { type: 'location', ...(await device.location.current()) },
});
