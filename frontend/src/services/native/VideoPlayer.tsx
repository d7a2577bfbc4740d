import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import YoutubePlayer, {
  PLAYER_ERRORS,
  PLAYER_STATES,
  type YoutubeIframeRef,
} from 'react-native-youtube-iframe';

import { COLORS } from '@/constants/theme';

import type { PlaybackState, VideoPlayerHandle, VideoPlayerProps } from '../types/videoPlayer';

// YouTube requires a Referer, which the web view derives from the page's base URL.
const PLAYER_BASE_URL = 'https://app.underhook.mobile/';
// The library interpolates the id into a script without escaping it.
const VIDEO_ID_PATTERN = /^[A-Za-z0-9_-]{1,64}$/;
// Without a network the player calls no callback.
const READY_TIMEOUT_MS = 15_000;
// The library sends `playbackRate` only when it changes, so it returns to this between requests.
const NO_RATE_REQUEST = 0;

// `player` is the page's instance of YouTube's IFrame Player API. It has no methods until ready.
// Google Play rejects apps that play YouTube in the background.
// The library's page ignores `setPlaybackRate`, and misses every command on Android, whose web view
// dispatches them on `document`. A capturing listener receives them on both platforms. A message
// with an `origin` comes from an iframe.
const PAGE_SCRIPT = `
  document.addEventListener('visibilitychange', function () {
    if (document.hidden && player && player.pauseVideo) player.pauseVideo();
  });
  window.addEventListener('message', function (event) {
    if (event.origin) return;
    event.stopImmediatePropagation();
    var command = JSON.parse(event.data);
    if (command.eventName === 'playVideo' && !document.hidden) player.playVideo();
    if (command.eventName === 'pauseVideo') player.pauseVideo();
    if (command.eventName === 'setPlaybackRate' && command.meta.playbackRate !== ${NO_RATE_REQUEST}) {
      player.setPlaybackRate(command.meta.playbackRate);
    }
  }, true);
  true;
`;

const PLAYBACK_STATES: Partial<Record<PLAYER_STATES, PlaybackState>> = {
  [PLAYER_STATES.PLAYING]: 'playing',
  [PLAYER_STATES.PAUSED]: 'paused',
  [PLAYER_STATES.ENDED]: 'ended',
};

const UNAVAILABLE_ERRORS: string[] = [
  PLAYER_ERRORS.VIDEO_NOT_FOUND,
  PLAYER_ERRORS.EMBED_NOT_ALLOWED,
];

export function VideoPlayer(props: VideoPlayerProps): ReactElement | null {
  const { ref, videoId, startSec, autoplays, initialRate, width, height } = props;
  const { onStateChange, onPlaybackRateChange, onError } = props;
  const playerRef = useRef<YoutubeIframeRef>(null);
  const [isPlayRequested, setIsPlayRequested] = useState(autoplays);
  const [requestedRate, setRequestedRate] = useState(initialRate);
  const [isReady, setIsReady] = useState(false);
  const isValidId = VIDEO_ID_PATTERN.test(videoId);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isValidId) return reportError('unavailable');
    if (isReady) return;
    const timeoutId = setTimeout(() => reportError('load_failed'), READY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady, isValidId]);

  useImperativeHandle<VideoPlayerHandle | null, VideoPlayerHandle | null>(ref, () => {
    const player = playerRef.current;
    // Before the player is ready, `getCurrentTime` never settles.
    if (!isReady || !player) return null;
    return {
      getCurrentTime: player.getCurrentTime,
      seekTo: (timeSec) => player.seekTo(timeSec, true),
      pauseVideo: () => setIsPlayRequested(false),
      setPlaybackRate: setRequestedRate,
    };
  }, [isReady]);

  function handleStateChange(playerState: PLAYER_STATES): void {
    const state = PLAYBACK_STATES[playerState];
    // Lets `pauseVideo` change the `play` prop. Mirroring `paused` too would interrupt scrubbing.
    if (state === 'playing') setIsPlayRequested(true);
    // A player that has not started can ignore a rate request, which must stay repeatable.
    if (state === 'playing') setRequestedRate(NO_RATE_REQUEST);
    if (state) onStateChange(state);
  }

  function handleRateChange(rate: string): void {
    setRequestedRate(NO_RATE_REQUEST);
    onPlaybackRateChange(Number(rate));
  }

  if (!isValidId) return null;

  return (
    <View>
      <YoutubePlayer
        ref={playerRef}
        videoId={videoId}
        play={isPlayRequested}
        playbackRate={requestedRate}
        width={width}
        height={height}
        useLocalHTML
        baseUrlOverride={PLAYER_BASE_URL}
        initialPlayerParams={{ start: startSec }}
        webViewProps={{
          injectedJavaScript: PAGE_SCRIPT,
          // The system can terminate the web view's process, which leaves the view blank.
          onContentProcessDidTerminate: () => onError('load_failed'),
          onRenderProcessGone: () => onError('load_failed'),
        }}
        onReady={() => setIsReady(true)}
        onChangeState={handleStateChange}
        onPlaybackRateChange={handleRateChange}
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
