import { createPersistedStore } from './persistedStore';

/** The fields of a form that differ from its initial values. */
export type DraftChanges = Record<string, unknown>;

/** A saved record's draft key is its id. A new plan's is this prefix and its route's `classIds`. */
export const NEW_PLAN_DRAFT_PREFIX = 'newPlan/';

/** The unsaved changes of the coach forms, by draft key. */
export const useCoachDraftStore = createPersistedStore<{ drafts: Record<string, DraftChanges> }>(
  'coachDrafts',
  { drafts: {} },
);

export function findCoachDraft(draftKey: string): DraftChanges | undefined {
  return useCoachDraftStore.getState().drafts[draftKey];
}

export function saveCoachDraft(draftKey: string, changes: DraftChanges): void {
  useCoachDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [draftKey]: changes } }));
}

export function discardCoachDraft(draftKey: string): void {
  useCoachDraftStore.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => key !== draftKey)),
  }));
}
