import { buildTimerPreset } from '@test/builders/timer';

import { createPresetFormSchema, findReplacedPreset } from './presets';

const friday = buildTimerPreset({ name: 'Friday' });
const sunday = buildTimerPreset({ name: 'Sunday' });

it('updates the preset whose name differs only in case and spaces', () => {
  expect(findReplacedPreset(buildTimerPreset({ name: '' }), ' FRIDAY ', [friday, sunday])).toBe(
    friday,
  );
});

it('refuses a rename that would overwrite another preset', () => {
  const { error } = createPresetFormSchema(sunday, [friday, sunday]).safeParse({ name: 'Friday' });

  expect(error.issues[0].message).toBe('Another preset has this name');
});
