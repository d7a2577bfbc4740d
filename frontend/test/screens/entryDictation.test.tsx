import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { enterText, pressButton } from '@test/interactions';
import { renderApp } from '@test/testDevice';

let recognizer;

const getNotesInput = () => screen.getByLabelText('Notes');
const emitResult = (transcript, isFinal) =>
  act(async () => recognizer.emitResult({ transcript, isFinal }));

beforeEach(async () => {
  recognizer = (await renderApp('/entry/new')).services.speechRecognizer;
  await enterText('Notes', 'Drilled today.');
});

it('acceptance 3: speech is inserted into the notes at the cursor', async () => {
  fireEvent(getNotesInput(), 'focus');
  fireEvent(getNotesInput(), 'selectionChange', {
    nativeEvent: { selection: { start: 7, end: 7 } },
  });
  await pressButton('Dictate notes');

  await emitResult('the knee cut', true);

  expect(getNotesInput()).toHaveDisplayValue('Drilled the knee cut today.');
});

it('acceptance 4: a denied microphone shows a tip and changes nothing', async () => {
  recognizer.requestPermission.mockResolvedValue(false);

  await pressButton('Dictate notes');

  expect(
    screen.getByText(/allow the microphone and speech recognition in Settings/),
  ).toBeOnTheScreen();
  expect(getNotesInput()).toHaveDisplayValue('Drilled today.');
});

it('opens the system settings from the tip', async () => {
  recognizer.requestPermission.mockResolvedValue(false);
  await pressButton('Dictate notes');

  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('keeps typed and interim text after a recognition error', async () => {
  await pressButton('Dictate notes');
  await emitResult('Then we rolled', false);

  await act(async () => recognizer.emitEnd('network'));

  expect(screen.getByText(/Dictation needs a connection/)).toBeOnTheScreen();
  expect(getNotesInput()).toHaveDisplayValue('Drilled today. Then we rolled');
});

it('stops with a message at 5,000 characters', async () => {
  await pressButton('Dictate notes');

  await emitResult('x'.repeat(5000), false);

  expect(screen.getByText('Dictation stopped: notes hold 5,000 characters.')).toBeOnTheScreen();
  expect(getNotesInput().props.value).toHaveLength(5000);
  expect(recognizer.isListening()).toBe(false);
});

it('stops listening when the user types', async () => {
  await pressButton('Dictate notes');

  await enterText('Notes', 'Typed instead');

  expect(recognizer.isListening()).toBe(false);
});

it('stops listening when the form closes', async () => {
  await pressButton('Dictate notes');

  await pressButton('Close');

  expect(recognizer.isListening()).toBe(false);
});
