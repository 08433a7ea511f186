import { type DecodeFormat, decodeQR, type Image } from 'qr/decode.js';

export interface Pixels extends Image {
  format: DecodeFormat;
}

/** The longer side that a picture is scaled to before it is searched. */
export const qrSearchSide = { frame: 720, photo: 2048 };

const effortFor = { frame: {}, photo: { effort: Number.POSITIVE_INFINITY, timeLimit: 2_000 } };
const restBetweenFramesMs = 150;
const absenceBeforeRepeatMs = 2_000;

export function findQr(pixels: Pixels, source: 'frame' | 'photo'): string | null {
  try {
    return decodeQR(pixels, { format: pixels.format, ...effortFor[source] });
  } catch {
    // The decoder throws when it finds no code.
    return null;
  }
}

/** A camera reads a code many times a second. This passes it on once for as long as it is in view. */
export function oncePerSighting(onCode: (text: string) => void) {
  let last = { code: '', seenAt: 0 };
  return (code: string) => {
    const stillInView = code === last.code && Date.now() - last.seenAt < absenceBeforeRepeatMs;
    last = { code, seenAt: Date.now() };
    if (!stillInView) onCode(code);
  };
}

/** Searches one frame after another. Returns the way to stop. */
export function scanFrames(grabFrame: () => Promise<Pixels>, onCode: (text: string) => void) {
  const report = oncePerSighting(onCode);
  let stopped = false;
  let timer = setTimeout(scan, restBetweenFramesMs);

  async function scan() {
    // A camera that is still starting, or was interrupted, has no frame to give.
    const frame = await grabFrame().catch(() => null);
    if (stopped) return;
    const code = frame && findQr(frame, 'frame');
    timer = setTimeout(scan, restBetweenFramesMs);
    if (code) report(code);
  }

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
