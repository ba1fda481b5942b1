import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Images from 'lucide-react-native/icons/images';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { CaptureMode } from '../../../services/Camera';
import { useServices } from '../../../services/ServicesContext';
import { useCameraAccess } from '../useCameraAccess';
import { useShutter, type AttachCapture } from '../useShutter';
import { CameraControl } from './CameraControl';
import { MediaPage } from './MediaPage';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';

interface Props {
  mode: CaptureMode;
  subtitle: string;
  /** Errors to show above the controls. */
  banners: ReactNode;
  isTorchOn: boolean;
  onTorchChange: (isTorchOn: boolean) => void;
  onCapture: AttachCapture;
  onOpenLibrary: () => unknown;
}

export function Viewfinder(props: Props) {
  const { mode, subtitle, banners, isTorchOn, onTorchChange, onCapture, onOpenLibrary } = props;
  const { camera } = useServices();
  const { access, openSettings } = useCameraAccess(mode);
  const shutter = useShutter(mode, onCapture);
  const [hasCameraError, setHasCameraError] = useState(false);
  const title = `Add ${mode}`;
  const settingsAction = { label: 'Open Settings', onPress: openSettings };

  if (access?.hasCamera === false) {
    const footer = (
      <>
        {banners}
        <Button
          variant="secondary"
          icon={Images}
          label="Choose from library"
          onPress={onOpenLibrary}
        />
      </>
    );
    return (
      <MediaPage title={title} subtitle={subtitle} footer={footer}>
        <ScrollView contentContainerStyle={styles.denied}>
          <EmptyState
            icon={CameraOff}
            title="Camera access is off"
            message="Allow the camera in Settings. What you have entered so far is kept."
            action={settingsAction}
          />
        </ScrollView>
      </MediaPage>
    );
  }

  const footer = (
    <>
      {banners}
      {hasCameraError && (
        <Banner tone="danger" message="The camera has a problem. Close it and try again." />
      )}
      {mode === 'video' && access?.hasMicrophone === false && (
        <Banner
          tone="warning"
          icon={MicOff}
          message="Microphone access is off, so videos have no sound."
          action={settingsAction}
        />
      )}
      <View style={styles.controls}>
        <CameraControl
          icon={Images}
          label="Library"
          disabled={shutter.isCapturing}
          onPress={onOpenLibrary}
        />
        <ShutterButton
          action={shutter.isRecording ? 'stop' : mode}
          disabled={!access || (shutter.isCapturing && !shutter.isRecording)}
          onPress={shutter.pressShutter}
        />
        <CameraControl
          icon={isTorchOn ? Flashlight : FlashlightOff}
          label="Torch"
          checked={isTorchOn}
          onPress={() => onTorchChange(!isTorchOn)}
        />
      </View>
    </>
  );
  return (
    <MediaPage title={title} subtitle={subtitle} footer={footer}>
      {access && (
        <camera.View
          ref={shutter.cameraRef}
          mode={mode}
          isActive={shutter.isActive}
          isTorchOn={isTorchOn}
          isAudioEnabled={access.hasMicrophone}
          onError={() => setHasCameraError(true)}
        />
      )}
      {shutter.isRecording && <RecordingTimer />}
    </MediaPage>
  );
}

const styles = StyleSheet.create({
  denied: { flexGrow: 1 },
  controls: { flexDirection: 'row', alignItems: 'center' },
});
