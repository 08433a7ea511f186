import type { Photo } from '../../../app/src/device/media';
import { asJpeg, fitWithin, jpegQualityPercent } from '../../../app/src/device/photo';
import type { Pixels } from '../../../app/src/device/qr';

export const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

async function draw(source: ImageBitmapSource, maxSide: number) {
  const bitmap = await createImageBitmap(source);
  const { width, height } = fitWithin(bitmap, maxSide);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser has no 2D canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return { context, width, height };
}

export async function photoOf(
  source: ImageBitmapSource,
  name: string,
  maxSide: number,
): Promise<Photo> {
  const { context, width, height } = await draw(source, maxSide);
  const file = asJpeg(name);
  const jpeg = await context.canvas.convertToBlob({
    type: file.type,
    quality: jpegQualityPercent / 100,
  });
  return { ...file, bytes: await bytesOf(jpeg), width, height };
}

export async function pixelsOf(source: ImageBitmapSource, maxSide: number): Promise<Pixels> {
  const { context, width, height } = await draw(source, maxSide);
  return { data: context.getImageData(0, 0, width, height).data, width, height, format: 'RGBA' };
}
