import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { usePartnerStats } from '@/hooks/partners/usePartners';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import type { StatsPeriod } from '@/utils/stats/ranges';

import { PartnerSummary } from './PartnerSummary';
import { RenamePartnerSheet } from './RenamePartnerSheet';
import { JournalList } from '../journal/JournalList';
import { EmptyRange } from '../stats/EmptyRange';
import { PeriodChips } from '../stats/PeriodChips';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

interface PartnerScreenProps {
  name: string;
  initialPeriod: StatsPeriod;
}

export function PartnerScreen({ name, initialPeriod }: PartnerScreenProps): ReactElement {
  const [period, setPeriod] = useState(initialPeriod);
  const renameSheet = useSheetTarget<string>();
  const query = usePartnerStats(name, period);

  return (
    <StackScreen
      title={name}
      actions={
        <IconButton
          icon="pencil"
          label="Rename or merge"
          onPress={() => renameSheet.openSheet(name)}
        />
      }
    >
      <PeriodChips value={period} onChange={setPeriod} />
      <QueryView query={query} errorTitle="Couldn’t load this partner">
        {(stats) => (
          <JournalList
            filter={{ range: stats.range, partnerName: stats.name }}
            header={stats.sessionCount > 0 ? <PartnerSummary stats={stats} /> : undefined}
            emptyState={
              <EmptyRange
                icon="people"
                title="No sessions together"
                period={period}
                onChangePeriod={setPeriod}
              />
            }
          />
        )}
      </QueryView>
      {renameSheet.target ? (
        <RenamePartnerSheet
          key={renameSheet.target}
          oldName={renameSheet.target}
          isVisible={renameSheet.isVisible}
          onClose={renameSheet.closeSheet}
          onRenamed={(newName) => router.setParams({ name: newName })}
        />
      ) : null}
    </StackScreen>
  );
}
