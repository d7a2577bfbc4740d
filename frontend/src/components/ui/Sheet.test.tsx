import { fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { Platform, ScrollView, TextInput, View } from 'react-native';
import Modal from 'react-native-modal';

import { flushAsyncWork, pressButton } from '@test/interactions';

import { FieldError } from './Field';
import { FormSheet } from './FormSheet';
import { Input } from './Input';
import { Sheet } from './Sheet';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function renderSheet(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const onHidden = jest.fn();
  render(
    <Sheet isVisible title="Options" onClose={jest.fn()} onHidden={onHidden}>
      {null}
    </Sheet>,
  );
  await flushAsyncWork();
  return onHidden;
}

const emitModalEvent = (eventName) => fireEvent(screen.UNSAFE_getByType(Modal), eventName);

beforeEach(() => jest.useFakeTimers());

it('does not report hidden on iOS at the end of the animation', async () => {
  const onHidden = await renderSheet('ios');

  emitModalEvent('modalHide');

  expect(onHidden).not.toHaveBeenCalled();
});

it.each([
  ['ios', 'dismiss'],
  ['android', 'modalHide'],
])('reports hidden on %s after the %s event', async (platform, eventName) => {
  const onHidden = await renderSheet(platform);

  emitModalEvent(eventName);

  expect(onHidden).toHaveBeenCalledTimes(1);
});

function InvalidFormSheet() {
  const form = useForm();
  const sheetProps = { isVisible: true, title: 'Break', submitLabel: 'Save', onClose: jest.fn() };
  return (
    <FormSheet {...sheetProps} form={form} onSubmit={form.handleSubmit(jest.fn())}>
      <FieldError message="Choose a later day" />
    </FormSheet>
  );
}

it('scrolls to the error on Save', async () => {
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) => onSuccess(0, 500));
  render(<InvalidFormSheet />);
  await flushAsyncWork();

  await pressButton('Save');

  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 416 }]]);
});

describe('a field with autoFocus on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    TextInput.prototype.focus.mockClear();
    render(
      <Sheet isVisible title="New playlist" onClose={jest.fn()}>
        <Input label="Name" autoFocus />
      </Sheet>,
    );
    return flushAsyncWork();
  });

  it('does not take focus natively when it mounts', () => {
    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  });

  it('takes focus once the sheet has opened', () => {
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });
});
