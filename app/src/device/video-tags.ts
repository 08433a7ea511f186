const headerLength = 8;
const tagBoxes = ['udta', 'meta'];
/** Tags sit in the file itself, in its movie box and in each track. */
const containerAtDepth = ['moov', 'trak'];

/**
 * Blanks the place, camera and other tags of an MP4 or QuickTime video. They become padding of the
 * same length, so no offset in the file moves. Other formats are left as they are.
 */
export function eraseVideoTags(bytes: Uint8Array, depth = 0): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let start = 0;
  while (start + 2 * headerLength <= bytes.length) {
    const isLong = view.getUint32(start) === 1;
    const length = isLong ? Number(view.getBigUint64(start + headerLength)) : view.getUint32(start);
    if (length < headerLength || start + length > bytes.length) return;

    const type = String.fromCharCode(...bytes.subarray(start + 4, start + headerLength));
    const contents = bytes.subarray(start + (isLong ? 2 : 1) * headerLength, start + length);
    if (type === containerAtDepth[depth]) eraseVideoTags(contents, depth + 1);
    if (tagBoxes.includes(type)) {
      bytes.set(
        Array.from('free', (letter) => letter.charCodeAt(0)),
        start + 4,
      );
      contents.fill(0);
    }
    start += length;
  }
}
