import {
  findAdjacentSteps,
  maskTimeText,
  normalizeSettingText,
  timerFormSchema,
} from './timerForm';

const VALID_VALUES = { rounds: '5', workSec: '5:00', restSec: '1:00', warnSec: '0:05' };

const listErrors = (overrides) =>
  timerFormSchema
    .safeParse({ ...VALID_VALUES, ...overrides })
    .error?.issues.map(({ path, message }) => `${path}: ${message}`);

it.each([
  [
    { rounds: '1', workSec: '0:10', restSec: '0:00', warnSec: '0:00' },
    { rounds: 1, workSec: 10, restSec: 0, warnSec: 0 },
  ],
  [
    { rounds: '50', workSec: '30:00', restSec: '10:00', warnSec: '29:59' },
    { rounds: 50, workSec: 1800, restSec: 600, warnSec: 1799 },
  ],
])('accepts the limits %j', (values, expectedSettings) => {
  expect(timerFormSchema.parse(values)).toEqual(expectedSettings);
});

it.each(['0', '51', '', '2.5', '-1', '1e1'])('rejects "%s" rounds', (rounds) => {
  expect(listErrors({ rounds })).toEqual(['rounds: Rounds must be 1–50']);
});

it.each(['0:09', '30:01', '1.5', '-1:00'])('rejects a round length of "%s"', (workSec) => {
  expect(listErrors({ workSec })).toEqual(['workSec: Round length must be 0:10–30:00']);
});

it('rejects a rest over 10 minutes', () => {
  expect(listErrors({ restSec: '10:01' })).toEqual(['restSec: Rest must be 0:00–10:00']);
});

it('rejects a warning as long as the round', () => {
  expect(listErrors({ warnSec: '5:00' })).toEqual([
    'warnSec: Warning must be shorter than the round',
  ]);
});

it.each([
  ['7', '0:07'],
  ['0:070', '0:70'],
  ['0:700', '7:00'],
  ['1:000', '10:00'],
  ['7:0', '0:70'],
  ['12:30', '12:30'],
  ['', '0:00'],
  ['1.5', '1.5'],
])('masks the typed text "%s" as "%s"', (text, expectedText) => {
  expect(maskTimeText(text)).toBe(expectedText);
});

it('carries 60 or more seconds into the minutes', () => {
  expect(normalizeSettingText('restSec', '0:90')).toBe('1:30');
});

it.each([
  ['rounds', '1', undefined, 2],
  ['rounds', '99', 50, undefined],
  ['rounds', '', undefined, 1],
  ['workSec', '0:10', undefined, 15],
  ['workSec', '5:00', 270, 360],
  ['workSec', '5:17', 300, 360],
  ['restSec', '10:00', 540, undefined],
  ['warnSec', '0:03', 0, 5],
])('steps %s from "%s" down to %s and up to %s', (name, text, lowerStep, higherStep) => {
  expect(findAdjacentSteps(name, text)).toEqual({ lowerStep, higherStep });
});
