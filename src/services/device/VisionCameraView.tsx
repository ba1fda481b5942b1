import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
  type Recorder,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../Camera';
import { convertPathToUri } from './fileSystem';

const PHOTO_QUALITY = 0.8;
/** At this rate the 200 MB limit holds about five minutes. */
const VIDEO_BITS_PER_SECOND = 5_000_000;

export function VisionCameraView(props: CameraViewProps) {
  const { ref, mode, isActive, isTorchOn, isAudioEnabled, onError } = props;
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', quality: PHOTO_QUALITY });
  const videoOutput = useVideoOutput({
    enableAudio: isAudioEnabled,
    fileType: 'mp4',
    targetBitRate: VIDEO_BITS_PER_SECOND,
  });
  const outputs = useMemo(
    () => [mode === 'photo' ? photoOutput : videoOutput],
    [mode, photoOutput, videoOutput],
  );
  const recorderRef = useRef<Recorder>(null);
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return { uri: convertPathToUri(filePath), name: 'photo.jpg', mimeType: 'image/jpeg' };
    },
    async recordVideo(maxSizeBytes) {
      const recorder = await videoOutput.createRecorder({ maxFileSize: maxSizeBytes });
      recorderRef.current = recorder;
      const filePath = await new Promise<string>((resolve, reject) => {
        recorder.startRecording(resolve, reject).catch(reject);
      });
      return { uri: convertPathToUri(filePath), name: 'video.mp4', mimeType: 'video/mp4' };
    },
    async stopRecording() {
      if (recorderRef.current?.isRecording) {
        await recorderRef.current.stopRecording();
      }
    },
  }));

  if (!device) {
    return null;
  }
  // Setting the torch, even to off, fails without one or before the session is running.
  const canSetTorch = device.hasTorch && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={outputs}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}
