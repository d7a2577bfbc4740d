import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { PlaybackState, VideoPlayerProps } from '@/services/types/videoPlayer';
import { formatSeconds } from '@/utils/numberFormat';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

/** The fake player reports the video with this id as removed. */
export const REMOVED_VIDEO_ID = 'removed-video';

const DURATION_SEC = 600;
const TICK_INTERVAL_MS = 100;

interface FakePlayback {
  /** Null until playback starts. */
  state: PlaybackState | null;
  timeSec: number;
  rate: number;
}

/** Advances a clock in place of a video. */
export function FakeVideoPlayer({ ref, width, height, ...props }: VideoPlayerProps): ReactElement {
  const [store] = useState(() =>
    createStore<FakePlayback>(() => ({
      state: props.autoplays ? 'playing' : null,
      timeSec: props.startSec,
      rate: props.initialRate,
    })),
  );
  const { state, timeSec, rate } = useStore(store);
  const isPlaying = state === 'playing';

  const reportRate = useEffectEvent(props.onPlaybackRateChange);
  const reportState = useEffectEvent((nextState: PlaybackState) => {
    if (!navigator.onLine) props.onError('load_failed');
    else if (props.videoId === REMOVED_VIDEO_ID) props.onError('unavailable');
    else props.onStateChange(nextState);
  });
  const advanceClock = useEffectEvent(() => {
    const nextTimeSec = store.getState().timeSec + (rate * TICK_INTERVAL_MS) / 1000;
    store.setState(nextTimeSec < DURATION_SEC ? { timeSec: nextTimeSec } : { state: 'ended' });
  });

  useEffect(() => reportRate(rate), [rate]);
  useEffect(() => {
    if (state) reportState(state);
    if (state !== 'playing') return;
    const intervalId = setInterval(() => advanceClock(), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [state]);

  useImperativeHandle(
    ref,
    () => ({
      getCurrentTime: async () => store.getState().timeSec,
      seekTo(targetSec) {
        const isPaused = store.getState().state === 'paused';
        store.setState({ timeSec: targetSec, state: isPaused ? 'paused' : 'playing' });
      },
      pauseVideo: () => store.setState({ state: 'paused' }),
      setPlaybackRate: (nextRate) => store.setState({ rate: nextRate }),
    }),
    [store],
  );

  return (
    <View style={{ width, height, gap: 8, alignItems: 'center', justifyContent: 'center' }}>
      <IconButton
        variant="primary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause video' : 'Play video'}
        onPress={() => store.setState({ state: isPlaying ? 'paused' : 'playing' })}
      />
      {state && (
        <Text style={{ backgroundColor: 'black', padding: 8 }}>
          {isPlaying ? 'Playing' : 'Paused'} at {formatSeconds(Math.floor(timeSec))}
        </Text>
      )}
    </View>
  );
}
