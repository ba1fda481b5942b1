import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { MAX_SIZE_BYTES, MEGABYTE } from '../../domain/attachments';
import { useIsForeground } from '../../hooks/useIsForeground';
import type { CameraHandle, CaptureMode } from '../../services/Camera';
import type { LocalFile } from '../../services/LocalFile';

/** A recorder overshoots its limit a little, and then writes the file's index. */
const MAX_RECORDING_BYTES = MAX_SIZE_BYTES.video - 10 * MEGABYTE;

export type AttachCapture = (capture: () => Promise<LocalFile[]>) => Promise<void>;

/** Takes a photo or records a video. Whatever interrupts a recording ends it and keeps it. */
export function useShutter(mode: CaptureMode, attachCapture: AttachCapture) {
  const cameraRef = useRef<CameraHandle>(null);
  const [isCapturing, setIsCapturing] = useState(false);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isRecording = isCapturing && mode === 'video';

  usePreventRemove(isRecording, () => void cameraRef.current?.stopRecording());
  useEffect(() => {
    if (isRecording && !isVisible) {
      void cameraRef.current?.stopRecording();
    }
  }, [isRecording, isVisible]);

  async function pressShutter() {
    const camera = cameraRef.current;
    if (isRecording) {
      await camera?.stopRecording();
    } else if (camera) {
      setIsCapturing(true);
      await attachCapture(async () => [
        await (mode === 'photo' ? camera.takePhoto() : camera.recordVideo(MAX_RECORDING_BYTES)),
      ]);
      setIsCapturing(false);
    }
  }

  return { cameraRef, isActive: isVisible || isRecording, isCapturing, isRecording, pressShutter };
}
