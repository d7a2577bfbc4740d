import { CHALLENGE_TEMPLATES } from '@/constants/challengeTemplates';

import { convertGoalToFormValues, createChallengeFormSchema } from './challengeForm';
import { findCatalogueTechnique, getTechniqueKind } from '../techniques/names';

const parseForm = (overrides) =>
  createChallengeFormSchema(getTechniqueKind).safeParse({
    technique: 'Armbar',
    targetCount: '3',
    days: '7',
    ...overrides,
  });

it.each([
  ['targetCount', '1'],
  ['targetCount', '1000'],
  ['days', '1'],
  ['days', '365'],
  ['days', '٣٠'],
  ['technique', 'Lapel worm choke'],
  ['technique', 'Butterfly sweep'],
  ['technique', 'Knee cut'],
  ['technique', 'Single leg'],
  ['technique', 'Elbow escape'],
])('accepts %s "%s"', (name, value) => {
  expect(parseForm({ [name]: value }).success).toBe(true);
});

it.each([
  ['targetCount', '0'],
  ['targetCount', '1001'],
  ['targetCount', '2.5'],
  ['days', '0'],
  ['days', '366'],
  ['technique', ' '],
  ['technique', 'Half guard'],
])('rejects %s "%s"', (name, value) => {
  expect(parseForm({ [name]: value }).error.issues).toMatchObject([{ path: [name] }]);
});

describe.each(Object.values(CHALLENGE_TEMPLATES).flat())('template $title', (template) => {
  it('is a valid goal', () => {
    expect(parseForm(convertGoalToFormValues(template)).success).toBe(true);
  });

  it('uses a catalogue name', () => {
    expect(findCatalogueTechnique(template.technique).name).toBe(template.technique);
  });
});
