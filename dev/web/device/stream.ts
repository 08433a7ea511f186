/** Null when the user refuses, or there is no such device. */
export const openStream = (wanted: MediaStreamConstraints) =>
  navigator.mediaDevices.getUserMedia(wanted).catch(() => null);

export function stopStream(stream: MediaStream | null) {
  for (const track of stream?.getTracks() ?? []) track.stop();
}
