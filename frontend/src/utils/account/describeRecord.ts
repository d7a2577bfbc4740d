import type { SyncRecord } from '@/types/api';

import { formatDay } from '../dateFormat';
import { getTimestampDay } from '../dates';

function describeSession(startedAt: string): string {
  const day = getTimestampDay(startedAt);
  // The date can be the reason why the server refused the record.
  if (Number.isNaN(Date.parse(`${day}T00:00:00Z`))) return 'a session';
  return `the session of ${formatDay(day, 'dayMonthYear')}`;
}

/** Returns the user-facing name of a record, for use inside a sentence. */
export function describeRecord({ entity, data }: SyncRecord): string {
  if (data === null) return 'a deletion';
  switch (entity) {
    case 'journal_entry':
      return describeSession(data.startedAt);
    case 'preference':
      return 'a setting';
    case 'technique_note':
      return `your key details of “${data.name}”`;
    case 'promotion':
      return 'a promotion';
    case 'training_break':
      return 'a break from training';
    case 'curriculum':
      return `the curriculum “${data.name}”`;
    case 'gym_closure':
      return 'a gym closure';
    case 'playlist':
      return `the playlist “${data.name}”`;
    case 'playlist_item':
      return `the saved video “${data.title}”`;
    case 'timer_preset':
      return `the timer preset “${data.name}”`;
    case 'challenge':
      return `the challenge “${data.technique}”`;
    case 'challenge_log':
      return 'a challenge count';
    case 'trainer':
      return `the trainer “${data.name}”`;
    case 'lesson_plan':
      return `the lesson plan “${data.title}”`;
    case 'class_slot':
      return `the class “${data.title}”`;
    case 'class_override':
      return 'a change to one week’s class';
    case 'taught_class':
      return `the taught class “${data.classTitle}”`;
  }
}
