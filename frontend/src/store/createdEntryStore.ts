import { create } from 'zustand';

/** Tells the journal list which entry the form has just created. */
export const useCreatedEntryStore = create<{ entryId: string | null }>(() => ({ entryId: null }));
