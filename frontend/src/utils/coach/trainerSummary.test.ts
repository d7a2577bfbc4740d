import { ANA, MARCUS } from '@test/builders/coach';

import { formatTrainerLabel } from './trainerSummary';

it.each([
  ['different names', MARCUS, ['Ana', 'Marcus']],
  ['one name', { ...MARCUS, name: 'Ana' }, ['Ana (black belt)', 'Ana (brown belt)']],
  ['one name and belt', { ...ANA, id: 'other' }, ['Ana 1 (black belt)', 'Ana 2 (black belt)']],
])('labels two trainers with %s', (_description, otherTrainer, expectedLabels) => {
  const trainers = [ANA, otherTrainer];

  expect(trainers.map((trainer) => formatTrainerLabel(trainer, trainers))).toEqual(expectedLabels);
});
