import encodeQR from 'qr';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { findQr, scanFrames } from './qr';

const uri = 'ethereum:0x9858EfFD232B4033E47d90003D41EC34EcaEda94@8453?value=1e16';

async function photograph(text, tilt = 0) {
  const { data, info } = await sharp(Buffer.from(encodeQR(text, 'gif', { scale: 6, border: 4 })))
    .rotate(tilt, { background: '#888' })
    .blur(1)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, format: 'RGBA' };
}

const wall = { data: new Uint8Array(64 * 64 * 4).fill(200), width: 64, height: 64, format: 'RGBA' };

afterEach(() => vi.useRealTimers());

test('reads a tilted, blurred code, and finds none on a wall', async () => {
  expect(findQr(await photograph(uri, 25), 'photo')).toBe(uri);
  expect(findQr(await photograph('元宝'), 'frame')).toBe('元宝');
  expect(findQr(wall, 'photo')).toBeNull();
});

test('reports a code once while it is in view, again when it returns, and never after stopping', async () => {
  const code = await photograph(uri);
  vi.useFakeTimers();
  const grabFrame = vi.fn().mockRejectedValueOnce(new Error('starting'));
  const onCode = vi.fn();
  const stop = scanFrames(grabFrame, onCode);
  const show = (frame) => {
    grabFrame.mockResolvedValue(frame);
    return vi.advanceTimersByTimeAsync(3_000);
  };

  await show(code);
  expect(onCode.mock.calls).toEqual([[uri]]);
  await show(wall);
  await show(code);
  expect(onCode).toHaveBeenCalledTimes(2);
  await show(wall);
  stop();
  await show(code);
  expect(onCode).toHaveBeenCalledTimes(2);
});
