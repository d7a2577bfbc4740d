import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EntryScreen } from '@/components/entry/EntryScreen';
import { parseEntryPrefill } from '@/utils/journal/entryDefaults';

export default function NewEntryRoute(): ReactElement {
  return <EntryScreen target={{ prefill: parseEntryPrefill(useLocalSearchParams()) }} />;
}
