import { act, fireEvent, screen } from '@testing-library/react-native';

import { listPresets } from '@/db/timer/timerQueries';
import { buildTimerPreset } from '@test/builders/timer';
import { enterText, pressButton, selectOption } from '@test/interactions';
import { createTestDevice, renderApp } from '@test/testDevice';

const BUILT_IN_NAMES = ['Sparring 5×5', 'Comp 3×6', 'Drills 10×1'];

const listPresetNames = () =>
  screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
const listSettingTexts = () =>
  ['Rounds', 'Round length', 'Rest', 'Warning'].map(
    (label) => screen.getByLabelText(label).props.value,
  );

async function renderWithSelectedPreset() {
  const device = await renderApp('/timer', { records: { timer_preset: [buildTimerPreset()] } });
  await selectOption('Shark tank');
  return device;
}

async function savePresetAs(name) {
  await pressButton('Save as preset');
  await enterText('Preset name', name);
  await pressButton('Save preset');
}

it('updates the total after a step', async () => {
  await renderApp('/timer');

  await pressButton('Increase rounds');

  expect(screen.getByText('35:00')).toBeOnTheScreen();
});

it('blocks Start and shows the limit of an invalid field', async () => {
  await renderApp('/timer');

  await enterText('Rounds', '51');
  await pressButton('Start');

  expect(screen.getByText('Rounds must be 1–50')).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

it('marks the warning when the round becomes shorter than it', async () => {
  await renderApp('/timer');
  await selectOption('Comp 3×6');

  await enterText('Round length', '20');

  expect(screen.getByText('Warning must be shorter than the round')).toBeOnTheScreen();
});

it('clears the errors when a preset is chosen', async () => {
  await renderApp('/timer');
  await enterText('Rounds', '0');

  await selectOption('Drills 10×1');

  expect(screen.queryByText('Rounds must be 1–50')).toBeNull();
});

it('remembers the last valid settings after a restart', async () => {
  const device = await renderApp('/timer');
  await enterText('Round length', '700');
  await enterText('Rounds', '0');

  await device.launchApp('/timer');

  expect(listSettingTexts()).toEqual(['5', '7:00', '1:00', '0:30']);
});

it.each(['٧٣٠', '۷۳۰', '７３０'])('reads the digits %s as 7:30', async (digits) => {
  await renderApp('/timer');

  await enterText('Round length', digits);

  expect(screen.getByLabelText('Round length')).toHaveDisplayValue('7:30');
});

it('rings a test bell', async () => {
  const { services } = await renderApp('/timer');

  await pressButton('Test bell');
  await pressButton('Play round end');

  expect(services.timerAudio.playBell.mock.calls).toEqual([['start'], ['end']]);
});

it('warns only while the device is muted', async () => {
  const { services } = await renderApp('/timer');

  act(() => services.timerAudio.setMuted(true));
  expect(screen.getByText(/phone is muted/)).toBeOnTheScreen();
  act(() => services.timerAudio.setMuted(false));

  expect(screen.queryByText(/phone is muted/)).toBeNull();
});

describe('presets', () => {
  it('remembers the chosen preset after a restart', async () => {
    const device = await renderWithSelectedPreset();

    await device.launchApp('/timer');

    expect(listSettingTexts()).toEqual(['2', '0:10', '0:05', '0:03']);
  });

  it('deselects a preset when a setting changes', async () => {
    await renderWithSelectedPreset();

    await pressButton('Increase rest');

    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  it('selects a new preset that has the settings of a built-in one', async () => {
    await renderApp('/timer');

    await savePresetAs('Friday');

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Friday');
  });

  it('saves one row on a double tap', async () => {
    const { database } = await renderApp('/timer');
    await enterText('Rounds', '7');
    await pressButton('Save as preset');
    await enterText('Preset name', ' Friday ');

    fireEvent.press(screen.getByRole('button', { name: 'Save preset' }));
    await pressButton('Save preset');

    expect(await listPresets(database)).toMatchObject([
      { name: 'Friday', rounds: 7, workSec: 300, restSec: 60, warnSec: 30 },
    ]);
  });

  it.each([
    ['  ', 'Name the preset'],
    ['comp 3×6', 'Another preset has this name'],
    ['x'.repeat(61), 'Use at most 60 characters'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    await renderApp('/timer');

    await savePresetAs(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    const { connection } = await renderApp('/timer');
    connection.failurePattern = /insert into "timer_preset"/;

    await savePresetAs('Friday');

    expect(screen.getByText(/^Not saved yet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('Friday');
  });

  it('updates a preset that is saved under its name', async () => {
    const { database } = await renderWithSelectedPreset();
    await pressButton('Increase rounds');

    await savePresetAs('Shark tank');

    expect(await listPresets(database)).toMatchObject([{ name: 'Shark tank', rounds: 3 }]);
  });

  it('updates the last chosen preset with one tap', async () => {
    const { database } = await renderWithSelectedPreset();
    await pressButton('Increase rounds');

    await pressButton('Update “Shark tank”');

    expect(await listPresets(database)).toMatchObject([{ name: 'Shark tank', rounds: 3 }]);
  });

  it('lists "Week 2" before "Week 10"', async () => {
    const presets = ['Week 10', 'Week 2'].map((name) => buildTimerPreset({ name }));

    await renderApp('/timer', { records: { timer_preset: presets } });

    expect(listPresetNames()).toEqual(['Week 2', 'Week 10', ...BUILT_IN_NAMES]);
  });

  it('restores the name after Close and Discard', async () => {
    await renderWithSelectedPreset();
    await pressButton('Rename preset');
    await enterText('Preset name', 'Unsaved');

    await pressButton('Close');
    await pressButton('Discard');
    await pressButton('Rename preset');

    expect(screen.getByLabelText('Preset name')).toHaveDisplayValue('Shark tank');
  });

  it('renames a preset', async () => {
    await renderWithSelectedPreset();

    await pressButton('Rename preset');
    await enterText('Preset name', 'King of the hill');
    await pressButton('Save preset');

    expect(listPresetNames()).toEqual(['King of the hill', ...BUILT_IN_NAMES]);
  });

  it('deletes a preset after confirmation', async () => {
    await renderWithSelectedPreset();

    await pressButton('Delete preset');
    await pressButton('Yes, delete');

    expect(listPresetNames()).toEqual(BUILT_IN_NAMES);
  });

  it('offers the built-in presets and Retry when loading fails', async () => {
    const device = await createTestDevice({ records: { timer_preset: [buildTimerPreset()] } });
    device.connection.failurePattern = /"warn_sec" from "timer_preset"/;
    await device.launchApp('/timer');
    expect(listPresetNames()).toEqual(BUILT_IN_NAMES);

    device.connection.failurePattern = null;
    await pressButton('Retry');

    expect(listPresetNames()).toEqual(['Shark tank', ...BUILT_IN_NAMES]);
  });
});
