import { CaptureScreen } from '../../screens/attachments/CaptureScreen';
import { MediaViewerScreen } from '../../screens/attachments/MediaViewerScreen';
import { RootStack } from '../RootStack';

export const attachmentScreens = (
  <RootStack.Group
    screenOptions={{
      animation: 'fade',
      // These screens must re-render when covered, to release the camera and stop playback.
      freezeOnBlur: false,
      // The back swipe would take over a drag across a zoomed photo.
      gestureEnabled: false,
    }}
  >
    <RootStack.Screen name="Capture" component={CaptureScreen} />
    <RootStack.Screen name="MediaViewer" component={MediaViewerScreen} />
  </RootStack.Group>
);
