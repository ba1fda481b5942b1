import { useEffect, useState } from 'react';
import type { Camera, CaptureMode } from '../../services/Camera';
import { useServices } from '../../services/ServicesContext';

interface CameraAccess {
  hasCamera: boolean;
  hasMicrophone: boolean;
}

const NO_ACCESS: CameraAccess = { hasCamera: false, hasMicrophone: false };

async function requestAccess(camera: Camera, mode: CaptureMode): Promise<CameraAccess> {
  const hasCamera = (await camera.requestCameraPermission()) === 'granted';
  const needsMicrophone = hasCamera && mode === 'video';
  const hasMicrophone =
    needsMicrophone && (await camera.requestMicrophonePermission()) === 'granted';
  return { hasCamera, hasMicrophone };
}

/** Asks for the permissions that `mode` needs. `access` is undefined until the user has answered. */
export function useCameraAccess(mode: CaptureMode) {
  const { camera, appLifecycle, systemLinks } = useServices();
  const [access, setAccess] = useState<CameraAccess>();
  const [isInSettings, setIsInSettings] = useState(false);

  // Android's permission dialog also backgrounds the app, so only a return from Settings asks again.
  useEffect(() => {
    if (isInSettings) {
      return appLifecycle.subscribe(isForeground => isForeground && setIsInSettings(false));
    }
    requestAccess(camera, mode).then(setAccess, () => setAccess(NO_ACCESS));
    return undefined;
  }, [camera, appLifecycle, mode, isInSettings]);

  function openSettings() {
    setIsInSettings(true);
    return systemLinks.openSettings();
  }

  return { access, openSettings };
}
