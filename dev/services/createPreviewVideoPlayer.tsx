import { useEffect, useEffectEvent, useState } from 'react';
import type { AppServices } from '../../src/services/AppServices';
import type { VideoPlayerProps } from '../../src/services/VideoPlayer';

/** A video element cannot send headers, so the player fetches the whole file first. */
export function createPreviewVideoPlayer(fetch: AppServices['fetch']) {
  async function resolvePlayableUri({ uri, headers }: VideoPlayerProps['source']) {
    return headers ? URL.createObjectURL(await (await fetch(uri, { headers })).blob()) : uri;
  }

  return function PreviewVideoPlayer({ source, onError }: VideoPlayerProps) {
    const [playableUri, setPlayableUri] = useState<string>();
    const loadVideo = useEffectEvent(() => {
      resolvePlayableUri(source).then(setPlayableUri, onError);
    });
    useEffect(() => loadVideo(), [source.uri]);

    return (
      <video
        autoPlay
        controls
        muted
        aria-label="Video player"
        src={playableUri}
        onError={() => onError(new Error(`cannot decode video ${source.uri}`))}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    );
  };
}
