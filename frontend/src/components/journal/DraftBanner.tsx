import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { entryDraftStore, NEW_ENTRY_DRAFT_PREFIX } from '@/store/draftStore';

import { Banner } from '../ui/Banner';

/** Links to the most recently edited draft. */
export function DraftBanner(): ReactElement | null {
  const draftKey = entryDraftStore.useDrafts((drafts) => Object.keys(drafts).at(-1));
  if (draftKey === undefined) return null;

  const isNew = draftKey.startsWith(NEW_ENTRY_DRAFT_PREFIX);
  const href: Href = isNew ? '/entry/new' : { pathname: '/entry/[id]', params: { id: draftKey } };
  return (
    <Banner
      icon="create-outline"
      color="highlight"
      message={isNew ? 'You have an unsaved session' : 'A session has unsaved changes'}
      action={{ label: 'Continue', onPress: () => router.navigate(href) }}
    />
  );
}
