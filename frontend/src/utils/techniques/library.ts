import { orderBy } from 'es-toolkit/array/orderBy';
import { memoize } from 'es-toolkit/function/memoize';

import { TECHNIQUE_CATALOGUE, TECHNIQUE_KINDS, type TechniqueKind } from '@/constants/techniques';
import type { EntityRecord } from '@/types/api';

import { getTechniqueId, getTechniqueKind, searchTechniqueNames } from './names';
import { formatRelativeDay } from '../dateFormat';
import { addDaysToDay, type Day, DAYS_PER_WEEK } from '../dates';
import { KIND_PLURAL_LABELS } from '../stats/sessionParams';
import { compareNames } from '../text';

/** A technique is stale once this many weeks have passed since its last session. */
export const STALE_WEEK_COUNT = 8;

export type LibraryScope = 'own' | 'stale' | 'all';

export interface LibraryTechnique {
  name: string;
  kind: TechniqueKind;
  /** Null if no session logs or mentions it. */
  lastDay: Day | null;
  isFocus: boolean;
  /** It is custom, trained or a focus, or has key details. */
  isOwn: boolean;
}

/** A string is a section title. */
export type LibraryItem = LibraryTechnique | string;

interface LibraryFilter {
  /** A query searches every technique, whatever the `scope`. */
  query: string;
  scope: LibraryScope;
  kind: TechniqueKind | null;
}

interface LibrarySources {
  lastDayById: Map<string, Day>;
  customNames: string[];
  notes: EntityRecord<'technique_note'>[];
}

const getCachedId = memoize(getTechniqueId);

export function buildLibrary({
  lastDayById,
  customNames,
  notes,
}: LibrarySources): LibraryTechnique[] {
  const notesById = new Map(notes.map((note) => [note.id, note]));

  function buildTechnique(name: string, catalogueKind?: TechniqueKind): LibraryTechnique {
    const note = notesById.get(getCachedId(name));
    const lastDay = lastDayById.get(getCachedId(name)) ?? null;
    return {
      name,
      kind: catalogueKind ?? getTechniqueKind(name, note?.kind),
      lastDay,
      isFocus: note?.isFocus ?? false,
      isOwn: Boolean(!catalogueKind || lastDay || note?.isFocus || note?.notes),
    };
  }

  return [
    ...[...customNames].sort(compareNames).map((name) => buildTechnique(name)),
    ...TECHNIQUE_CATALOGUE.map(({ name, kind }) => buildTechnique(name, kind)),
  ];
}

function buildSection(title: string, techniques: LibraryTechnique[]): LibraryItem[] {
  return techniques.length > 0 ? [title, ...techniques] : [];
}

function buildKindSections(techniques: LibraryTechnique[]): LibraryItem[] {
  return TECHNIQUE_KINDS.flatMap((kind) =>
    buildSection(
      KIND_PLURAL_LABELS[kind],
      techniques.filter((technique) => technique.kind === kind),
    ),
  );
}

/** Returns the rows for `filter`. Own techniques are ordered by `lastDay`, the latest first. */
export function listLibraryItems(
  library: LibraryTechnique[],
  { query, scope, kind }: LibraryFilter,
  today: Day,
): LibraryItem[] {
  const techniques = library.filter((technique) => query || !kind || technique.kind === kind);
  const ownTechniques = orderBy(
    techniques.filter(({ isOwn }) => isOwn),
    [({ lastDay }) => lastDay ?? ''],
    ['desc'],
  );

  if (query) {
    const techniquesByName = new Map(techniques.map((technique) => [technique.name, technique]));
    const ownNames = ownTechniques.map(({ name }) => name);
    return searchTechniqueNames(query, ownNames).flatMap(
      (name) => techniquesByName.get(name) ?? [],
    );
  }

  const lastStaleDay = addDaysToDay(today, -STALE_WEEK_COUNT * DAYS_PER_WEEK);
  switch (scope) {
    case 'all':
      return buildKindSections(techniques);
    case 'stale':
      return buildSection(
        `Not trained for ${STALE_WEEK_COUNT} weeks or more`,
        ownTechniques.filter(({ lastDay }) => lastDay !== null && lastDay <= lastStaleDay),
      );
    case 'own':
      return [
        ...buildSection(
          'Working on',
          ownTechniques.filter(({ isFocus }) => isFocus),
        ),
        ...buildKindSections(ownTechniques.filter(({ isFocus }) => !isFocus)),
      ];
  }
}

/** "Last trained yesterday", "Last trained 4 Jan" or "Not trained yet". */
export function formatLastTrained(lastDay: Day | null, today: Day): string {
  if (lastDay === null) return 'Not trained yet';
  const dayText = formatRelativeDay(lastDay, today);
  const isDate = /\d/.test(dayText);
  return `Last trained ${isDate ? dayText : dayText.toLowerCase()}`;
}
