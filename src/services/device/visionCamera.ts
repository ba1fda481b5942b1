import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../Camera';
import { VisionCameraView } from './VisionCameraView';

export const visionCamera: Camera = {
  requestCameraPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    (await VisionCamera.requestCameraPermission())
      ? 'granted'
      : 'denied',
  requestMicrophonePermission: async () =>
    VisionCamera.microphonePermissionStatus === 'authorized' ||
    (await VisionCamera.requestMicrophonePermission())
      ? 'granted'
      : 'denied',
  View: VisionCameraView,
};
