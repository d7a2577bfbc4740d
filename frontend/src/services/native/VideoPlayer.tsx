import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import YoutubePlayer, { PLAYER_ERRORS, PLAYER_STATES } from 'react-native-youtube-iframe';

import { COLORS } from '@/constants/theme';

import type { VideoPlayerProps } from '../types/videoPlayer';

// YouTube requires a Referer, which the web view derives from the page's base URL.
const PLAYER_BASE_URL = 'https://app.underhook.mobile/';
// The library interpolates the id into a script without escaping it.
const VIDEO_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;
// Without a network the player calls no callback.
const READY_TIMEOUT_MS = 15_000;

// Google Play rejects apps that play YouTube in the background, and the library's `play` prop has no
// effect on Android. `player` is the page's instance of YouTube's IFrame Player API.
const PAUSE_IN_BACKGROUND_SCRIPT = `
  document.addEventListener('visibilitychange', function () {
    if (document.hidden) player.pauseVideo();
  });
  true;
`;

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
    <View>
      <YoutubePlayer
        videoId={videoId}
        width={width}
        height={height}
        useLocalHTML
        baseUrlOverride={PLAYER_BASE_URL}
        initialPlayerParams={{ start: startSec }}
        webViewProps={{
          injectedJavaScript: PAUSE_IN_BACKGROUND_SCRIPT,
          // The system can terminate the web view's process, which leaves the view blank.
          onContentProcessDidTerminate: () => onError('load_failed'),
          onRenderProcessGone: () => onError('load_failed'),
        }}
        onReady={() => setIsReady(true)}
        onChangeState={(state: PLAYER_STATES) => {
          if (state === PLAYER_STATES.PLAYING) onPlay();
        }}
        onError={(error: string) =>
          onError(UNAVAILABLE_ERRORS.includes(error) ? 'unavailable' : 'load_failed')
        }
      />
      {!isReady && (
        <ActivityIndicator
          aria-label="Loading video"
          size="large"
          color={COLORS.brand}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
