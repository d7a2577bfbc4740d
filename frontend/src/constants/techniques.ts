import { CONCEPTS, CONTROLS, POSITIONS } from './catalogue/positions';
import { SUBMISSIONS } from './catalogue/submissions';
import { ESCAPES, PASSES, SWEEPS, TAKEDOWNS } from './catalogue/transitions';

/** Increment after a change to `catalogue/` or to the matcher: the journal index is then rebuilt. */
export const CATALOGUE_VERSION = 1;

export const TECHNIQUE_KINDS = [
  'submission',
  'position',
  'sweep',
  'pass',
  'takedown',
  'escape',
  'control',
  'concept',
] as const;
export type TechniqueKind = (typeof TECHNIQUE_KINDS)[number];

export const TECHNIQUE_KIND_LABELS: Record<TechniqueKind, string> = {
  submission: 'Submission',
  position: 'Position',
  sweep: 'Sweep',
  pass: 'Pass',
  takedown: 'Takedown',
  escape: 'Escape',
  control: 'Control',
  concept: 'Concept',
};

export interface CatalogueTechnique {
  name: string;
  kind: TechniqueKind;
  aliases: string[];
}

// Case, accents, spaces and punctuation are ignored in matching, so "arm bar" needs no alias.
const ALIASES_BY_NAME: Record<TechniqueKind, Record<string, string[]>> = {
  submission: SUBMISSIONS,
  position: POSITIONS,
  sweep: SWEEPS,
  pass: PASSES,
  takedown: TAKEDOWNS,
  escape: ESCAPES,
  control: CONTROLS,
  concept: CONCEPTS,
};

export const TECHNIQUE_CATALOGUE: CatalogueTechnique[] = TECHNIQUE_KINDS.flatMap((kind) =>
  Object.entries(ALIASES_BY_NAME[kind]).map(([name, aliases]) => ({ name, kind, aliases })),
);

/** The kinds that have a landed and a conceded count. */
export const COUNTABLE_KINDS: readonly TechniqueKind[] = [
  'submission',
  'sweep',
  'pass',
  'takedown',
  'escape',
];

/** The catalogue names for an outcome whose exact technique is unknown. */
export const GENERAL_TECHNIQUE_NAMES = ['Sweep', 'Pass', 'Takedown'];

/** The positions that every curriculum covers. */
export const MAIN_POSITION_NAMES = [
  'Closed guard',
  'Half guard',
  'Open guard',
  'Mount',
  'Side control',
  'Back control',
  'Knee on belly',
  'North-south',
  'Turtle',
];
