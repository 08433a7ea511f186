import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eraseVideoTags } from './video-tags';

function box(type, ...parts) {
  const bytes = Buffer.concat(['\0\0\0\0', type, ...parts].map((part) => Buffer.from(part)));
  bytes.writeUint32BE(bytes.length);
  return bytes;
}

function longBox(type, contents) {
  const bytes = box(type, Buffer.alloc(8), contents);
  bytes.writeUint32BE(1);
  bytes.writeBigUint64BE(BigInt(bytes.length), 8);
  return bytes;
}

test('turns the tags of the movie and its tracks into padding, and moves nothing', () => {
  const place = '+48.8577+002.2950/';
  const video = (tag) =>
    Buffer.concat([
      box('ftyp', 'qt  '),
      longBox('mdat', 'frames that spell udta'),
      box('moov', box('trak', box('tkhd', 'rotation'), tag('udta')), tag('udta'), tag('meta')),
    ]);
  const bytes = video((type) => box(type, place));
  eraseVideoTags(bytes);
  expect(bytes).toEqual(video(() => box('free', Buffer.alloc(place.length))));
});

test('leaves anything else as it is', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (bytes) => {
      const copy = bytes.slice();
      eraseVideoTags(copy);
      expect(copy).toEqual(bytes);
    }),
    { seed: 1 },
  );
});
