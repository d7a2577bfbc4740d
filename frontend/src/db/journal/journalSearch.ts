import { and, like, or, type SQL, sql } from 'drizzle-orm';

import { parseSearchQuery, type SearchTerm } from '@/utils/journal/searchTerms';
import { getTechniqueId } from '@/utils/techniques/names';

import { journalEntries } from '../schema/journal';
import { entryPartners, entryTechniques } from '../schema/journalIndex';

const WORD_BOUNDARY = '[^a-z0-9]';

/** Matches `text` at the start of a word of `searchText`, followed by the GLOB pattern `suffix`. */
function containsWordStart(text: string, suffix = ''): SQL {
  const { searchText } = journalEntries;
  const prefix = /^[a-z0-9]/.test(text) ? WORD_BOUNDARY : '';
  const pattern = `*${prefix}${text.replace(/[*?[]/g, '[$&]')}${suffix}*`;
  // `instr` rejects most rows much faster than GLOB does.
  return sql`(instr(${searchText}, ${text}) > 0 and ' ' || ${searchText} || ' ' glob ${pattern})`;
}

/** True if `word` is a whole word of any partner's name. SQLite evaluates it once per statement. */
function isPartnerWord(word: string): SQL {
  // The recursion seeks from one distinct key to the next instead of scanning every row.
  return sql`exists (
    with recursive partner(name_key) as (
      select ''
      union all
      select (select min(partner_key) from ${entryPartners} where partner_key > name_key)
      from partner where name_key is not null)
    select 1 from partner where instr(' ' || name_key || ' ', ${` ${word} `}) > 0)`;
}

function hasAnyTechnique(names: string[]): SQL | undefined {
  if (names.length === 0) return undefined;
  const { entryId, techniqueId } = entryTechniques;
  return sql`${journalEntries.id} in (
    select ${entryId} from ${entryTechniques} where ${techniqueId} in ${names.map(getTechniqueId)})`;
}

function matchesTerm({
  text,
  techniqueName,
  completionNames,
  yearPrefix,
}: SearchTerm): SQL | undefined {
  const otherNames = completionNames.filter((name) => name !== techniqueName);
  return or(
    yearPrefix ? like(journalEntries.startedAt, `${yearPrefix}%`) : undefined,
    techniqueName ? hasAnyTechnique([techniqueName]) : undefined,
    // A partner's name is a finished word: "Kim" is not the start of "Kimura".
    sql`case when ${isPartnerWord(text)}
      then ${containsWordStart(text, WORD_BOUNDARY)}
      else ${or(containsWordStart(text), hasAnyTechnique(otherNames))} end`,
  );
}

/** Matches the entries that match every term of `query`, or the custom technique that it spells. */
export function matchesSearchQuery(query: string): SQL | undefined {
  const matchesEveryTerm = and(...parseSearchQuery(query).map(matchesTerm));
  return matchesEveryTerm && or(matchesEveryTerm, hasAnyTechnique([query]));
}
