import { VisionCamera } from 'react-native-vision-camera';

// On Android, asking pauses the app for a moment even when the answer is already yes.

export const mayUseCamera = async () =>
  VisionCamera.cameraPermissionStatus === 'authorized' || VisionCamera.requestCameraPermission();

export const mayUseMicrophone = async () =>
  VisionCamera.microphonePermissionStatus === 'authorized' ||
  VisionCamera.requestMicrophonePermission();
