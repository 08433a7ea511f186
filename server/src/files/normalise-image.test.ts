import { readFileSync } from 'node:fs';
import { pino } from 'pino';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { normaliseImage } from './normalise-image';

const ctx = { root: {}, log: pino({ level: 'silent' }) };
const drawing = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="128" height="64">
  <rect width="128" height="64" fill="blue"/><rect width="64" height="64" fill="red"/></svg>`);
// Both show it turned, with red on top. The JPEG is stored on its side, as phones store it.
const heic = readFileSync(new URL('../../../dev/kyc/drawing.heic', import.meta.url));
const jpeg = await sharp(drawing)
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  .jpeg()
  .toBuffer();
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

test.each([
  ['JPEG', jpeg],
  ['HEIC', heic],
])('a %s comes out upright and without tags', async (_, file) => {
  const image = sharp(await normaliseImage(ctx, file));
  const { format, width, height, exif } = await image.metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 64, 128, undefined]);
  const [red, , blue] = await image.raw().toBuffer();
  expect(red - blue).toBeGreaterThan(200);
});

test('a 12-megapixel photo is scaled down', async () => {
  const image = sharp(await normaliseImage(ctx, await blank(4032, 3024)));
  expect(await image.metadata()).toMatchObject({ width: 2400, height: 1800 });
});

test.each([
  ['nothing', () => Buffer.alloc(0)],
  ['a PDF', () => Buffer.from('%PDF-1.7')],
  ['an SVG', () => drawing],
  ['a JPEG cut short', () => jpeg.subarray(0, -40)],
  ['a HEIC cut short', () => heic.subarray(0, 200)],
  ['too many pixels', () => blank(8200, 8200)],
])('refuses %s', async (_, file) => {
  await expect(normaliseImage(ctx, await file())).rejects.toMatchObject({
    code: 'image_unreadable',
  });
});
