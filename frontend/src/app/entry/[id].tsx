import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryScreen } from '@/components/entry/EntryScreen';

export default function EditEntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<'/entry/[id]'>();
  return <EntryScreen key={id} target={{ entryId: id }} />;
}
