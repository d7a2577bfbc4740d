import type { Trainer } from '@/utils/coach/records';

export const SAMPLE_TRAINERS: Trainer[] = [
  {
    id: 'sample-ana',
    name: 'Ana Ribeiro',
    belt: 'black',
    notes: 'Head coach. Half guard and pressure passing.',
  },
  {
    id: 'sample-marcus',
    name: 'Marcus Hale',
    belt: 'brown',
    notes: 'Wrestled in college. Evenings and weekends only.',
  },
  { id: 'sample-yuki', name: 'Yuki Tanaka', belt: 'purple', notes: 'Runs the kids’ programme.' },
];

type TimetableRow = [
  title: string,
  weekdays: number[],
  startTime: string,
  durationMin: number,
  trainerId: string,
];

/** 25 weekly classes. The default sample takes the first 20. */
export const TIMETABLE: TimetableRow[] = [
  ['Fundamentals', [1, 3], '07:00', 60, 'sample-yuki'],
  ['Fundamentals', [1, 3, 5], '18:00', 60, 'sample-ana'],
  ['No-Gi', [1, 3, 5], '19:00', 75, 'sample-marcus'],
  ['No-Gi', [2, 4], '07:00', 60, 'sample-ana'],
  ['Kids', [2, 4], '18:00', 45, 'sample-yuki'],
  ['Wrestling', [2, 4], '18:00', 60, 'sample-marcus'],
  ['Advanced', [2, 4], '19:00', 90, 'sample-ana'],
  ['Fundamentals', [2, 4], '11:00', 60, 'sample-yuki'],
  ['Open mat', [6, 7], '11:00', 120, 'sample-marcus'],
  ['Competition team', [1, 3], '19:00', 90, 'sample-ana'],
  ['Women’s Gi', [6], '10:00', 60, 'sample-ana'],
  ['Kids', [6, 7], '10:00', 45, 'sample-yuki'],
];

export const FUNDAMENTALS_LESSONS = [
  'Mount escapes',
  'Side control escapes',
  'Closed guard: posture',
  'Closed guard: sweeps',
  'Half guard: underhook',
  'Knee cut',
  'Back control',
  'Rear naked choke',
  'Armbar from mount',
  'Open guard retention',
  'Triangle',
  'Double leg',
];

/** The focus of each week, by class title. Each list repeats. */
export const WEEKLY_FOCUSES: Record<string, string[]> = {
  'No-Gi': ['Front headlock', 'Guillotine', 'Butterfly guard', 'Single leg X', 'Body lock pass'],
  Wrestling: ['Single leg', 'Double leg', 'Snap down', 'Arm drag'],
  Advanced: [
    'De la Riva guard',
    'Berimbolo',
    'Leg drag',
    'Deep half guard',
    'Lasso guard',
    'Omoplata',
  ],
  Kids: ['Mount', 'Osoto gari', 'Scissor sweep'],
};

export const LESSON_THEMES = [
  'first principles',
  'entries',
  'common mistakes',
  'counters',
  'combinations',
];

export const CLASS_NOTES = [
  'Big class. Most people had it by the third round.',
  'Grips need another week. Start there next time.',
  'Two first-timers, paired with the blue belts.',
  'Ran out of time for positional rounds.',
];

export function buildLessonBody(focus: string): string {
  return [
    'Warm-up (10 min): hip escapes, bridges and pummelling.',
    `Technique (20 min): ${focus}. Show the grips first, then the angle, then the finish.`,
    'Drill (10 min): five each side, then add resistance.',
    'Rounds (20 min): start in the position and reset on a score.',
  ].join('\n');
}
