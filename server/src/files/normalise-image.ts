import { fileError, MAX_IMAGE_BYTES, PHOTO_SIDE } from '@sycee/domain/api/files';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { type Context, perServer } from '../runtime/context';
import { decodeHeic, isHeic } from './decode-heic';

const MAX_PIXELS = 65_000_000;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// One decoded photo can take a quarter of a gigabyte.
const queueOf = perServer(() => pLimit(2));

async function open(file: Uint8Array) {
  if (isHeic(file)) {
    const { data, width, height } = await decodeHeic(file, MAX_PIXELS);
    return sharp(data, { raw: { width, height, channels: 4 } });
  }
  // Some phones write JPEGs that decode whole but with a warning.
  const image = sharp(file, { limitInputPixels: MAX_PIXELS, failOn: 'error', autoOrient: true });
  const { format } = await image.metadata();
  if (!PHOTO_FORMATS.includes(format)) throw new Error(`${format} is not a photo format`);
  return image;
}

/** Any phone's photo as an upright JPEG of a readable size, without its location or other tags. */
export async function normaliseImage(ctx: Context, file: Uint8Array): Promise<Buffer> {
  if (file.length > MAX_IMAGE_BYTES) throw fileError('image_too_large');
  return queueOf(ctx)(async () =>
    (await open(file))
      .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer(),
  ).catch((error) => {
    ctx.log.debug({ err: error }, 'an upload is not a readable photo');
    throw fileError('image_unreadable');
  });
}
