import { useImperativeHandle } from 'react';
import type { Camera, CameraHandle, CameraViewProps } from '../../services/Camera';
import type { LocalFile } from '../../services/LocalFile';
import type { PermissionStatus } from '../../services/PermissionStatus';
import type { InMemoryFileStorage } from './InMemoryFileStorage';

export class FakeCamera implements Camera, CameraHandle {
  cameraPermission: PermissionStatus = 'granted';
  microphonePermission: PermissionStatus = 'granted';
  private resolveRecording: ((file: LocalFile) => void) | null = null;

  readonly View = createCameraView(this);

  constructor(private readonly fileStorage: InMemoryFileStorage) {}

  async requestCameraPermission(): Promise<PermissionStatus> {
    return this.cameraPermission;
  }

  async requestMicrophonePermission(): Promise<PermissionStatus> {
    return this.microphonePermission;
  }

  async takePhoto(): Promise<LocalFile> {
    return this.fileStorage.createTemporaryFile();
  }

  recordVideo(): Promise<LocalFile> {
    return new Promise(resolve => {
      this.resolveRecording = resolve;
    });
  }

  async stopRecording(): Promise<void> {
    this.resolveRecording?.(
      this.fileStorage.createTemporaryFile({ name: 'video.mp4', mimeType: 'video/mp4' }),
    );
  }
}

function createCameraView(handle: CameraHandle) {
  return function FakeCameraView({ ref }: CameraViewProps) {
    useImperativeHandle(ref, () => handle);
    return null;
  };
}
