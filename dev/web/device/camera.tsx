import {
  type ComponentProps,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';
import type { Camera } from '../../../app/src/device/camera';
import { deviceError, refuseUnreadable } from '../../../app/src/device/errors';
import { findQr, qrSearchSide, scanFrames } from '../../../app/src/device/qr';
import { photoOf, pixelsOf } from './canvas';
import { chooseFile } from './files';
import { openStream, stopStream } from './stream';
import { fillParent } from './views';

function usePreview() {
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const opening = openStream({ video: true });
    void opening.then((stream) => {
      if (video.current) video.current.srcObject = stream;
    });
    return () => void opening.then(stopStream);
  }, []);

  const playingVideo = useCallback(async () => {
    const element = video.current;
    if (!element) throw deviceError('camera_unavailable');
    if (element.readyState < element.HAVE_CURRENT_DATA) {
      await new Promise((resolve) => element.addEventListener('playing', resolve, { once: true }));
    }
    return element;
  }, []);

  const preview = (
    <video ref={video} autoPlay muted playsInline style={{ ...fillParent, objectFit: 'cover' }} />
  );
  return { preview, playingVideo };
}

function QrScanner({ onCode }: ComponentProps<Camera['QrScanner']>) {
  const { preview, playingVideo } = usePreview();
  const report = useEffectEvent(onCode);
  useEffect(
    () =>
      scanFrames(
        async () => pixelsOf(await playingVideo(), qrSearchSide.frame),
        (code) => report(code),
      ),
    [playingVideo],
  );
  return preview;
}

function SelfieView({ ref }: ComponentProps<Camera['SelfieView']>) {
  const { preview, playingVideo } = usePreview();
  useImperativeHandle(ref, () => ({
    capture: async ({ maxSide }) => photoOf(await playingVideo(), 'selfie', maxSide),
  }));
  return preview;
}

export const camera: Camera = {
  async requestPermission() {
    const stream = await openStream({ video: true });
    stopStream(stream);
    return stream !== null;
  },
  async readQrFromPhoto() {
    const file = await chooseFile('image/*');
    return (
      file && findQr(await pixelsOf(file, qrSearchSide.photo).catch(refuseUnreadable), 'photo')
    );
  },
  QrScanner,
  SelfieView,
};
