import type { Category } from '@/constants/journal';

type Lesson = [drilledName: string, notes: string];

const GROUND_LESSONS: Lesson[] = [
  ['Knee cut', 'Knee cut: win the underhook first, then slide the knee to the mat.'],
  [
    'Knee cut',
    'Worked the knee slice from half guard. Head low on the far side, and don’t let go of the sleeve until the hips are through.',
  ],
  [
    'Half guard',
    'Flattened in half guard again. Frame before the crossface lands, and get the knee shield back in.',
  ],
  ['Hip bump sweep', 'Closed guard series: hip bump when they posture, kimura when they post.'],
  [
    'Back control',
    'Chest-to-back connection matters more than the hooks. Trap an arm before going for the RNC.',
  ],
  ['Butterfly sweep', 'Butterfly sweep: fall to the shoulder, not the back. Trap the posting arm.'],
  ['Side control', 'Flow rounds from under side control. Breathing was much better.'],
  ['Leg drag', 'Leg drag off the toreando. Staple the bottom leg.'],
  [
    'Elbow escape',
    'Mount escapes all class. Frame, shrimp, knee in. The elbow escape only works once I’m on my side.',
  ],
  [
    'Triangle',
    'Triangles from closed guard. Cut the angle before locking, and pull the shin, never the foot.',
  ],
  [
    'Armbar',
    'Arm bar from mount. Knees pinched, thumb up, and sit close to the shoulder before leaning back.',
  ],
];

export const LESSONS_BY_CATEGORY = {
  gi: GROUND_LESSONS,
  nogi: GROUND_LESSONS,
  wrestling: [
    [
      'Snap down',
      'Snap down to front headlock. Keep the elbows tight, then go behind or look for the guillotine.',
    ],
    ['Single leg', 'Single leg with the head inside, run the pipe. Finish before they sprawl.'],
    [
      'Double leg',
      'Hand fighting all class: win the underhook, then change levels for the double leg.',
    ],
  ],
  judo: [
    ['Osoto gari', 'Osoto gari: get their weight onto the heel before the leg swings.'],
    ['Seoi nage', 'Seoi nage entries. Hips lower than theirs, and keep pulling the sleeve.'],
  ],
} satisfies Partial<Record<Category, Lesson[]>>;

/** Sparring remarks. `{partner}` and `{technique}` are placeholders. */
export const LANDED_REMARKS = [
  'Finally hit the {technique} on {partner}. Slowing down made the difference.',
  'Got the {technique} on {partner} out of a scramble.',
];
export const CONCEDED_REMARKS = [
  '{partner} got the {technique} again. I saw it coming and was still late.',
  'Tapped to {partner}’s {technique} in the last round. Ask about the early defence.',
];

/** Each replaces the sample's session at `entryIndex`, counted from the newest. */
export const COMPETITIONS = [
  {
    entryIndex: 10,
    eventName: 'Winter Open',
    medal: 'silver',
    notes:
      'Pulled guard in the first two and stuck to the plan. In the final I rushed the knee cut and left an arm in.',
    matches: [
      ['Daniel Reyes', 'win', 'Armbar'],
      ['Tom Becker', 'win', 'Sweep'],
      ['Luca Moretti', 'loss', 'Triangle'],
    ],
  },
  {
    entryIndex: 95,
    eventName: 'Summer Grappling Cup',
    medal: 'gold',
    notes: 'A proper warm-up changed everything. Scored first in both matches.',
    matches: [
      ['Owen Clarke', 'win', 'Single leg'],
      ['Nikhil Rao', 'win', 'Rear naked choke'],
    ],
  },
  {
    entryIndex: 190,
    eventName: 'City Championship',
    medal: null,
    notes: 'First competition. My grips were gone after a minute, and I forgot to breathe.',
    matches: [['Luca Moretti', 'loss', 'Guillotine']],
  },
] as const;
