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
const MAX_MEMORY_BYTES = 512 * 1024 * 1024;
const MEMORY_POLL_INTERVAL_MS = 5;

// An SVG read from a buffer has no base URI, so librsvg loads no file or URL that it references.
// libvips allocates outside V8's heap, on other threads, so the main thread polls the resident size.
const DECODER_SOURCE = `
  const [, sharpPath, maxMemoryBytes] = process.argv;
  const sharp = require(sharpPath);
  setInterval(() => {
    if (process.memoryUsage.rss() <= Number(maxMemoryBytes)) return;
    require('node:fs').writeSync(2, 'Decoder exceeded maxMemoryBytes (' + maxMemoryBytes + ')');
    process.kill(process.pid, 'SIGKILL');
  }, ${MEMORY_POLL_INTERVAL_MS}).unref();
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
export async function rasterizeImage(
  input: Buffer,
  { timeoutMs = TIMEOUT_MS, maxMemoryBytes = MAX_MEMORY_BYTES } = {},
): Promise<NftImages> {
  const sharpPath = createRequire(import.meta.url).resolve('sharp');
  const args = ['--eval', DECODER_SOURCE, sharpPath, String(maxMemoryBytes)];
  const decoding = promisify(execFile)(process.execPath, args, {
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
