import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Returns a player component that is ready at once. Its `handle` property holds the mocks. */
export function createFakeVideoPlayer() {
  const handle = {
    getCurrentTime: jest.fn(async () => 0),
    seekTo: jest.fn(),
    pauseVideo: jest.fn(),
    setPlaybackRate: jest.fn(),
  };

  function FakeVideoPlayer({ ref, ...props }) {
    useImperativeHandle(ref, () => handle, []);
    return <View testID="video-player" {...props} />;
  }

  return Object.assign(FakeVideoPlayer, { handle });
}
