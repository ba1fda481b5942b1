import { Text } from 'react-native';
import type { VideoPlayerProps } from '../../services/VideoPlayer';

export function FakeVideoPlayer({ source }: VideoPlayerProps) {
  return <Text aria-label="Video player">{source.uri}</Text>;
}
