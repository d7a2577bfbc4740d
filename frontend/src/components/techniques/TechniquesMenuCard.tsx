import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTechniqueNotes } from '@/hooks/techniques/useTechniques';

import { MenuCard } from '../ui/MenuCard';

export function TechniquesMenuCard(): ReactElement {
  const { data: notes = [] } = useTechniqueNotes();
  const focusNames = notes.filter(({ isFocus }) => isFocus).map(({ name }) => name);
  return (
    <MenuCard
      icon="library"
      color="blue"
      title="Techniques"
      summary={
        focusNames.length > 0 ? `Working on ${focusNames.join(', ')}` : 'Your notes, by technique'
      }
      onPress={() => router.navigate('/techniques')}
    />
  );
}
