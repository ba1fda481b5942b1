import type { ComponentType, Ref } from 'react';
import type { LocalFile } from './LocalFile';
import type { PermissionStatus } from './PermissionStatus';

export type CaptureMode = 'photo' | 'video';

/** Captured files are temporary. */
export interface CameraHandle {
  takePhoto(): Promise<LocalFile>;
  /** Resolves after `stopRecording`, or when the file reaches `maxSizeBytes`. */
  recordVideo(maxSizeBytes: number): Promise<LocalFile>;
  stopRecording(): Promise<void>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  mode: CaptureMode;
  /** False releases the camera, for example in the background. */
  isActive: boolean;
  isTorchOn: boolean;
  isAudioEnabled: boolean;
  onError: (error: Error) => void;
}

export interface Camera {
  /** Prompts only if the user has not decided yet. */
  requestCameraPermission(): Promise<PermissionStatus>;
  requestMicrophonePermission(): Promise<PermissionStatus>;
  /** The rear camera's preview, which fills its parent. */
  View: ComponentType<CameraViewProps>;
}
