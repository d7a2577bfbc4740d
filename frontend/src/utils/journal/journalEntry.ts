import type { EntityRecord } from '@/types/api';

export type JournalEntry = EntityRecord<'journal_entry'>;

/** Both counts are zero for a technique that was only drilled. */
export type EntryTechnique = JournalEntry['techniques'][number];

/** A sparring round, or a match of a competition. */
export type EntryRound = JournalEntry['rounds'][number];
