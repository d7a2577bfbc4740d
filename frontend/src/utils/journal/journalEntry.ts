import type { Category, SessionType } from '@/constants/journal';

/** Both counts are zero for a technique that was only drilled. */
export interface EntryTechnique {
  name: string;
  landedCount: number;
  concededCount: number;
}

export interface JournalEntry {
  id: string;
  /** Local time with its UTC offset, so that travel never moves a session to another day. */
  startedAt: string;
  sessionType: SessionType;
  category: Category;
  durationMin: number;
  /** One or more names, separated by commas. */
  partner: string | null;
  notes: string;
  imageKey: string | null;
  techniques: EntryTechnique[];
}
