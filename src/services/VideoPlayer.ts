export interface VideoPlayerProps {
  /** A local file, or a URL that is streamed with `headers`. */
  source: { uri: string; headers?: Record<string, string> };
  onError: (error: Error) => void;
}
