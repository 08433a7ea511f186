import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { SECOND } from '@sycee/domain/time';

const TIME_LIMIT_MS = 60 * SECOND;

interface Pixels {
  width: number;
  height: number;
  /** RGBA. */
  data: Uint8ClampedArray;
}

// Text, so that it runs the same from source and from the server's one-file bundle.
const DECODER = `
  const { parentPort, workerData: { library, buffer, maxPixels } } = require('node:worker_threads');
  require(library).all({ buffer }).then(async ([image]) => {
    if (image.width * image.height > maxPixels) throw new Error('Too many pixels');
    const pixels = await image.decode();
    parentPort.postMessage(pixels, [pixels.data.buffer]);
  });`;

export const isHeic = (file: Uint8Array) =>
  /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/.test(String.fromCharCode(...file.subarray(4, 12)));

/** sharp ships without HEVC. The WebAssembly decoder takes seconds, so it gets its own thread. */
export async function decodeHeic(buffer: Uint8Array, maxPixels: number): Promise<Pixels> {
  const library = createRequire(import.meta.url).resolve('heic-decode');
  const worker = new Worker(DECODER, {
    eval: true,
    execArgv: [],
    stdout: true,
    workerData: { library, buffer, maxPixels },
  });
  try {
    const [pixels] = await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT_MS) });
    return pixels;
  } finally {
    await worker.terminate();
  }
}
