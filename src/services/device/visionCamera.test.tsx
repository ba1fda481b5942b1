import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import type { CameraProps, Recorder } from 'react-native-vision-camera';
import { flushPromises } from '../../testing/flushPromises';
import type { CameraHandle, CameraViewProps } from '../Camera';
import { visionCamera } from './visionCamera';

const mockDevice = { hasTorch: true };
const mockRequestPermission = jest.fn<Promise<boolean>, []>();
const mockRenderCamera = jest.fn<null, [CameraProps]>(() => null);
const mockPhotoOutput = { capturePhotoToFile: jest.fn() };
const mockRecorder = {
  isRecording: true,
  startRecording: jest.fn<Promise<void>, Parameters<Recorder['startRecording']>>(() =>
    Promise.resolve(),
  ),
  stopRecording: jest.fn(),
};
const mockVideoOutput = { createRecorder: jest.fn(() => Promise.resolve(mockRecorder)) };

jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: (props: CameraProps) => mockRenderCamera(props),
  VisionCamera: {
    requestCameraPermission: () => mockRequestPermission(),
    requestMicrophonePermission: () => mockRequestPermission(),
  },
  useCameraDevice: () => mockDevice,
  usePhotoOutput: () => mockPhotoOutput,
  useVideoOutput: () => mockVideoOutput,
}));

function renderCamera(props: Partial<CameraViewProps> = {}) {
  const ref = createRef<CameraHandle>();
  render(
    <visionCamera.View
      ref={ref}
      mode="photo"
      isActive
      isTorchOn
      isAudioEnabled
      onError={jest.fn()}
      {...props}
    />,
  );
  return ref.current;
}

async function startRecording() {
  const camera = renderCamera({ mode: 'video' });
  const recording = camera?.recordVideo(1000);
  await flushPromises();
  const [finishRecording, failRecording] = mockRecorder.startRecording.mock.lastCall ?? [];
  return { camera, recording, finishRecording, failRecording };
}

const getCameraProps = () => mockRenderCamera.mock.lastCall?.[0];

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('reports the answer %s to a permission prompt as %s', async (isGranted, expectedStatus) => {
  mockRequestPermission.mockResolvedValue(isGranted);

  expect(await visionCamera.requestCameraPermission()).toBe(expectedStatus);
  expect(await visionCamera.requestMicrophonePermission()).toBe(expectedStatus);
});

it('returns a photo as a file URI', async () => {
  mockPhotoOutput.capturePhotoToFile.mockResolvedValueOnce({ filePath: '/tmp/photo 1.jpg' });

  const photo = await renderCamera()?.takePhoto();

  expect(photo).toMatchObject({ uri: 'file:///tmp/photo%201.jpg', mimeType: 'image/jpeg' });
});

it('rejects when a capture fails', async () => {
  mockPhotoOutput.capturePhotoToFile.mockRejectedValueOnce(new Error('camera is closed'));

  await expect(renderCamera()?.takePhoto()).rejects.toThrow('camera is closed');
});

it('records up to the size limit until stopped', async () => {
  const { camera, recording, finishRecording } = await startRecording();
  mockRecorder.stopRecording.mockImplementationOnce(() =>
    finishRecording?.('/tmp/1.mp4', 'stopped'),
  );

  await camera?.stopRecording();

  expect(await recording).toMatchObject({ uri: 'file:///tmp/1.mp4', mimeType: 'video/mp4' });
  expect(mockVideoOutput.createRecorder).toHaveBeenCalledWith({ maxFileSize: 1000 });
});

it('rejects when a recording fails', async () => {
  const { recording, failRecording } = await startRecording();

  failRecording?.(new Error('disk full'));

  await expect(recording).rejects.toThrow('disk full');
});

it.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, sets the torch to %s once the session runs', (hasTorch, expectedMode) => {
  mockDevice.hasTorch = hasTorch;
  renderCamera();
  expect(getCameraProps()?.torchMode).toBeUndefined();

  act(() => getCameraProps()?.onStarted?.());

  expect(getCameraProps()?.torchMode).toBe(expectedMode);
});
