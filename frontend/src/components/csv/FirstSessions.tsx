import { type ReactElement, useState } from 'react';

import { formatRoundsCell } from '@/utils/csv/roundsCell';
import { formatTechniquesCell } from '@/utils/csv/techniquesCell';
import { formatDay } from '@/utils/dateFormat';
import { getTimestampDay } from '@/utils/dates';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import { EntryCard } from '../journal/EntryCard';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const PREVIEW_COUNT = 3;

/** A journal card. Its entry has no page yet, so a sheet shows the text that the card shortens. */
function SessionPreview({ entry }: { entry: JournalEntry }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const details = Object.entries({
    Partners: entry.partner,
    Rounds: formatRoundsCell(entry.rounds),
    Techniques: formatTechniquesCell(entry.techniques),
    Notes: entry.notes || 'No notes',
  }).filter(([, text]) => text);
  return (
    <>
      <EntryCard entry={entry} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        title={formatDay(getTimestampDay(entry.startedAt), 'dayMonthYear')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {details.map(([title, text]) => (
          <Card key={title} className="gap-1 p-4">
            <SectionHeader title={title} />
            <Text>{text}</Text>
          </Card>
        ))}
      </Sheet>
    </>
  );
}

export function FirstSessions({ entries }: { entries: JournalEntry[] }): ReactElement {
  return (
    <>
      <SectionHeader title={entries.length > PREVIEW_COUNT ? 'The first sessions' : 'Sessions'} />
      {entries.slice(0, PREVIEW_COUNT).map((entry) => (
        <SessionPreview key={entry.id} entry={entry} />
      ))}
    </>
  );
}
