import { omit } from 'es-toolkit/object/omit';
import * as z from 'zod/mini';

import { pickChanges } from '@/utils/objects';

import { createPersistedStore, type StoreMigration } from './persistedStore';

/** A saved record's draft key is its id. A new entry's is this prefix and its id. */
export const NEW_ENTRY_DRAFT_PREFIX = 'newEntry/';
/** Followed by the route's `classIds`. */
export const NEW_PLAN_DRAFT_PREFIX = 'newPlan/';

const draftSchema = z.record(z.string(), z.unknown());

/** Unsaved form values by field: all of a new record's, or the changed ones of a saved record. */
export type Draft = z.output<typeof draftSchema>;

/** Drafts by draft key, the most recently saved last. */
type Drafts = Record<string, Draft>;

export interface DraftStore {
  useDrafts<Selection>(select: (drafts: Drafts) => Selection): Selection;
  getDrafts(): Drafts;
  saveDraft(draftKey: string, draft: Draft): void;
  discardDraft(draftKey: string): void;
  discardAllDrafts(): void;
}

function createDraftStore(name: string, migrations?: StoreMigration[]): DraftStore {
  const useStore = createPersistedStore({
    name,
    schema: z.object({ drafts: z.record(z.string(), draftSchema) }),
    initialState: { drafts: {} },
    migrations,
  });
  return {
    useDrafts: (select) => useStore(({ drafts }) => select(drafts)),
    getDrafts: () => useStore.getState().drafts,
    saveDraft: (draftKey, draft) =>
      useStore.setState(({ drafts }) => ({
        drafts: { ...omit(drafts, [draftKey]), [draftKey]: draft },
      })),
    discardDraft: (draftKey) =>
      useStore.setState(({ drafts }) => ({ drafts: omit(drafts, [draftKey]) })),
    discardAllDrafts: () => useStore.setState({ drafts: {} }),
  };
}

const entryDraftListSchema = z.object({
  drafts: z.array(
    z.object({
      entryId: z.string(),
      isNew: z.boolean(),
      initialValues: draftSchema,
      values: draftSchema,
    }),
  ),
});

/** Version 0 is a list, the most recently saved first, with every value of each form. */
function migrateEntryDraftList(storedState: unknown): { drafts: Drafts } {
  const drafts: Drafts = {};
  for (const draft of entryDraftListSchema.parse(storedState).drafts.reverse()) {
    const { entryId, isNew, initialValues, values } = draft;
    const changes = pickChanges({ before: initialValues, after: values });
    if (isNew) drafts[NEW_ENTRY_DRAFT_PREFIX + entryId] = values;
    else drafts[entryId] = { ...changes, savedValues: initialValues };
  }
  return { drafts };
}

export const entryDraftStore = createDraftStore('entryDrafts', [migrateEntryDraftList]);
export const coachDraftStore = createDraftStore('coachDrafts');
