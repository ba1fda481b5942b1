import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../VideoPlayer';

export function DeviceVideoPlayer({ source, onError }: VideoPlayerProps) {
  return (
    <Video
      style={StyleSheet.absoluteFill}
      source={source}
      controls
      resizeMode="contain"
      // A recording of a noisy bearing is useless without its sound.
      ignoreSilentSwitch="ignore"
      onError={({ error }) => onError(new Error(`video playback failed: ${JSON.stringify(error)}`))}
    />
  );
}
