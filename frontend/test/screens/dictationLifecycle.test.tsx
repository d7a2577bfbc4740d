import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { installFakeAppState } from '@test/fakes/fakeAppState';
import { flushAsyncWork, pressButton } from '@test/interactions';
import { renderApp } from '@test/testDevice';

let recognizer;
let setAppState;

beforeEach(async () => {
  setAppState = installFakeAppState();
  recognizer = (await renderApp('/entry/new')).services.speechRecognizer;
  await pressButton('Dictate notes');
  await act(async () => recognizer.emitResult({ transcript: 'We rolled', isFinal: false }));
});

it('stops listening when the device locks', async () => {
  await act(async () => setAppState('background'));

  expect(recognizer.isListening()).toBe(false);
});

it('keeps the interim text when the device locks', async () => {
  await act(async () => setAppState('background'));

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('We rolled');
});

it('stops listening when another screen covers the form', async () => {
  act(() => router.push('/privacy'));
  await flushAsyncWork();

  expect(recognizer.isListening()).toBe(false);
});
