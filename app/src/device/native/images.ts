import { imageSize } from 'image-size';
import { Platform } from 'react-native';
import { type Image, Images } from 'react-native-nitro-image';
import type { Photo } from '../media';
import { asJpeg, fitWithin, jpegQualityPercent } from '../photo';
import type { Pixels } from '../qr';
import { readBytes } from './files';

const white = { r: 1, g: 1, b: 1 };

/** EXIF's eight orientations: mirror first, then turn clockwise. */
const mirroredOrientations = [2, 4, 5, 7];
const turnByOrientation: Record<number, number> = { 3: 180, 4: 180, 5: 270, 6: 90, 7: 90, 8: 270 };

export async function loadUpright(path: string): Promise<Image> {
  const stored = await Images.loadFromFileAsync(path);
  // UIKit follows the orientation tag when it draws. Android's decoder ignores it.
  if (Platform.OS === 'ios') return stored;
  const { orientation = 1 } = imageSize(await readBytes(path));
  const image = mirroredOrientations.includes(orientation)
    ? await stored.mirrorHorizontallyAsync()
    : stored;
  const degrees = turnByOrientation[orientation];
  return degrees ? image.rotateAsync(degrees) : image;
}

/** Draws the image afresh, which drops its tags and transparency, and frees every bitmap after `read`. */
async function redraw<Result>(
  image: Image,
  maxSide: number,
  read: (copy: Image) => Promise<Result>,
) {
  const { width, height } = fitWithin(image, maxSide);
  const paper = await Images.createBlankImageAsync(width, height, true, white);
  const copy = await paper.renderIntoAsync(image, 0, 0, width, height);
  try {
    return await read(copy);
  } finally {
    for (const bitmap of [image, paper, copy]) bitmap.dispose();
  }
}

export async function photoOf(image: Image, name: string, maxSide: number): Promise<Photo> {
  const { buffer, width, height } = await redraw(image, maxSide, (copy) =>
    copy.toEncodedImageDataAsync('jpg', jpegQualityPercent),
  );
  return { ...asJpeg(name), bytes: new Uint8Array(buffer), width, height };
}

export async function pixelsOf(image: Image, maxSide: number): Promise<Pixels> {
  const { buffer, width, height, pixelFormat } = await redraw(image, maxSide, (copy) =>
    copy.toRawPixelDataAsync(),
  );
  // Whatever the order of the four channels, dark stays darker than light.
  const format = pixelFormat.startsWith('BGR') ? 'BGRX' : 'RGBX';
  return { data: new Uint8Array(buffer), width, height, format };
}
