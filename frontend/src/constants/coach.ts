export const BELTS = ['white', 'blue', 'purple', 'brown', 'black'] as const;
export type Belt = (typeof BELTS)[number];

export const BELT_LABELS: Record<Belt, string> = {
  white: 'White',
  blue: 'Blue',
  purple: 'Purple',
  brown: 'Brown',
  black: 'Black',
};

/** The colours of the real belts, which do not follow the theme. */
export const BELT_COLORS: Record<Belt, { cloth: string; rankBar: string }> = {
  white: { cloth: '#f0f0f0', rankBar: '#000000' },
  blue: { cloth: '#2f6fe4', rankBar: '#000000' },
  purple: { cloth: '#8647d6', rankBar: '#000000' },
  brown: { cloth: '#8b5a2b', rankBar: '#000000' },
  black: { cloth: '#000000', rankBar: '#dd3333' },
};

/** As stored: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const MAX_CURRICULUM_LESSONS = 104;
export const MAX_CURRICULUM_SLOTS = 500;

/** A lesson on a variant also covers its main position. All are catalogue names. */
export const POSITION_VARIANTS: Record<string, string[]> = {
  'Closed guard': ['High guard', 'Rubber guard', 'Williams guard'],
  'Half guard': [
    'Coyote guard',
    'Deep half guard',
    'Half butterfly',
    'Knee shield',
    'Lockdown',
    'Quarter guard',
    'Reverse half guard',
  ],
  'Open guard': [
    'Butterfly guard',
    'Collar sleeve guard',
    'De la Riva guard',
    'Inverted guard',
    'K-guard',
    'Lapel guard',
    'Lasso guard',
    'Reverse de la Riva',
    'Reverse X-guard',
    'Seated guard',
    'Shin-to-shin',
    'Single leg X',
    'Spider guard',
    'Squid guard',
    'Worm guard',
    'X-guard',
  ],
  Mount: ['High mount', 'S-mount', 'Technical mount'],
  'Side control': ['Reverse scarf hold', 'Scarf hold'],
};
