import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { SECOND } from '@sycee/domain/time';
import sharp from 'sharp';
import type { NftImages } from './tables';

const LARGE_SIDE = 1024;
const THUMBNAIL_SIDE = 480;
const MAX_PIXEL_ART_SIDE = 128;
const MAX_INPUT_PIXELS = 40_000_000;
const MAX_OUTPUT_BYTES = 2 * 1024 * 1024;
const TIMEOUT_MS = 20 * SECOND;

// An SVG read from a buffer has no base URI, so librsvg loads no file or URL that it references.
const DECODER_SOURCE = `
  const sharp = require(process.argv[1]);
  require('node:stream/consumers').buffer(process.stdin).then(async (input) => {
    const image = sharp(input, { limitInputPixels: ${MAX_INPUT_PIXELS}, autoOrient: true });
    const { width } = await image.metadata();
    const kernel = width <= ${MAX_PIXEL_ART_SIDE} ? 'nearest' : 'lanczos3';
    image.resize(${LARGE_SIDE}, ${LARGE_SIDE}, { fit: 'inside', kernel }).webp({ quality: 88 });
    process.stdout.write(await image.toBuffer());
  });`;

/**
 * Re-encodes an untrusted image as WebP. Decoding runs in a child process with an empty
 * environment: a small SVG can render for hours, and only a process can be killed mid-render.
 */
export async function rasterizeImage(input: Buffer, timeoutMs = TIMEOUT_MS): Promise<NftImages> {
  const sharpPath = createRequire(import.meta.url).resolve('sharp');
  const decoding = promisify(execFile)(process.execPath, ['--eval', DECODER_SOURCE, sharpPath], {
    env: {},
    encoding: 'buffer',
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  // EPIPE means that the child exited early, which `decoding` already reports.
  decoding.child.stdin?.on('error', () => {}).end(input);
  const { stdout: large } = await decoding;
  const thumbnail = await sharp(large).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).webp().toBuffer();
  return { large, thumbnail };
}
