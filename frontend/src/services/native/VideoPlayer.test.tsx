import { act, render, screen } from '@testing-library/react-native';

import { loadIframeApi } from '@test/fakes/fakeYouTubePlayer';

import { VideoPlayer } from './VideoPlayer';

// The installed player library runs unchanged. Only the native web view beneath it is a fake.
jest.mock('react-native-webview', () => jest.requireActual('@test/fakes/fakeWebView'));

const READY_TIMEOUT_MS = 15_000;

function renderPlayer(overrides = {}) {
  const props = { videoId: 'knee-cut', startSec: 0, onStateChange: jest.fn(), onError: jest.fn() };
  render(<VideoPlayer width={320} height={180} {...props} {...overrides} />);
  return props;
}

const getWebViewProps = () => screen.getByTestId('web-view').props;

/** Sends a message in the format of the library's page script. */
function postPageMessage(eventType, data?) {
  const nativeEvent = { data: JSON.stringify({ eventType, data }) };
  act(() => getWebViewProps().onMessage({ nativeEvent }));
}

beforeEach(() => jest.useFakeTimers());

it('loads a bundled page under the application id', () => {
  renderPlayer();

  expect(getWebViewProps().source).toEqual({
    html: expect.stringContaining("videoId: 'knee-cut'"),
    baseUrl: 'https://app.underhook.mobile/',
  });
});

it('starts at startSec', () => {
  renderPlayer({ startSec: 150 });

  expect(getWebViewProps().source.html).toContain('start: 150,');
});

it.each([
  [0, ['ended']],
  [1, ['playing']],
  [2, ['paused']],
  [3, []],
])('for player state %d reports %j', (state, expectedStates) => {
  const { onStateChange } = renderPlayer();

  postPageMessage('playerStateChange', state);

  expect(onStateChange.mock.calls.flat()).toEqual(expectedStates);
});

it.each([
  [100, 'unavailable'],
  [101, 'unavailable'],
  [150, 'unavailable'],
  [5, 'load_failed'],
  [153, 'load_failed'],
])('reports YouTube error %d as %s', (code, expectedReason) => {
  const { onError } = renderPlayer();

  postPageMessage('playerError', code);

  expect(onError).toHaveBeenCalledWith(expectedReason);
});

it('reports load_failed when the player never becomes ready', () => {
  const { onError } = renderPlayer();

  act(() => jest.advanceTimersByTime(READY_TIMEOUT_MS));

  expect(onError).toHaveBeenCalledWith('load_failed');
});

it('cancels the timeout once the player is ready', async () => {
  const { onError } = renderPlayer();

  await loadIframeApi();
  act(() => jest.advanceTimersByTime(READY_TIMEOUT_MS));

  expect(onError).not.toHaveBeenCalled();
});

it('shows a spinner until the player is ready', async () => {
  renderPlayer();
  expect(screen.getByLabelText('Loading video')).toBeOnTheScreen();

  await loadIframeApi();

  expect(screen.queryByLabelText('Loading video')).toBeNull();
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports load_failed on %s',
  (callbackName) => {
    const { onError } = renderPlayer();

    getWebViewProps()[callbackName]();

    expect(onError).toHaveBeenCalledWith('load_failed');
  },
);

it('loads no page for a videoId with a quotation mark', () => {
  const { onError } = renderPlayer({ videoId: "knee'cut" });

  expect(screen.queryByTestId('web-view')).toBeNull();
  expect(onError).toHaveBeenCalledWith('unavailable');
});
