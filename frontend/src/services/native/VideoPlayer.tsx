import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import YoutubePlayer, { PLAYER_ERRORS, PLAYER_STATES } from 'react-native-youtube-iframe';

import type { VideoPlayerProps } from '../types/videoPlayer';

// YouTube requires a Referer, which the web view derives from the page's base URL.
const PLAYER_BASE_URL = 'https://app.underhook.mobile/';
// The library interpolates the id into a script without escaping it.
const VIDEO_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;
// Without a network the player calls no callback.
const READY_TIMEOUT_MS = 15_000;

const UNAVAILABLE_ERRORS: string[] = [
  PLAYER_ERRORS.VIDEO_NOT_FOUND,
  PLAYER_ERRORS.EMBED_NOT_ALLOWED,
];

export function VideoPlayer(props: VideoPlayerProps): ReactElement | null {
  const { videoId, startSec, width, height, onPlay, onError } = props;
  const [isReady, setIsReady] = useState(false);
  const isValidId = VIDEO_ID_PATTERN.test(videoId);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isValidId) return reportError('unavailable');
    if (isReady) return;
    const timeoutId = setTimeout(() => reportError('load_failed'), READY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady, isValidId]);

  if (!isValidId) return null;

  return (
    <YoutubePlayer
      videoId={videoId}
      width={width}
      height={height}
      useLocalHTML
      baseUrlOverride={PLAYER_BASE_URL}
      initialPlayerParams={{ start: startSec }}
      onReady={() => setIsReady(true)}
      onChangeState={(state: PLAYER_STATES) => {
        if (state === PLAYER_STATES.PLAYING) onPlay();
      }}
      onError={(error: string) =>
        onError(UNAVAILABLE_ERRORS.includes(error) ? 'unavailable' : 'load_failed')
      }
    />
  );
}
