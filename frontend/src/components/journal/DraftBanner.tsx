import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useEntryDraftStore } from '@/store/entryDraftStore';

import { Banner } from '../ui/Banner';

export function DraftBanner(): ReactElement | null {
  const hasNewDraft = useEntryDraftStore(({ drafts }) => drafts.some(({ isNew }) => isNew));
  if (!hasNewDraft) return null;
  return (
    <Banner
      icon="create-outline"
      color="highlight"
      message="You have an unsaved session"
      action={{ label: 'Continue', onPress: () => router.navigate('/entry/new') }}
    />
  );
}
