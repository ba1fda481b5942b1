import { useEffect, useImperativeHandle, useRef } from 'react';
import type { CameraHandle, CameraViewProps } from '../../src/services/Camera';
import { createLocalFile, readBlob } from './blobFiles';
import { drawCameraScene, SCENE_HEIGHT, SCENE_WIDTH } from './drawCameraScene';

const FRAME_INTERVAL_MS = 200;

function createCanvasHandle(canvas: HTMLCanvasElement | null): CameraHandle {
  if (!canvas) {
    throw new Error('the camera canvas is not mounted');
  }
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  return {
    takePhoto: async () =>
      createLocalFile(await readBlob(canvas.toDataURL('image/jpeg')), 'photo.jpg'),
    recordVideo: () =>
      new Promise(resolve => {
        recorder.ondataavailable = event => resolve(createLocalFile(event.data, 'video.webm'));
        recorder.start();
      }),
    stopRecording: async () => recorder.stop(),
  };
}

/** A drawn scene in place of the lens. It produces real JPEG and WebM files. */
export function PreviewCameraView({ ref, isTorchOn }: CameraViewProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useImperativeHandle(ref, () => createCanvasHandle(canvasRef.current), []);

  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    const drawFrame = () => context && drawCameraScene(context, performance.now(), isTorchOn);
    drawFrame();
    const interval = setInterval(drawFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTorchOn]);

  return (
    <canvas
      ref={canvasRef}
      width={SCENE_WIDTH}
      height={SCENE_HEIGHT}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
