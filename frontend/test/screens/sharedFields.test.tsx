import { act, fireEvent, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { ScrollView, TextInput, View } from 'react-native';

import { formatClockTime } from '@/utils/dateFormat';
import { installFakeAppState } from '@test/fakes/fakeAppState';
import { enterText, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const DURATION_LABEL = 'Duration in minutes';

let setAppState;

beforeEach(async () => {
  setAppState = installFakeAppState();
  await renderApp('/entry/new');
});

it('resolves class names with a rem of 16', () => {
  expect(screen.getByLabelText(DURATION_LABEL)).toHaveStyle({ minHeight: 44, fontSize: 18 });
});

it('selects the text of a number field on focus', async () => {
  await enterText(DURATION_LABEL, '120');

  fireEvent(screen.getByLabelText(DURATION_LABEL), 'focus');

  expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 3);
});

it.each(['٧٥', '۷۵', '７５'])('reads %s in a number field as 75', async (digits) => {
  await enterText(DURATION_LABEL, digits);

  expect(screen.getByLabelText(DURATION_LABEL)).toHaveDisplayValue('75');
});

it('keeps the digits typed in a text field', async () => {
  await enterText('Notes', '٧٥');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('٧٥');
});

it('follows a clock setting that changed while the app was in the background', async () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  await act(async () => setAppState('active'));

  expect(formatClockTime('18:30')).toBe('18:30');
});

describe('a rejected Save', () => {
  const { scrollTo } = ScrollView.prototype;

  beforeEach(async () => {
    // The test renderer has no layout. This places the notes' error below the duration's.
    View.prototype.measureLayout.mockImplementation(function (_ancestor, onSuccess) {
      onSuccess(0, /characters/.test(this.props.children.props.children) ? 900 : 500);
    });
    scrollTo.mockClear();
    await selectOption('Gi');
    await enterText('Notes', 'a'.repeat(5001));
    await pressButton('Save session');
  });

  it('scrolls to the error', () => {
    expect(scrollTo.mock.calls).toEqual([[{ y: 760 }]]);
  });

  it('scrolls to the topmost error on the next attempt', async () => {
    await enterText(DURATION_LABEL, '0');

    await pressButton('Save session');

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 360 });
  });

  it('does not scroll for an error that appears while typing', async () => {
    await enterText(DURATION_LABEL, '0');

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });
});
