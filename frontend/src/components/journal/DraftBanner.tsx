import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';

import { useEntryDraftStore } from '@/store/entryDraftStore';

import { Banner } from '../ui/Banner';

/** Leads back to the most recently edited draft. */
export function DraftBanner(): ReactElement | null {
  const id = useEntryDraftStore(({ drafts }) => drafts[0]?.entryId);
  const isNew = useEntryDraftStore(({ drafts }) => drafts[0]?.isNew);
  if (id === undefined) return null;

  const href: Href = isNew ? '/entry/new' : { pathname: '/entry/[id]', params: { id } };
  return (
    <Banner
      icon="create-outline"
      color="highlight"
      message={isNew ? 'You have an unsaved session' : 'A session has unsaved changes'}
      action={{ label: 'Continue', onPress: () => router.navigate(href) }}
    />
  );
}
