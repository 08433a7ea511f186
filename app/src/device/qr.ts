import { type DecodeFormat, decodeQR, type Image } from 'qr/decode.js';

export interface Pixels extends Image {
  format: DecodeFormat;
}

/** The longer side that a picture is scaled to before it is searched. */
export const qrSearchSide = { frame: 960, photo: 2048 };

const effortFor = { frame: {}, photo: { effort: Number.POSITIVE_INFINITY, timeLimit: 2_000 } };
const restBetweenFramesMs = 150;
const missesBeforeRepeat = 10;

export function findQr(pixels: Pixels, source: 'frame' | 'photo'): string | null {
  try {
    return decodeQR(pixels, { format: pixels.format, ...effortFor[source] });
  } catch {
    // The decoder throws when it finds no code.
    return null;
  }
}

/** Searches frames until stopped. A code held in view is reported once. */
export function scanFrames(grabFrame: () => Promise<Pixels>, onCode: (text: string) => void) {
  let stopped = false;
  let lastCode: string | null = null;
  let misses = 0;
  let timer = setTimeout(scan, restBetweenFramesMs);

  async function scan() {
    // A camera that is still starting, or was interrupted, has no frame to give.
    const frame = await grabFrame().catch(() => null);
    if (stopped) return;
    const code = frame && findQr(frame, 'frame');
    timer = setTimeout(scan, restBetweenFramesMs);
    misses = code ? 0 : misses + 1;
    if (misses >= missesBeforeRepeat) lastCode = null;
    if (!code || code === lastCode) return;
    lastCode = code;
    onCode(code);
  }

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
