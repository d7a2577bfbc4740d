import Ionicons from '@expo/vector-icons/Ionicons';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { showErrorToast, showToast } from '@/store/toastStore';
import { buildEntry } from '@test/builders/journal';
import { advanceTimers, flushAsyncWork, pressButton, pressElement } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const getToastArea = () => screen.getByTestId('toast-area');

async function showToastWithAction() {
  const onPress = jest.fn();
  await act(async () => showToast('Session deleted', { label: 'Undo', onPress }));
  await flushAsyncWork();
  return onPress;
}

/** Reports `height` to the nearest ancestor of `element` that observes its layout. */
function emitLayout(element, height) {
  fireEvent(element, 'layout', { nativeEvent: { layout: { height } } });
}

function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((selector) => selector({ height, isVisible: height > 0 }));
}

beforeEach(() => setKeyboardHeight(0));

it.each([
  ['the tab bar', '/more', 140],
  ['the add button', '/journal', 216],
])('places a toast above %s', async (_control, url, expectedBottom) => {
  await renderApp(url);
  emitLayout(screen.getByRole('tab', { name: 'Journal' }), 140);

  await showToastWithAction();

  expect(getToastArea()).toHaveStyle({ bottom: expectedBottom });
});

it.each([
  ['Edit session', '/session/entry'],
  ['Share image', '/recap?period=2027-01'],
])('places a toast above the footer with %s', async (name, url) => {
  await renderApp(url, { records: { journal_entry: [buildEntry({ id: 'entry' })] } });
  emitLayout(screen.getByRole('button', { name }), 130);

  await showToastWithAction();

  expect(getToastArea()).toHaveStyle({ bottom: 130 });
});

it('places a toast above the controls of a running timer', async () => {
  await renderApp('/timer');
  await pressButton('Start');
  emitLayout(screen.getByRole('button', { name: 'Pause' }), 150);

  await showToastWithAction();

  expect(getToastArea()).toHaveStyle({ bottom: 150 });
});

describe('on a form with a footer of 110 px', () => {
  beforeEach(async () => {
    await renderApp('/entry/new');
    emitLayout(screen.getByRole('button', { name: 'Save session' }), 110);
  });

  it.each([
    [0, 110],
    [300, 410],
  ])('places a toast above the footer and a keyboard of %d px', async (height, expectedBottom) => {
    setKeyboardHeight(height);

    await showToastWithAction();

    expect(getToastArea()).toHaveStyle({ bottom: expectedBottom });
  });

  it('ignores the footer once another screen covers it', async () => {
    act(() => router.push('/privacy'));

    await showToastWithAction();

    expect(getToastArea()).toHaveStyle({ bottom: 72 });
  });

  it('marks a success with a check mark only', async () => {
    await showToastWithAction();

    expect(within(getToastArea()).UNSAFE_getByType(Ionicons).props.name).toBe('checkmark-circle');
  });

  it.each([
    ['a success', showToast, 3],
    ['no error', showErrorToast, undefined],
  ])('truncates %s', async (_kind, showMessage, expectedLineCount) => {
    await act(async () => showMessage('A long message'));

    expect(screen.getByText('A long message').props.numberOfLines).toBe(expectedLineCount);
  });

  it('hides an Undo after 8 seconds', async () => {
    await showToastWithAction();

    await advanceTimers(8000);

    expect(screen.queryByText('Session deleted')).toBeNull();
  });

  it('keeps an Undo after its sheet has closed', async () => {
    await pressButton(/Add technique/);
    const onUndo = await showToastWithAction();
    await pressElement(screen.getAllByRole('button', { name: 'Close' }).at(-1));

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('leaves the Close button of a tall sheet uncovered', async () => {
    await pressButton(/Add technique/);

    await showToastWithAction();

    expect(getToastArea()).toHaveStyle({ right: 52 });
  });
});
