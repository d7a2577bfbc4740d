import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { StudyControls } from '@/components/video/StudyControls';
import { useClipPlayback } from '@/hooks/playlists/useClipPlayback';
import { webPage } from '@test/fakes/fakeWebView';
import { deliverMessages, loadIframeApi, VIDEO_DURATION_SEC } from '@test/fakes/fakeYouTubePlayer';
import { advanceTimers } from '@test/interactions';

import { VideoPlayer } from './VideoPlayer';

// The player library and its page run unchanged, once with each platform's message dispatch.
jest.mock('react-native-webview', () => jest.requireActual('@test/fakes/fakeWebView'));

const STEP_MS = 250;

const onClipEnd = jest.fn();

function PlayerWithControls({ startSec = 10, endSec = null, autoplays = true, initialRate = 1 }) {
  const [clip, setClip] = useState({ startSec, endSec });
  const [isLooping, setIsLooping] = useState(false);
  const [playbackRate, setPlaybackRate] = useState(initialRate);
  const { player, playerProps } = useClipPlayback({ clip, isLooping, onClipEnd });
  return (
    <>
      <VideoPlayer
        {...{ ...playerProps, startSec, autoplays, initialRate }}
        videoId="knee-cut"
        onPlaybackRateChange={setPlaybackRate}
        onError={console.error}
      />
      <StudyControls
        {...{ player, playbackRate, isLooping, clip }}
        onLoopingChange={setIsLooping}
        onClipChange={setClip}
      />
    </>
  );
}

function renderPlayer(props = {}) {
  render(<PlayerWithControls {...props} />);
  return loadIframeApi();
}

async function pressControl(label) {
  fireEvent.press(screen.getByLabelText(label));
  await deliverMessages();
}

async function advancePlayback(durationSec) {
  for (let elapsedMs = 0; elapsedMs < durationSec * 1000; elapsedMs += STEP_MS) {
    webPage.window.player.advanceClock(STEP_MS / 1000);
    await advanceTimers(STEP_MS);
  }
}

function hidePage() {
  const { document, Event } = webPage.window;
  Object.defineProperty(document, 'hidden', { value: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

beforeEach(() => {
  jest.useFakeTimers();
  onClipEnd.mockClear();
});

it('disables the controls until the player is ready', async () => {
  render(<PlayerWithControls />);
  await deliverMessages();

  expect(screen.getByLabelText('Start here')).toBeDisabled();
});

it.each([
  [true, 'playing'],
  [false, 'unstarted'],
])('with autoplays=%s is %s once ready', async (autoplays, expectedState) => {
  expect((await renderPlayer({ autoplays })).state).toBe(expectedState);
});

it('pauses when the page is hidden', async () => {
  const player = await renderPlayer();

  hidePage();

  expect(player.state).toBe('paused');
});

it('does not autoplay in a hidden page', async () => {
  render(<PlayerWithControls />);
  hidePage();

  expect((await loadIframeApi()).state).toBe('unstarted');
});

it('passes the messages of the iframe on to the IFrame API', async () => {
  await renderPlayer();
  const { window } = webPage;
  const listener = jest.fn();
  window.addEventListener('message', listener);

  window.dispatchEvent(
    new window.MessageEvent('message', { data: '{}', origin: 'https://iframe.example' }),
  );

  expect(listener).toHaveBeenCalledTimes(1);
});

describe('speed', () => {
  it.each([0.5, 0.75])('sets the rate to %d', async (rate) => {
    const player = await renderPlayer();

    await pressControl(`${rate}×`);

    expect(player.rate).toBe(rate);
    expect(screen.getByLabelText(`${rate}×`)).toBeChecked();
  });

  it('applies initialRate', async () => {
    expect((await renderPlayer({ initialRate: 0.5 })).rate).toBe(0.5);
  });

  it('shows a rate that the player has set itself', async () => {
    const player = await renderPlayer({ initialRate: 0.5 });

    player.setPlaybackRate(1);
    await deliverMessages();

    expect(screen.getByLabelText('1×')).toBeChecked();
  });

  it('sets a rate again that the player ignored before it started', async () => {
    const player = await renderPlayer({ autoplays: false });
    jest.spyOn(player, 'setPlaybackRate').mockImplementationOnce(() => undefined);
    await pressControl('0.5×');
    player.playVideo();
    await deliverMessages();

    await pressControl('0.5×');

    expect(player.rate).toBe(0.5);
  });

  it('sets the same rate again after the player has reset it', async () => {
    const player = await renderPlayer({ initialRate: 0.5 });
    player.setPlaybackRate(1);
    await deliverMessages();

    await pressControl('0.5×');

    expect(player.rate).toBe(0.5);
  });
});

it.each([
  [12, 7],
  [3, 0],
])('rewinds from %d s to %d s', async (startSec, expectedSec) => {
  const player = await renderPlayer({ startSec });

  await pressControl('Rewind 5 seconds');

  expect(player.timeSec).toBe(expectedSec);
});

describe('with Loop', () => {
  it.each([
    ['endSec', { startSec: 10, endSec: 12 }],
    ['the end of the video', { startSec: VIDEO_DURATION_SEC - 2 }],
  ])('returns to startSec each time it reaches %s', async (_end, clip) => {
    const player = await renderPlayer(clip);
    await pressControl('Loop');

    await advancePlayback(5);

    expect(player).toMatchObject({ state: 'playing', timeSec: clip.startSec + 1 });
    expect(onClipEnd).not.toHaveBeenCalled();
  });
});

describe('without Loop', () => {
  it('pauses at endSec and calls onClipEnd', async () => {
    const player = await renderPlayer({ endSec: 12, autoplays: false });
    player.playVideo();
    await deliverMessages();

    await advancePlayback(5);

    expect(player).toMatchObject({ state: 'paused', timeSec: 12 });
    expect(onClipEnd).toHaveBeenCalledTimes(1);
  });

  it('continues playback when resumed at endSec', async () => {
    const player = await renderPlayer({ endSec: 12 });
    await advancePlayback(3);
    const pausedTimeSec = player.timeSec;

    player.playVideo();
    await advancePlayback(1);

    expect(player.timeSec).toBe(pausedTimeSec + 1);
  });

  it('continues playback after a seek past endSec', async () => {
    const player = await renderPlayer({ endSec: 12 });
    await advancePlayback(1);

    player.seekTo(30);
    await advancePlayback(1);

    expect(player.timeSec).toBe(31);
  });

  it('continues playback after "End here"', async () => {
    const player = await renderPlayer({ endSec: 40 });
    await advancePlayback(2.5);

    await pressControl('End here');
    await advancePlayback(1);

    expect(screen.getByText('0:10–0:12')).toBeOnTheScreen();
    expect(player.state).toBe('playing');
  });
});
