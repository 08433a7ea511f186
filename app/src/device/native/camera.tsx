import {
  type ComponentProps,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import {
  type CameraRef,
  Camera as CameraView,
  type CameraViewProps,
  isScannedCode,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera } from '../camera';
import { deviceError } from '../errors';
import { findQr, oncePerSighting, qrSearchSide, scanFrames } from '../qr';
import { photoOf, pixelsOf } from './images';
import { mayUseCamera } from './permissions';
import { pickImage } from './pickers';

type ScannerProps = ComponentProps<Camera['QrScanner']>;
type PreviewProps = { facing: 'front' | 'back' } & Pick<CameraViewProps, 'ref' | 'outputs'>;

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function Preview({ facing, ...props }: PreviewProps) {
  const device = useCameraDevice(facing);
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  if (!device) return null;
  // Only Android's "compatible" preview follows its parent's rounded corners and a sheet's movement.
  return (
    <CameraView
      {...props}
      device={device}
      isActive={inFront}
      implementationMode="compatible"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** iOS reads codes itself. */
function SystemScanner({ onCode }: ScannerProps) {
  const [output] = useState(() => VisionCamera.createObjectOutput({ enabledObjectTypes: ['qr'] }));
  const onSighting = useEffectEvent(onCode);

  useEffect(() => {
    const report = oncePerSighting((code) => onSighting(code));
    output.setOnObjectsScannedCallback((objects) => {
      const code = objects.find(isScannedCode)?.value;
      if (code) report(code);
    });
    return () => output.setOnObjectsScannedCallback(undefined);
  }, [output]);

  return <Preview facing="back" outputs={[output]} />;
}

/** Android has no reader short of Google's ML Kit, so snapshots of the preview are decoded here. */
function SnapshotScanner({ onCode }: ScannerProps) {
  const preview = useRef<CameraRef>(null);
  const onSighting = useEffectEvent(onCode);

  useEffect(() => {
    async function grabFrame() {
      if (!preview.current) throw deviceError('camera_unavailable');
      return pixelsOf(await preview.current.takeSnapshot(), qrSearchSide.frame);
    }
    return scanFrames(grabFrame, (code) => onSighting(code));
  }, []);

  return <Preview facing="back" ref={preview} />;
}

function SelfieView({ ref }: ComponentProps<Camera['SelfieView']>) {
  const output = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capture({ maxSide }) {
      const shot = await output.capturePhoto({ flashMode: 'off' }, {}).catch(() => {
        throw deviceError('camera_unavailable');
      });
      const image = await shot.toImageAsync().finally(() => shot.dispose());
      return photoOf(image, 'selfie', maxSide);
    },
  }));

  return <Preview facing="front" outputs={[output]} />;
}

export const camera: Camera = {
  async requestPermission() {
    if (!(await mayUseCamera())) return false;
    return (await VisionCamera.createDeviceFactory()).cameraDevices.length > 0;
  },
  async readQrFromPhoto() {
    const image = await pickImage('library', qrSearchSide.photo);
    return image && findQr(await pixelsOf(image, qrSearchSide.photo), 'photo');
  },
  QrScanner: Platform.OS === 'ios' ? SystemScanner : SnapshotScanner,
  SelfieView,
};
