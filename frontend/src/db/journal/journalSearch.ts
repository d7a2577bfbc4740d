import { and, like, not, or, type SQL, sql } from 'drizzle-orm';
import { windowed } from 'es-toolkit/array/windowed';

import { FIRST_NAMES } from '@/constants/catalogue/wording';
import { parseSearchQuery, type SearchTerm } from '@/utils/journal/searchTerms';
import { findCatalogueTechnique, getTechniqueId } from '@/utils/techniques/names';

import { containsPhrase } from '../conditions';
import { journalEntries } from '../schema/journal';
import { entryPartners, entryTechniques } from '../schema/journalIndex';

const { searchText } = journalEntries;

/** True if `words` are whole words of one partner's name. SQLite evaluates it once per statement. */
function isPartnerName(words: string): SQL {
  // The recursion seeks from one distinct key to the next instead of scanning every row.
  return sql`exists (
    with recursive partner(name_key) as (
      select ''
      union all
      select (select min(partner_key) from ${entryPartners} where partner_key > name_key)
      from partner where name_key is not null)
    select 1 from partner where instr(' ' || name_key || ' ', ${` ${words} `}) > 0)`;
}

function hasAnyTechnique(names: string[]): SQL | undefined {
  if (names.length === 0) return undefined;
  const { entryId, techniqueId } = entryTechniques;
  // The unary plus makes SQLite seek once per entry instead of once per name.
  return sql`exists (select 1 from ${entryTechniques}
    where ${entryId} = ${journalEntries.id} and +${techniqueId} in ${names.map(getTechniqueId)})`;
}

function matchesTerm({ text, techniqueNames, yearPrefix }: SearchTerm): SQL | undefined {
  const canBeName = FIRST_NAMES.includes(text) || !findCatalogueTechnique(text);
  const isPartner = canBeName ? isPartnerName(text) : sql`false`;
  return or(
    yearPrefix ? like(journalEntries.startedAt, `${yearPrefix}%`) : undefined,
    // A partner's name is a finished word: "Kim" is not the start of "Kimura".
    and(isPartner, containsPhrase(searchText, text, { isWholeWord: true })),
    and(not(isPartner), or(containsPhrase(searchText, text), hasAnyTechnique(techniqueNames))),
  );
}

/** Keeps adjacent terms together if they name a partner: "Ana Silva" is not "Ana Costa, Leo Silva". */
function matchesFullNames(terms: SearchTerm[]): (SQL | undefined)[] {
  return windowed(terms, 2)
    .map((pair) => pair.map(({ text }) => text).join(' '))
    .map((name) =>
      or(not(isPartnerName(name)), containsPhrase(searchText, name, { isWholeWord: true })),
    );
}

/** Matches the entries that log or mention the custom technique that `query` spells. */
function hasCustomTechnique(query: string): SQL | undefined {
  if (findCatalogueTechnique(query)) return undefined;
  const { entryId, techniqueId } = entryTechniques;
  return sql`${journalEntries.id} in (
    select ${entryId} from ${entryTechniques} where ${techniqueId} = ${getTechniqueId(query)})`;
}

/** Matches the entries that match every term of `query`, or the custom technique that it spells. */
export function matchesSearchQuery(query: string): SQL | undefined {
  const terms = parseSearchQuery(query);
  const matchesEveryTerm = and(...terms.map(matchesTerm), ...matchesFullNames(terms));
  return matchesEveryTerm && or(matchesEveryTerm, hasCustomTechnique(query));
}
