import { act, render, screen } from '@testing-library/react-native';
import { runInNewContext } from 'node:vm';

import { VideoPlayer } from './VideoPlayer';

// The installed player library runs unchanged. Only the native web view beneath it is a stub.
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage() {}, injectJavaScript() {} }));
      return <View testID="web-view" {...props} />;
    },
  };
});

const READY_TIMEOUT_MS = 15_000;

function renderPlayer(overrides = {}) {
  const props = { videoId: 'knee-cut', startSec: 0, onPlay: jest.fn(), onError: jest.fn() };
  render(<VideoPlayer width={320} height={180} {...props} {...overrides} />);
  return props;
}

const getWebViewProps = () => screen.getByTestId('web-view').props;

/** Sends a message in the format of the library's page script. */
function postPageMessage(eventType, data?) {
  const nativeEvent = { data: JSON.stringify({ eventType, data }) };
  act(() => getWebViewProps().onMessage({ nativeEvent }));
}

/** Runs the library's page script and the injected script against stubs of the DOM and YouTube. */
function runPageScripts() {
  const { source, injectedJavaScript } = getWebViewProps();
  const [, pageScript] = /<script>(.*)<\/script>/s.exec(source.html);
  const pauseVideo = jest.fn();
  const listeners = {};
  const document = {
    hidden: false,
    createElement: () => ({}),
    getElementsByTagName: () => [{ parentNode: { insertBefore() {} } }],
    addEventListener: (eventName, listener) => (listeners[eventName] = listener),
  };
  runInNewContext(`${pageScript}; ${injectedJavaScript}; onYouTubeIframeAPIReady();`, {
    document,
    window: { addEventListener() {} },
    YT: { Player: jest.fn(() => ({ pauseVideo })) },
  });
  return {
    pauseVideo,
    setPageHidden(isHidden) {
      document.hidden = isHidden;
      listeners.visibilitychange();
    },
  };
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
  [1, 1],
  [3, 0],
])('for player state %d calls onPlay %d times', (state, expectedCount) => {
  const { onPlay } = renderPlayer();

  postPageMessage('playerStateChange', state);

  expect(onPlay).toHaveBeenCalledTimes(expectedCount);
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

it('cancels the timeout once the player is ready', () => {
  const { onError } = renderPlayer();

  postPageMessage('playerReady');
  act(() => jest.advanceTimersByTime(READY_TIMEOUT_MS));

  expect(onError).not.toHaveBeenCalled();
});

it('shows a spinner until the player is ready', () => {
  renderPlayer();
  expect(screen.getByLabelText('Loading video')).toBeOnTheScreen();

  postPageMessage('playerReady');

  expect(screen.queryByLabelText('Loading video')).toBeNull();
});

it.each([
  [true, 1],
  [false, 0],
])('when document.hidden becomes %s pauses %d times', (isHidden, expectedCount) => {
  renderPlayer();
  const { pauseVideo, setPageHidden } = runPageScripts();

  setPageHidden(isHidden);

  expect(pauseVideo).toHaveBeenCalledTimes(expectedCount);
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
