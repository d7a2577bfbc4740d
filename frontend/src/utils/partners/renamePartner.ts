import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/constants/limits';

import { createRequiredTextSchema } from '../fieldSchemas';
import type { JournalEntry } from '../journal/journalEntry';
import { getPartnerKey, splitPartnerNames } from '../journal/partners';

export interface PartnerRename {
  oldName: string;
  newName: string;
}

export const partnerFormSchema = z.object({
  // A comma separates the names in an entry's `partner`.
  name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name').check(
    z.refine((name) => !name.includes(','), 'Enter one name, without a comma'),
  ),
});

/** Replaces every spelling of `oldName` in `partner` and `rounds`. `partner` keeps no duplicate. */
export function renameEntryPartner(
  entry: JournalEntry,
  { oldName, newName }: PartnerRename,
): JournalEntry {
  const oldKey = getPartnerKey(oldName);
  const replaceName = (name: string): string => (getPartnerKey(name) === oldKey ? newName : name);
  const names = splitPartnerNames(entry.partner);
  const isInPartnerField = names.some((name) => getPartnerKey(name) === oldKey);
  return {
    ...entry,
    partner: isInPartnerField
      ? splitPartnerNames(names.map(replaceName).join()).join(', ')
      : entry.partner,
    rounds: entry.rounds.map((round) => ({
      ...round,
      partner: round.partner && replaceName(round.partner),
    })),
  };
}
